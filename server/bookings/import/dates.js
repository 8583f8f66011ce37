import { isExists } from "date-fns/isExists";

export const DATE_ORDERS = ["day-first", "month-first"];

const LOCALES = ["en", "de", "fr", "es", "it", "nl", "pt"];
const plain = (word) => word.normalize("NFD").replace(/\P{L}/gu, "").toLowerCase();

const MONTH_NAMES = LOCALES.flatMap((locale) => {
  const { format } = new Intl.DateTimeFormat(locale, { month: "long", timeZone: "UTC" });
  return Array.from({ length: 12 }, (_, at) => [plain(format(Date.UTC(2000, at))), at + 1]);
}).concat([
  ["mrz", 3],
  ["mrt", 3],
]);

function monthNamed(word) {
  const start = plain(word);
  const months = new Set(MONTH_NAMES.filter(([name]) => name.startsWith(start)).map(([, n]) => n));
  return start.length >= 3 && months.size === 1 ? [...months][0] : NaN;
}

const TIME = /(?:t|\s+(?:at\s+)?)\d{1,2}:\d{2}.*$/;
const FILLER = /(?<=\d)(?:st|nd|rd|th|er)\b|\b(?:of|de)\b|[年月日]/g;

const isWord = (part) => /\D/.test(part);

function partsOf(text) {
  const bare = text.normalize("NFKC").toLowerCase().replace(TIME, "");
  const spaced = bare.replace(FILLER, " ").replace(/^(\d{4})(\d\d)(\d\d)$/, "$1 $2 $3");
  const parts = spaced.match(/\d+|\p{L}+/gu) ?? [];
  const hasWeekday = parts.length === 4 && isWord(parts[0]);
  return hasWeekday ? parts.slice(1) : parts;
}

/**
 * What a date can mean, as YYYY-MM-DD under "day-first" and "month-first". The two are equal where
 * the spelling leaves no doubt, and one is null where it gives no date.
 */
export function readingsOfDate(text, today) {
  function dateOf(yearText, month, dayText) {
    if (!/^(\d\d|20\d\d)$/.test(yearText)) return null;
    const year = (Number(yearText) % 100) + 2000;
    // In 27-03-14 either end could be the year, so two digits count only for a year that is near.
    if (yearText.length === 2 && Math.abs(year - today.getFullYear()) > 2) return null;
    const numbers = [year, Number(month) - 1, Number(dayText)];
    return isExists(...numbers) ? new Date(Date.UTC(...numbers)).toISOString().slice(0, 10) : null;
  }
  const readings = (dayFirst, monthFirst = dayFirst) => ({
    "day-first": dayFirst,
    "month-first": monthFirst,
  });

  const parts = text.length > 80 ? [] : partsOf(text);
  if (parts.length !== 3) return readings(null);
  const [a, b, c] = parts;
  const middle = isWord(b) ? monthNamed(b) : b;
  if (isWord(a)) return readings(dateOf(c, monthNamed(a), b));
  if (a.length === 4) return readings(dateOf(a, middle, c));
  return isWord(b) ? readings(dateOf(c, middle, a)) : readings(dateOf(c, b, a), dateOf(c, a, b));
}

/** The one order under which every date of a file is a date, if there is just one. */
export function orderProvenBy(allReadings) {
  const dates = allReadings.filter((readings) => DATE_ORDERS.some((order) => readings[order]));
  const possible = DATE_ORDERS.filter((order) => dates.every((readings) => readings[order]));
  return possible.length === 1 ? possible[0] : undefined;
}
