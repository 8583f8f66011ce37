import assert from "node:assert/strict";
import { test } from "node:test";
import { phoneFor, server } from "../support/browserSuite.js";
import { A, B, STRAY } from "../support/codes.js";
import { adminJson } from "../support/commands.js";
import { createCompany } from "../support/company.js";
import { eventually } from "../support/eventually.js";
import { takeMail } from "../support/mail.js";
import { scratchFile } from "../support/scratch.js";
import { startWebhookTarget } from "../support/webhookTarget.js";
import { workbookOf } from "../support/workbook.js";

const OFFICE = "office@example.com";

test("a spreadsheet is imported, received short and over, reported, reopened and closed again", async (t) => {
  const company = await createCompany(server);
  const admin = (...args) => adminJson(server, [...args, "--company", company.id]);
  const webhook = await startWebhookTarget(t, server, company);
  await admin("company", "set", "--office-email", OFFICE);
  const phone = await phoneFor(t);
  await phone.signIn(await company.addAccount());

  const rows = [A, B].map((code) => ["BK-7", "PO-7", new Date("2027-03-14"), code]);
  await admin(
    "import",
    scratchFile("list.xlsx", workbookOf({ List: [["Booking", "PO", "ETD", "SSCC"], ...rows] })),
  );
  await phone.open("BK-7");
  for (const button of ["Close receive", "Confirm close"]) await phone.tap(button);
  await phone.see("No cartons scanned");
  for (const button of ["Keep it open", "Cancel"]) await phone.tap(button);
  await phone.fire(A, STRAY);
  for (const button of ["Close receive", "Confirm close"]) await phone.tap(button);
  const mail = await takeMail(server, OFFICE);
  assert.deepEqual(
    [mail.subject, mail.text.includes(B), mail.text.includes(STRAY)],
    ["BK-7: 1 short, 1 over", true, true],
  );

  await phone.open("BK-7");
  await admin("booking", "reopen", "BK-7", "--reason", "Second truck");
  await phone.type(B);
  for (const button of [`Undo ${STRAY}`, "Close receive", "Confirm close"]) await phone.tap(button);
  assert.equal((await takeMail(server, OFFICE)).subject, "Correction: BK-7: nothing short or over");

  const receipts = await company.receipts();
  assert.deepEqual(
    receipts.map(({ closed, reopenReason }) => [closed.shortCount, closed.overCount, reopenReason]),
    [
      [1, 1, null],
      [0, 0, "Second truck"],
    ],
  );
  await eventually(() => assert.deepEqual(webhook.verified(), receipts));
});
