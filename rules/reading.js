import { codeProblem, looseCode, normaliseCode } from "./codes.js";
import { LIMITS } from "./limits.js";
import { findSscc, hasSsccLength, isSscc } from "./sscc.js";

export const SOURCES = Object.freeze(["camera", "scanner", "manual"]);

const OTHER_BARCODES = [
  [/^42[01]\w{3,12}$/, "Looks like a postal code"],
  [/^(?:0[12]\d{14}.*|\d{12,14})$/, "Looks like a product barcode"],
  [/^400/, "Looks like an order number"],
  [/^9[1-9]\d{3,6}$/, "Looks like a store number"],
  [/^https?:/i, "Looks like a web address"],
];

/** Which of a label's other barcodes a code looks like, if any. */
export const resemblanceOf = (code) => OTHER_BARCODES.find(([pattern]) => pattern.test(code))?.[1];

/** Two codes with the same shape look as if they came from the same shipper. */
export const codeShape = (code) => `${code.length}:${code[0]}`;

const carton = (code) => ({ verdict: "carton", code });
const invalid = (code, reason) => ({ verdict: "invalid", code, reason });
const doubtful = (code, reason, hint = null) => ({ verdict: "doubtful", code, reason, hint });

function interpretTyped(code, { ownCodes, otherCodes }) {
  const typed = looseCode(code);
  for (const codes of [ownCodes, otherCodes()]) {
    const meant = new Set();
    for (const known of codes) if (looseCode(known) === typed) meant.add(known);
    if (meant.size === 1) return carton([...meant][0]);
    if (meant.size > 1) return doubtful(code, "Fits several cartons", "Type it exactly as printed");
  }
  if (/^\d{16,21}$/.test(typed)) return doubtful(code, `${typed.length} digits: an SSCC has 18`);
  for (const own of ownCodes) {
    if (looseCode(own).endsWith(typed)) {
      return doubtful(code, "Only the end of a code", "Type all of it, or pick the carton");
    }
  }
  return carton(code);
}

/**
 * Decides what a read from the camera, a gun or the keypad names: a carton, something doubtful
 * that a person must confirm, or something invalid.
 *
 * `dock` is what the phone knows: `isKnown(code)` for a code on a list or already counted, the
 * booking's `ownCodes` and their `ownShapes`, and `otherCodes()` for every other known code.
 */
export function interpretRead(read, source, dock) {
  if (read.length > LIMITS.readLength) return invalid("", "Too long for a label");
  const normalised = normaliseCode(read);
  if (dock.isKnown(normalised)) return carton(normalised);

  const sscc = findSscc(read);
  if (sscc && isSscc(sscc)) return carton(sscc);

  // A space stands in for the separators between GS1 fields, so that the read can be shown and kept.
  const code = normalised.replace(/\x1d/g, " ");
  const likeOwn = dock.ownShapes.has(codeShape(code)) && !hasSsccLength(code);
  const suspect = sscc && !likeOwn ? sscc : code;
  const problem = codeProblem(suspect);
  if (problem) return invalid(suspect, problem);

  if (source === "manual") return interpretTyped(code, dock);
  if (likeOwn) return carton(code);
  return doubtful(code, "Not a carton code", resemblanceOf(code));
}
