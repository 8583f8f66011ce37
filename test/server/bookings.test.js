import assert from "node:assert/strict";
import { test } from "node:test";
import { A, B, C, D, STRAY, ssccs, withWrongCheckDigit } from "../support/codes.js";
import { pathOf } from "../support/company.js";
import { createCrew, serverForFile } from "../support/suite.js";

const server = await serverForFile();

const queueOf = async (receiver) => (await receiver.ok("GET", "/bookings")).bookings;
const tryPut = (company, fields) =>
  company.call("PUT", "/platform/bookings/BK-1", {
    orderNumber: "PO-1",
    etd: "2027-03-14",
    expectedCodes: [A],
    ...fields,
  });

test("a booking is stored with normalised codes, and sending it again changes nothing", async () => {
  const { company, one } = await createCrew(server);
  const codes = [`(00) ${B.replace(/.{6}/g, "$& ")}`, `00${A}`, " 005-17 "];
  const stored = await company.put("BK/7 ü", codes, { etd: "2027-01-31" });
  assert.deepEqual(await company.put("BK/7 ü", codes, { etd: "2027-01-31" }), stored);
  const [{ reference, etd, expectedCodes, version }] = await queueOf(one);
  assert.deepEqual(
    [reference, etd, expectedCodes, version],
    ["BK/7 ü", "2027-01-31", [B, A, "005-17"], 1],
  );
  assert.equal((await company.ok("PATCH", pathOf(stored), { reviewed: false })).version, 2);
  assert.equal((await company.ok("GET", "/platform/bookings?status=open")).bookings.length, 2);
});

test("a bad booking is refused with its field, and the stored one stays", async () => {
  const { company, booking } = await createCrew(server);
  const lists = [[Number(A)], [withWrongCheckDigit(A)], [A, `00${A}`], [" "], ssccs(50001)];
  for (const fault of [
    { etd: "2027-02-30" },
    { etd: "0000-01-01" },
    { orderNumber: "a\0" },
    ...lists.map((expectedCodes) => ({ expectedCodes })),
  ]) {
    const { status, body } = await tryPut(company, fault);
    assert.deepEqual(
      [status, body.reason.startsWith(Object.keys(fault)[0])],
      [400, true],
      body.reason,
    );
  }
  assert.deepEqual(await company.ok("GET", pathOf(booking)), booking);
});

test("a changed or withdrawn list relabels scans, on other open bookings too", async () => {
  const { company, booking, one } = await createCrew(server);
  for (const code of [A, STRAY]) await one.scan(booking, code);
  const labels = async () =>
    (await one.counted(booking))
      .sort((a, b) => a.code - b.code)
      .map((scan) => scan.otherBookingRef ?? scan.result);
  await company.put("BK-1", [STRAY, B]);
  assert.deepEqual(await labels(), ["overUnknown", "matched"]);
  const other = await company.put("BK-2", [A]);
  assert.deepEqual(await labels(), ["BK-2", "matched"]);
  await company.ok("DELETE", pathOf(other));
  assert.deepEqual(await labels(), ["overUnknown", "matched"]);
});

test("the office sees what reached a withdrawn booking, and it counts when the booking returns", async () => {
  const { company, booking, one } = await createCrew(server);
  await company.ok("DELETE", pathOf(booking));
  await one.scan(booking, A);
  await one.close(booking, [A], { note: "Door 4" });
  const { lateScans, refusedCloses } = await company.ok("GET", pathOf(booking));
  assert.deepEqual(
    [await queueOf(one), lateScans[0].code, refusedCloses[0].note],
    [[], A, "Door 4"],
  );
  await company.put("BK-1", [A, B, C]);
  assert.equal((await one.counted(booking)).length, 1);
});

test("a closed booking keeps its list, stays in the queue for a day, and still names an over", async () => {
  const { company, booking, one } = await createCrew(server);
  const other = await company.put("BK-2", [D], { etd: "2027-12-01" });
  await one.close(booking, []);
  assert.match((await tryPut(company)).body.reason, /POST \/platform\/bookings\/BK-1\/reopen/);
  assert.deepEqual(
    (await queueOf(one)).map(({ status }) => status),
    ["open", "closed"],
  );
  server.clock.advance(24 * 3600000 + 1000);
  assert.equal((await queueOf(one)).length, 1);
  assert.equal((await one.scan(other, A)).body.otherBookingRef, "BK-1");
});
