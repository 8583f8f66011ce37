import assert from "node:assert/strict";
import { test } from "node:test";
import { A, D, ssccs } from "../support/codes.js";
import { adminJson } from "../support/commands.js";
import { scratchFile } from "../support/scratch.js";
import { createCrew, serverForFile } from "../support/suite.js";

const server = await serverForFile();

test("a dry run shows the changes, and a file goes in whole or not at all", async () => {
  const { company, booking, one } = await createCrew(server);
  const rows = [
    ...ssccs(12000, 1000).map((code) => `BK-0,PO-0,2027-03-01,${code}`),
    ...[A, D].map((code) => `BK-1,PO-1,2027-03-14,${code}`),
  ];
  const file = scratchFile("list.csv", ["reference,order,etd,code", ...rows].join("\n"));
  const run = async (...flags) =>
    (await adminJson(server, ["import", file, "--company", company.id, ...flags])).bookings.map(
      ({ change, added, removed, reviewed }) => [change, added, removed, reviewed],
    );
  const storedCount = async () => (await company.ok("GET", "/platform/bookings")).bookings.length;
  const changes = [
    ["created", 12000, 0, false],
    ["updated", 1, 2, true],
  ];

  assert.deepEqual([await run("--dry-run"), await storedCount()], [changes, 1]);
  await one.close(booking, []);
  await assert.rejects(run(), /BK-1 is closed/);
  assert.equal(await storedCount(), 1);
  await company.reopen(booking);
  assert.deepEqual([await run(), await storedCount()], [changes, 2]);
  assert.deepEqual(
    (await run()).map(([change]) => change),
    ["unchanged", "unchanged"],
  );
});
