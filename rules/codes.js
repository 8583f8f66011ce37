import { LIMITS } from "./limits.js";
import { compact, hasSsccLength, isSscc, printedSscc } from "./sscc.js";
import { cleanText, cutText, trimBlank, unwrapRead } from "./text.js";

/** Drops outer blanks, the symbology prefix and an SSCC's "00", and cuts the rest to 48 characters. */
export function normaliseCode(read) {
  const text = trimBlank(cutText(unwrapRead(cleanText(read)), LIMITS.codeLength));
  return /^(?:\(00\)|00)(\d{18})$/.exec(text)?.[1] ?? text;
}

/** The form in which a code is listed and counted: normalised, with a printed SSCC as its digits. */
export function canonicalCode(text) {
  if (hasSsccLength(text)) return text;
  const code = normaliseCode(text);
  const digits = printedSscc(code);
  // Shippers' own codes come as dashed digits too, so there only a right check digit means an SSCC.
  return digits && (isSscc(digits) || !/^\d+(?:-\d+)+$/.test(code)) ? digits : code;
}

/** Why a canonical code can't name a carton, or null if it can. */
export function codeProblem(code) {
  if (code === "") return "No code";
  if (hasSsccLength(code)) return isSscc(code) ? null : "Wrong check digit";
  return /[\x00-\x1f\x7f-\x9f]/.test(code) ? "Unprintable characters" : null;
}

/** What stays the same however a person types a code: no letter case, spaces or punctuation. */
export const looseCode = (code) =>
  /^[\dA-Z]*$/.test(code) ? code : compact(code).replace(/[./_]/g, "").toUpperCase();
