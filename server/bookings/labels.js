import { classify } from "@tallybay/rules";
import { transaction } from "../database/transaction.js";
import { SCAN, restateScans } from "../receiving/scanRows.js";
import { BOOKING, storeBookings } from "./rows.js";

/** Columns that say, for the scan `s`, whether its booking expects it and which other booking does. */
export const LISTING = `lateral (
  select expected, case when not expected then (
      select o.reference from expected_cartons e join bookings o on o.id = e.booking_id
      where e.code = s.code and e.company_id = s.company_id and not e.removed
        and o.status <> 'withdrawn'
      order by o.ended_at desc nulls first, o.etd, o.reference limit 1
    ) end as "listedOn"
  from (select coalesce((
      select not removed from expected_cartons e
      where e.code = s.code and e.company_id = s.company_id and e.booking_id = s.booking_id
    ), false) as expected offset 0) own
) listing`;

/** Gives the counted scans of locked bookings the labels that today's lists call for. */
export async function relabel(db, bookings, { oversOnly = false } = {}) {
  const scanned = new Map(bookings.filter((b) => b.scanVersion > 0).map((b) => [b.id, b]));
  if (scanned.size === 0) return [];
  const { rows } = await db.query(
    `select ${SCAN}, listing.* from scans s, ${LISTING}
     where booking_id = any($1) and state = 'counted' ${oversOnly ? "and result <> 'matched'" : ""}`,
    [[...scanned.keys()]],
  );
  const changes = rows
    .map((scan) => [scan, classify(scan.expected, scan.listedOn)])
    .filter(([was, is]) => was.result !== is.result || was.otherBookingRef !== is.otherBookingRef);
  await restateScans(db, scanned, changes);
  return [...new Set(changes.map(([scan]) => scanned.get(scan.bookingId)))];
}

const takeListsTurn = (db, companyId) =>
  db.query("select pg_advisory_xact_lock(hashtextextended($1, 0))", [`lists ${companyId}`]);

/**
 * Runs a change to a company's lists; `work` gives the bookings that it changed. Overs on other
 * bookings are relabelled afterwards, so that a long import doesn't hold up the crews scanning them.
 */
export async function changeLists({ pool, clock, announcer }, companyId, work) {
  const changed = await transaction(pool, async (db) => {
    await takeListsTurn(db, companyId);
    return work(db, clock.now());
  });
  if (changed.length === 0) return;

  const relabelled = await transaction(pool, async (db) => {
    await takeListsTurn(db, companyId);
    // Locking every open booking waits for scans that were labelled by the lists as they stood.
    const { rows: open } = await db.query(
      `with open as materialized (
         select ${BOOKING} from bookings b
         where company_id = $1 and coalesce(ended_at, 'infinity') = 'infinity'
         order by id for no key update
       ) select * from open where "scanVersion" > 0`,
      [companyId],
    );
    const bookings = await relabel(db, open, { oversOnly: true });
    await storeBookings(db, bookings, clock.now());
    return bookings;
  });
  announcer.announce(
    companyId,
    [...changed, ...relabelled].map(({ id }) => id),
  );
}
