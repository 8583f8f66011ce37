import assert from "node:assert/strict";
import { test } from "node:test";
import { readPackingList } from "../../server/bookings/import/packingList.js";
import { A, B, ssccs, withWrongCheckDigit } from "../support/codes.js";
import { scratchFile } from "../support/scratch.js";
import { workbookOf } from "../support/workbook.js";

const HEADER = ["reference", "order", "etd", "code"];
const ROWS = [
  ["BK-1", "PO-1", "2027-03-14", A],
  ["BK-2", "007", "2027-04-03", "00042"],
  ["BK-1", "PO-1", "2027-03-14", B],
];
const BOOKINGS = [
  {
    reference: "BK-1",
    orderNumber: "PO-1",
    etd: "2027-03-14",
    reviewed: undefined,
    expectedCodes: [A, B],
  },
  {
    reference: "BK-2",
    orderNumber: "007",
    etd: "2027-04-03",
    reviewed: undefined,
    expectedCodes: ["00042"],
  },
];
const ENDS_IN_ZEROS = ssccs(2000).find((code) => code.endsWith("000"));

const csv = (rows, separator = ",", newline = "\n") =>
  rows.map((cells) => cells.join(separator)).join(newline);
const CLEAN = csv([HEADER, ...ROWS]);
const withDates = (march, april) =>
  CLEAN.replaceAll("2027-03-14", march).replace("2027-04-03", april);
const withCodes = (...codes) => [HEADER, ...codes.map((code) => ROWS[0].with(3, code))];

function read(content, options) {
  const name = Buffer.from(content).subarray(0, 2).toString() === "PK" ? "list.XLSX" : "list.csv";
  return readPackingList(scratchFile(name, content), { today: new Date(2027, 0, 12), ...options });
}

const AS_SAVED = {
  "semicolons, a BOM and CRLF": `\ufeff${csv([HEADER, ...ROWS], ";", "\r\n")}`,
  "tabs and old Mac line ends": csv([HEADER, ...ROWS], "\t", "\r"),
  "a sep= line": `sep=|\r\n${csv([HEADER, ...ROWS], "|")}`,
  "quotes after spaces": csv(
    [HEADER, ...ROWS].map((cells) => cells.map((cell) => `"${cell}"`)),
    ", ",
  ),
  "a title, empty rows, a repeated header and a total": csv(
    [
      ["Packing list, week 2, quay 4"],
      [],
      HEADER,
      ROWS[0],
      ["", "", ""],
      HEADER,
      ...ROWS.slice(1),
      ["Total", "", "", "3"],
    ],
    ";",
  ),
  "other header names, order and columns": csv([
    ["Carton No.", "SSCC (18)", "E.T.D.", "PO Number", " BOOKING_REF "],
    ...ROWS.map((cells, at) => [at + 1, ...cells.toReversed()]),
  ]),
  "codes as printed and as spreadsheets keep text": CLEAN.replace(
    A,
    `(00) ${A.replace(/.{9}/, "$& ")}`,
  )
    .replace(B, `'${B}`)
    .replace("00042", '"=""00042"""'),
  "day-first dates that one of them settles": withDates("14.3.2027", "03.04.27"),
  "month-first dates with a time": withDates("3/14/2027 12:00:00 AM", "4/3/2027 0:00"),
  "month names": withDates('"Sunday, March 14th, 2027"', "03-Apr-27"),
  "other languages' dates": withDates("So 14. Mrz 2027", "2027年4月3日"),
  "compact and zoned dates": withDates("20270314", "2027-04-03T00:00:00+13:00"),
  "undecodable bytes in a column that isn't used": Buffer.from(
    csv([HEADER, ...ROWS].map((cells) => [...cells, "Köln"])),
    "latin1",
  ),
  "a workbook with a cover sheet, date cells and two lists": workbookOf({
    Cover: [["Packing list"]],
    One: [["Week 2"], [], HEADER, ROWS[0].with(2, new Date("2027-03-14")), ROWS[1]],
    Two: [HEADER, ROWS[2]],
  }),
};

for (const [name, content] of Object.entries(AS_SAVED)) {
  test(`reads ${name}`, async () => assert.deepEqual(await read(content), BOOKINGS));
}

const REFUSED = {
  "scientific notation": [csv(withCodes(A, "3.95288E+17")), /Row 3.*format this column as text/],
  "a code cut to 15 digits, twice": [
    csv(withCodes(ENDS_IN_ZEROS, A, ENDS_IN_ZEROS)),
    /Row 4.*row 2.*format this column as text/,
  ],
  "long codes that all end in zeros": [csv(withCodes(ENDS_IN_ZEROS)), /Row 2.*looks rounded/],
  "a long numeric cell": [
    workbookOf({ List: [[], ...withCodes(100123456149)] }),
    /Row 3.*stored as a number/,
  ],
  "a number that its format pads with zeros": [
    workbookOf({ List: withCodes(42) }, { numberFormat: "00000" }),
    /stored as a number/,
  ],
  "a code that became a date": [
    workbookOf({ List: withCodes(new Date("2027-03-01")) }),
    /turned into a date/,
  ],
  "a failed look-up": [csv(withCodes("#N/A")), /Row 2.*error value/],
  "a rounded order number": [CLEAN.replace("007", "4.50092E+11"), /Row 3: the order.*rounded/],
  "a wrong check digit": [
    csv([[], ...withCodes(withWrongCheckDigit(A))]),
    /Row 3.*wrong check digit/,
  ],
  "a code twice in one booking": [csv(withCodes(A, `00${A}`)), /Row 3.*twice in BK-1.*row 2/],
  "rows that disagree": [CLEAN.replace("PO-1", "PO-2"), /Row 4.*disagree.*"PO-2" in row 2/],
  "dates that could be either way round": [
    withDates("01/02/2027", "03/04/2027"),
    /Row 2.*--dates day-first/,
  ],
  "dates of both kinds": [withDates("14/03/2027", "04/13/2027"), /mixes day-first and month-first/],
  "a day that doesn't exist": [
    withDates("2027-02-30", "27-04-03"),
    /Row 2.*not a date.*\nRow 3.*not a date/,
  ],
  "a date as a day number": [withDates("46460", "46480"), /format this column as dates/],
  "a separator inside a cell": [
    CLEAN.replace("00042", "00,042"),
    /Row 3.*more cells than the header/,
  ],
  "an open quotation mark": [CLEAN.replace("00042", '"00042'), /Row 3.*quotation mark/],
  "an empty cell": [CLEAN.replace("BK-2", ""), /Row 3.*reference is empty/],
  "a missing column": [CLEAN.replace("etd", "eta"), /No column is headed etd/],
  "two columns for one field": [csv([[...HEADER, "SSCC"], ...ROWS]), /"code" and "SSCC"/],
  "undecodable bytes in a column that is used": [
    Buffer.from(CLEAN.replace("007", "Köln"), "latin1"),
    /Row 3.*--encoding/,
  ],
  "UTF-16 that isn't named": [Buffer.from(`\ufeff${CLEAN}`, "utf16le"), /--encoding/],
  "a broken workbook": ["PK and then nothing", /not a readable .xlsx/],
  "a header and no cartons": [csv([HEADER]), /no cartons/],
  "too many cartons in a booking": [csv(withCodes(...ssccs(50001))), /more than 50,000 cartons/],
  "too many rows": [csv([HEADER]) + "\na,b,c,d".repeat(500001), /more than 500,000 rows/],
};

for (const [name, [content, message]] of Object.entries(REFUSED)) {
  test(`refuses ${name}`, () => assert.rejects(read(content), { status: 400, message }));
}

test("options settle the encoding and the order of a date", async () => {
  assert.deepEqual(
    await read(Buffer.from(`\ufeff${CLEAN}`, "utf16le"), { encoding: "utf-16le" }),
    BOOKINGS,
  );
  const [, priced] = await read(Buffer.from(CLEAN.replace("007", "\x807"), "latin1"), {
    encoding: "windows-1252",
  });
  assert.equal(priced.orderNumber, "€7");
  assert.equal(
    (await read(withDates("01/02/2027", "03/04/2027"), { dates: "month-first" }))[0].etd,
    "2027-01-02",
  );
});

test("a real SSCC that ends in zeros, a short number and the usual words for reviewed are taken", async () => {
  const rows = withCodes(A, ENDS_IN_ZEROS, 15182).map((cells, at) => [
    ...cells,
    ["Reviewed?", true, "Yes", null][at],
  ]);
  const [{ expectedCodes, reviewed }] = await read(workbookOf({ List: rows }));
  assert.deepEqual([expectedCodes, reviewed], [[A, ENDS_IN_ZEROS, "15182"], true]);
});
