import { strFromU8, unzipSync } from "fflate";
import readWorkbook from "read-excel-file/node";
import { Refusal } from "../../refusal.js";
import { HEADER_SEARCH_ROWS } from "./header.js";
import { fileRefusal, refuseTooManyRows } from "./problems.js";

const MOST_UNPACKED_MB = 400;
const LONG_SHEET_BYTES = 60e6;

/** The text of a numeric cell, exactly as the file has it. */
export class NumberCell extends String {}

/** Refuses a workbook that is past the limits before the slow work of parsing it, and gives its styles. */
function inspect(bytes) {
  let unpacked = 0;
  const files = unzipSync(bytes, {
    filter: ({ name, originalSize }) =>
      (unpacked += originalSize) <= MOST_UNPACKED_MB * 1e6 &&
      (name === "xl/styles.xml" || originalSize > LONG_SHEET_BYTES),
  });
  if (unpacked > MOST_UNPACKED_MB * 1e6) {
    throw fileRefusal(`The workbook unpacks to over ${MOST_UNPACKED_MB} MB. Split it.`);
  }
  let rowCount = 0;
  for (const xml of Object.values(files)) {
    const text = Buffer.from(xml.buffer, xml.byteOffset, xml.length).toString("latin1");
    rowCount += Math.max(
      0,
      (text.match(/<\/(?:v|is)><\/c><\/row>/g)?.length ?? 0) - HEADER_SEARCH_ROWS,
    );
  }
  refuseTooManyRows(rowCount);
  return strFromU8(files["xl/styles.xml"] ?? new Uint8Array());
}

export async function readXlsx(bytes) {
  try {
    // A format such as 000000 shows zeros that the cell doesn't hold.
    const padsNumbers = /formatCode="0{2,}/.test(inspect(bytes));
    const sheets = await readWorkbook(bytes, { parseNumber: (text) => new NumberCell(text) });
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data, padsNumbers }));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw fileRefusal(
      `The file is not a readable .xlsx workbook (${error.message}). Save it again, without a password.`,
    );
  }
}
