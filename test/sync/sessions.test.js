import assert from "node:assert/strict";
import { test } from "node:test";
import { A, B } from "../support/codes.js";
import { startShift } from "../support/handset.js";

test("an expired session works on offline, then asks for sign-in and uploads", async () => {
  const { backend, booking, account, handset, screen } = await startShift();
  backend.offline = true;
  backend.sessions.clear();
  await screen.scan(A);
  await (await (await handset.restart()).open(booking)).scan(B);
  backend.offline = false;
  await handset.sync();
  assert.deepEqual(
    [handset.session().phase, handset.session().expiredEmail],
    ["signedOut", account.email],
  );
  await handset.signIn(account);
  assert.equal(backend.counted(booking).length, 2);
});

test("the next user neither sees nor sends what the last one left, and it waits for its owner", async () => {
  const { backend, booking, account, handset, screen } = await startShift();
  backend.offline = true;
  await screen.scan(A);
  await handset.signOut();
  assert.deepEqual((await handset.restart()).session().unsent, [
    { userId: account.id, displayName: "Door 1", count: 1 },
  ]);

  backend.offline = false;
  await handset.sync();
  assert.equal(backend.sessions.size, 0);
  await handset.signIn(backend.addAccount("Door 2"));
  assert.deepEqual(
    [(await handset.open(booking)).counts(), backend.counted(booking)],
    [[0, 3, 0], []],
  );

  await handset.signOut();
  await handset.signIn(account);
  assert.deepEqual(
    backend.counted(booking).map(({ userId }) => userId),
    [account.id],
  );
});

test("signing out with nothing waiting leaves nothing on the phone", async () => {
  const { handset, screen } = await startShift();
  await screen.scan(A);
  await handset.signOut();
  assert.deepEqual(await handset.storage.getAllKeys(), []);
});

test("a token that outlived the app's data is ended, not used", async () => {
  const { backend, handset } = await startShift();
  handset.storage.values.clear();
  assert.deepEqual(
    [(await handset.restart()).session().phase, backend.sessions.size],
    ["signedOut", 0],
  );
});

test("a secure store that fails leads to Sign-in and keeps the outbox", async () => {
  const { backend, handset, screen } = await startShift();
  backend.offline = true;
  await screen.scan(A);
  handset.tokenStore.read = () => Promise.reject(new Error("Could not decrypt"));
  assert.equal((await handset.restart()).session().unsent[0].count, 1);
});
