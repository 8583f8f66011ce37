import { randomUUID } from "node:crypto";
import { canonicalCode, codeProblem } from "@tallybay/rules";
import { columnsOf } from "../database/columns.js";
import { checkedName } from "../names.js";
import { Refusal, invalid } from "../refusal.js";
import { admitLateScans } from "../receiving/scanRows.js";
import { changeLists, relabel } from "./labels.js";
import { lockReferences, storeBookings } from "./rows.js";

const CARTONS_PER_STEP = 10000;

/** A booking as the platform sent it, in the form that `saveBookings` takes. */
export function checkedBooking(reference, { orderNumber, etd, reviewed, expectedCodes }) {
  if (etd < "1900") throw invalid("etd is before 1900.");
  const places = new Map();
  expectedCodes.forEach((text, at) => {
    const code = canonicalCode(text);
    const problem = places.has(code)
      ? `The same carton as expectedCodes.${places.get(code)}`
      : codeProblem(code);
    if (problem) throw invalid(`expectedCodes.${at} (${JSON.stringify(code)}): ${problem}.`);
    places.set(code, at);
  });
  return {
    reference,
    orderNumber: checkedName("orderNumber", orderNumber),
    etd,
    reviewed,
    expectedCodes: [...places.keys()],
  };
}

function* inSteps(bookings) {
  let step = [];
  let size = 0;
  for (const booking of bookings) {
    step.push(booking);
    size += booking.expectedCodes.length + 1;
    if (size < CARTONS_PER_STEP) continue;
    yield step;
    [step, size] = [[], 0];
  }
  if (step.length > 0) yield step;
}

async function listedCartons(db, bookings) {
  const lists = new Map(bookings.map(({ id }) => [id, new Map()]));
  const { rows } = await db.query(
    `select booking_id as "bookingId", code, position, version from expected_cartons
     where booking_id = any($1) and version > 0 and not removed`,
    [[...lists.keys()]],
  );
  for (const row of rows) lists.get(row.bookingId).set(row.code, row);
  return lists;
}

const NEW_BOOKING = {
  reviewed: false,
  status: "open",
  opening: 1,
  listVersion: 0,
  scanVersion: 0,
  scannedCount: 0,
};

/** Works out the booking's new row and the carton rows to write. */
function planSave(wanted, stored, listed = new Map()) {
  const { reference, orderNumber, etd, expectedCodes } = wanted;
  const before = stored ?? { ...NEW_BOOKING, id: randomUUID(), reference };
  const reviewed = wanted.reviewed ?? before.reviewed;
  const booking = { ...before, orderNumber, etd, reviewed, expectedCount: expectedCodes.length };

  const cartons = [];
  const write = (code, position, removed, version = (booking.listVersion += 1)) =>
    cartons.push({ bookingId: booking.id, code, position, removed, version });
  expectedCodes.forEach((code, position) => {
    const carton = listed.get(code);
    if (carton?.position !== position) write(code, position, false, carton?.version);
    listed.delete(code);
  });
  const added = booking.listVersion - before.listVersion;
  for (const { code, position } of listed.values()) write(code, position, true);

  if (before.status === "closed" && added + listed.size > 0) {
    throw new Refusal(
      409,
      "booking_closed",
      `${reference} is closed, so its list can't change. Reopen it first, with POST /platform/bookings/${encodeURIComponent(reference)}/reopen or "admin booking reopen".`,
    );
  }
  const differs =
    cartons.length > 0 ||
    ["orderNumber", "etd", "reviewed"].some((field) => booking[field] !== before[field]);
  let change = differs ? "updated" : "unchanged";
  if (!stored) change = "created";
  if (before.status === "withdrawn") [change, booking.status] = ["reinstated", "open"];

  const report = { reference, orderNumber, etd, reviewed, expectedCodes };
  return { booking, cartons, report: { ...report, change, added, removed: listed.size } };
}

async function applyPlans(db, companyId, plans, now) {
  const those = (test) => plans.filter(({ report }) => test(report.change)).map((p) => p.booking);
  const changed = those((change) => change !== "unchanged");
  const created = those((change) => change === "created");
  const cartons = plans.flatMap((plan) => plan.cartons);
  await db.query(
    `insert into bookings (company_id, version, id, reference, order_number, etd)
     select $1, 0, * from unnest($2::uuid[], $3::text[], $4::text[], $5::date[])`,
    [companyId, ...columnsOf(created, "id", "reference", "orderNumber", "etd")],
  );
  await db.query(
    `insert into expected_cartons (company_id, booking_id, code, position, removed, version)
     select $1, * from unnest($2::uuid[], $3::text[], $4::int[], $5::bool[], $6::int[])
     on conflict (code, company_id, booking_id) do update
       set position = excluded.position, removed = excluded.removed, version = excluded.version`,
    [companyId, ...columnsOf(cartons, "bookingId", "code", "position", "removed", "version")],
  );
  for (const booking of those((change) => change === "reinstated")) {
    await admitLateScans(db, booking);
  }
  await relabel(
    db,
    changed.filter(({ status }) => status === "open"),
  );
  await storeBookings(db, changed, now);
  return changed;
}

/** Creates or replaces bookings, all of them or none, and reports what became of each. */
export async function saveBookings(services, companyId, bookings, { dryRun, onProgress } = {}) {
  let reports;
  await changeLists(services, companyId, async (db, now) => {
    const references = bookings.map(({ reference }) => reference);
    const stored = await lockReferences(db, companyId, references);
    const changed = [];
    reports = [];
    for (const step of inSteps(bookings)) {
      const rows = step.map(({ reference }) => stored.get(reference));
      const lists = await listedCartons(db, rows.filter(Boolean));
      const plans = step.map((wanted, at) => planSave(wanted, rows[at], lists.get(rows[at]?.id)));
      if (!dryRun) changed.push(...(await applyPlans(db, companyId, plans, now)));
      reports.push(...plans.map(({ report }) => report));
      onProgress?.(reports.length, bookings.length, "bookings done");
    }
    return changed;
  });
  return reports;
}
