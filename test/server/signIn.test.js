import assert from "node:assert/strict";
import { test } from "node:test";
import { Secret } from "otpauth";
import { stepOfCode } from "../../server/accounts/authenticator.js";
import { clearExpired } from "../../server/accounts/expiry.js";
import { clientOf, createCompany } from "../support/company.js";
import { takeMailedCode } from "../support/mail.js";
import { serverForFile } from "../support/suite.js";

const server = await serverForFile();
const DAY_MS = 86400000;

const signIn = ({ email, password }, url = server.url) =>
  clientOf(url).call("POST", "/auth/sign-in", { email, password });
const answer = ({ challengeToken }, code) =>
  clientOf(server.url).call("POST", "/auth/code", { challengeToken, code });

async function challengeFor(account) {
  const { body } = await signIn(account);
  return { ...body, code: await takeMailedCode(server, account.email) };
}

const accountWithSecondFactor = async () =>
  (await createCompany(server, { mfaRequired: true })).addAccount();

test("an address's case and outer spaces don't matter, and a wrong one looks like a wrong password", async () => {
  const account = await (await createCompany(server)).addAccount();
  const { body } = await signIn({ ...account, email: ` ${account.email.toUpperCase()} ` });
  assert.deepEqual(Object.keys(body.user), [
    "id",
    "email",
    "displayName",
    "companyId",
    "mfaRequired",
  ]);
  for (const wrong of [{ password: "wrong" }, { email: "nobody\0@example.com" }]) {
    const refused = await signIn({ ...account, ...wrong });
    assert.deepEqual(
      [refused.status, refused.body.reason],
      [401, "E-mail or password is incorrect"],
    );
  }
});

test("ten wrong passwords, on any instances, lock that account alone", async () => {
  const company = await createCompany(server);
  const [account, colleague] = [await company.addAccount(), await company.addAccount()];
  const urls = [server.url, (await server.addInstance()).url];
  const many = (who) =>
    Promise.all(
      Array.from({ length: 14 }, async (_, at) => (await signIn(who, urls[at % 2])).status),
    );
  assert.equal(
    (await many({ ...account, password: "wrong" })).filter((status) => status === 401).length,
    10,
  );
  const { status, body, headers } = await signIn(account);
  assert.deepEqual(
    [status, body.reason, headers.get("retry-after") > 800],
    [429, "Too many attempts. Try again in 15 minutes.", true],
  );
  assert.deepEqual(new Set(await many(colleague)), new Set([200]));
});

test("a mailed code signs in once, and its challenge is no session", async () => {
  const challenge = await challengeFor(await accountWithSecondFactor());
  assert.deepEqual([challenge.method, challenge.token], ["email", undefined]);
  assert.equal(
    (await clientOf(server.url, challenge.challengeToken).call("GET", "/bookings")).status,
    401,
  );
  const statuses = [];
  for (const code of ["12345", challenge.code.replace(/.../, "$& "), challenge.code])
    statuses.push((await answer(challenge, code)).status);
  assert.deepEqual(statuses, [422, 200, 401]);
});

test("a challenge lasts five minutes and five tries, and an account ten wrong codes", async () => {
  const account = await accountWithSecondFactor();
  const stale = await challengeFor(account);
  server.clock.advance(5 * 60000 + 1);
  assert.equal(
    (await answer(stale, stale.code)).body.reason,
    "The code has expired. Sign in again.",
  );
  for (let round = 0; round < 2; round += 1) {
    const challenge = await challengeFor(account);
    for (let tries = 0; tries < 5; tries += 1)
      assert.equal((await answer(challenge, "wrong")).status, 422);
    assert.equal(
      (await answer(challenge, challenge.code)).body.reason,
      "Too many wrong codes. Sign in again.",
    );
  }
  const locked = await challengeFor(account);
  assert.equal((await answer(locked, locked.code)).status, 429);
});

test("authenticator codes follow the SHA-1 vectors of RFC 6238", () => {
  const secret = Secret.fromLatin1("12345678901234567890").base32;
  const vectors = {
    59: "287082",
    1111111109: "081804",
    1111111111: "050471",
    1234567890: "005924",
    2000000000: "279037",
    20000000000: "353130",
  };
  for (const [seconds, code] of Object.entries(vectors)) {
    assert.equal(stepOfCode(secret, code, new Date(seconds * 1000)), Math.floor(seconds / 30));
    assert.equal(stepOfCode(secret, code, new Date(seconds * 1000 + 90000)), null);
  }
});

test("a session ends after 14 idle days, and is then cleared away", async () => {
  const receiver = await (await createCompany(server)).addReceiver();
  const statuses = [];
  for (const days of [13, 13, 14.1]) {
    server.clock.advance(days * DAY_MS);
    statuses.push((await receiver.call("GET", "/bookings")).status);
  }
  assert.deepEqual(statuses, [200, 200, 401]);
  await clearExpired(server.services);
  assert.equal(
    (await server.pool.query("select from sessions union all select from challenges")).rowCount,
    0,
  );
});
