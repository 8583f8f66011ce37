import { nameProblem } from "../../names.js";
import {
  AS_TEXT,
  conversionOf,
  isLongNumber,
  looksRounded,
  readCode,
  reviewedOf,
  textOf,
} from "./cells.js";
import { UNDECODED, encodingAdvice } from "./csv.js";
import { columnsOfHeader } from "./header.js";
import { quote } from "./problems.js";

const TOTAL = /^(grand |sub-?)?totals?($|[\s:])/i;

// From 12 digits, a numeric code may be an SSCC that has lost its leading zeros.
const IDENTIFIERS = [
  ["reference", "the reference", 15],
  ["orderNumber", "the order", 15],
  ["code", "code", 11],
];

function isTotalRow(cells, { orderNumber, etd }) {
  return (!orderNumber || !etd) && TOTAL.test(cells.map(textOf).find(Boolean));
}

function rowProblem(cells, row, { sheet, columns, encoding }) {
  if (sheet.delimiter && cells.slice(sheet.header.cells.length).some(textOf)) {
    return `it has more cells than the header: put quotes around any cell that holds ${quote(sheet.delimiter)}`;
  }
  const undecoded = Object.values(row).find((text) => UNDECODED.test(text));
  if (undecoded) return `${quote(undecoded)} ${encodingAdvice(encoding)}`;
  if (nameProblem(row.reference)) return `the reference ${nameProblem(row.reference)}`;
  if (nameProblem(row.orderNumber)) return `the order ${nameProblem(row.orderNumber)}`;
  for (const [field, name, digits] of IDENTIFIERS) {
    const conversion = conversionOf(cells[columns[field]], row[field], sheet, digits);
    if (conversion) return `${name} ${quote(row[field])} ${conversion}: ${AS_TEXT}`;
  }
  if (!row.etd) return "the etd is empty";
  if (!row.code) return "the code is empty";
  if (reviewedOf(row.reviewed ?? "") === null)
    return `reviewed is ${quote(row.reviewed)}: write yes or no`;
  return null;
}

/** The sound carton rows of a sheet. The others go to `problems`. */
export function* cartonRows(sheet, { encoding, problems, namesSheets }) {
  const { rows, header } = sheet;
  const columns = columnsOfHeader(header);
  const context = { sheet, encoding, columns: Object.fromEntries(columns) };
  const prefix = namesSheets ? `Sheet ${quote(sheet.name)}, row` : "Row";

  for (let index = header.index + 1; index < rows.length; index += 1) {
    const cells = rows[index];
    const row = {};
    for (const [field, column] of columns) row[field] = textOf(cells[column]);
    const isHeader = columns.every(([, column]) => cells[column] === header.cells[column]);
    if (isHeader || !Object.values(row).some(Boolean) || isTotalRow(cells, row)) continue;

    const place = `${prefix} ${index + 1}`;
    const cell = cells[context.columns.code];
    const fault = rowProblem(cells, row, context);
    const { code, problem } = fault ? { problem: fault } : readCode(cell, row.code);
    if (problem) {
      problems.add(place, problem);
      continue;
    }
    const reviewed = reviewedOf(row.reviewed ?? "");
    yield { ...row, place, code, reviewed, long: isLongNumber(cell), rounded: looksRounded(cell) };
  }
}
