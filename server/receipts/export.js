import Papa from "papaparse";
import { eachReceipt } from "./read.js";

const HEADER = [
  "reference",
  "order",
  "etd",
  "revision",
  "closed_at",
  "closed_by",
  "code",
  "result",
  "other_booking",
  "scanned_by",
  "scanned_at",
  "source",
  "late",
  "note",
];

const FORMULA = /^[\s]*[=+\-@＝＋－＠]|^[\t\r]/;
const MONTH = /jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec/i.source;
const CONVERTED = new RegExp(
  `^\\s*(?:[($€£.,]*\\d|(?:${MONTH})[a-z]*[ ./-]*\\d|true$|false$)`,
  "i",
);
const PLAIN = /^[\w .,:/()%$€£-]{1,100}$/;

/**
 * Keeps a cell text when a spreadsheet opens it. What would become a number or a date is written as
 * ="…", which shows as it is; anything that could be a formula of its own gets an apostrophe.
 */
function asText(value) {
  if (!value) return "";
  if (FORMULA.test(value)) return `'${value}`;
  return CONVERTED.test(value) && PLAIN.test(value) ? `="${value}"` : value;
}

const rowsOf = (receipt) => {
  const { reference, orderNumber, etd, revision, closedAt, closedBy, cartons } = receipt;
  const head = [asText(reference), asText(orderNumber), etd, revision, closedAt, asText(closedBy)];
  const note = asText(receipt.note);
  return (cartons.length > 0 ? cartons : [{}]).map((carton) => [
    ...head,
    asText(carton.code),
    carton.result,
    asText(carton.otherBookingRef),
    asText(carton.scannedBy),
    carton.scannedAt,
    carton.source,
    carton.late ? "yes" : "no",
    note,
  ]);
};

export const EXPORT_FORMATS = {
  async *csv(receipts) {
    // The byte order mark tells a spreadsheet that this is UTF-8.
    yield `\ufeff${Papa.unparse([HEADER])}\r\n`;
    for await (const receipt of receipts) yield `${Papa.unparse(rowsOf(receipt))}\r\n`;
  },
  async *json(receipts) {
    let comma = "";
    yield '{"receipts":[';
    for await (const receipt of receipts) {
      yield comma + JSON.stringify(receipt);
      comma = ",\n";
    }
    yield "]}\n";
  },
};

/**
 * The text of an export, piece by piece. A spreadsheet gets summed, so unless every revision is
 * asked for, a CSV holds only each booking's current one and no carton stands in it twice.
 */
export const exportReceipts = (services, companyId, { format, allRevisions }) =>
  EXPORT_FORMATS[format](
    eachReceipt(services, companyId, { currentOnly: format === "csv" && !allRevisions }),
  );
