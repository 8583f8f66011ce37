import assert from "node:assert/strict";
import { test } from "node:test";
import { A, B, C, D, STRAY, withWrongCheckDigit } from "../support/codes.js";
import { settled } from "../support/fakeClock.js";
import { startShift } from "../support/handset.js";

test("each kind of read gets its result, and only cartons are stored", async () => {
  const { backend, booking, handset, screen } = await startShift();
  backend.put("BK-2", [D]);
  await handset.sync();
  const kinds = [];
  for (const read of [`(00)${A}`, A, D, STRAY, withWrongCheckDigit(B), "42031415"])
    kinds.push((await screen.scan(read)).kind);
  assert.deepEqual(kinds, [
    "matched",
    "duplicate",
    "overOtherBooking",
    "overUnknown",
    "invalid",
    "doubtful",
  ]);
  assert.deepEqual(screen.counts(), [1, 2, 2]);
  assert.deepEqual(
    backend.counted(booking).map(({ rawValue }) => rawValue),
    [`(00)${A}`, D, STRAY],
  );
});

test("reads that arrive in the same instant count a carton once, and a close after them has them all", async () => {
  const { backend, screen } = await startShift();
  const outcomes = await Promise.all([
    ...[A, `00${A}`, B].map((read) => screen.read(read, "camera")),
    screen.close(),
    screen.close(),
    screen.scan(C),
  ]);
  assert.deepEqual(
    outcomes.map((each) => each.kind ?? each),
    ["matched", "duplicate", "matched", true, false, "closed"],
  );
  assert.deepEqual(
    backend.receives().map(({ shortCodes }) => shortCodes),
    [[C]],
  );
});

test("a doubtful read counts once it is confirmed, and is a duplicate from then on", async () => {
  const { screen } = await startShift();
  const doubtful = await screen.scan("42031415");
  assert.equal((await screen.countAsOver(doubtful)).kind, "overUnknown");
  assert.equal((await screen.countAsOver(doubtful)).kind, "duplicate");
  assert.equal((await screen.scan("42031415")).kind, "duplicate");
});

test("the last expected carton says so", async () => {
  const { screen } = await startShift([A, B]);
  assert.deepEqual(
    [(await screen.scan(A)).complete, (await screen.scan(B)).complete],
    [false, true],
  );
});

test("an undone carton can be scanned again, offline too", async () => {
  const { backend, booking, handset, screen } = await startShift();
  const first = await screen.scan(A);
  backend.offline = true;
  await screen.undo(first);
  assert.deepEqual(screen.counts(), [0, 3, 0]);
  const second = await screen.scan(A);
  backend.offline = false;
  await handset.sync();
  assert.deepEqual(
    backend.counted(booking).map(({ id }) => id),
    [second.id],
  );
});

test("a closed booking is read-only until the office reopens it", async () => {
  const { backend, booking, handset, screen } = await startShift();
  const scan = await screen.scan(A);
  await screen.close("wet\0 \ud83d");
  assert.equal(await screen.undo(scan), false);
  backend.reopen(booking);
  await handset.sync();
  for (const code of [B, C]) await screen.scan(code);
  await screen.close();
  assert.deepEqual(
    backend.receives().map(({ shortCount, note }) => [shortCount, note]),
    [
      [2, "wet \ufffd"],
      [0, null],
    ],
  );
});

test("a changed list reclassifies both ways, waiting scans included", async () => {
  const { backend, handset, screen } = await startShift();
  backend.offline = true;
  for (const code of [A, STRAY]) await screen.scan(code);
  backend.put("BK-1", [STRAY, B]);
  backend.put("BK-2", [A]);
  backend.offline = false;
  await handset.sync();
  assert.deepEqual(screen.counts(), [1, 1, 1]);
  assert.equal(screen.view().listings.scanOfCarton(A).otherBookingRef, "BK-2");
});

test("an over moves to the open booking that lists it", async () => {
  const { backend, booking, handset, screen } = await startShift();
  const other = backend.put("BK-2", [D]);
  await handset.sync();
  assert.equal((await screen.move((await screen.scan(D)).id)).kind, "moved");
  await settled();
  assert.deepEqual(
    [backend.counted(booking).length, backend.counted(other).map(({ result }) => result)],
    [0, ["matched"]],
  );
});

test("the queue is ordered by departure with closed bookings last, and is searched", async () => {
  const { backend, handset, screen } = await startShift();
  backend.put("BK-10", ["CTN-0042"], { etd: "2027-04-01", orderNumber: "PO-77" });
  backend.put("BK-9", [D], { etd: "2027-04-01" });
  await screen.close();
  await handset.sync();
  const found = (text) =>
    handset
      .dock()
      .search(handset.rows(), text)
      .map(({ reference }) => reference);
  assert.deepEqual(found(" "), ["BK-9", "BK-10", "BK-1"]);
  for (const text of ["bk 10", "po77", "n0042"]) assert.deepEqual(found(text), ["BK-10"]);
  assert.deepEqual(found(`(00)${D}`), ["BK-9"]);
  assert.equal((await handset.dock().bookingsOfRead(`]C100${D}3702`))[0].reference, "BK-9");
});

test("a torn label's ending offers only short cartons", async () => {
  const { screen } = await startShift(["A-70042", "B-80042", "C-90042", "D-00043"]);
  await screen.scan("B-80042");
  const { shortCartonsEnding } = screen.view().listings;
  assert.deepEqual(
    [shortCartonsEnding("0042"), shortCartonsEnding("042")],
    [["A-70042", "C-90042"], []],
  );
});
