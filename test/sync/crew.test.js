import assert from "node:assert/strict";
import { test } from "node:test";
import { A, B, C } from "../support/codes.js";
import { settled } from "../support/fakeClock.js";
import { createHandset, joinCrew, startShift } from "../support/handset.js";

async function crewOfTwo() {
  const shift = await startShift();
  return { ...shift, mate: await joinCrew(shift.backend, shift.booking, "Door 2") };
}

async function offline(backend, work) {
  backend.offline = true;
  await work();
  backend.offline = false;
}

test("a colleague's scan counts here, under their name, with or without the socket", async () => {
  const { backend, booking, handset, screen, mate } = await crewOfTwo();
  const theirs = await mate.screen.scan(A);
  backend.announce([booking.id]);
  await settled();
  const { kind, scannedBy } = await screen.scan(A);
  assert.deepEqual([kind, scannedBy, await screen.undo(theirs)], ["duplicate", "Door 2", false]);

  await mate.screen.scan(B);
  await handset.clock.advance(30000);
  assert.deepEqual(
    [screen.counts(), screen.view().listings.activeColleagues()],
    [[2, 1, 0], ["Door 2"]],
  );
});

test("the crew's scans are still there after a restart with no signal", async () => {
  const { backend, booking, handset, mate } = await crewOfTwo();
  await mate.screen.scan(A);
  await handset.sync();
  const heardAt = handset.clock.now();
  backend.offline = true;
  const screen = await (await handset.restart()).open(booking);
  assert.deepEqual([screen.counts(), screen.view().crewAsOf], [[1, 2, 0], heardAt]);
});

test("a carton scanned on two phones counts once, and stays counted if the first scan is undone", async () => {
  const { backend, handset, screen, mate } = await crewOfTwo();
  await offline(backend, () => mate.screen.scan(A));
  const mine = await screen.scan(A);
  await mate.handset.sync();
  const { rejectedCount, duplicateCount } = mate.handset.rows()[0];
  assert.deepEqual([mate.screen.counts(), rejectedCount, duplicateCount], [[1, 2, 0], 0, 1]);

  await handset.sync();
  await offline(backend, () => screen.undo(mine));
  assert.deepEqual(screen.counts(), [1, 2, 0]);
  await handset.sync();
  await mate.handset.sync();
  assert.equal(mate.screen.rejections()[0].countsNow, true);
});

test("work that a colleague's close overtook is shown rejected until it is acknowledged", async () => {
  const { backend, booking, handset, screen, mate } = await crewOfTwo();
  const counted = await screen.scan(A);
  await offline(backend, () =>
    Promise.all([screen.undo(counted), screen.scan(B), screen.close("Mine")]),
  );
  await mate.screen.close();
  await handset.sync();

  const again = await (await handset.restart()).open(booking);
  assert.deepEqual(
    again.rejections().map(({ kind, error, late }) => [kind, error, late]),
    [
      ["receive", "booking_closed", false],
      ["scan", "booking_closed", true],
      ["undo", "booking_closed", false],
    ],
  );
  assert.deepEqual(again.counts(), [2, 1, 0]);
  await again.acknowledge(again.rejections().map(({ id }) => id));
  assert.equal((await handset.restart()).rows()[0].rejectedCount, 0);
});

test("a withdrawn booking stays in the queue until its rejections are seen, and is then pruned", async () => {
  const { backend, booking, handset, screen } = await startShift();
  await offline(backend, () => screen.scan(C));
  backend.withdraw(booking);
  await handset.sync();
  assert.deepEqual(
    (await handset.restart()).rows().map(({ reference, status }) => [reference, status]),
    [["BK-1", "gone"]],
  );

  const again = await handset.open(booking);
  await again.acknowledge(again.rejections().map(({ id }) => id));
  again.release();
  await handset.sync();
  assert.deepEqual(
    [
      handset.rows(),
      (await handset.storage.getAllKeys()).filter((key) => key.includes(booking.id)),
    ],
    [[], []],
  );
});

test("a receiver can undo a scan that they made on another phone", async () => {
  const { backend, booking, account, screen } = await startShift();
  const scan = await screen.scan(A);
  const spare = await (await createHandset(backend.connect)).signIn(account);
  assert.equal(await (await spare.open(booking)).undo(scan), true);
  assert.deepEqual(backend.counted(booking), []);
});
