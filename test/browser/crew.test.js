import assert from "node:assert/strict";
import { test } from "node:test";
import { phoneFor, receiving } from "../support/browserSuite.js";
import { A, B, ssccs } from "../support/codes.js";

test("three phones split a truck, one offline until after the close, and nothing is short", async (t) => {
  const codes = ssccs(120);
  const { phone: first, company, two } = await receiving(t, { codes });
  const [second, third] = [await phoneFor(t), await phoneFor(t)];
  for (const [phone, account] of [
    [second, two],
    [third, await company.addAccount("Door 3")],
  ]) {
    await phone.signIn(account);
    await phone.open("BK-1");
  }
  await third.setOffline(true);
  await Promise.all(
    [first, second, third].map((phone, at) => phone.fire(...codes.slice(at * 40, at * 40 + 40))),
  );
  await third.fire(codes[0]);

  await first.counts({ Scanned: 80 });
  await first.fire(codes[40]);
  await first.banner("Already scanned by Door 2");
  await first.tap("Close receive");
  await first.see("Door 2 scanned in the last 10 minutes");
  await first.tap("Confirm close");
  await second.see("Read-only. The office can reopen it.");

  await third.setOffline(false);
  await third.tap("Back");
  await Promise.all([third.see("40 rejected"), third.see("1 scanned twice")]);
  await third.open("BK-1");
  await third.tap(/^Review/);
  await third.see("BK-1 was already closed by Door 1. The office has it anyway, as a late scan.");
  await third.tap("Acknowledge");
  await third.button(/^Review/).waitFor({ state: "detached" });

  const { closed, reconciled, lateCodes } = (await company.receipts()).at(-1);
  assert.deepEqual(
    [closed.shortCount, reconciled.shortCount, reconciled.overCount, lateCodes],
    [40, 0, 0, codes.slice(80)],
  );
});

test("a shared phone keeps each user's unsent work for them, through sign-out and expiry", async (t) => {
  const { phone, company, booking, one, two } = await receiving(t);
  await phone.setOffline(true);
  await phone.fire(A, B);
  for (const button of ["Back", "Menu", "Sign out"]) await phone.tap(button);
  await phone.see("2 items not synced");
  await phone.tap("Sign out");
  await Promise.all([
    phone.see("2 unsent items waiting on this phone"),
    phone.see(/^Door 1 must sign in/),
  ]);

  await phone.context.setOffline(false);
  await phone.signIn(two);
  await Promise.all([phone.see("0 of 3 cartons"), phone.see("0 scans waiting")]);
  await company.ok("POST", `/platform/users/${two.id}/end-sessions`);
  await phone.tap("Refresh");
  await phone.see("Your session has expired. Sign in again.");
  assert.deepEqual(await one.counted(booking), []);

  await phone.signIn(one);
  await phone.see("0 scans waiting");
  assert.deepEqual(
    (await one.counted(booking)).map(({ userId }) => userId),
    [one.id, one.id],
  );
});

test("a Wi-Fi login page means Offline, and loses nothing", async (t) => {
  const { phone, booking, one } = await receiving(t);
  await phone.context.route(/\/(sync|scans)/, (route) =>
    route.fulfill({ body: "<h1>Guest Wi-Fi</h1>" }),
  );
  await phone.fire(A);
  await Promise.all([phone.see("Offline"), phone.see("1 scan waiting")]);
  await phone.context.unrouteAll();
  for (const button of ["Back", "Refresh"]) await phone.tap(button);
  await phone.see("0 scans waiting");
  assert.equal((await one.counted(booking)).length, 1);
});
