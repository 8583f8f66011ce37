import { readFile, stat } from "node:fs/promises";
import { extname } from "node:path";
import { cartonRows } from "./cartonRows.js";
import { readCsv } from "./csv.js";
import { groupIntoBookings } from "./grouping.js";
import { findHeader } from "./header.js";
import { createProblems, fileRefusal, refuseTooManyRows } from "./problems.js";
import { readXlsx } from "./xlsx.js";

const MOST_MB = 200;

async function readSheets(path, encoding) {
  const type = extname(path).toLowerCase();
  if ([".xls", ".xlsb", ".ods", ".numbers"].includes(type)) {
    throw fileRefusal(`${type} files can't be read. Save the list as .xlsx or CSV.`);
  }
  const unreadable = (error) => {
    throw fileRefusal(`Can't read ${path} (${error.code}).`);
  };
  const { size } = await stat(path).catch(unreadable);
  if (size > MOST_MB * 1e6) throw fileRefusal(`The file is over ${MOST_MB} MB. Split it.`);
  const bytes = await readFile(path).catch(unreadable);
  return [".xlsx", ".xlsm"].includes(type) ? readXlsx(bytes) : readCsv(bytes, encoding);
}

function sheetsWithHeaders(sheets) {
  const searched = sheets.map((sheet) => ({ ...sheet, header: findHeader(sheet.rows) }));
  const lists = searched.filter(({ header }) => header.missing.length === 0);
  // A sheet that lacks just one column is a list with a fault, and not a cover page to pass over.
  const [nearest] = searched
    .filter((sheet) => !lists.includes(sheet))
    .sort((a, b) => a.header.missing.length - b.header.missing.length);
  const missing = nearest?.header.missing ?? [];
  if (lists.length > 0 && (missing.length !== 1 || missing[0] === "code")) return lists;
  const where = searched.length > 1 ? ` in sheet "${nearest.name}"` : "";
  throw fileRefusal(
    `No column is headed ${missing.join(", ")}${where}. The file needs a header row with reference, order, etd and code.`,
  );
}

/** Reads a CSV or XLSX packing list into bookings, or refuses all of it. */
export async function readPackingList(path, { encoding = "utf-8", dates, today, onProgress }) {
  const sheets = sheetsWithHeaders(await readSheets(path, encoding));

  let rowCount = 0;
  for (const { rows, header } of sheets) {
    rowCount += rows.filter((cells, at) => at > header.index && cells.some(Boolean)).length;
  }
  refuseTooManyRows(rowCount);

  const problems = createProblems();
  function* allRows() {
    let checked = 0;
    for (const sheet of sheets) {
      for (const row of cartonRows(sheet, { encoding, problems, namesSheets: sheets.length > 1 })) {
        onProgress?.((checked += 1), rowCount, "rows checked");
        yield row;
      }
    }
  }
  const bookings = groupIntoBookings(allRows(), { dates, today }, problems);
  problems.refuseIfAny();
  if (bookings.length === 0) throw fileRefusal("The file has no cartons under its header.");
  return bookings;
}
