import { EXPECTED_CODES } from "../bookings/rows.js";
import { enqueue } from "../jobs/enqueue.js";
import { countedScans } from "../receiving/scanRows.js";

// A phone's late scans can take a few calls to arrive; the office gets one correction for them all.
const CORRECTION_DELAY_SECONDS = 10;

const KEPT = [
  "code",
  "state",
  "late",
  "result",
  "otherBookingRef",
  "scannedBy",
  "scannedAt",
  "source",
];

async function latestRevision(db, bookingId) {
  const { rows } = await db.query(
    "select opening, revision, size from receipts where booking_id = $1 order by revision desc limit 1",
    [bookingId],
  );
  return rows[0];
}

/** Adds a revision and queues its webhook and mail, all in the caller's transaction. */
async function addRevision(db, booking, { cause, receive, scans = [] }, now) {
  const first = cause === "close";
  const latest = await latestRevision(db, booking.id);
  if (!first && !latest) return;
  const listed = receive ? receive.shortCodes.length + receive.overCodes.length : 0;
  const size = first
    ? Math.max(booking.expectedCount, scans.length, listed)
    : latest.size + scans.length + listed;

  const {
    rows: [added],
  } = await db.query(
    `with company as (
       update companies set receipt_count = receipt_count + 1 where id = $1 returning *
     ), receipt as (
       insert into receipts (company_id, position, booking_id, order_number, etd, expected_codes,
         opening, revision, cause, created_at, receive_id, scans, size)
       select $1, receipt_count, b.id, b.order_number, b.etd,
         case when $5 = 'close' then ${EXPECTED_CODES} end, $3, $4, $5, $6, $7, $8, $9
       from company, bookings b where b.id = $2 returning id
     ) select receipt.id, webhook_url, office_email from company, receipt`,
    [
      booking.companyId,
      booking.id,
      first ? booking.opening : latest.opening,
      (latest?.revision ?? 0) + 1,
      cause,
      now,
      receive?.id,
      JSON.stringify(scans, KEPT),
      size,
    ],
  );

  if (added.webhook_url) await queueWebhook(db, booking.companyId, added.id);
  if (added.office_email) {
    const queue = `office ${booking.companyId}`;
    const key = `office ${booking.id}`;
    const timing = first ? { queue } : { queue, key, delaySeconds: CORRECTION_DELAY_SECONDS };
    await enqueue(db, "mailOffice", { bookingId: booking.id }, timing);
  }
}

/** One company's deliveries run one at a time, so a slow address can't hold up anyone's mail. */
export const queueWebhook = (db, companyId, receiptId) =>
  enqueue(db, "sendWebhook", { receiptId }, { queue: `webhook ${companyId}`, key: receiptId });

export async function recordClose(db, booking, receive, now) {
  const scans = await countedScans(db, booking.id, false);
  await addRevision(db, booking, { cause: "close", receive, scans }, now);
}

export const recordSecondClose = (db, booking, receive, now) =>
  addRevision(db, booking, { cause: "second_close", receive }, now);

/** Records scans that began or ceased to count after the close. A duplicate changes nothing. */
export async function recordLateScans(db, booking, changed, now) {
  const scans = changed.filter(({ state }) => state === "counted" || state === "undone");
  if (scans.length > 0) await addRevision(db, booking, { cause: "late_scan", scans }, now);
}
