import { canonicalCode, classify, cleanText, codeProblem } from "@tallybay/rules";
import { LISTING } from "../bookings/labels.js";
import { bookingNotFound, lockBookings, storeBookings } from "../bookings/rows.js";
import { columnsOf } from "../database/columns.js";
import { transaction } from "../database/transaction.js";
import { recordLateScans } from "../receipts/record.js";
import { endingOf } from "./receiveRows.js";
import { SCAN, nextStanding } from "./scanRows.js";
import { phoneTime } from "./phoneTime.js";

const refused = (status, error, reason) => ({ status, error, reason });

/** For each scan: the scan stored under its id, who has its carton counted, and who lists it. */
async function lookUp(db, companyId, scans) {
  const { rows } = await db.query({
    name: "look up scans",
    text: `select listing.*,
        (select to_json(known) from (
          select ${SCAN} from scans s where s.id = sent.id and s.company_id = $1
            and (s.user_id = sent.user_id or s.booking_id is not null) limit 1) known) as known,
        (select (select display_name from users where id = c.user_id) from scans c
          where c.booking_id = sent.booking_id and c.code = sent.code and c.state = 'counted')
          as "countedBy"
      from unnest($2::uuid[], $3::uuid[], $4::uuid[], $5::text[])
          with ordinality sent(id, user_id, booking_id, code, n),
        lateral (select $1::uuid as company_id, sent.booking_id, sent.code) s, ${LISTING}
      order by sent.n`,
    values: [companyId, ...columnsOf(scans, "id", "userId", "bookingId", "code")],
  });
  return rows;
}

const INSERTED = [
  "id",
  "userId",
  "bookingId",
  "scannedAt",
  "version",
  "late",
  "state",
  "code",
  "rawValue",
  "source",
  "result",
  "otherBookingRef",
];

async function insert(db, companyId, scans, now) {
  await db.query({
    name: "insert scans",
    text: `insert into scans (company_id, received_at, id, user_id, booking_id, scanned_at, version,
        late, state, code, raw_value, source, result, other_booking_ref)
      select $1, $2, * from unnest($3::uuid[], $4::uuid[], $5::uuid[], $6::timestamptz[], $7::int[],
        $8::bool[], $9::text[], $10::text[], $11::text[], $12::text[], $13::text[], $14::text[])`,
    values: [companyId, now, ...columnsOf(scans, ...INSERTED)],
  });
}

/** The answer follows from where the scan stands now, so a repeat needs no memory of the first. */
function answerFor({ state, late, result, otherBookingRef, version }, countedBy, ending) {
  const standing = { status: 200, result, otherBookingRef, state, late, version };
  if (state === "undone") return refused(409, "scan_undone", "This scan was undone.");
  if (state !== "counted") {
    const reason = `Already scanned${countedBy ? ` by ${countedBy}` : ""}.`;
    return { ...standing, ...refused(409, "duplicate", reason), countedBy };
  }
  return late ? { ...standing, ...refused(409, ending.error, `${ending.cause}.`) } : standing;
}

const isSameScan = (known, scan) =>
  known.bookingId === null ||
  ["userId", "bookingId", "code"].every((field) => known[field] === scan[field]);

async function judgeAndStore(db, companyId, scans, now) {
  const bookingIds = scans.map(({ bookingId }) => bookingId);
  // In this order, so that the look-up sees all that was committed before the locks were won.
  const [bookings, facts] = await Promise.all([
    lockBookings(db, companyId, bookingIds),
    lookUp(db, companyId, scans),
  ]);
  const intakes = new Map();
  for (const booking of bookings.values()) {
    const ending = await endingOf(db, booking);
    intakes.set(booking.id, { booking, ending, added: [], countedBy: new Map() });
  }

  const added = new Map();

  const answers = scans.map((scan, at) => {
    const problem = codeProblem(scan.code);
    if (problem) return refused(400, "invalid_code", `code: ${problem}.`);
    const intake = intakes.get(scan.bookingId);
    if (!intake) return { status: 404, ...bookingNotFound().body };

    const countedBy = facts[at].countedBy ?? intake.countedBy.get(scan.code);
    const known = facts[at].known ?? added.get(scan.id);
    if (known) {
      if (isSameScan(known, scan)) return answerFor(known, countedBy, intake.ending);
      return refused(409, "id_conflict", "Another scan already has this id.");
    }

    Object.assign(scan, classify(facts[at].expected, facts[at].listedOn));
    scan.state = countedBy ? "duplicate" : "counted";
    scan.late = intake.ending !== null;
    if (!countedBy) intake.countedBy.set(scan.code, scan.scannedBy);
    intake.added.push(nextStanding(intake.booking, null, scan));
    added.set(scan.id, scan);
    return answerFor(scan, countedBy, intake.ending);
  });

  const changed = [...intakes.values()].filter((intake) => intake.added.length > 0);
  await Promise.all([
    added.size > 0 && insert(db, companyId, [...added.values()], now),
    storeBookings(
      db,
      changed.map(({ booking }) => booking),
      now,
    ),
  ]);
  for (const intake of changed) {
    if (intake.booking.status === "closed")
      await recordLateScans(db, intake.booking, intake.added, now);
  }
  return { answers, changedIds: changed.map(({ booking }) => booking.id) };
}

/**
 * Takes scans in order, each as `{ user, scan }` from one company, and gives an answer for each
 * with its HTTP `status`.
 */
export async function takeScans({ pool, clock, announcer }, companyId, sent) {
  const now = clock.now();
  const scans = sent.map(({ user, scan }) => ({
    id: scan.id.toLowerCase(),
    bookingId: scan.bookingId.toLowerCase(),
    userId: user.id,
    scannedBy: user.displayName,
    code: canonicalCode(scan.code),
    rawValue: cleanText(scan.rawValue),
    source: scan.source,
    scannedAt: phoneTime(scan.scannedAt, now),
  }));
  const { answers, changedIds } = await transaction(pool, (db) =>
    judgeAndStore(db, companyId, scans, now),
  );
  announcer.announce(companyId, changedIds);
  return answers;
}
