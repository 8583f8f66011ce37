import { strToU8, zipSync } from "fflate";

const OFFICE = "http://schemas.openxmlformats.org";
const MAIN = `xmlns="${OFFICE}/spreadsheetml/2006/main"`;
const RELATION = `${OFFICE}/officeDocument/2006/relationships`;
const DAYS_BEFORE_1970 = 25569;

/** An .xlsx file of `{ sheetName: rows }`, with shared strings as spreadsheets write them. */
export function workbookOf(sheets, { numberFormat = "General" } = {}) {
  const strings = new Map();
  function cellOf(value, place) {
    if (value === null) return "";
    if (value instanceof Date)
      return `<c r="${place}" s="1"><v>${value / 86400000 + DAYS_BEFORE_1970}</v></c>`;
    if (typeof value === "boolean") return `<c r="${place}" t="b"><v>${Number(value)}</v></c>`;
    if (typeof value === "number") return `<c r="${place}" s="2"><v>${value}</v></c>`;
    if (!strings.has(value)) strings.set(value, strings.size);
    return `<c r="${place}" t="s"><v>${strings.get(value)}</v></c>`;
  }
  const rowOf = (cells, at) =>
    `<row r="${at + 1}">${cells.map((value, column) => cellOf(value, "ABCDEFGH"[column] + (at + 1))).join("")}</row>`;
  const relation = (id, type, target) =>
    `<Relationship Id="${id}" Type="${RELATION}/${type}" Target="${target}"/>`;
  const names = Object.keys(sheets);

  const files = Object.fromEntries(
    names.map((name, at) => [
      `xl/worksheets/sheet${at}.xml`,
      `<worksheet ${MAIN}><sheetData>${sheets[name].map(rowOf).join("")}</sheetData></worksheet>`,
    ]),
  );
  Object.assign(files, {
    "xl/workbook.xml": `<workbook ${MAIN} xmlns:r="${RELATION}"><sheets>
      ${names.map((name, at) => `<sheet name="${name}" sheetId="${at + 1}" r:id="s${at}"/>`).join("")}
      </sheets></workbook>`,
    "xl/_rels/workbook.xml.rels": `<Relationships xmlns="${OFFICE}/package/2006/relationships">
      ${names.map((_, at) => relation(`s${at}`, "worksheet", `worksheets/sheet${at}.xml`)).join("")}
      ${relation("t", "sharedStrings", "sharedStrings.xml")}${relation("y", "styles", "styles.xml")}
      </Relationships>`,
    "xl/sharedStrings.xml": `<sst ${MAIN}>${[...strings.keys()].map((text) => `<si><t>${text}</t></si>`).join("")}</sst>`,
    "xl/styles.xml": `<styleSheet ${MAIN}>
      <numFmts><numFmt numFmtId="164" formatCode="${numberFormat}"/></numFmts>
      <cellXfs><xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="164"/></cellXfs></styleSheet>`,
  });
  return zipSync(
    Object.fromEntries(Object.entries(files).map(([name, xml]) => [name, strToU8(xml)])),
  );
}
