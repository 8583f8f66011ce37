import { Refusal } from "../../refusal.js";

const MOST_ROWS = 500000;
const MOST_SHOWN = 20;

export const fileRefusal = (reason) => new Refusal(400, "invalid_file", reason);

export function refuseTooManyRows(count) {
  if (count > MOST_ROWS)
    throw fileRefusal(`The file has more than ${MOST_ROWS.toLocaleString("en")} rows. Split it.`);
}

/** Gathers what is wrong with a file, so that one run names every row to mend. */
export function createProblems() {
  const shown = [];
  let total = 0;
  return {
    add(place, cause) {
      total += 1;
      if (total <= MOST_SHOWN) shown.push(`${place}: ${cause}.`);
    },
    refuseIfAny() {
      if (total === 0) return;
      const more = total > MOST_SHOWN ? [`And ${total - MOST_SHOWN} more.`] : [];
      throw fileRefusal(["Nothing was imported.", ...shown, ...more].join("\n"));
    },
  };
}

export const quote = (text) => JSON.stringify(text.length > 60 ? `${text.slice(0, 60)}…` : text);
