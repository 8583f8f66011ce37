import {
  LIMITS,
  classify,
  cleanText,
  codeShape,
  cutText,
  interpretRead,
  normaliseCode,
  summarise,
} from "@tallybay/rules";
import { bookingsListing, rowOf } from "./queueRows.js";
import { isUndone, openRejection } from "./recordRules.js";

const shapesOfList = new WeakMap();

function shapesOf(codes) {
  if (!shapesOfList.has(codes)) shapesOfList.set(codes, new Set([...codes].map(codeShape)));
  return shapesOfList.get(codes);
}

/** What a receiver can do to one booking. The caller runs these in the dock's turn. */
export function createActions(parts, currentBooking, tally) {
  const { user, clock, newId, queue, records, lists } = parts;
  const bookingId = currentBooking().id;
  const timestamp = () => new Date(clock.now()).toISOString();
  const isOpen = () => rowOf(parts, currentBooking()).status === "open";
  const expected = () => lists.codesOf(currentBooking());

  function obstacle() {
    if (!isOpen()) return { kind: "closed" };
    return expected() ? null : { kind: "noList" };
  }

  function* otherCodes() {
    yield* tally.overs;
    for (const booking of queue.bookings.values()) yield* lists.codesOf(booking) ?? [];
  }

  async function count({ code, rawValue, source }) {
    if (obstacle()) return { ...obstacle(), code };
    const holder = tally.holders.get(code);
    if (holder)
      return { kind: "duplicate", id: holder, code, scannedBy: tally.colleagueOf(holder) };
    const isExpected = expected().has(code);
    const label = classify(isExpected, !isExpected && bookingsListing(parts, code)[0]?.reference);
    const id = newId();
    await records.add(currentBooking(), {
      id,
      seq: records.nextSeq(),
      bookingId,
      rawValue: cleanText(rawValue),
      code,
      source,
      ...label,
      scannedAt: timestamp(),
      userId: user.id,
      syncState: "pending",
      deleted: false,
    });
    const complete = isExpected && tally.counts().shortCount === 0;
    return { kind: label.result, id, code, otherBookingRef: label.otherBookingRef, complete };
  }

  async function read(rawValue, source) {
    if (obstacle()) return obstacle();
    if (!expected().has(normaliseCode(rawValue.slice(0, LIMITS.readLength)))) await lists.loadAll();
    const ownCodes = expected();
    const { verdict, ...reading } = interpretRead(rawValue, source, {
      isKnown: (code) =>
        ownCodes.has(code) || tally.holders.has(code) || bookingsListing(parts, code).length > 0,
      ownCodes,
      ownShapes: { has: (shape) => shapesOf(ownCodes).has(shape) },
      otherCodes,
    });
    if (verdict === "carton") return count({ code: reading.code, rawValue, source });
    return { kind: verdict, ...reading, rawValue, source };
  }

  function canUndo(id) {
    const [scan, standing] = [tally.scanOf(id), tally.standingOf(id)];
    if (scan?.userId !== user.id || isUndone(scan) || standing?.state === "undone") return false;
    return Boolean(standing?.late) || isOpen();
  }

  async function undo(id) {
    if (!canUndo(id)) return false;
    const fields = {
      deleted: true,
      undo: { id: newId(), seq: records.nextSeq(), syncState: "pending" },
    };
    const record = records.ledgerOf(bookingId).scans.get(id);
    if (record) {
      await records.change([[record, fields]]);
    } else {
      // The receiver made this scan on another phone.
      const { code, scannedAt, userId, result, otherBookingRef } = tally.scanOf(id);
      const copy = {
        id,
        bookingId,
        rawValue: code,
        code,
        scannedAt,
        userId,
        result,
        otherBookingRef,
      };
      await records.add(currentBooking(), {
        ...copy,
        source: "manual",
        seq: 0,
        syncState: "synced",
        ...fields,
      });
    }
    return true;
  }

  async function close(note) {
    if (obstacle()) return false;
    await records.add(currentBooking(), {
      id: newId(),
      seq: records.nextSeq(),
      bookingId,
      opening: currentBooking().opening,
      closedAt: timestamp(),
      closedBy: user.id,
      ...summarise(expected(), tally.holders.keys()),
      note: cutText(cleanText(note ?? "").trim(), LIMITS.noteLength) || null,
      syncState: "pending",
    });
    return true;
  }

  async function acknowledge(ids) {
    const seen = (part) => ({ refusal: { ...part.refusal, acknowledged: true } });
    const wanted = new Set(ids);
    const changes = [...records.ledgerOf(bookingId).rejected]
      .filter(({ id }) => wanted.has(id))
      .map((record) => [
        record,
        openRejection(record).kind === "undo"
          ? { undo: { ...record.undo, ...seen(record.undo) } }
          : seen(record),
      ]);
    await records.change(changes);
  }

  return { count, read, canUndo, undo, close, acknowledge };
}
