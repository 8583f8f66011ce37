import { columnsOf } from "../database/columns.js";

export const SCAN = `s.id, s.booking_id as "bookingId", s.code, s.raw_value as "rawValue", s.source,
  s.scanned_at as "scannedAt", s.user_id as "userId",
  (select display_name from users where id = s.user_id) as "scannedBy",
  s.state, s.late, s.result, s.other_booking_ref as "otherBookingRef", s.version`;

export async function countedScans(db, bookingId, late) {
  const { rows } = await db.query(
    `select ${SCAN} from scans s where booking_id = $1 and state = 'counted' and late = $2
     order by version`,
    [bookingId, late],
  );
  return rows;
}

const ticksCarton = (scan) => scan?.state === "counted" && scan.result === "matched";

/** Numbers a new or changed scan for the crew's feed, and keeps the booking's count in step. */
export function nextStanding(booking, before, after) {
  booking.scanVersion += 1;
  booking.scannedCount += ticksCarton(after) - ticksCarton(before);
  after.version = booking.scanVersion;
  return after;
}

/** Applies `[scan, fields]` pairs. The caller holds the bookings' locks and stores them afterwards. */
export async function restateScans(db, bookings, changes) {
  const scans = changes.map(([scan, fields]) =>
    nextStanding(bookings.get(scan.bookingId), scan, { ...scan, ...fields }),
  );
  if (scans.length === 0) return scans;
  await db.query(
    `update scans s set state = n.state, late = n.late, result = n.result,
       other_booking_ref = n.other_booking_ref, version = n.version
     from unnest($1::uuid[], $2::uuid[], $3::text[], $4::bool[], $5::text[], $6::text[], $7::int[])
       n(id, user_id, state, late, result, other_booking_ref, version)
     where s.id = n.id and s.user_id = n.user_id`,
    columnsOf(scans, "id", "userId", "state", "late", "result", "otherBookingRef", "version"),
  );
  return scans;
}

/** Makes the scans that arrived while a booking was closed or withdrawn count like any other. */
export async function admitLateScans(db, booking) {
  const { rows } = await db.query(
    `select ${SCAN} from scans s where booking_id = $1 and version > 0 and late`,
    [booking.id],
  );
  const changes = rows.map((scan) => [scan, { late: false }]);
  await restateScans(db, new Map([[booking.id, booking]]), changes);
}
