import assert from "node:assert/strict";
import { test } from "node:test";
import { SOURCES, codeShape, findSscc, interpretRead } from "@tallybay/rules";
import { A, B, STRAY, withWrongCheckDigit } from "../support/codes.js";

function interpret(read, source, own = [A, B], others = []) {
  return interpretRead(read, source, {
    isKnown: (code) => [...own, ...others].includes(code),
    ownCodes: own,
    ownShapes: new Set(own.map(codeShape)),
    otherCodes: () => others,
  });
}

const carton = (code) => ({ verdict: "carton", code });
const fullWidth = (text) => text.replace(/\d/g, (digit) => "０１２３４５６７８９"[digit]);

const CARRIERS = {
  "printed with spaces": `(00) ${A[0]} ${A.slice(1, 8)} ${A.slice(8, 17)} ${A[17]}`,
  "printed with dashes": A.replace(/.{6}(?!$)/g, "$&-"),
  "in full-width digits": fullWidth(`00${A}`),
  "before a weight, with no prefix": `00${A}3302000875`,
  "before a field that the parser doesn't know": `]C100${A}8099X`,
  "after a fixed-length field": `]C1020952876000001600${A}`,
  "after a variable-length field": `]d210LOT-9\x1d00${A}`,
  "after a separator alone": `400PO-12\x1d00${A}`,
  "after a leading separator": `\x1d1527010100${A}`,
  "among bracketed fields": `(400)PO-12(00)${A}(37)6`,
  "in a Digital Link": `https://example.com/t/00/${A}?37=6`,
  "in a Digital Link's query": `]Q1HTTPS://EXAMPLE.COM/01/09528760000016?00=${A}`,
};

for (const [name, read] of Object.entries(CARRIERS)) {
  test(`an SSCC is found ${name}`, () => {
    for (const source of SOURCES) assert.deepEqual(interpret(read, source), carton(A));
  });
}

test("an SSCC is never taken from the middle of other digits", () => {
  for (const read of [
    `]C11000${A}`,
    `]C1400X00${A}`,
    `7700${A}`,
    `${A}4`,
    `00${A}4`,
    `020952876000001600${A}`,
    `https://example.com/00/${A}4`,
  ]) {
    assert.equal(findSscc(read), null, read);
  }
});

test("a listed code is that carton, even if an SSCC could be read in it", () => {
  const code = `00${A}3302000875`;
  assert.deepEqual(interpret(code, "camera", [A], [code]), carton(code));
});

test("an unlisted SSCC, or a code like the booking's own, is a carton at once", () => {
  assert.deepEqual(interpret(`00${STRAY}`, "camera"), carton(STRAY));
  assert.deepEqual(interpret("CTN-0099", "scanner", ["CTN-0001"]), carton("CTN-0099"));
  assert.deepEqual(interpret("PALLET 4", "manual"), carton("PALLET 4"));
});

test("a label's other barcodes are doubtful, and say what they look like", () => {
  const hints = {
    "]C142031415": /postal/,
    "]C1910077": /store/,
    19528760000013: /product/,
    "]d2010952876000001610L\x1d21S": /product/,
  };
  for (const [read, hint] of Object.entries(hints)) {
    const reading = interpret(read, "camera");
    assert.deepEqual([reading.verdict, reading.reason], ["doubtful", "Not a carton code"]);
    assert.match(reading.hint, hint);
  }
});

test("an order number that happens to pass the SSCC check is no over", () => {
  assert.equal(interpret("]C1400000000000000008", "scanner").verdict, "doubtful");
});

test("typing a digit too few or too many, or only the ending, is doubtful", () => {
  assert.equal(interpret(STRAY.slice(1), "manual").reason, "17 digits: an SSCC has 18");
  assert.equal(interpret(`00${STRAY}1`, "manual").reason, "21 digits: an SSCC has 18");
  assert.equal(interpret(A.slice(-5), "manual").reason, "Only the end of a code");
});

test("a typed code is found whatever its letter case and separators, unless two fit", () => {
  assert.deepEqual(interpret("hzn 4417001", "manual", ["HZN-4417-001"]), carton("HZN-4417-001"));
  assert.deepEqual(interpret("ctn7", "manual", [A], ["CTN7"]), carton("CTN7"));
  assert.equal(interpret("a112", "manual", ["A-1-12", "A-11-2"]).reason, "Fits several cartons");
});

test("a wrong check digit, an empty read and an endless one are invalid", () => {
  const wrong = withWrongCheckDigit(A);
  for (const read of [
    wrong,
    `]C100${wrong}`,
    wrong.replace(/.{6}/g, "$& "),
    " \x1d",
    "7".repeat(9000),
  ]) {
    for (const source of SOURCES) assert.equal(interpret(read, source).verdict, "invalid");
  }
});
