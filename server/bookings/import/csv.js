import Papa from "papaparse";
import { HEADER_SEARCH_ROWS, findHeader } from "./header.js";
import { fileRefusal } from "./problems.js";

const SEPARATORS = [",", ";", "\t", "|"];

export const UNDECODED = /[\0\ufffd]/;

export const encodingAdvice = (encoding) =>
  `is not ${encoding} text: save the file as "CSV UTF-8", or name its encoding with --encoding, such as windows-1252 or utf-16le`;

function decode(bytes, encoding) {
  try {
    // Streaming keeps Node off its shortcut that reads windows-1252 as Latin-1 and loses € and ’.
    return new TextDecoder(encoding).decode(bytes, { stream: true });
  } catch {
    throw fileRefusal(`--encoding ${encoding} is unknown. Try windows-1252 or utf-16le.`);
  }
}

/** A CSV file as one sheet. Empty rows are kept, so that row numbers match a spreadsheet's. */
export function readCsv(bytes, encoding) {
  const whole = decode(bytes, encoding).replace(/\r+\n?/g, "\n");
  const [sepLine = "", named] = /^"?sep=(.)"?[,;\t ]*(?=\n)/i.exec(whole) ?? [];
  const text = whole.slice(sepLine.length);

  const parse = (delimiter, preview) => {
    // Papa Parse takes a quote as literal if a space comes between it and the separator.
    const spacedQuote = new RegExp(`("[^"]*")|(^|[\\${delimiter}]) +(?=")`, "gm");
    const tight = text.includes(' "') ? text.replace(spacedQuote, "$1$2") : text;
    return Papa.parse(tight, { delimiter, newline: "\n", preview, fastMode: false });
  };
  // The separator is the one under which a header appears; counting them is fooled by titles.
  const missingUnder = (delimiter) => findHeader(parse(delimiter, HEADER_SEARCH_ROWS).data).missing;
  const [{ delimiter }] = (named ? [named] : SEPARATORS)
    .map((each) => ({ delimiter: each, missing: missingUnder(each).length }))
    .sort((a, b) => a.missing - b.missing);

  const { data, errors } = parse(delimiter);
  if (findHeader(data).missing.length > 0) {
    if (UNDECODED.test(text.slice(0, 4096)))
      throw fileRefusal(`The file ${encodingAdvice(encoding)}.`);
  } else if (errors.length > 0) {
    throw fileRefusal(`Row ${errors[0].row + 1}: a quotation mark is not closed.`);
  }
  return [{ rows: data, delimiter }];
}
