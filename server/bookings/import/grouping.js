import { LIMITS } from "@tallybay/rules";
import { AS_TEXT } from "./cells.js";
import { DATE_ORDERS, orderProvenBy, readingsOfDate } from "./dates.js";
import { quote } from "./problems.js";

function gather(rows, problems) {
  const groups = new Map();
  const suspects = new Map();
  let longCodes = 0;

  for (const row of rows) {
    const key = row.reference.toUpperCase();
    if (!groups.has(key)) {
      const fields = {
        reference: new Map(),
        orderNumber: new Map(),
        etd: new Map(),
        reviewed: new Map(),
      };
      groups.set(key, { fields, codes: new Map() });
    }
    const { fields, codes } = groups.get(key);
    for (const field in fields) {
      if (row[field] !== undefined && !fields[field].has(row[field]))
        fields[field].set(row[field], row.place);
    }

    longCodes += row.long;
    if (row.rounded && suspects.has(row.code)) {
      const twin = suspects.get(row.code).toLowerCase();
      problems.add(
        row.place,
        `code ${row.code} is also in ${twin} and has been rounded by a spreadsheet: ${AS_TEXT}`,
      );
    } else if (codes.has(row.code)) {
      const twin = codes.get(row.code).toLowerCase();
      problems.add(
        row.place,
        `code ${quote(row.code)} is twice in ${row.reference}, here and in ${twin}`,
      );
    } else {
      codes.set(row.code, row.place);
      if (row.rounded) suspects.set(row.code, row.place);
    }
    if (codes.size > LIMITS.cartonsPerBooking) {
      problems.add(
        row.place,
        `${row.reference} has more than ${LIMITS.cartonsPerBooking.toLocaleString("en")} cartons`,
      );
      problems.refuseIfAny();
    }
  }

  // One real SSCC in a thousand ends in 000. Other long codes that are whole vouch for the column.
  for (const [code, place] of suspects.size === longCodes ? suspects : []) {
    const ifRight = "if it is right, put an apostrophe before it";
    problems.add(place, `code ${code} looks rounded by a spreadsheet: ${AS_TEXT} (${ifRight})`);
  }
  return [...groups.values()];
}

function dateProblem(text, [date, rival], order) {
  if (date && rival) {
    return `is ambiguous, ${date} or ${rival}: say which with --dates day-first or --dates month-first`;
  }
  if (date || rival) return "can't be settled: the file mixes day-first and month-first dates";
  if (/^\d{5}([.,]\d+)?$/.test(text))
    return "is a spreadsheet's day number: format this column as dates";
  return `is not a ${order ? `${order} ` : ""}date: write it as YYYY-MM-DD`;
}

function createDateReader(groups, { dates, today }, problems) {
  const texts = new Set(groups.flatMap(({ fields }) => [...fields.etd.keys()]));
  const readings = new Map([...texts].map((text) => [text, readingsOfDate(text, today)]));
  const order = dates ?? orderProvenBy([...readings.values()]);

  return (text, place) => {
    const meanings = (order ? [order] : DATE_ORDERS).map((each) => readings.get(text)[each]);
    const [date, rival] = new Set(meanings);
    if (date && rival === undefined) return date;
    problems.add(place, `etd ${quote(text)} ${dateProblem(text, [date, rival], dates)}`);
    return null;
  };
}

/** Turns carton rows into bookings, and checks what only the rows together can show. */
export function groupIntoBookings(rows, options, problems) {
  const groups = gather(rows, problems);
  const readDate = createDateReader(groups, options, problems);

  return groups.map(({ fields, codes }) => {
    const [reference] = fields.reference.keys();
    function agreed(name, places) {
      const [[value, first] = [], ...others] = places;
      for (const [other, place] of others.filter(([each]) => each !== value)) {
        const earlier = `${quote(String(value))} in ${first.toLowerCase()}`;
        problems.add(
          place,
          `the rows of ${reference} disagree: ${name} is ${quote(String(other))} here and ${earlier}`,
        );
      }
      return value;
    }
    const dates = [...fields.etd].map(([text, place]) => [readDate(text, place), place]);
    return {
      reference: agreed("the reference", fields.reference),
      orderNumber: agreed("the order", fields.orderNumber),
      etd: agreed(
        "the etd",
        dates.filter(([date]) => date),
      ),
      reviewed: agreed("reviewed", fields.reviewed),
      expectedCodes: [...codes.keys()],
    };
  });
}
