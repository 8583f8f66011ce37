import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { createBurstFinder } from "../../sync/gunBursts.js";
import { createGunTyping } from "../../sync/gunTyping.js";
import { A } from "../support/codes.js";
import { createFakeClock } from "../support/fakeClock.js";

test("no read is dropped or joined, whichever clears fail and however the keys arrive", () => {
  const shot = fc.record({
    read: fc.constantFrom("CTN1", "CTN12", `]C100${A}`),
    clears: fc.boolean(),
    atOnce: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(shot, { minLength: 40, maxLength: 80 }), (shots) => {
      const reads = [];
      let [text, clears] = ["", true];
      const typing = createGunTyping({
        clock: createFakeClock(),
        onRead: (read) => reads.push(read),
        clear: () => clears && (text = ""),
      });
      for (const each of shots) {
        ({ clears } = each);
        for (const keys of each.atOnce ? [each.read] : each.read) typing.change((text += keys));
        typing.submit(text);
        typing.submit(text);
      }
      assert.deepEqual(
        reads,
        shots.map(({ read }) => read),
      );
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

function sharedField({ takesNewText }) {
  const clock = createFakeClock();
  const finder = createBurstFinder(clock);
  let shown = "";
  return async function type(keys, gapMs, fromEnd = 0) {
    let outcome;
    await clock.advance(400);
    for (const key of keys) {
      const caret = shown.length - fromEnd;
      shown = shown.slice(0, caret) + key + shown.slice(caret);
      outcome = finder.change(shown);
      if (takesNewText) shown = outcome.text;
      await clock.advance(gapMs);
    }
    return outcome;
  };
}

test("a gun's reads are taken out of a person's words, even if the field keeps them", async () => {
  for (const takesNewText of [true, false]) {
    const type = sharedField({ takesNewText });
    const text = "Seal 448812\n";
    assert.deepEqual(await type(text, 120), { text });
    for (const read of ["CTN-0042", `00${A}3302000875`])
      assert.deepEqual(await type(`${read}\n`, 4), { text, read });
    assert.deepEqual(await type([A, "\n"], 4), { text, read: A });
  }
});

test("a gun's read is found wherever the caret is", async () => {
  const type = sharedField({ takesNewText: true });
  await type("Two wet", 120);
  assert.deepEqual(await type("CTN-0042\n", 4, 3), { text: "Two wet", read: "CTN-0042" });
});

test("keys that a busy phone holds up in mid-read stay part of the read", async () => {
  const clock = createFakeClock();
  const finder = createBurstFinder(clock, "Wet");
  const reads = [];
  let outcome = { text: "Wet" };
  for (const key of "C~TN-0~042\nC~TN-0043\n") {
    await clock.advance(key === "~" ? 200 : 4);
    if (key !== "~") outcome = finder.change(outcome.text + key);
    if (key === "\n") reads.push(outcome.read);
  }
  assert.deepEqual([outcome.text, reads], ["Wet", ["CTN-0042", "CTN-0043"]]);
});
