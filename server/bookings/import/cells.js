import { LIMITS, canonicalCode, codeProblem } from "@tallybay/rules";
import { quote } from "./problems.js";
import { NumberCell } from "./xlsx.js";

export const AS_TEXT = "format this column as text and enter the codes again";

const YES = /^(y|yes|true|1|x|✓|✔|reviewed|ja|wahr|oui|vrai|s[ií]|verdadero|vero|waar|sim)$/i;
const NO = /^(n|no|false|0|not reviewed|nein|falsch|non|faux|falso|nee|onwaar|não)$/i;

const SPELLED_AS_NUMBER = /^(\d([.,]\d+e\+?|e\+)\d+|\d{1,3}([,.'’]\d{3}){2,}|\d+[.,]0+)$/i;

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

/** `{ code }`, or the `problem` with the cell. */
export function readCode(cell, text, { padsNumbers }) {
  // From 12 digits a number may be an SSCC that has lost its leading zeros.
  if (cell instanceof NumberCell && (padsNumbers || !/^\d{1,11}$/.test(text))) {
    return { problem: `code ${quote(text)} is stored as a number, which loses digits: ${AS_TEXT}` };
  }
  if (text.length > LIMITS.readLength) return { problem: `code ${quote(text)} is too long` };
  const code = canonicalCode(text);
  const fault = codeProblem(code);
  if (SPELLED_AS_NUMBER.test(text) || (fault && looksRounded(cell))) {
    return { problem: `code ${quote(text)} has been rounded by a spreadsheet: ${AS_TEXT}` };
  }
  return fault ? { problem: `code ${quote(text)}: ${fault.toLowerCase()}` } : { code };
}
