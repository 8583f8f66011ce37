import { strFromU8, unzipSync } from "fflate";
import readWorkbook from "read-excel-file/node";
import { Refusal } from "../../refusal.js";
import { fileRefusal } from "./problems.js";

const MOST_UNPACKED_MB = 400;

/** The text of a numeric cell, exactly as the file has it. */
export class NumberCell extends String {}

function stylesOf(bytes) {
  let unpacked = 0;
  const files = unzipSync(bytes, {
    filter: ({ name, originalSize }) =>
      (unpacked += originalSize) <= MOST_UNPACKED_MB * 1e6 && name === "xl/styles.xml",
  });
  if (unpacked > MOST_UNPACKED_MB * 1e6) {
    throw fileRefusal(`The workbook unpacks to over ${MOST_UNPACKED_MB} MB. Split it.`);
  }
  return strFromU8(files["xl/styles.xml"] ?? new Uint8Array());
}

export async function readXlsx(bytes) {
  try {
    // A format such as 000000 shows zeros that the cell doesn't hold.
    const padsNumbers = /formatCode="0{2,}/.test(stylesOf(bytes));
    const sheets = await readWorkbook(bytes, { parseNumber: (text) => new NumberCell(text) });
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data, padsNumbers }));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw fileRefusal(
      `The file is not a readable .xlsx workbook (${error.message}). Save it again, without a password.`,
    );
  }
}
