import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { gzipSync } from "node:zlib";
import { A, B, C, D, STRAY, ssccs, withWrongCheckDigit } from "../support/codes.js";
import { receiveOf, scanOf } from "../support/company.js";
import { createCrew, serverForFile } from "../support/suite.js";

const server = await serverForFile();

test("a scan is normalised and classified, and a colleague's second one says who was first", async () => {
  const { company, booking, one, two } = await createCrew(server);
  await company.put("BK-2", [D]);
  const { body, scan } = await one.scan(booking, `]C100${A}`);
  assert.deepEqual([body.id, body.code, body.result], [scan.id, A, "matched"]);
  assert.equal((await one.scan(booking, D)).body.otherBookingRef, "BK-2");
  const second = await two.scan(booking, A);
  assert.deepEqual([second.status, second.body.reason], [409, "Already scanned by Door 1."]);
  assert.deepEqual(
    (await two.counted(booking)).map(({ code, userId }) => [code, userId]),
    [
      [A, one.id],
      [D, one.id],
    ],
  );
});

test("a bad scan gets a 4xx that names the field, and stores nothing", async () => {
  const { booking, one } = await createCrew(server);
  const faults = [
    { id: "7" },
    { bookingId: undefined },
    { code: Number(A) },
    { code: withWrongCheckDigit(A) },
    { source: "guess" },
    { scannedAt: "noon" },
  ];
  for (const fault of faults) {
    const { status, body } = await one.scan(booking, A, fault);
    assert.deepEqual(
      [status, body.reason.startsWith(Object.keys(fault)[0])],
      [400, true],
      body.reason,
    );
  }
  assert.deepEqual(await one.counted(booking), []);
});

test("odd text and a wrong clock are never a reason to refuse", async () => {
  const { company, booking, one } = await createCrew(server);
  await one.scan(booking, A, { rawValue: "a\0b\ud83d'\"\\{", scannedAt: "0000-01-01T00:00:00Z" });
  await one.scan(booking, "NULL", { scannedAt: "2099-12-31T23:59:60Z" });
  assert.deepEqual(
    (await one.counted(booking)).map(({ rawValue }) => rawValue),
    ["ab\ufffd'\"\\{", "NULL"],
  );
  await one.close(booking, [A], { note: "wet\0 📦\ud83d", closedAt: "1970-01-01T00:00:00Z" });
  assert.equal((await company.receipts())[0].note, "wet 📦\ufffd");
});

test("an id that is reused for another carton is refused, not taken for a repeat", async () => {
  const { booking, one } = await createCrew(server);
  const { scan } = await one.scan(booking, A);
  assert.equal((await one.scan(booking, B, { id: scan.id })).body.error, "id_conflict");
});

test("a malformed scan in a batch is refused alone, and a batch past its limits at once", async () => {
  const { booking, one } = await createCrew(server);
  const { answers } = await one.ok("POST", "/scans/batch", {
    scans: [scanOf(booking, A), null, { id: 1 }, scanOf(booking, B)],
  });
  assert.deepEqual(
    answers.map(({ status }) => status),
    [200, 400, 400, 200],
  );
  const scans = ssccs(1001).map((code) => scanOf(booking, code));
  assert.equal((await one.call("POST", "/scans/batch", { scans })).status, 413);
  const inflating = await fetch(`${server.url}/scans/batch`, {
    method: "POST",
    headers: { authorization: `Bearer ${one.token}`, "content-type": "application/gzip" },
    body: gzipSync(" ".repeat(5e7)),
  });
  assert.equal(inflating.status, 413);
});

test("a carton that many scan at once counts once", async () => {
  const { booking, one, two } = await createCrew(server);
  const batches = Array.from({ length: 20 }, (_, at) =>
    [one, two][at % 2].ok("POST", "/scans/batch", { scans: [scanOf(booking, A)] }),
  );
  assert.equal(
    (await Promise.all(batches)).filter(({ answers }) => answers[0].status === 200).length,
    1,
  );
});

test("a scan that races its undo never counts", async () => {
  const { booking, one } = await createCrew(server);
  for (const scan of ssccs(40).map((code) => scanOf(booking, code))) {
    const [, undo] = await Promise.all([one.call("POST", "/scans", scan), one.undo({ scan })]);
    assert.equal(undo.status, 200);
  }
  assert.deepEqual(await one.counted(booking), []);
});

test("scans that race a close are each counted or late, and the receipt has them all", async () => {
  const codes = ssccs(40);
  const { company, booking, one, two } = await createCrew(server, codes);
  const sending = codes.map((code) =>
    one.ok("POST", "/scans/batch", { scans: [scanOf(booking, code)] }),
  );
  await two.close(booking, []);
  const sent = await Promise.all(sending);
  const { reconciled, lateCodes } = (await company.receipts()).at(-1);
  assert.deepEqual(
    [reconciled.shortCount, lateCodes],
    [0, codes.filter((_, at) => sent[at].answers[0].status === 409)],
  );
});

test("a refused undo stays refused when a copy of it arrives after a reopening", async () => {
  const { company, booking, one } = await createCrew(server);
  const scanned = await one.scan(booking, A);
  await one.close(booking, [A]);
  const path = `/scans/${scanned.scan.id}?undo=${randomUUID()}`;
  assert.equal((await one.call("DELETE", path)).status, 409);
  await company.reopen(booking);
  assert.deepEqual(
    [(await one.call("DELETE", path)).status, (await one.undo(scanned)).status],
    [409, 200],
  );
});

test("a receive without lists waits until the server has as many scans as it counts", async () => {
  const { booking, one } = await createCrew(server);
  const receive = receiveOf(booking, [A, STRAY]);
  await one.scan(booking, A);
  assert.equal((await one.call("POST", "/receives", receive)).body.error, "scans_missing");
  await one.scan(booking, STRAY);
  assert.deepEqual(await one.ok("POST", "/receives", receive), { id: receive.id });
  assert.match((await one.close(booking, [], { note: "x".repeat(501) })).body.reason, /^note/);
});

test("another company's ids get the answers of ids that don't exist, and leave no mark", async () => {
  const [ours, theirs] = [await createCrew(server), await createCrew(server, [D])];
  const counted = await ours.one.scan(ours.booking, A);
  const answersFor = async (booking) =>
    [
      await theirs.one.scan(booking, B),
      await theirs.one.close(booking, []),
      await theirs.one.call("GET", `/bookings/${booking.id}/scans`),
      await theirs.one.call("POST", "/sync/scans", {
        feeds: [{ bookingId: booking.id, epoch: 0, after: 0 }],
      }),
    ].map(({ status, body }) => [status, body]);
  assert.deepEqual(
    await answersFor(ours.booking),
    await answersFor({ ...ours.booking, id: randomUUID() }),
  );

  const coming = { scan: scanOf(ours.booking, C) };
  for (const each of [counted, coming]) assert.equal((await theirs.one.undo(each)).status, 200);
  await ours.one.ok("POST", "/scans", coming.scan);
  assert.equal((await ours.one.scan(ours.booking, D)).body.result, "overUnknown");
  assert.deepEqual(
    (await ours.one.counted(ours.booking)).map(({ code }) => code),
    [A, C, D],
  );
});
