import { cleanText } from "@tallybay/rules";
import { relabel } from "../bookings/labels.js";
import { lockBooking, storeBookings } from "../bookings/rows.js";
import { transaction } from "../database/transaction.js";
import { recordClose, recordSecondClose } from "../receipts/record.js";
import { Refusal } from "../refusal.js";
import { phoneTime } from "./phoneTime.js";
import { endingOf } from "./receiveRows.js";

const scansMissing = (details) =>
  new Refusal(409, "scans_missing", "Some of this receive's scans have not arrived yet.", details);

async function absentIds(db, ids, condition, value) {
  if (!ids?.length) return [];
  const { rows } = await db.query(
    `select sent from unnest($1::uuid[]) sent
     where (select true from scans where id = sent and ${condition} limit 1) is null`,
    [ids, value],
  );
  return rows.map((row) => row.sent);
}

async function requireItsScans(db, booking, receive, closes) {
  const { scanIds, undoneScanIds } = receive;
  const missingScanIds = await absentIds(db, scanIds, "booking_id::text = $2", booking.id);
  const undone = "company_id = $2 and state = 'undone'";
  const missingUndoIds = await absentIds(db, undoneScanIds, undone, booking.companyId);
  if (missingScanIds.length + missingUndoIds.length > 0) {
    throw scansMissing({ missingScanIds, missingUndoIds });
  }
  if (scanIds || !closes) return;
  const { rows } = await db.query(
    "select count(*) from scans where booking_id = $1 and state = 'counted'",
    [booking.id],
  );
  if (rows[0].count < receive.scannedCount + receive.overCount) throw scansMissing();
}

function refusalCode(booking, opening) {
  if (opening < booking.opening) return "booking_reopened";
  return booking.status === "open" ? null : `booking_${booking.status}`;
}

async function describeRefusal(db, booking, { refusal, opening }) {
  if (!refusal) return null;
  const { cause } =
    refusal === "booking_reopened"
      ? { cause: `${booking.reference} was reopened after this close was made` }
      : await endingOf(db, { ...booking, opening, status: refusal.replace("booking_", "") });
  return new Refusal(409, refusal, `${cause}.`, { kept: true });
}

async function insert(db, user, receive, { refusal, opening }, now) {
  await db.query(
    `insert into receives (id, company_id, booking_id, opening, refusal, closed_by, closed_at,
       received_at, expected_count, scanned_count, short_count, over_count, short_codes, over_codes,
       note)
     values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15)`,
    [
      receive.id,
      user.companyId,
      receive.bookingId,
      opening,
      refusal,
      user.id,
      phoneTime(receive.closedAt, now),
      now,
      receive.expectedCount,
      receive.scannedCount,
      receive.shortCount,
      receive.overCount,
      receive.shortCodes.map(cleanText),
      receive.overCodes.map(cleanText),
      receive.note ? cleanText(receive.note) : null,
    ],
  );
}

async function receiveIn(db, user, receive, now) {
  const booking = await lockBooking(db, user.companyId, receive.bookingId);
  const {
    rows: [known],
  } = await db.query(
    "select booking_id, refusal, opening from receives where company_id = $1 and id = $2",
    [user.companyId, receive.id],
  );
  if (known?.booking_id === booking.id) return describeRefusal(db, booking, known);
  if (known) throw new Refusal(409, "id_conflict", "Another receive already has this id.");

  // A phone can be ahead of a database that was restored from a backup.
  const opening = Math.min(receive.opening ?? Infinity, booking.opening);
  const outcome = { opening, refusal: refusalCode(booking, opening) };
  await requireItsScans(db, booking, receive, !outcome.refusal);
  await insert(db, user, receive, outcome, now);
  if (outcome.refusal) {
    await recordSecondClose(db, booking, receive, now);
  } else {
    await relabel(db, [booking], { oversOnly: true });
    await storeBookings(db, [{ ...booking, status: "closed" }], now);
    await recordClose(db, booking, receive, now);
  }
  return describeRefusal(db, booking, outcome);
}

/** Closes a booking with the counts as sent. A close that comes too late is refused, and kept. */
export async function takeReceive({ pool, clock, announcer }, user, receive) {
  const refusal = await transaction(pool, (db) => receiveIn(db, user, receive, clock.now()));
  if (refusal) throw refusal;
  announcer.announce(user.companyId, [receive.bookingId.toLowerCase()]);
}
