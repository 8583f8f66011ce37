import { subHours } from "date-fns/subHours";
import { columnsOf } from "../database/columns.js";
import { Refusal } from "../refusal.js";

export const BOOKING = `b.id, b.reference, b.order_number as "orderNumber", b.etd, b.reviewed,
  b.company_id as "companyId", b.status, b.opening, b.version,
  b.epoch, b.list_version as "listVersion", b.scan_version as "scanVersion",
  b.expected_count as "expectedCount", b.scanned_count as "scannedCount"`;

export const EXPECTED_CODES = `(select coalesce(json_agg(code order by position), '[]')
  from expected_cartons where booking_id = b.id and version > 0 and not removed)`;

/** The dock's queue: open bookings, and closed ones for a day. Takes `atDockValues` as $1 and $2. */
export const AT_DOCK = `b.company_id = $1 and coalesce(b.ended_at, 'infinity') > $2
  and b.status <> 'withdrawn'`;

export const atDockValues = (clock, companyId) => [companyId, subHours(clock.now(), 24)];

export const bookingNotFound = () =>
  new Refusal(404, "booking_not_found", "There is no such booking.");

/** Locks a company's bookings, always in the same order so that two writers can't deadlock. */
async function lockWhere(db, name, condition, values) {
  const { rows } = await db.query({
    name: `lock bookings by ${name}`,
    text: `select ${BOOKING} from bookings b where ${condition} order by b.id for no key update`,
    values,
  });
  return rows;
}

export async function lockBookings(db, companyId, ids) {
  // As text, so that the planner looks the ids up instead of walking the company's bookings.
  const condition = "id = any($1) and company_id::text = $2";
  const rows = await lockWhere(db, "id", condition, [[...new Set(ids)], companyId]);
  return new Map(rows.map((row) => [row.id, row]));
}

export async function lockBooking(db, companyId, id) {
  const [booking] = (await lockBookings(db, companyId, [id])).values();
  if (!booking) throw bookingNotFound();
  return booking;
}

export async function lockReferences(db, companyId, references) {
  const condition = "company_id = $1 and reference = any($2)";
  const rows = await lockWhere(db, "reference", condition, [companyId, references]);
  return new Map(rows.map((row) => [row.reference, row]));
}

const STORED = [
  ["orderNumber", "order_number", "text"],
  ["etd", "etd", "date"],
  ["reviewed", "reviewed", "boolean"],
  ["status", "status", "text"],
  ["opening", "opening", "integer"],
  ["listVersion", "list_version", "integer"],
  ["scanVersion", "scan_version", "integer"],
  ["expectedCount", "expected_count", "integer"],
  ["scannedCount", "scanned_count", "integer"],
];

const FIELDS = ["id", ...STORED.map(([field]) => field)];

const STORE = `update bookings b
  set ${STORED.map(([, column]) => `${column} = n.${column}`)},
    version = b.version + 1, updated_at = $1,
    ended_at = case when n.status <> 'open' then coalesce(b.ended_at, $1) end
  from unnest($2::uuid[], ${STORED.map(([, , type], at) => `$${at + 3}::${type}[]`)})
    n(id, ${STORED.map(([, column]) => column)})
  where b.id = n.id`;

/** Writes back locked bookings that were changed in memory, each with a new version. */
export async function storeBookings(db, bookings, now) {
  if (bookings.length === 0) return;
  await db.query({
    name: "store bookings",
    text: STORE,
    values: [now, ...columnsOf(bookings, ...FIELDS)],
  });
}
