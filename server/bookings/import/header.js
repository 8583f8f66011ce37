import { fileRefusal, quote } from "./problems.js";

export const HEADER_SEARCH_ROWS = 100;

// For each field, its usual names from the most to the least telling. They are compared without case,
// punctuation, a remark in brackets or a closing "number", "no" or "id".
const NAMES = {
  reference: ["bookingreference bookingref bkgref", "booking bkg", "reference ref"],
  orderNumber: ["order po purchaseorder", "orderreference orderref poref customerpo customerorder"],
  etd: [
    "etd etddate estimateddeparture estimateddeparturedate estimatedtimeofdeparture",
    "estimateddateofdeparture estdeparture estdeparturedate departure departuredate departs",
    "sailingdate shipdate",
  ],
  code: [
    "code sscc sscc18 sscccode cartonsscc cartoncode serialshippingcontainercode expectedcode",
    "cartonbarcode cartonlabel ucc128 gs1128",
    "barcode carton",
  ],
  reviewed: ["reviewed isreviewed", "review reviewstatus"],
};

const REQUIRED = { reference: "reference", orderNumber: "order", etd: "etd", code: "code" };

const MEANINGS = new Map(
  Object.entries(NAMES).flatMap(([field, ranks]) =>
    ranks.flatMap((names, rank) => names.split(" ").map((name) => [name, { field, rank }])),
  ),
);

const keyOf = (cell) =>
  cell
    .slice(0, 100)
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[([][^)\]]*[)\]]|[^a-z\d]/g, "")
    .replace(/(number|num|nbr|no|nr|id)$/, "");

function candidatesIn(row) {
  const best = {};
  row.forEach((cell, column) => {
    const { field, rank } = (typeof cell === "string" && MEANINGS.get(keyOf(cell))) || {};
    if (!field || best[field]?.rank < rank) return;
    if (best[field]?.rank === rank) best[field].columns.push(column);
    else best[field] = { rank, columns: [column] };
  });
  return best;
}

/** The row that is most like a header, with the required columns that it is `missing`. */
export function findHeader(rows) {
  let header = { missing: Object.values(REQUIRED) };
  rows.slice(0, HEADER_SEARCH_ROWS).forEach((cells, index) => {
    const candidates = candidatesIn(cells);
    const missing = Object.keys(REQUIRED).filter((field) => !candidates[field]);
    if (missing.length >= header.missing.length) return;
    header = { index, cells, candidates, missing: missing.map((field) => REQUIRED[field]) };
  });
  return header;
}

/** Each field's column number. */
export function columnsOfHeader({ cells, candidates }) {
  return Object.entries(candidates).map(([field, { columns }]) => {
    if (columns.length === 1) return [field, columns[0]];
    const names = columns.map((column) => quote(cells[column])).join(" and ");
    throw fileRefusal(
      `The columns ${names} could each be the ${REQUIRED[field] ?? field}. Rename one.`,
    );
  });
}
