import assert from "node:assert/strict";
import { test } from "node:test";
import { A, B, C, ssccs } from "../support/codes.js";
import { settled } from "../support/fakeClock.js";
import { startShift } from "../support/handset.js";
import { refuse, unreachable } from "../support/memoryBackend.js";

const UPLOADS = ["sendScans", "undoScan", "sendReceive"];
const uploadsOf = (backend) => backend.calls.filter(({ name }) => UPLOADS.includes(name));

const on = (backend, wanted, instead) => {
  backend.intercept = (call) => (call.name === wanted ? instead(call) : call.proceed());
};

async function reconnect({ backend, handset }) {
  Object.assign(backend, { offline: false, calls: [] });
  await handset.sync();
}

async function shiftWithBacklog(codes) {
  const shift = await startShift(codes);
  shift.backend.offline = true;
  for (const code of codes) await shift.screen.read(code, "camera");
  return shift;
}

test("what was done offline goes up in that order, whatever the clock did", async () => {
  const shift = await startShift();
  const { backend, handset, screen } = shift;
  const first = await screen.scan(A);
  backend.offline = true;
  for (const step of [
    () => screen.scan(B),
    () => screen.undo(first),
    () => screen.scan(C),
    screen.close,
  ]) {
    handset.clock.step(-3600000);
    await step();
  }
  const { connection, pendingScanCount, pendingItemCount } = handset.status();
  assert.deepEqual(
    [connection, pendingScanCount, pendingItemCount, handset.rows()[0].closePending],
    ["offline", 2, 4, true],
  );
  await reconnect(shift);
  assert.deepEqual(
    uploadsOf(backend).map(({ name }) => name),
    ["sendScans", "undoScan", "sendScans", "sendReceive"],
  );
  assert.deepEqual([handset.status().connection, handset.status().pendingItemCount], ["online", 0]);
});

test("failures are retried after 5 s, 15 s, 60 s and then every 5 min, and at once on a wake", async () => {
  const { backend, handset, screen } = await startShift();
  const times = [];
  on(
    backend,
    "sendScans",
    () => times.push(handset.clock.now()) && refuse(503, "unavailable", "Later."),
  );
  await screen.scan(A);
  await screen.scan(B);
  await handset.clock.advance(681000);
  await handset.sync();
  assert.deepEqual(
    times.slice(1).map((time, at) => (time - times[at]) / 1000),
    [5, 15, 60, 300, 300, 1],
  );
  assert.equal(handset.status().serverProblem, "Later.");
});

test("408 and 429 are retried, and no sooner than Retry-After", async () => {
  for (const status of [408, 429]) {
    const { backend, handset, screen } = await startShift();
    on(backend, "sendScans", () => refuse(status, "slow_down", "Later.", { retryAfterMs: 40000 }));
    await screen.scan(A);
    on(backend, "nothing");
    await handset.clock.advance(39000);
    assert.equal(handset.status().pendingScanCount, 1);
    await handset.clock.advance(1000);
    assert.equal(handset.status().pendingScanCount, 0);
  }
});

test("a backlog goes up in batches, halved when they are too large or time out", async () => {
  for (const failure of [{ tooLarge: true }, { timedOut: true }]) {
    const shift = await shiftWithBacklog(ssccs(1100));
    const { backend, handset } = shift;
    on(backend, "sendScans", ({ args, proceed }) =>
      args[0].length > 300 ? unreachable(failure) : proceed(),
    );
    await settled();
    await reconnect(shift);
    await handset.clock.advance(600000);
    assert.deepEqual(
      uploadsOf(backend).map(({ args }) => args[0].length),
      [1000, 500, 250, 250, 250, 250, 100],
    );
  }
});

test("our own 400 rejects that one scan, and the rest and the close go on", async () => {
  const shift = await shiftWithBacklog([A, B, C]);
  const { backend, booking, screen } = shift;
  await screen.close();
  on(backend, "sendScans", ({ args, proceed }) =>
    args[0].some(({ code }) => code === B)
      ? refuse(400, "invalid_request", "code is wrong.")
      : proceed(),
  );
  await reconnect(shift);
  assert.deepEqual(
    backend.counted(booking).map(({ code }) => code),
    [A, C],
  );
  assert.deepEqual(
    screen.rejections().map(({ code, reason }) => [code, reason]),
    [[B, "code is wrong."]],
  );
  assert.equal(backend.receives()[0].scanIds.length, 2);
});

test("an undo made while its scan is in flight still deletes it", async () => {
  const { backend, booking, screen } = await startShift();
  let answer;
  on(
    backend,
    "sendScans",
    ({ proceed }) => new Promise((resolve) => (answer = () => resolve(proceed()))),
  );
  await screen.undo(await screen.scan(A));
  answer();
  await settled();
  assert.deepEqual([screen.counts(), backend.counted(booking)], [[0, 3, 0], []]);
});

test("an outage, lost answers and a restart leave exactly the scans and one receive", async () => {
  const { backend, booking, handset, screen } = await startShift();
  backend.offline = true;
  for (const code of [A, B]) await screen.scan(code);
  await screen.close();
  const faults = [...Array(6).fill("busy"), "lost", "fine", "lost"];
  backend.offline = false;
  backend.intercept = ({ name, proceed }) => {
    const fault = UPLOADS.includes(name) && faults.shift();
    if (fault === "busy") refuse(503, "unavailable", "Later.");
    const answer = proceed();
    return fault === "lost" ? unreachable() : answer;
  };
  await handset.restart();
  await handset.clock.advance(3600000);
  assert.deepEqual(
    [faults, handset.status().pendingItemCount, handset.rows()[0].rejectedCount],
    [[], 0, 0],
  );
  assert.deepEqual(
    [backend.counted(booking).length, backend.receives().map(({ shortCodes }) => shortCodes)],
    [2, [[C]]],
  );
});

test("scans that the server says are missing are sent again before the receive", async () => {
  const { backend, booking, screen } = await startShift();
  for (const code of [A, B]) await screen.scan(code);
  backend.lose(backend.counted(booking)[0]);
  await screen.close();
  assert.deepEqual([backend.counted(booking).length, backend.receives().length], [2, 1]);
});
