import { summarise } from "@tallybay/rules";
import { columnsOf } from "../database/columns.js";
import { snapshot } from "../database/transaction.js";
import { RECEIVE } from "../receiving/receiveRows.js";
import { tallyFields } from "../receiving/schemas.js";

export const RECEIPTS_PER_PAGE = 100;
const CARTONS_PER_PAGE = 20000;

const REVISIONS = `select r.id, r.position, r.booking_id as "bookingId", b.reference,
    r.order_number as "orderNumber", r.etd, r.opening, r.revision, r.cause,
    r.created_at as "createdAt", r.size, o.reason as "reopenReason"
  from receipts r join bookings b on b.id = r.booking_id
    left join reopenings o on o.booking_id = r.booking_id and o.opening = r.opening`;

const SHORT = {
  result: "short",
  otherBookingRef: null,
  scannedBy: null,
  scannedAt: null,
  source: null,
  late: false,
};

const tallyOf = (receive) =>
  Object.fromEntries(Object.keys(tallyFields).map((field) => [field, receive[field]]));

const closeOf = ({ closedBy, closedAt, note }) => ({
  closedBy,
  closedAt: new Date(closedAt).toISOString(),
  note,
});

/** Builds a revision from the stored steps of its opening, up to and including its own. */
function buildReceipt({ position: _position, size: _size, ...revision }, steps) {
  const upToHere = steps.filter((step) => step.revision <= revision.revision);
  const [{ expectedCodes, receive }, ...later] = upToHere;
  const counted = new Map();
  for (const { state, ...scan } of upToHere.flatMap((step) => step.scans)) {
    if (state === "counted") counted.set(scan.code, scan);
    else counted.delete(scan.code);
  }
  const reconciled = summarise(expectedCodes, counted.keys());
  const cartons = [...expectedCodes, ...reconciled.overCodes].map(
    (code) => counted.get(code) ?? { code, ...SHORT },
  );
  return {
    ...revision,
    ...closeOf(receive),
    closed: tallyOf(receive),
    reconciled,
    lateCodes: cartons.filter(({ late }) => late).map(({ code }) => code),
    refusedCloses: later
      .filter((step) => step.receive)
      .map(({ receive: kept }) => ({ ...closeOf(kept), refusal: kept.refusal, ...tallyOf(kept) })),
    cartons,
  };
}

async function buildReceipts(db, revisions) {
  const keyOf = ({ bookingId, opening }) => `${bookingId} ${opening}`;
  const newest = new Map(revisions.map((revision) => [keyOf(revision), revision]));
  const { rows } = await db.query(
    `select r.booking_id as "bookingId", r.opening, r.revision, r.expected_codes as "expectedCodes",
       r.scans, (select to_json(receive) from (select ${RECEIVE} from receives v
         where v.company_id = r.company_id and v.id = r.receive_id) receive) as receive
     from unnest($1::uuid[], $2::int[], $3::int[]) wanted(booking_id, opening, revision)
       join receipts r on r.booking_id = wanted.booking_id and r.opening = wanted.opening
         and r.revision <= wanted.revision
     order by r.revision`,
    columnsOf([...newest.values()], "bookingId", "opening", "revision"),
  );
  const steps = new Map([...newest.keys()].map((key) => [key, []]));
  for (const row of rows) steps.get(keyOf(row)).push(row);
  return revisions.map((revision) => buildReceipt(revision, steps.get(keyOf(revision))));
}

export const readReceipt = (pool, id) =>
  snapshot(pool, async (db) => {
    const { rows } = await db.query(`${REVISIONS} where r.id = $1`, [id]);
    return (await buildReceipts(db, rows))[0];
  });

/**
 * The revisions after a cursor, oldest first. `next` is always the cursor to ask with next time.
 * `currentOnly` leaves out every revision that a later one of the same booking has replaced.
 */
export const readReceipts = ({ pool }, companyId, { after, limit, currentOnly = false }) =>
  snapshot(pool, async (db) => {
    const { rows } = await db.query(
      `${REVISIONS} where r.company_id = $1 and r.position > $2
         and not ($4 and r.revision < (select max(revision) from receipts where booking_id = b.id))
       order by r.position limit $3`,
      [companyId, after || 0, Math.min(limit ?? Infinity, RECEIPTS_PER_PAGE), currentOnly],
    );
    let cartons = 0;
    const page = rows.filter(({ size }, at) => (cartons += size) <= CARTONS_PER_PAGE || at === 0);
    const next = String(page.at(-1)?.position ?? (after || 0));
    return { receipts: await buildReceipts(db, page), next };
  });

export async function* eachReceipt(services, companyId, options) {
  for (let after; ;) {
    const { receipts, next } = await readReceipts(services, companyId, { ...options, after });
    if (receipts.length === 0) return;
    yield* receipts;
    after = next;
  }
}
