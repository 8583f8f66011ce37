import assert from "node:assert/strict";
import { test } from "node:test";
import { barcodeOf } from "../../dev/server/barcodes.js";
import { phoneFor, receiving, server, signedIn } from "../support/browserSuite.js";
import { A, B, C, D, STRAY, withWrongCheckDigit } from "../support/codes.js";
import { createCompany } from "../support/company.js";
import { filmOf } from "../support/film.js";
import { takeMailedCode } from "../support/mail.js";

test("signing in checks the form, needs a connection, and leads to the Queue", async (t) => {
  const account = await (await createCompany(server)).addAccount();
  const phone = await phoneFor(t);
  await phone.submitSignIn({ email: "door1", password: "" });
  await Promise.all([phone.see("Enter a valid e-mail address"), phone.see("Enter your password")]);

  const calls = [];
  phone.page.on("request", (request) => request.method() === "POST" && calls.push(request.url()));
  await phone.context.setOffline(true);
  await phone.submitSignIn(account);
  await phone.see("Sign-in needs a connection");
  assert.deepEqual(calls, []);

  await phone.context.setOffline(false);
  await phone.submitSignIn({ ...account, password: "wrong" });
  await phone.see("E-mail or password is incorrect");
  await phone.signIn(account);
  await phone.see("No bookings waiting at the dock");
});

test("a wrong second factor shows an error, an expired one leads back, and the right one signs in", async (t) => {
  const account = await (await createCompany(server, { mfaRequired: true })).addAccount();
  const phone = await phoneFor(t);
  const enter = (code) =>
    phone
      .field("6-digit code")
      .fill(code)
      .then(() => phone.tap("Verify"));
  await phone.submitSignIn(account);
  const first = await takeMailedCode(server, account.email);
  await enter(String(999999 - first).padStart(6, "0"));
  await phone.see("That code is incorrect or has been used");
  server.clock.advance(6 * 60000);
  await enter(first);
  await phone.see("The code has expired. Sign in again.");
  await phone.submitSignIn(account);
  await enter((await takeMailedCode(server, account.email)).replace(/.../, " $& "));
  await phone.see("Dock queue");
});

test("a queue row shows its booking, and refreshing updates the time", async (t) => {
  const { phone } = await signedIn(t, { timezoneId: "America/Los_Angeles" });
  for (const words of ["BK-1", "Order PO-1", "Departs Sun 14 Mar", "Reviewed"])
    await phone.see(words);
  await phone.page.clock.setFixedTime("2031-05-05T04:07:00-07:00");
  await phone.tap("Refresh");
  await phone.see("Refreshed 04:07");
});

test("a label held before the camera is matched once; shown again or typed, it is refused", async (t) => {
  const label = [barcodeOf(A)];
  const { phone, one, booking } = await receiving(t, {
    film: filmOf([label, [], label, []], 3000),
  });
  await phone.banner("Matched");
  await phone.page.waitForTimeout(1500);
  assert.equal(await phone.text("Duplicate").count(), 0);
  await phone.banner("Already scanned");
  await phone.tab("Expected");
  await phone.type(A);
  await phone.banner("Already scanned");
  await phone.counts({ Expected: 3, Scanned: 1, Short: 2, Over: 0 });
  assert.deepEqual(
    (await one.counted(booking)).map(({ rawValue, source }) => [rawValue, source]),
    [[`00${A}`, "camera"]],
  );
});

test("a wrong check digit is Invalid, and nothing is stored", async (t) => {
  const { phone, one, booking } = await receiving(t);
  await phone.type(withWrongCheckDigit(A));
  await phone.banner("Invalid");
  await phone.tap("Cancel");
  await phone.counts({ Scanned: 0, Over: 0 });
  assert.deepEqual(await one.counted(booking), []);
});

test("overs name their booking or are unknown, and follow the server's reclassification", async (t) => {
  const { phone, company } = await signedIn(t);
  await company.put("BK-2", [D]);
  await phone.see("BK-2");
  await phone.open("BK-1");
  for (const code of [D, STRAY]) await phone.type(code);
  await phone.tab("Over");
  await Promise.all([
    phone.counts({ Over: 2 }),
    phone.see(/^Over – on booking BK-2 ·/),
    phone.see(/^Over – unknown ·/),
  ]);
  await company.put("BK-3", [STRAY]);
  await phone.see(/^Over – on booking BK-3 ·/);
});

test("cartons filmed with no signal wait through a restart, and reach the server when it returns", async (t) => {
  const codes = [A, B, C, D];
  const { phone, one, booking } = await signedIn(t, {
    codes,
    film: filmOf(
      codes.map((code) => [barcodeOf(code)]),
      900,
    ),
  });
  // Finding a carton shows that the list has reached the phone.
  await phone.field("Search").fill("no such booking");
  await phone.see("No booking matches");
  await phone.field("Search").fill(A);
  await phone.see("BK-1");
  await phone.setOffline(true);
  await phone.open("BK-1");
  await phone.see("4 scans waiting");
  await phone.restartOffline();
  await Promise.all(
    ["Offline", "4 scans waiting", "4 of 4 cartons"].map((words) => phone.see(words)),
  );
  await phone.setOffline(false);
  await phone.see("0 scans waiting");
  assert.equal((await one.counted(booking)).length, 4);
});

test("a close with no signal shows both lists, syncs with the same counts and is read-only", async (t) => {
  const { phone, company } = await receiving(t);
  await phone.setOffline(true);
  for (const code of [A, B, STRAY]) await phone.type(code);
  await phone.tap("Close receive");
  for (const words of [
    "Short cartons (1)",
    "Over cartons (1)",
    C.slice(-6),
    STRAY.slice(-6),
    /^Offline: the crew's scans are as of/,
  ])
    await phone.see(words);
  await phone.field("Note (optional)").fill("x".repeat(600));
  await phone.tap("Cancel");
  await phone.tap("Close receive");
  await phone.tap("Confirm close");
  await phone.see("Closed – pending sync");
  await phone.setOffline(false);
  await phone.open("BK-1");
  await phone.see("Read-only. The office can reopen it.");
  await phone.fire(C);
  await phone.banner("Not counted");
  const [{ closed, note }] = await company.receipts();
  assert.deepEqual([closed.shortCodes, closed.overCodes, note.length], [[C], [STRAY], 500]);
});

test("with the camera denied there is a way to settings, and typing and a gun still work", async (t) => {
  const { phone } = await receiving(t, { permissions: [] });
  const [dialog] = await Promise.all([
    phone.page.waitForEvent("dialog").then(async (shown) => (await shown.dismiss(), shown)),
    phone.tap("Open settings"),
  ]);
  assert.match(dialog.message(), /settings/);
  await phone.type(A);
  await phone.counts({ Scanned: 1 });
  await phone.fire(B);
  await phone.counts({ Scanned: 2 });
});

test("a reset gives the neutral message for any address", async (t) => {
  const phone = await phoneFor(t);
  await phone.tap("Forgot password");
  await phone.field("E-mail").fill("nobody@example.com");
  await phone.tap("Send reset link");
  await phone.see("If an account exists, a reset e-mail has been sent");
});
