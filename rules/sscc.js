import gs1 from "gs1-barcode-parser-mod";
import { unwrapRead } from "./text.js";

const GS = "\x1d";
const GS1_PREFIX = /^[\s\x00-\x1f]*\](?:C1|e[0-2]|d2|Q3|J1)/;
const SEPARATORS = /[\s\u2010-\u2015\u2212-]/g;
const DIGITAL_LINK = /^https?:\/\/\S*?(?:\/00\/(\d{18})(?=[/?#]|$)|[?&]00=(\d{18})(?=[&#]|$))/i;

/** The GS1 mod-10 check digit for the digits that precede it. */
export function checkDigit(digits) {
  let sum = 0;
  for (let at = digits.length - 1, weight = 3; at >= 0; at -= 1, weight = 4 - weight) {
    sum += Number(digits[at]) * weight;
  }
  return (10 - (sum % 10)) % 10;
}

export const hasSsccLength = (code) => /^\d{18}$/.test(code);

export const isSscc = (code) =>
  hasSsccLength(code) && checkDigit(code.slice(0, 17)) === Number(code[17]);

/** Text in plain digits and letters, without the spaces and dashes that printers and people add. */
export const compact = (text) => text.normalize("NFKC").replace(SEPARATORS, "");

/** The 18 digits, if the text is nothing but an SSCC as labels print it. */
export const printedSscc = (text) => /^(?:\(00\)|00)?(\d{18})$/.exec(compact(text))?.[1] ?? null;

/** The fields of a GS1 element string, or none if it isn't one. */
function gs1Fields(text) {
  try {
    return gs1.parseBarcode(text).parsedCodeItems;
  } catch {
    return [];
  }
}

function ssccAmongFields(text) {
  // Each run is parsed alone, so that a field the parser doesn't know can't hide another run's SSCC.
  for (const run of text.split(GS)) {
    const digits =
      /^00(\d{18})/.exec(run)?.[1] ?? gs1Fields(run).find(({ ai }) => ai === "00")?.data;
    if (digits && hasSsccLength(digits)) return digits;
  }
  return null;
}

/**
 * The 18 digits that a read presents as its SSCC, or null. Their check digit may still be wrong.
 * Nothing is ever taken from the middle of other digits.
 */
export function findSscc(read) {
  const text = unwrapRead(read).normalize("NFKC");
  const marked = GS1_PREFIX.test(read) || read.includes(GS);

  // In a GS1 barcode, 18 digits in all are some other field: an SSCC there takes 20.
  if (GS1_PREFIX.test(read) && hasSsccLength(text) && gs1Fields(text).length > 0) return null;

  const link = DIGITAL_LINK.exec(text);
  const plain =
    printedSscc(text) ?? link?.[1] ?? link?.[2] ?? /\(00\)(\d{18})(?!\d)/.exec(compact(text))?.[1];
  if (plain) return plain;
  if (marked) return ssccAmongFields(text);

  // iOS and most guns drop the prefix, so here the check digit and what follows have to vouch for it.
  const [, digits, rest] = /^00(\d{18})(\d{2}.+)$/.exec(text) ?? [];
  return digits && isSscc(digits) && gs1Fields(rest).length > 0 ? digits : null;
}
