import assert from "node:assert/strict";
import { test } from "node:test";
import {
  canonicalCode,
  checkDigit,
  cleanText,
  isEmail,
  isSscc,
  normaliseCode,
  summarise,
} from "@tallybay/rules";
import fc from "fast-check";
import { A, sscc } from "../support/codes.js";

fc.configureGlobal({ seed: 2027, numRuns: 1000 });

const PIECES = [
  "]C1",
  "]d2",
  "]",
  "00",
  "(00)",
  A,
  " ",
  "\x1d",
  "\0",
  "\r\n",
  "😀",
  "\ud83d",
  "x".repeat(23),
  "7",
];
const anyRead = fc
  .array(fc.oneof(fc.constantFrom(...PIECES), fc.string({ unit: "binary", maxLength: 3 })))
  .map((pieces) => pieces.join(""));

test("normalising gives an SSCC's 18 digits however it is wrapped", () => {
  for (const read of [
    A,
    `00${A}`,
    `(00)${A}`,
    `]C100${A}`,
    ` ]C1(00)${A}\r\n`,
    `\x1d00${A}`,
    `\x02]d200${A}\x03`,
  ]) {
    assert.equal(normaliseCode(read), A, JSON.stringify(read));
  }
});

test("normalising leaves other codes as they are, up to 48 characters", () => {
  for (const code of ["hzn-4417/001", "0012345", `01${A}`, "001234567890123452"])
    assert.equal(normaliseCode(code), code);
  assert.equal(normaliseCode("K".repeat(60)), "K".repeat(48));
  assert.equal(normaliseCode("😀".repeat(60)), "😀".repeat(48));
});

test("normalising twice changes nothing, and the result can be stored", () => {
  fc.assert(
    fc.property(anyRead, (read) => {
      for (const normalise of [normaliseCode, canonicalCode]) {
        const code = normalise(read);
        assert.equal(normalise(code), code);
        assert.ok([...code].length <= 48 && code.isWellFormed() && !code.includes("\0"));
      }
    }),
  );
});

test("the check digit weighs 3 and 1 from the right", () => {
  assert.deepEqual(["1", "10", "0", "55", "123"].map(checkDigit), [7, 9, 0, 0, 6]);
});

test("any one wrong digit fails the check", () => {
  fc.assert(
    fc.property(fc.nat(), fc.nat(17), fc.integer({ min: 1, max: 9 }), (serial, at, by) => {
      const digits = [...sscc(serial)];
      assert.ok(isSscc(digits.join("")));
      digits[at] = (Number(digits[at]) + by) % 10;
      assert.ok(!isSscc(digits.join("")));
    }),
  );
});

test("every carton is scanned or short, and every scan matched or over", () => {
  const codes = fc.array(fc.nat(30).map(sscc));
  fc.assert(
    fc.property(codes, codes, (expected, scanned) => {
      const tally = summarise(expected, scanned);
      assert.equal(tally.scannedCount + tally.shortCodes.length, new Set(expected).size);
      assert.equal(tally.scannedCount + tally.overCount, new Set(scanned).size);
      assert.ok(
        tally.shortCodes.every((code) => expected.includes(code) && !scanned.includes(code)),
      );
      assert.ok(
        tally.overCodes.every((code) => scanned.includes(code) && !expected.includes(code)),
      );
    }),
  );
});

test("free text loses a NUL and half an emoji, and nothing else", () => {
  assert.equal(cleanText("wet\0 📦 box \ud83d\n"), "wet 📦 box \ufffd\n");
});

test("an e-mail address is one address", () => {
  for (const email of [" Dock.7+a@Example.com ", "o'neil@sub.example.co"])
    assert.ok(isEmail(email), email);
  for (const email of ["", "dock", "dock@example", "a@b.co,c@d.co", "a@b.co\nBcc: c@d.co"])
    assert.ok(!isEmail(email), email);
});
