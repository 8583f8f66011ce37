import { format } from "date-fns/format";
import { isToday } from "date-fns/isToday";
import { parseISO } from "date-fns/parseISO";

export const plural = (count, noun) => `${count} ${noun}${count === 1 ? "" : "s"}`;

// `new Date` would read a date without a time as UTC, which is the day before in America.
export const formatDay = (day) => format(parseISO(day), "EEE d MMM");

export const formatMoment = (time) => format(time, isToday(time) ? "HH:mm" : "d MMM HH:mm");

export const listOfNames = (names) =>
  names.length > 1 ? `${names.slice(0, -1).join(", ")} and ${names[names.length - 1]}` : names[0];
