/*
 * A scan record is the spec's Scan with a sequence number `seq`. It gains:
 *   standing   where the server last said it stands
 *   refusal    { error, reason, acknowledged }, if it was rejected
 *   undo       { id, seq, syncState, refusal }, once it is undone
 * A receive record is the spec's Receive with `seq`, the `opening` it closed and any `refusal`.
 */

export const isReceive = (record) => "closedAt" in record;

/** A rejected undo leaves `deleted` set, but the server still counts the scan and so do we. */
export const isUndone = (scan) => scan.deleted && scan.undo.syncState !== "rejected";

/** What a record has waiting: "scan", "undo", "receive" or null. An undone scan isn't sent. */
export function waitingKind(record) {
  if (isReceive(record)) return record.syncState === "pending" ? "receive" : null;
  if (isUndone(record)) return record.undo.syncState === "pending" ? "undo" : null;
  return record.syncState === "pending" ? "scan" : null;
}

/** The rejection that a record has yet to show its receiver, or null. */
export function openRejection(record) {
  const isOpen = (part) => part?.syncState === "rejected" && !part.refusal.acknowledged;
  if (isOpen(record.undo)) return { kind: "undo", ...record.undo.refusal };
  if (!isOpen(record) || isUndone(record)) return null;
  return { kind: isReceive(record) ? "receive" : "scan", ...record.refusal };
}

/** Whether a receive keeps its booking read-only, before a refresh shows the booking closed. */
export const holdsClosed = (receive, booking) =>
  receive.opening >= booking.opening &&
  (receive.syncState !== "rejected" || receive.refusal.error === "booking_closed");

/** The fields that put an answered record back in the outbox. */
export function unsentAgain(record) {
  const pending = { syncState: "pending", refusal: null };
  if (isReceive(record)) return pending;
  return {
    standing: null,
    ...(isUndone(record) ? { undo: { ...record.undo, ...pending } } : pending),
  };
}
