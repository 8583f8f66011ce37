import { LIMITS, canonicalCode, codeProblem } from "@tallybay/rules";
import { quote } from "./problems.js";
import { NumberCell } from "./xlsx.js";

export const AS_TEXT = "format this column as text and enter its values again";

const YES = /^(y|yes|true|1|x|✓|✔|reviewed|ja|wahr|oui|vrai|s[ií]|verdadero|vero|waar|sim)$/i;
const NO = /^(n|no|false|0|not reviewed|nein|falsch|non|faux|falso|nee|onwaar|não)$/i;

const SCIENTIFIC = /^\d([.,]\d+e\+?|e\+)\d+$/i;
const SPELLED_AS_NUMBER = /^(\d{1,3}([,.'’]\d{3}){2,}|\d+[.,]0+)$/;

/** A cell as text, without the apostrophe or ="…" that spreadsheets keep text behind. */
export function textOf(cell) {
  if (cell instanceof Date) return cell.toISOString().slice(0, 10);
  return String(cell ?? "")
    .trim()
    .replace(/^="(.*)"$|^['’‘](.*)$/s, "$1$2")
    .replace(/[\u200b\ufeff]/g, "")
    .replace(/\u00a0/g, " ")
    .normalize()
    .trim();
}

/** True, false, undefined for an empty cell, or null for a word that means neither. */
export function reviewedOf(text) {
  if (text === "") return undefined;
  if (YES.test(text)) return true;
  return NO.test(text) ? false : null;
}

/** A spreadsheet keeps 15 digits of a number and writes zeros for the rest. */
export const isLongNumber = (cell) => /^\d{16,}$/.test(String(cell).trim());
export const looksRounded = (cell) => /^[1-9]\d{14}0+$/.test(String(cell).trim());

/** How a spreadsheet has changed what was typed, or null. Whole numbers are safe up to `digits`. */
export function conversionOf(cell, text, { padsNumbers }, digits) {
  if (cell instanceof Date) return "has been turned into a date";
  if (cell instanceof NumberCell && (padsNumbers || /\D/.test(text) || text.length > digits)) {
    return "is stored as a number, which loses digits";
  }
  if (/^#(N\/A|NV|[A-Z/0]+[!?]|#+)$/.test(text)) return "is a spreadsheet's error value";
  return SCIENTIFIC.test(text) ? "has been rounded by a spreadsheet" : null;
}

/** `{ code }`, or the `problem` with the cell. */
export function readCode(cell, text) {
  if (text.length > LIMITS.readLength) return { problem: `code ${quote(text)} is too long` };
  const code = canonicalCode(text);
  const fault = codeProblem(code);
  if (SPELLED_AS_NUMBER.test(text) || (fault && looksRounded(cell))) {
    return { problem: `code ${quote(text)} has been rounded by a spreadsheet: ${AS_TEXT}` };
  }
  return fault ? { problem: `code ${quote(text)}: ${fault.toLowerCase()}` } : { code };
}
