import { snapshot } from "../database/transaction.js";
import { keptReceives } from "../receiving/receiveRows.js";
import { countedScans } from "../receiving/scanRows.js";
import { AT_DOCK, BOOKING, EXPECTED_CODES, atDockValues, bookingNotFound } from "./rows.js";

const DATED = `${BOOKING}, b.updated_at as "updatedAt"`;
const WITH_CODES = `select ${DATED}, ${EXPECTED_CODES} as "expectedCodes" from bookings b`;

export const listAtDock = ({ pool, clock }, companyId) =>
  snapshot(pool, async (db) => {
    const { rows } = await db.query(
      `${WITH_CODES} where ${AT_DOCK} order by b.status <> 'open', b.etd, b.reference`,
      atDockValues(clock, companyId),
    );
    return rows;
  });

export async function listBookings({ pool }, companyId, { status, after = "", limit }) {
  const { rows } = await pool.query(
    `select ${DATED} from bookings b
     where company_id = $1 and reference > $2 and status = coalesce($3, status)
     order by reference limit $4`,
    [companyId, after, status, limit],
  );
  return { bookings: rows, next: rows.length === limit ? rows.at(-1).reference : null };
}

/** A booking with its list, and whatever reached it after it was closed or withdrawn. */
export const getBooking = ({ pool }, companyId, reference) =>
  snapshot(pool, async (db) => {
    const {
      rows: [booking],
    } = await db.query(`${WITH_CODES} where company_id = $1 and reference = $2`, [
      companyId,
      reference,
    ]);
    if (!booking) throw bookingNotFound();
    const lateScans = booking.status === "open" ? [] : await countedScans(db, booking.id, true);
    return { ...booking, lateScans, refusedCloses: await keptReceives(db, booking.id) };
  });

export const listCrewScans = ({ pool }, companyId, bookingId) =>
  snapshot(pool, async (db) => {
    const { rowCount } = await db.query("select from bookings where company_id = $1 and id = $2", [
      companyId,
      bookingId,
    ]);
    if (rowCount === 0) throw bookingNotFound();
    return countedScans(db, bookingId, false);
  });
