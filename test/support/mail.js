import assert from "node:assert/strict";
import { eventually } from "./eventually.js";

/** Waits for a mail to an address, and takes it out of the inbox. */
export const takeMail = ({ inbox }, address) =>
  eventually(() => {
    const at = inbox.mails.findIndex((mail) => mail.to.text === address);
    assert.ok(at >= 0, `no mail to ${address}`);
    return inbox.mails.splice(at, 1)[0];
  });

export const takeMailedCode = async (server, address) =>
  /\b\d{6}\b/.exec((await takeMail(server, address)).text)[0];

/** The mailed link, pointed at where the test's server listens. */
export async function takeMailedLink(server, address) {
  const [link] = /https:\S+/.exec((await takeMail(server, address)).text);
  return link.replace(server.services.settings.publicUrl, server.url);
}
