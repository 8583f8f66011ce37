import { randomUUID } from "node:crypto";
import { classify, codeProblem } from "@tallybay/rules";

const refusal = (status, error, reason, more) => ({ status, error, reason, ...more });
const ended = ({ status, reference }, more) =>
  refusal(409, `booking_${status}`, `${reference} was ${status}.`, more);

/** One company's bookings and the server's rules for them. Each call gives an answer with a `status`. */
export function createMemoryBookings() {
  const bookings = new Map();
  const scans = new Map();
  const receives = new Map();

  const scansOf = ({ id }) => [...scans.values()].filter(({ bookingId }) => bookingId === id);
  const counted = (booking) => scansOf(booking).filter(({ state }) => state === "counted");
  const named = (reference) => [...bookings.values()].find((each) => each.reference === reference);

  function restate(scan, fields) {
    const booking = bookings.get(scan.bookingId);
    const other = [...bookings.values()].find(
      (each) => each.status !== "withdrawn" && each.codes.has(scan.code),
    );
    const label = classify(booking.codes.has(scan.code), other?.reference);
    Object.assign(scan, label, fields, { version: (booking.scanVersion += 1) });
    if (scan.state === "counted") booking.holders.set(scan.code, scan);
    else if (booking.holders.get(scan.code) === scan) booking.holders.delete(scan.code);
    return scan;
  }

  const office = {
    put(reference, expectedCodes, fields) {
      const booking = named(reference) ?? {
        id: randomUUID(),
        reference,
        status: "open",
        opening: 1,
        epoch: 0,
        scanVersion: 0,
        lists: [[]],
        holders: new Map(),
      };
      bookings.set(
        booking.id,
        Object.assign(booking, { orderNumber: "PO-1", etd: "2027-03-14", reviewed: true }, fields),
      );
      booking.codes = new Set(expectedCodes);
      booking.lists.push(expectedCodes);
      for (const scan of scans.values()) if (scan.state === "counted") restate(scan);
      return { id: booking.id, reference, expectedCodes };
    },
    withdraw: ({ id }) => Object.assign(bookings.get(id), { status: "withdrawn" }),
    reopen({ id }) {
      Object.assign(bookings.get(id), { status: "open", opening: bookings.get(id).opening + 1 });
      for (const scan of scansOf({ id })) if (scan.late) restate(scan, { late: false });
    },
  };

  function takeScan(user, sent) {
    const booking = bookings.get(sent.bookingId);
    if (codeProblem(sent.code))
      return refusal(400, "invalid_code", `code: ${codeProblem(sent.code)}.`);
    if (!booking) return refusal(404, "booking_not_found", "There is no such booking.");
    const countedBy = booking.holders.get(sent.code)?.scannedBy;
    if (!scans.has(sent.id)) {
      const fields = {
        state: countedBy ? "duplicate" : "counted",
        late: booking.status !== "open",
      };
      scans.set(
        sent.id,
        restate({ ...sent, userId: user.id, scannedBy: user.displayName }, fields),
      );
    }
    const { state, late, version, result, otherBookingRef } = scans.get(sent.id);
    const standing = { state, late, version, result, otherBookingRef };
    if (state === "undone") return refusal(409, "scan_undone", "This scan was undone.");
    if (state !== "counted")
      return refusal(409, "duplicate", `Already scanned by ${countedBy}.`, {
        ...standing,
        countedBy,
      });
    return late ? ended(booking, standing) : { status: 200, ...standing };
  }

  function undoScan(user, id) {
    if (!scans.has(id)) scans.set(id, { userId: user.id, state: "undone" });
    const scan = scans.get(id);
    if (scan.userId !== user.id)
      return refusal(409, "not_your_scan", "Only its author can undo it.");
    if (scan.state === "undone") return { status: 200 };
    const booking = bookings.get(scan.bookingId);
    const counts = scan.state === "counted";
    if (counts && !scan.late && booking.status !== "open") return ended(booking);
    restate(scan, { state: "undone" });
    for (const other of counts ? scansOf(booking) : []) {
      if (other.code !== scan.code || other.state !== "duplicate") continue;
      if (scan.result !== "matched" || other.userId === user.id)
        restate(other, { state: "lapsed" });
      else if (!booking.holders.has(scan.code)) restate(other, { state: "counted" });
    }
    return { status: 200 };
  }

  function takeReceive(receive) {
    if (receives.has(receive.id)) return receives.get(receive.id).answer;
    const booking = bookings.get(receive.bookingId);
    const missingScanIds = receive.scanIds.filter((id) => !scans.has(id));
    const missingUndoIds = receive.undoneScanIds.filter((id) => scans.get(id)?.state !== "undone");
    if (missingScanIds.length + missingUndoIds.length > 0) {
      return refusal(409, "scans_missing", "Scans are missing.", {
        missingScanIds,
        missingUndoIds,
      });
    }
    let answer = { status: 200 };
    if (receive.opening < booking.opening)
      answer = ended({ ...booking, status: "reopened" }, { kept: true });
    else if (booking.status !== "open") answer = ended(booking, { kept: true });
    else booking.status = "closed";
    receives.set(receive.id, { ...receive, answer });
    return answer;
  }

  const queueRows = () =>
    [...bookings.values()]
      .filter(({ status }) => status !== "withdrawn")
      .map(({ codes, lists, holders, ...row }) => ({
        ...row,
        listVersion: lists.length - 1,
        expectedCount: codes.size,
        scannedCount: [...holders.keys()].filter((code) => codes.has(code)).length,
      }));

  function listFeed({ bookingId, after }) {
    const { lists, codes } = bookings.get(bookingId);
    const known = new Set(lists[after]);
    return {
      version: lists.length - 1,
      added: [...codes].filter((code) => !known.has(code)),
      removed: [...known].filter((code) => !codes.has(code)),
    };
  }

  const scanFeed = ({ bookingId: id, after }) => ({
    version: bookings.get(id).scanVersion,
    scans: scansOf({ id })
      .filter(({ version }) => version > after)
      .sort((a, b) => a.version - b.version),
  });

  /** Loses a scan without a trace, as a faulty server might. */
  const lose = (scan) => scans.delete(restate(scan, { state: "undone" }).id);

  return {
    office,
    receives,
    counted,
    lose,
    takeScan,
    undoScan,
    takeReceive,
    queueRows,
    listFeed,
    scanFeed,
  };
}
