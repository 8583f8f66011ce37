import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { createBurstFinder, createGunTyping } from "../../sync/gunTyping.js";
import { A } from "../support/codes.js";
import { createFakeClock } from "../support/fakeClock.js";

test("no read is dropped or joined, whichever clears fail and however the keys arrive", () => {
  const shot = fc.record({ read: fc.constantFrom("CTN1", "CTN12", `]C100${A}`), clears: fc.boolean(), atOnce: fc.boolean() });
  fc.assert(
    fc.property(fc.array(shot, { minLength: 40, maxLength: 80 }), (shots) => {
      const reads = [];
      let [text, clears] = ["", true];
      const typing = createGunTyping({ clock: createFakeClock(), onRead: (read) => reads.push(read), clear: () => clears && (text = "") });
      for (const each of shots) {
        ({ clears } = each);
        for (const keys of each.atOnce ? [each.read] : each.read) typing.change((text += keys));
        typing.submit(text);
        typing.submit(text);
      }
      assert.deepEqual(reads, shots.map(({ read }) => read));
    }),
    { seed: 2027 },
  );
});

test("a gun that sends no Enter is read when it falls silent", async () => {
  const [clock, reads] = [createFakeClock(), []];
  const typing = createGunTyping({ clock, onRead: (read) => reads.push(read), clear() {} });
  for (const text of ["CTN1", "CTN1CTN2"]) {
    typing.change(text);
    await clock.advance(600);
  }
  assert.deepEqual(reads, ["CTN1", "CTN2"]);
});

test("a gun's read is told from a person's words by its speed", async () => {
  const clock = createFakeClock();
  const finder = createBurstFinder(clock);
  let text = "";
  async function type(keys, gapMs) {
    await clock.advance(400);
    for (const key of keys) {
      finder.change((text += key));
      await clock.advance(gapMs);
    }
    return finder.split(text);
  }
  assert.equal(await type("Seal 448812", 120), null);
  assert.deepEqual(await type("CTN-0042", 4), { rest: "Seal 448812", read: "CTN-0042" });
});
