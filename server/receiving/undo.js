import { lockBooking, storeBookings } from "../bookings/rows.js";
import { transaction } from "../database/transaction.js";
import { recordLateScans } from "../receipts/record.js";
import { Refusal } from "../refusal.js";
import { endingOf } from "./receiveRows.js";
import { SCAN, restateScans } from "./scanRows.js";

async function findScan(db, user, id) {
  const { rows } = await db.query(
    `select ${SCAN}, refused_undos as "refusedUndos" from scans s
     where id = $1 and company_id = $2 and (user_id = $3 or booking_id is not null)
     order by user_id = $3 desc limit 1`,
    [id, user.companyId, user.id],
  );
  return rows[0];
}

/** Only a colleague's scan of an expected carton takes an undone scan's place; the others lapse. */
async function successionOf(db, scan) {
  const { rows: duplicates } = await db.query(
    `select ${SCAN} from scans s where booking_id = $1 and code = $2 and state = 'duplicate'
     order by version`,
    [scan.bookingId, scan.code],
  );
  const mayInherit = ({ userId }) => scan.result === "matched" && userId !== scan.userId;
  const heir = duplicates.find(mayInherit);
  return [
    ...(heir ? [[heir, { state: "counted", result: "matched", otherBookingRef: null }]] : []),
    ...duplicates.filter((each) => !mayInherit(each)).map((each) => [each, { state: "lapsed" }]),
  ];
}

async function refusalOfUndo(db, booking, scan, undoId) {
  if (scan.state !== "counted" || scan.late) return null;
  // A copy of a refused undo can arrive after a reopening, when the phone has been told "it counts".
  const refusedBefore = scan.refusedUndos?.includes(undoId);
  const ending =
    (await endingOf(db, booking)) ??
    (refusedBefore && { error: "booking_closed", cause: `${booking.reference} was not open` });
  if (!ending) return null;
  if (undoId && !refusedBefore) {
    await db.query(
      "update scans set refused_undos = refused_undos || $1::uuid where id = $2 and user_id = $3",
      [undoId, scan.id, scan.userId],
    );
  }
  return new Refusal(409, ending.error, `${ending.cause}, so the scan still counts.`);
}

async function undoIn(db, user, id, undoId, now) {
  const found = await findScan(db, user, id);
  if (!found) {
    // If the scan is being inserted this moment, the key clashes and the transaction runs again.
    await db.query(
      `insert into scans (id, user_id, company_id, received_at, state)
       values ($1, $2, $3, $4, 'undone')`,
      [id, user.id, user.companyId, now],
    );
    return {};
  }
  if (found.userId !== user.id) {
    throw new Refusal(409, "not_your_scan", `Only ${found.scannedBy} can undo this scan.`);
  }
  if (found.state === "undone") return {};

  const booking = await lockBooking(db, user.companyId, found.bookingId);
  const scan = await findScan(db, user, id);
  if (scan.state === "undone") return {};
  const refusal = await refusalOfUndo(db, booking, scan, undoId);
  if (refusal) return { refusal };

  const bookings = new Map([[booking.id, booking]]);
  const succession = scan.state === "counted" ? await successionOf(db, scan) : [];
  // Two statements, because the heir may count only once the first scan no longer does.
  const changed = [
    ...(await restateScans(db, bookings, [[scan, { state: "undone" }]])),
    ...(await restateScans(db, bookings, succession)),
  ];
  await storeBookings(db, [booking], now);
  if (booking.status === "closed" && scan.state === "counted") {
    await recordLateScans(db, booking, changed, now);
  }
  return { bookingId: booking.id };
}

/** Undoes one of the user's scans. An unknown id leaves a tombstone for the scan that may follow. */
export async function undoScan({ pool, clock, announcer }, user, id, undoId) {
  const { refusal, bookingId } = await transaction(pool, (db) =>
    undoIn(db, user, id, undoId, clock.now()),
  );
  if (refusal) throw refusal;
  if (bookingId) announcer.announce(user.companyId, [bookingId]);
}
