import assert from "node:assert/strict";
import { test } from "node:test";
import axe from "axe-core";
import { phoneFor, server } from "../support/browserSuite.js";
import { A, D, STRAY, ssccs } from "../support/codes.js";
import { takeMailedLink } from "../support/mail.js";
import { createCrew } from "../support/suite.js";

async function findingsOn(page) {
  await page.waitForTimeout(400);
  await page.evaluate(axe.source);
  return page.evaluate(async () => {
    const { violations } = await window.axe.run();
    const serious = violations.filter(({ impact }) => ["serious", "critical"].includes(impact));
    const tooSmall = [...document.querySelectorAll("button, [role=tab], [role=switch]")].filter(
      ({ offsetWidth, offsetHeight }) =>
        offsetWidth > 0 && Math.min(offsetWidth, offsetHeight) < 48,
    );
    return [
      ...serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
      ...tooSmall.map(({ ariaLabel }) => `too small: ${ariaLabel}`),
    ];
  });
}

test("no screen has a serious accessibility fault or a control too small for a glove", async (t) => {
  const { company, booking, one, two } = await createCrew(server, [A, ...ssccs(30, 1000)]);
  await company.put("BK-2", [D]);
  await company.ok("POST", "/platform/users", {
    email: "invited@example.com",
    displayName: "Door 5",
    mfaRequired: true,
  });
  const guarded = await company.addAccount("Door 3", { mfaRequired: true });
  const phone = await phoneFor(t, { viewport: { width: 360, height: 640 } });
  const taps = async (...names) => {
    for (const name of names) await phone.tap(name);
  };

  const SCREENS = {
    "Sign-in": () => taps("Sign in"),
    Reset: () => taps("Forgot password"),
    Code: () =>
      taps("Back")
        .then(() => phone.submitSignIn(guarded))
        .then(() => phone.see("Enter your code")),
    Queue: () => taps("Back").then(() => phone.signIn(one)),
    Menu: () => taps("Menu"),
    Find: () => taps("Done", "Find by camera"),
    Scan: () => taps("Cancel").then(() => phone.open("BK-1")),
    Results: () => phone.setOffline(true).then(() => phone.fire(A, STRAY, D)),
    Expected: () => phone.tab("Expected"),
    Over: () => phone.tab("Over"),
    "Type code": () => phone.type(booking.expectedCodes[3].slice(-4)),
    Options: () => taps("Cancel", "Options"),
    Summary: () => taps("Done", "Close receive"),
    Rejections: () =>
      taps("Cancel")
        .then(() => two.close(booking, []))
        .then(() => phone.setOffline(false))
        .then(() => taps(/^Review/)),
    Invitation: async () => phone.page.goto(await takeMailedLink(server, "invited@example.com")),
  };
  const findings = [];
  for (const [screen, reach] of Object.entries(SCREENS)) {
    await reach();
    findings.push(...(await findingsOn(phone.page)).map((finding) => `${screen}: ${finding}`));
  }
  assert.deepEqual(findings, []);
});
