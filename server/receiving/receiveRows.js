export const RECEIVE = `v.id, v.booking_id as "bookingId", v.refusal, v.closed_at as "closedAt", v.note,
  (select display_name from users where id = v.closed_by) as "closedBy",
  v.expected_count as "expectedCount", v.scanned_count as "scannedCount",
  v.short_count as "shortCount", v.over_count as "overCount",
  to_json(v.short_codes) as "shortCodes", to_json(v.over_codes) as "overCodes"`;

export async function keptReceives(db, bookingId) {
  const { rows } = await db.query(
    `select ${RECEIVE} from receives v where booking_id = $1 and refusal is not null
     order by received_at`,
    [bookingId],
  );
  return rows;
}

/** Why a booking takes nothing more: the error code and the start of a sentence. Null if it is open. */
export async function endingOf(db, { id, reference, status, opening }) {
  if (status === "open") return null;
  if (status === "withdrawn") {
    return { error: "booking_withdrawn", cause: `${reference} was withdrawn by the office` };
  }
  const { rows } = await db.query(
    `select display_name from receives join users u on u.id = closed_by
     where booking_id = $1 and opening = $2 and refusal is null`,
    [id, opening],
  );
  return {
    error: "booking_closed",
    cause: `${reference} was already closed by ${rows[0].display_name}`,
  };
}
