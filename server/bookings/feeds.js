import { columnsOf } from "../database/columns.js";
import { snapshot } from "../database/transaction.js";
import { SCAN } from "../receiving/scanRows.js";
import { BOOKING } from "./rows.js";

// Each budget keeps an answer to a few seconds on a 1 Mbit/s link.
const LISTS = {
  head: "listVersion",
  budget: 10000,
  entries: `select coalesce(json_agg(code order by version) filter (where not removed), '[]') as added,
      coalesce(json_agg(code) filter (where removed and r.after > 0), '[]') as removed
    from expected_cartons where booking_id = r.id and version > r.after and version <= r.upto`,
};

const SCANS = {
  head: "scanVersion",
  budget: 2000,
  entries: `select coalesce(json_agg(entry order by version), '[]') as scans
    from (select ${SCAN} from scans s
      where booking_id = r.id and version > r.after and version <= r.upto) entry`,
};

function planRanges({ head, budget }, wanted, bookings) {
  const ranges = [];
  let left = budget;
  for (const { bookingId, epoch, after: known } of wanted) {
    const booking = bookings.get(bookingId);
    if (!booking) continue;
    // After a restore from backup, the phone remembers changes that the server no longer has.
    const reset = known > 0 && (epoch !== booking.epoch || known > booking[head]);
    const after = reset ? 0 : known;
    const version = Math.min(booking[head], after + left);
    const more = version < booking[head];
    ranges.push({ bookingId, epoch: booking.epoch, reset, after, version, more });
    left -= version - after;
    if (left === 0) break;
  }
  return ranges;
}

/** What changed in some bookings after the versions that a phone has, as far as the budget goes. */
const readFeeds = (feed) => (services, companyId, wanted) =>
  snapshot(services.pool, async (db) => {
    const { rows: bookings } = await db.query(
      `select ${BOOKING} from bookings b where company_id = $1 and id = any($2)`,
      [companyId, wanted.map(({ bookingId }) => bookingId)],
    );
    const ranges = planRanges(feed, wanted, new Map(bookings.map((row) => [row.id, row])));
    const { rows } = await db.query(
      `select e.* from unnest($1::uuid[], $2::int[], $3::int[]) with ordinality r(id, after, upto, n),
         lateral (${feed.entries}) e order by r.n`,
      columnsOf(ranges, "bookingId", "after", "version"),
    );
    return ranges.map((range, at) => ({ ...range, ...rows[at] }));
  });

export const readListFeeds = readFeeds(LISTS);
export const readScanFeeds = readFeeds(SCANS);
