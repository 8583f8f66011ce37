import { LIMITS } from "@tallybay/rules";
import { isRejection } from "./backend.js";
import { isUndone, unsentAgain, waitingKind } from "./recordRules.js";

const SYNCED = { syncState: "synced", refusal: null };

const rejected = ({ error, reason, kept = false }) => ({
  syncState: "rejected",
  refusal: { error, reason, kept, acknowledged: false },
});

function outcomeOfScan({ status, state, late, version, result, otherBookingRef, ...refusal }) {
  const label = { result, otherBookingRef };
  const standing = { state, late, version, ...label, countedBy: refusal.countedBy };
  return {
    ...(status === 200 ? SYNCED : rejected({ ...refusal, kept: Boolean(state) })),
    ...(state && { ...label, standing }),
  };
}

/** A call's outcome if the server has had its last word. Any other failure is thrown on. */
async function outcomeOf(call) {
  try {
    await call;
    return SYNCED;
  } catch (error) {
    if (!isRejection(error.status) || error.body.error === "scans_missing") throw error;
    return rejected(error.body);
  }
}

/** Gives a function that sends everything waiting, in the order in which it was done. */
export function createUpload({ records, backend }) {
  let batchSize = LIMITS.scansPerBatch;

  function outbox() {
    const items = [];
    for (const ledger of records.ledgers.values()) {
      for (const record of ledger.waiting) {
        const kind = waitingKind(record);
        // A page that can't be read may hold scans that have to go first.
        if (kind === "receive" && ledger.unreadable.size > 0) continue;
        items.push({ kind, record, seq: kind === "undo" ? record.undo.seq : record.seq });
      }
    }
    return items.sort((a, b) => a.seq - b.seq);
  }

  async function sendScans(items) {
    const end = items.findIndex(({ kind }, at) => kind !== "scan" || at === batchSize);
    const scans = (end < 0 ? items : items.slice(0, end)).map(({ record }) => record);
    let answers;
    try {
      answers = await backend.sendScans(
        scans.map(({ id, bookingId, rawValue, code, source, scannedAt }) => ({
          id,
          bookingId,
          rawValue,
          code,
          source,
          scannedAt,
        })),
      );
    } catch (error) {
      const refused = isRejection(error.status);
      if (refused || error.tooLarge || error.timedOut) batchSize = Math.ceil(scans.length / 2);
      if (scans.length > 1 && (refused || error.tooLarge)) return;
      // One scan says nothing about the size that the link can carry.
      if (scans.length === 1) batchSize = LIMITS.scansPerBatch;
      if (!refused) throw error;
      answers = [{ status: error.status, ...error.body }];
    }
    records.settle(scans.map((scan, at) => [scan, outcomeOfScan(answers[at])]));
  }

  async function sendUndo(scan) {
    const { undo } = scan;
    const outcome = await outcomeOf(backend.undoScan(scan.id, undo.id));
    records.settle([[scan, { undo: { ...undo, ...outcome } }]]);
  }

  async function sendReceive(receive, resent) {
    const {
      seq,
      closedBy: _closedBy,
      syncState: _syncState,
      refusal: _refusal,
      ...snapshot
    } = receive;
    const ledger = records.ledgerOf(receive.bookingId);
    const idsOf = (test) => ledger.inOrder.filter(test).map(({ id }) => id);
    const scanIds = idsOf(
      (scan) => scan.seq < seq && scan.syncState === "synced" && !isUndone(scan),
    );
    const undoneScanIds = idsOf((scan) => isUndone(scan) && scan.undo.seq < seq);
    try {
      const call = backend.sendReceive({ ...snapshot, scanIds, undoneScanIds });
      records.settle([[receive, await outcomeOf(call)]]);
    } catch (error) {
      if (error.body?.error !== "scans_missing") throw error;
      const { missingScanIds = scanIds, missingUndoIds = undoneScanIds } = error.body;
      const missing = [...missingScanIds, ...missingUndoIds].map((id) => ledger.scans.get(id));
      records.settle(missing.map((scan) => [scan, unsentAgain(scan)]));
      if (resent.has(receive)) throw error;
      resent.add(receive);
    }
  }

  return async function upload() {
    const resent = new Set();
    for (let items = outbox(); items.length > 0; items = outbox()) {
      const [{ kind, record }] = items;
      if (kind === "scan") await sendScans(items);
      else if (kind === "undo") await sendUndo(record);
      else await sendReceive(record, resent);
    }
    batchSize = LIMITS.scansPerBatch;
  };
}
