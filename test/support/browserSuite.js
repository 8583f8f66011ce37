import assert from "node:assert/strict";
import { openPhone, withPreview } from "./browser.js";
import { launchChromium } from "./chromium.js";
import { createCrew, serverForFile } from "./suite.js";

export const server = await serverForFile(withPreview);

/** A phone for one test, which fails if the app throws or calls any other host. */
export async function phoneFor(t, { film, ...options } = {}) {
  const browser = await launchChromium({ film });
  t.after(() => browser.close());
  const phone = await openPhone(browser, server.url, options);
  t.after(() => assert.deepEqual(phone.faults, []));
  return phone;
}

/** A crew whose first receiver is signed in and at the Queue. */
export async function signedIn(t, { codes, ...options } = {}) {
  const crew = await createCrew(server, codes);
  const phone = await phoneFor(t, options);
  await phone.signIn(crew.one);
  return { ...crew, phone };
}

/** A crew whose first receiver has BK-1 open. */
export async function receiving(t, options) {
  const crew = await signedIn(t, options);
  await crew.phone.open("BK-1");
  return crew;
}
