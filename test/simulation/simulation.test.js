import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { test } from "node:test";
import { promisify } from "node:util";
import { RULES } from "./withoutRule.js";

const urlOf = (file) => JSON.stringify(new URL(file, import.meta.url));

const simulate = (prelude = "", env) =>
  promisify(execFile)(
    process.execPath,
    ["--input-type=module", "--eval", `${prelude}; await import(${urlOf("run.js")})`],
    {
      env: { ...process.env, ...env },
    },
  );

test("no scan is lost, doubled or misplaced under any schedule of faults", async (t) => {
  const { stdout } = await simulate();
  assert.match(stdout, /\d+ schedules passed/);
  t.diagnostic(stdout.trim());
});

for (const rule of Object.keys(RULES)) {
  test(`the simulation fails without the rule that ${rule}`, async (t) => {
    const prelude = `(await import("node:module")).register(${urlOf("withoutRule.js")}, { data: ${JSON.stringify(rule)} })`;
    const failure = await simulate(prelude, {
      SIMULATION_SEED: "1",
      SIMULATION_SCHEDULES: "3000",
    }).catch((error) => error);
    // Which check fails first depends on which schedule finishes first, but it must be a check.
    assert.match(failure.stderr, /\[cause\]: AssertionError/);
    t.diagnostic(/SIMULATION_SEED=\d+ failed.*/.exec(failure.stderr)[0]);
  });
}
