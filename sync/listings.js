import { classify } from "@tallybay/rules";
import { bookingsListing, endingTest, rowOf } from "./queueRows.js";
import { isUndone, openRejection } from "./recordRules.js";

const RECENT_SCANS = 20;
const ACTIVE_MS = 10 * 60000;

/** The lists that the screens show of one booking. Each is worked out when it is asked for. */
export function createListings(parts, currentBooking, tally, canUndo) {
  const { user, records, lists, queue } = parts;
  const ledger = records.ledgerOf(currentBooking().id);
  const expected = () => lists.codesOf(currentBooking()) ?? new Set();

  function labelOf(code, standing) {
    if (expected().has(code)) return classify(true);
    const serverSaysOver = standing && standing.result !== "matched";
    return classify(
      false,
      serverSaysOver ? standing.otherBookingRef : bookingsListing(parts, code)[0]?.reference,
    );
  }

  /** A scan as a row shows it. `scannedBy` is null for the receiver's own. */
  function describe(id) {
    const { code, scannedAt, syncState = "synced", refusal } = tally.scanOf(id);
    const standing = tally.standingOf(id);
    const countsNow = standing?.state === "counted" && !standing.late;
    return {
      id,
      code,
      scannedAt,
      ...labelOf(code, standing),
      scannedBy: tally.colleagueOf(id),
      pending: syncState === "pending",
      refusal: (!countsNow && refusal) || null,
      late: Boolean(standing?.late),
      canUndo: canUndo(id),
    };
  }

  /** The scan that a carton is counted by. It counts, so any refusal it met is left to the other lists. */
  const scanOfCarton = (code) =>
    tally.holders.has(code) ? { ...describe(tally.holders.get(code)), refusal: null } : null;

  function recentScans() {
    const recent = [];
    for (let at = ledger.inOrder.length - 1; at >= 0 && recent.length < RECENT_SCANS; at -= 1) {
      const scan = ledger.inOrder[at];
      if (!isUndone(scan) && tally.standingOf(scan.id)?.state !== "undone")
        recent.push(describe(scan.id));
    }
    return recent;
  }

  /** The expected codes: "all", "short" or "scanned". */
  const expectedCodes = (filter) =>
    [...expected()].filter(
      (code) => filter === "all" || tally.holders.has(code) === (filter === "scanned"),
    );

  function rejections() {
    return [...ledger.rejected]
      .sort((a, b) => b.seq - a.seq)
      .map((record) => {
        const { id, code = null } = record;
        const standing = tally.standingOf(id);
        const counted = standing?.state === "counted";
        const [late, countsNow] = [counted && standing.late, counted && !standing.late];
        return {
          id,
          code,
          ...openRejection(record),
          late,
          countsNow,
          lapsed: standing?.state === "lapsed",
          canUndo: late && canUndo(id),
        };
      });
  }

  function mainRejectionReason() {
    const onlyDuplicates = ledger.rejected.size === ledger.duplicates.size;
    for (const record of ledger.rejected) {
      if (onlyDuplicates || !ledger.duplicates.has(record)) return openRejection(record).reason;
    }
    return null;
  }

  /** Colleagues who scanned in the last minutes before the crew was last heard from. */
  function activeColleagues() {
    const since = new Date((queue.refreshedAt() ?? 0) - ACTIVE_MS).toISOString();
    const names = new Set();
    for (const scan of tally.crewScans()) {
      if (scan.userId !== user.id && scan.scannedAt > since) names.add(scan.scannedBy);
    }
    return [...names].sort();
  }

  function shortCartonsEnding(typed) {
    const endsSo = endingTest(typed);
    return endsSo ? expectedCodes("short").filter(endsSo) : [];
  }

  /** The open booking that an over belongs to, if there is one. */
  const homeOf = (code) =>
    bookingsListing(parts, code).find(
      (booking) => booking.id !== ledger.bookingId && rowOf(parts, booking).status === "open",
    );

  return {
    scanOfCarton,
    recentScans,
    expectedCodes,
    rejections,
    mainRejectionReason,
    activeColleagues,
    shortCartonsEnding,
    homeOf,
    overCodes: () => [...tally.overs].reverse(),
  };
}
