import assert from "node:assert/strict";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import { request } from "node:http";
import { test } from "node:test";
import { maintain } from "../../dev/server/database.js";
import { startInbox } from "../../dev/server/inbox.js";
import { openPool } from "../../server/database/pool.js";
import { B, C } from "../support/codes.js";
import { adminJson, runToEnd, startProcess } from "../support/commands.js";
import { clientOf } from "../support/company.js";
import { createDatabase } from "../support/database.js";
import { eventually } from "../support/eventually.js";
import { takeMail } from "../support/mail.js";
import { testEnvironment } from "../support/server.js";

async function setUp(t) {
  const [database, inbox] = [await createDatabase(), await startInbox()];
  const env = testEnvironment(database, inbox);
  const [started, log] = [[], []];
  t.after(async () => {
    await Promise.all([...started.map(({ stop }) => stop("SIGKILL")), inbox.close()]);
    await database.drop();
  });
  async function start() {
    const instance = await startProcess(env, (chunk) => log.push(chunk));
    started.push(instance);
    return instance;
  }
  return { database, inbox, env, log, start };
}

test("a missing setting or an unusable database gets one sentence", async (t) => {
  const { env } = await setUp(t);
  for (const fault of [
    { SMTP_URL: "" },
    { SECRET_KEY: "abc" },
    { PUBLIC_URL: "http://dock.example.com" },
    { DATABASE_URL: env.DATABASE_URL.replace("_test_", "_none_") },
  ]) {
    const { code, stderr } = await runToEnd("main.js", [], { ...env, ...fault });
    assert.deepEqual(
      [code, stderr.trim().split("\n").length, stderr.includes(Object.keys(fault)[0])],
      [1, 1, true],
      stderr,
    );
  }
});

test("two instances that start together migrate once, set security headers and log JSON", async (t) => {
  const { start, log } = await setUp(t);
  for (const { url } of await Promise.all([start(), start()])) {
    const { status, headers } = await fetch(`${url}/health`, {
      headers: { "x-forwarded-for": "203.0.113.7" },
    });
    assert.deepEqual(
      [status, headers.get("x-content-type-options"), headers.has("strict-transport-security")],
      [200, "nosniff", true],
    );
    await eventually(() => {
      const line = log
        .join("")
        .trim()
        .split("\n")
        .map((text) => JSON.parse(text))
        .find(({ reqId }) => reqId === headers.get("x-request-id"));
      assert.deepEqual([line.route, line.ip], ["/health", "203.0.113.7"]);
    });
  }
});

test("a request under way at SIGTERM is finished", async (t) => {
  const { url, stop } = await (await setUp(t)).start();
  const slow = request(`${url}/auth/reset`, {
    method: "POST",
    headers: { "content-type": "application/json", expect: "100-continue" },
  });
  await once(slow, "continue");
  const exited = stop("SIGTERM");
  await eventually(() => assert.rejects(fetch(`${url}/health`)));
  slow.end('{"email":"a@example.com"}');
  const [response] = await once(slow, "response");
  assert.deepEqual([response.statusCode, await exited], [202, 0]);
});

test("the server answers 503 while its database is away, and then serves and mails again", async (t) => {
  const setting = await setUp(t);
  const { url } = await setting.start();
  const { name, url: databaseUrl } = setting.database;
  await maintain(databaseUrl, `alter database ${name} allow_connections false`);
  await maintain(
    databaseUrl,
    `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}' and usename = current_user`,
  );
  await eventually(async () => assert.equal((await fetch(`${url}/health`)).status, 503));
  await maintain(databaseUrl, `alter database ${name} allow_connections true`);

  assert.equal((await fetch(`${url}/health`)).status, 200);
  const { id } = await adminJson(setting, ["company", "add", "Quay"]);
  await adminJson(setting, [
    "user",
    "add",
    "back@example.com",
    "--name",
    "Door 1",
    "--company",
    id,
  ]);
  assert.match((await takeMail(setting, "back@example.com")).text, /Quay/);
});

test("a database of version 1 opens whole", async (t) => {
  const setting = await setUp(t);
  const pool = await openPool(setting.database.url);
  await pool.query(readFileSync(new URL("../fixtures/database-v1.sql", import.meta.url), "utf8"));
  await pool.end();

  const { url } = await setting.start();
  const [{ id }] = (await adminJson(setting, ["company", "list"])).companies;
  const platform = clientOf(url, (await adminJson(setting, ["key", "add", "--company", id])).key);
  const { receipts } = await platform.ok("GET", "/platform/receipts");
  assert.deepEqual(
    receipts.map(({ note, reconciled, lateCodes }) => [note, reconciled.shortCodes, lateCodes]),
    [
      ["Wet", [B, C], []],
      ["Wet", [C], [B]],
    ],
  );
  assert.equal((await platform.ok("GET", "/platform/users")).users.length, 2);
  const reopened = await platform.ok("POST", "/platform/bookings/BK-1/reopen", { reason: "Found" });
  assert.deepEqual([reopened.expectedCount, reopened.scannedCount], [3, 2]);
});
