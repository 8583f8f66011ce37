import assert from "node:assert/strict";
import { test } from "node:test";
import Papa from "papaparse";
import { A, B, C, STRAY, sscc } from "../support/codes.js";
import { adminJson, runAdmin } from "../support/commands.js";
import { eventually } from "../support/eventually.js";
import { takeMail } from "../support/mail.js";
import { createCrew, serverForFile } from "../support/suite.js";
import { startWebhookTarget } from "../support/webhookTarget.js";

const server = await serverForFile();

test("a receipt keeps the counts as sent, and each late change makes a revision", async () => {
  const { company, booking, one, two } = await createCrew(server);
  await one.scan(booking, A);
  await two.scan(booking, B, { source: "scanner" });
  await one.close(booking, [A], { note: "First" });
  await two.scan(booking, C);
  await two.undo(await two.scan(booking, STRAY));
  await two.close(booking, [B, C], { note: "Second" });

  const receipts = await company.receipts();
  assert.deepEqual(
    receipts.map(({ revision, cause, closed, reconciled, lateCodes }) => [
      revision,
      cause,
      closed.shortCount,
      reconciled.shortCount,
      lateCodes,
    ]),
    [
      [1, "close", 2, 1, []],
      [2, "late_scan", 2, 0, [C]],
      [3, "late_scan", 2, 0, [C, STRAY]],
      [4, "late_scan", 2, 0, [C]],
      [5, "second_close", 2, 0, [C]],
    ],
  );
  const { note, closedBy, refusedCloses, cartons } = receipts.at(-1);
  assert.deepEqual([note, closedBy, refusedCloses[0].note], ["First", "Door 1", "Second"]);
  assert.deepEqual(
    cartons.map(({ scannedBy, source }) => `${scannedBy} ${source}`),
    ["Door 1 camera", "Door 2 scanner", "Door 2 camera"],
  );

  await company.reopen(booking);
  await company.put("BK-1", [A]);
  assert.deepEqual(await company.receipts(), receipts);
});

test("the cursor skips nothing while bookings close at once", async () => {
  const { company, one } = await createCrew(server);
  const bookings = [];
  for (let at = 0; at < 40; at += 1) bookings.push(await company.put(`BK-X${at}`, [sscc(at)]));
  const closing = Promise.all(bookings.map((booking) => one.close(booking, [])));
  const seen = [];
  let after = "";
  await eventually(async () => {
    const { receipts, next } = await company.ok("GET", `/platform/receipts?limit=7&after=${after}`);
    seen.push(...receipts.map(({ reference }) => reference));
    after = next;
    assert.deepEqual(seen.toSorted(), bookings.map(({ reference }) => reference).sort());
  });
  await closing;
});

test("a cursor from before a restore still finds the receipts made after it", async () => {
  const { company, booking, one } = await createCrew(server);
  await adminJson(server, ["restored"]);
  await one.close(booking, []);
  const { receipts, next } = await company.ok("GET", "/platform/receipts?after=5000");
  assert.equal(receipts.length, 1);
  assert.deepEqual(await company.ok("GET", `/platform/receipts?after=${next}`), {
    receipts: [],
    next,
  });
});

test("the CSV has a row per carton, and codes and notes stay text in a spreadsheet", async () => {
  const { company, booking, one } = await createCrew(server, [A, "0042", "MAR-1", "=1+1", "CTN7"]);
  await one.close(booking, [], { note: '@SUM(A1), "wet"' });
  await one.scan(booking, A);
  const { stdout } = await runAdmin(server, [
    "receipts",
    "--company",
    company.id,
    "--format",
    "csv",
  ]);
  const { data } = Papa.parse(stdout, { header: true, skipEmptyLines: true });
  assert.deepEqual(
    data.map(({ code }) => code),
    [`="${A}"`, '="0042"', '="MAR-1"', "'=1+1", "CTN7"],
  );
  assert.deepEqual(
    [data[0].result, data[0].late, data[1].result, data[0].note],
    ["matched", "yes", "short", `'@SUM(A1), "wet"`],
  );
  assert.deepEqual(
    (await adminJson(server, ["receipts", "--company", company.id])).receipts,
    await company.receipts(),
  );
});

test("a failed webhook is listed and retried until it is delivered, signed", async (t) => {
  const { company, booking, one } = await createCrew(server);
  const target = await startWebhookTarget(t, server, company);
  const failures = async () =>
    (await adminJson(server, ["webhook", "failures", "--company", company.id])).failures;
  target.status = 302;
  await one.close(booking, []);
  await eventually(async () => assert.match((await failures())[0].error, /302/));
  target.status = 204;
  await server.hurryJobs();
  await eventually(async () => assert.deepEqual(await failures(), []));
  assert.deepEqual(target.verified(), await company.receipts());
});

test("the office is mailed a real shortage, then its correction, and nothing else", async () => {
  const { company, booking, one, two } = await createCrew(server, [A]);
  await adminJson(server, [
    "company",
    "set",
    "--company",
    company.id,
    "--office-email",
    "office@example.com",
  ]);
  const whole = await company.put("BK-2", [B]);
  await two.scan(whole, B);
  await one.close(whole, []);

  await one.close(booking, [], { note: "<b>wet</b>" });
  const mail = await takeMail(server, "office@example.com");
  assert.equal(mail.subject, "BK-1: 1 short, 0 over");
  assert.ok(mail.text.includes(A) && mail.html.includes("&lt;b&gt;wet"));

  await two.scan(booking, A);
  await server.hurryJobs();
  assert.equal(
    (await takeMail(server, "office@example.com")).subject,
    "Correction: BK-1: nothing short or over",
  );
});
