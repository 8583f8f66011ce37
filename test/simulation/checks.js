import assert from "node:assert/strict";
import { eachReceipt } from "../../server/receipts/read.js";
import { readKey } from "./receivers.js";

function checkScans({ witness }, rows) {
  const byId = new Map(rows.map((row) => [row.id, row]));
  for (const { id, userId, bookingId, code } of witness.scans.values()) {
    const row = byId.get(id);
    if (row?.booking_id) {
      assert.deepEqual(
        [row.user_id, row.booking_id, row.code],
        [userId, bookingId, code],
        "a scan crossed users or bookings",
      );
    }
    if (witness.undone.has(id) || witness.maybeUndone.has(id)) continue;
    assert.ok(row && row.state !== "undone", "an accepted scan is lost");
    const counts = row.state === "counted" && !row.late;
    assert.ok(counts || witness.rejections.has(`scan ${id}`), "a scan was dropped in silence");
  }
  for (const { id, state, user_id, booking_id, code } of rows.filter(
    (row) => row.state !== "undone",
  )) {
    const wasRead = witness.scans.has(id) || witness.unsure.has(readKey(user_id, booking_id, code));
    assert.ok(wasRead, "the server holds a scan that nobody saw accepted");
    assert.ok(
      !witness.undone.has(id) || witness.rejections.has(`undo ${id}`),
      `an undone scan is still ${state}`,
    );
  }
}

function checkCloses({ witness }, rows, receives) {
  for (const { note, userId, counts, scans } of witness.closes) {
    const [receive, twin] = receives.filter((each) => each.note === note);
    assert.ok(receive && !twin, "a close is lost or doubled");
    assert.deepEqual(
      [receive.closed_by, receive.scanned_count, receive.short_count, receive.over_count],
      [userId, counts.scannedCount, counts.shortCount, counts.overCount],
      "a close differs from what its receiver saw",
    );
    assert.ok(
      !receive.refusal || witness.rejections.has(`receive ${receive.id}`),
      "a close was refused in silence",
    );
    for (const row of rows.filter(
      ({ id, state }) => state !== "undone" && scans.some((scan) => scan.id === id),
    )) {
      assert.ok(row.received_at <= receive.received_at, "a close overtook its scans");
    }
  }
}

/** A booking's tally, worked out from its scans alone. */
function tallyOf(booking, rows) {
  const scans = rows.filter((row) => row.booking_id === booking.id);
  const codes = scans.filter(({ state }) => state === "counted").map(({ code }) => code);
  assert.equal(new Set(codes).size, codes.length, "a carton counts twice");

  for (const { state, code, result, user_id } of scans) {
    if (state === "counted")
      assert.equal(
        result === "matched",
        booking.codes.includes(code),
        "a scan has the wrong label",
      );
    const undidIt = scans.some(
      (other) => other.state === "undone" && other.code === code && other.user_id === user_id,
    );
    const excused =
      state === "undone" || (state === "lapsed" && (undidIt || booking.everUnlisted.has(code)));
    assert.ok(codes.includes(code) || excused, "a carton that a colleague scanned is short");
  }
  const scannedCount = codes.filter((code) => booking.codes.includes(code)).length;
  const expectedCount = booking.codes.length;
  return {
    expectedCount,
    scannedCount,
    shortCount: expectedCount - scannedCount,
    overCount: codes.length - scannedCount,
  };
}

/** Holds the database to what the receivers saw. Gives each booking's true tally. */
export async function checkServer(world) {
  const { services, stations } = world;
  const all = async (table) =>
    (
      await services.pool.query(`select * from ${table} where company_id = any($1)`, [
        stations.map(({ id }) => id),
      ])
    ).rows;
  const [rows, receives, stored] = [
    await all("scans"),
    await all("receives"),
    await all("bookings"),
  ];
  checkScans(world, rows);
  checkCloses(world, rows, receives);

  const tallies = new Map();
  for (const station of stations) {
    const receipts = new Map();
    for await (const receipt of eachReceipt(services, station.id))
      receipts.set(receipt.bookingId, receipt);
    for (const booking of station.bookings) {
      const tally = tallyOf(booking, rows);
      const { status, scanned_count } = stored.find(({ id }) => id === booking.id);
      assert.equal(scanned_count, tally.scannedCount, "the queue's progress is wrong");
      if (status === "closed") {
        const { shortCodes, overCodes, ...reconciled } = receipts.get(booking.id).reconciled;
        assert.deepEqual(reconciled, tally, "the receipt is wrong");
      }
      if (status !== "withdrawn") tallies.set(booking.id, { status, tally });
    }
  }
  return tallies;
}

export async function checkPhone(device, user, tallies) {
  const atDock = user.station.bookings.map(({ id }) => id).filter((id) => tallies.has(id));
  const rows = device
    .dock()
    .rows.get()
    .filter(({ status }) => status !== "gone");
  for (const row of rows)
    assert.ok(
      user.station.bookings.some(({ id }) => id === row.id),
      "a booking crossed companies",
    );
  for (const id of atDock) {
    const { status, tally } = tallies.get(id);
    const row = rows.find((each) => each.id === id);
    assert.deepEqual(
      [row?.status, row?.scannedCount],
      [status, tally.scannedCount],
      "a phone's queue is wrong",
    );
    const receiving = await device.show(id);
    await device.catchUp();
    assert.deepEqual(
      receiving.state.get().counts,
      tally,
      "a phone's counts differ from the server's",
    );
  }
}
