import assert from "node:assert/strict";
import { test } from "node:test";
import { TOTP } from "otpauth";
import { adminJson, runAdmin } from "../support/commands.js";
import { clientOf, createCompany } from "../support/company.js";
import { eventually } from "../support/eventually.js";
import { takeMail, takeMailedLink } from "../support/mail.js";
import { serverForFile } from "../support/suite.js";

const server = await serverForFile();
const anyone = clientOf(server.url);

const submit = async (link, fields) =>
  (await fetch(link, { method: "POST", body: new URLSearchParams(fields) })).status;
const signIn = (email, password) => anyone.call("POST", "/auth/sign-in", { email, password });
const statusWith = async (token, path = "/bookings") =>
  (await clientOf(server.url, token).call("GET", path)).status;

async function authenticatorOf(link) {
  const [, secret] = /secret=([A-Z2-7]+)/.exec(await (await fetch(link)).text());
  function nextCode() {
    server.clock.advance(30000);
    return new TOTP({ secret }).generate({ timestamp: server.clock.now().getTime() });
  }
  return { secret, nextCode };
}

test("from invitation through enrolment, sign-in and reset, with no secret in a log or a table", async () => {
  const email = "new@example.com";
  const { id } = await adminJson(server, ["company", "add", "<i>Quay</i>", "--require-mfa"]);
  await adminJson(server, ["user", "add", " New@Example.com", "--company", id, "--name", "Door 9"]);
  const invitation = await takeMailedLink(server, email);
  assert.match(await (await fetch(invitation)).text(), /&lt;i&gt;Quay/);
  const { secret, nextCode } = await authenticatorOf(invitation);
  assert.equal(await submit(invitation, { password: "first password", code: "abc" }), 422);
  assert.equal(await submit(invitation, { password: "short", code: nextCode() }), 400);
  assert.equal(await submit(invitation, { password: "first password", code: nextCode() }), 200);
  assert.equal((await fetch(invitation)).status, 410);

  async function enter(password, code) {
    const { challengeToken, method } = (await signIn(email, password)).body;
    assert.equal(method, "authenticator");
    return anyone.call("POST", "/auth/code", { challengeToken, code });
  }
  const code = nextCode();
  const { token } = (await enter("first password", code)).body;
  assert.deepEqual(
    [await statusWith(token), (await enter("first password", code)).status],
    [200, 422],
  );

  await anyone.call("POST", "/auth/reset", { email });
  const reset = await takeMailedLink(server, email);
  assert.doesNotMatch(await (await fetch(reset)).text(), /secret=/);
  const { rows } = await server.pool.query(
    "select u, s, l from users u, sessions s, account_links l",
  );
  assert.deepEqual(
    [
      await submit(reset, { password: "second password" }),
      await submit(reset, { password: "third password" }),
    ],
    [200, 410],
  );
  assert.deepEqual(
    [await statusWith(token), (await signIn(email, "first password")).status],
    [401, 401],
  );
  assert.equal((await enter("second password", nextCode())).status, 200);

  const kept = JSON.stringify([server.log, rows]);
  for (const each of [
    secret,
    token,
    "first password",
    ...[invitation, reset].map((link) => link.split("=")[1]),
  ])
    assert.ok(!kept.includes(each));
});

test("a reset answers the same for any address, is limited, and its link expires", async () => {
  const { email } = await (await createCompany(server)).addAccount();
  async function askFourTimes(address) {
    const answers = [];
    for (let times = 0; times < 4; times += 1) {
      const { status, body, headers } = await anyone.call("POST", "/auth/reset", {
        email: address,
      });
      answers.push([status, body.message, headers.has("retry-after")]);
    }
    return answers;
  }
  const expected = [false, false, false, true].map((limited) => [
    202,
    "If an account exists, a reset e-mail has been sent",
    limited,
  ]);
  assert.deepEqual(
    [await askFourTimes(email), await askFourTimes("nobody@example.com")],
    [expected, expected],
  );
  const link = await takeMailedLink(server, email);
  server.clock.advance(3600001);
  assert.equal(await submit(link, { password: "too late now" }), 410);
});

test("mail waits out an SMTP outage", async () => {
  const company = await createCompany(server);
  server.inbox.refusing = true;
  await company.ok("POST", "/platform/users", {
    email: "patient@example.com",
    displayName: "Door 3",
  });
  await eventually(() => assert.ok(server.inbox.refused > 0));
  server.inbox.refusing = false;
  assert.equal(
    (await takeMail(server, "patient@example.com")).subject,
    "Set up your Tallybay account",
  );
});

test("an employer can disable, sign out and re-enrol a user", async () => {
  const company = await createCompany(server);
  const { id, email, password, token } = await company.addReceiver();
  const act = (action) => company.ok("POST", `/platform/users/${id}/${action}`);

  assert.equal(
    (await adminJson(server, ["user", "disable", email, "--company", company.id])).status,
    "disabled",
  );
  assert.deepEqual([await statusWith(token), (await signIn(email, password)).status], [401, 401]);
  await act("enable");
  const lostPhone = (await signIn(email, password)).body.token;
  assert.deepEqual([await statusWith(token), await statusWith(lostPhone)], [401, 200]);
  await act("end-sessions");
  assert.equal(await statusWith(lostPhone), 401);

  await act("require-mfa");
  assert.equal((await signIn(email, password)).body.method, "email");
  await act("reset-authenticator");
  await eventually(() =>
    assert.equal(server.inbox.mails.filter((mail) => mail.to.text === email).length, 2),
  );
  server.inbox.mails = server.inbox.mails.filter(({ subject }) => !subject.includes("code"));
  const link = await takeMailedLink(server, email);
  assert.equal(await submit(link, { code: (await authenticatorOf(link)).nextCode() }), 200);
  assert.equal((await company.ok("GET", "/platform/users")).users[0].hasAuthenticator, true);
  assert.equal((await act("waive-mfa")).mfaRequired, false);
});

test("the admin command adds a user with a password, and lists and revokes keys", async () => {
  const scope = ["--company", (await createCompany(server)).id];
  const addUser = [
    "user",
    "add",
    "piped@example.com",
    "--name",
    "Door 4",
    "--password-stdin",
    ...scope,
  ];
  await adminJson(server, addUser, "a piped password\n");
  assert.equal((await signIn("piped@example.com", "a piped password")).status, 200);
  assert.deepEqual(await runAdmin(server, addUser, "another password"), {
    code: 1,
    stdout: "",
    stderr: "piped@example.com already has an account.\n",
  });

  const { id, key } = await adminJson(server, ["key", "add", ...scope]);
  const { stdout } = await runAdmin(server, ["key", "list", ...scope]);
  assert.ok(stdout.includes(id) && !stdout.includes(key));
  assert.equal(await statusWith(key, "/platform/users"), 200);
  await adminJson(server, ["key", "revoke", id, ...scope]);
  assert.equal(await statusWith(key, "/platform/users"), 401);
});
