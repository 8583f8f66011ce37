import { findSscc, looseCode, normaliseCode } from "@tallybay/rules";
import { holdsClosed } from "./recordRules.js";
import { isUnsettled } from "./storage/records.js";
import { keepIfSame } from "./view.js";

const SHORTEST_ENDING = 4;

/** A booking as this phone sees it, with its own unsent close and scans taken into account. */
export function rowOf({ records, tallies }, booking) {
  const { id, reference, orderNumber, etd, reviewed, status, expectedCount } = booking;
  const ledger = records.ledgers.get(id);
  const close = ledger?.receives.find((receive) => holdsClosed(receive, booking));
  const duplicateCount = ledger?.duplicates.size ?? 0;
  const tally = tallies.get(id);
  const counted = tally?.counts().scannedCount ?? 0;
  const knowsAll = tally?.crewVersion() >= booking.scanVersion;
  return {
    id,
    reference,
    orderNumber,
    etd,
    reviewed,
    expectedCount,
    scannedCount: knowsAll ? counted : Math.max(counted, booking.scannedCount),
    status: close ? "closed" : status,
    closePending: close?.syncState === "pending",
    rejectedCount: (ledger?.rejected.size ?? 0) - duplicateCount,
    duplicateCount,
  };
}

const sortKey = ({ status, etd, reference }) =>
  `${status === "open" ? 0 : 1} ${etd} ${reference.replace(/\d+/g, (digits) => digits.padStart(12, "0"))}`;

/** The queue by departure, closed bookings last. One that has left it stays while it needs attention. */
export function queueRows(parts, previous = []) {
  const ids = new Set(parts.queue.bookings.keys());
  for (const ledger of parts.records.ledgers.values()) {
    if (ledger.booking && isUnsettled(ledger)) ids.add(ledger.bookingId);
  }
  const before = new Map(previous.map((row) => [row.id, row]));
  return [...ids]
    .map((id) => keepIfSame(before.get(id), rowOf(parts, parts.bookingOf(id))))
    .map((row) => [sortKey(row), row])
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([, row]) => row);
}

/** The bookings in the queue that list a code, open and soonest to depart first. */
export function bookingsListing({ queue, lists }, code) {
  const listing = [];
  for (const booking of queue.bookings.values()) {
    if (lists.codesOf(booking)?.has(code)) listing.push(booking);
  }
  return listing.sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1));
}

export function bookingsOfRead(parts, read) {
  const listing = bookingsListing(parts, normaliseCode(read));
  return listing.length > 0 ? listing : bookingsListing(parts, findSscc(read));
}

/** A test for codes that end as typed, or null if too little is typed to tell cartons apart. */
export function endingTest(typed) {
  const ending = findSscc(typed) ?? looseCode(normaliseCode(typed));
  return ending.length < SHORTEST_ENDING ? null : (code) => looseCode(code).endsWith(ending);
}

/** The rows whose reference or order holds the text, or that list a carton ending in it. */
export function searchRows(parts, rows, text) {
  const typed = looseCode(text.trim());
  if (typed === "") return rows;
  const endsSo = endingTest(text);
  function listsCarton(row) {
    for (const code of parts.lists.codesOf(row) ?? []) if (endsSo(code)) return true;
    return false;
  }
  return rows.filter(
    (row) =>
      [row.reference, row.orderNumber].some((name) => looseCode(name).includes(typed)) ||
      (endsSo && listsCarton(row)),
  );
}
