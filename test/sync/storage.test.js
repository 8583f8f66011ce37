import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { openDocuments } from "../../sync/storage/documents.js";
import { A, B, C, D, ssccs } from "../support/codes.js";
import { createHandset, startShift } from "../support/handset.js";
import { createMemoryBackend } from "../support/memoryBackend.js";
import { createMemoryStorage, createMemoryTokenStore } from "../support/memoryStorage.js";

test("a scan, undo or close that can't be saved says so and changes nothing", async () => {
  const { backend, booking, handset, screen } = await startShift();
  const first = await screen.scan(A);
  handset.storage.capacity = 0;
  assert.equal((await screen.scan(B)).kind, "notSaved");
  await assert.rejects(screen.undo(first));
  await assert.rejects(screen.close());
  assert.deepEqual([screen.counts(), backend.counted(booking).length], [[1, 2, 0], 1]);
  handset.storage.capacity = Infinity;
  assert.equal((await screen.scan(B)).kind, "matched");
});

test("a full phone still sends what it holds, and says that it is full", async () => {
  const { backend, booking, handset, screen } = await startShift();
  backend.offline = true;
  await screen.scan(A);
  [backend.offline, handset.storage.capacity] = [false, 0];
  await handset.sync();
  assert.deepEqual([backend.counted(booking).length, handset.status().storageFull], [1, true]);
});

test("scans that can't be read are never taken for none, nor overwritten", async () => {
  const { backend, booking, handset, screen } = await startShift();
  backend.offline = true;
  await screen.scan(A);
  handset.storage.unreadable = /:scans:/;
  const again = await (await handset.restart()).open(booking);
  assert.deepEqual([again.view().phase, handset.status().storageUnreadable], ["unreadable", true]);
  assert.equal((await again.scan(B)).kind, "notSaved");
  handset.storage.unreadable = /$^/;
  await again.retry();
  assert.deepEqual([again.counts(), handset.status().pendingScanCount], [[1, 2, 0], 1]);
});

test("a list that can't be read is not an empty one, and is downloaded again", async () => {
  const { backend, booking, handset } = await startShift();
  [backend.offline, handset.storage.unreadable] = [true, /:cartons:/];
  const screen = await (await handset.restart()).open(booking);
  assert.deepEqual([(await screen.scan(A)).kind, await screen.close()], ["noList", false]);
  backend.offline = false;
  await handset.sync();
  assert.equal((await screen.scan(A)).kind, "matched");
});

test("a scan made the instant after a start waits for the other bookings' lists", async () => {
  const { backend, booking, handset } = await startShift();
  backend.put("BK-2", [D]);
  await handset.sync();
  backend.offline = true;
  await handset.restart();
  assert.equal(
    (await handset.dock().receiving(booking.id).read(D, "scanner")).otherBookingRef,
    "BK-2",
  );
});

test("5,000 waiting scans among 90,000 cartons survive a restart, in small values and small writes", async () => {
  const codes = ssccs(50000);
  const { backend, booking, handset, screen } = await startShift(codes);
  const { storage } = handset;
  for (let at = 1; at <= 20; at += 1) backend.put(`BK-X${at}`, ssccs(2000, at * 100000));
  await handset.sync();
  backend.offline = true;
  for (const code of codes.slice(0, 5000)) {
    const before = storage.written;
    await screen.read(code, "camera");
    assert.ok(storage.written - before < 25000);
  }
  await screen.close();
  assert.ok([...storage.values.values()].every((value) => Buffer.byteLength(value) < 256000));

  assert.equal((await handset.restart()).status().pendingScanCount, 5000);
  backend.offline = false;
  await handset.sync();
  assert.deepEqual(
    [backend.counted(booking).length, backend.receives()[0].shortCodes.length],
    [5000, 45000],
  );
});

test("a long document is the old one or the new one, wherever its write breaks off", async () => {
  const [before, after] = ["a😀", "b😀😀"].map((unit) => ({ text: unit.repeat(60000) }));
  for (let writes = 0; writes <= 5; writes += 1) {
    const storage = createMemoryStorage();
    await (await openDocuments(storage, "u")).write((store) => store("doc", before));
    let left = writes;
    const breaking = {
      ...storage,
      setItem: (key, value) =>
        left-- > 0 ? storage.setItem(key, value.toWellFormed()) : Promise.reject(new Error("Dead")),
    };
    await (
      await openDocuments(breaking, "u")
    )
      .write((store) => store("doc", after))
      .catch(() => {});
    assert.deepEqual(
      await (await openDocuments(storage, "u")).read("doc"),
      writes === 5 ? after : before,
    );
  }
});

test("what version 1 stored on a phone opens whole", async () => {
  const stored = JSON.parse(readFileSync(new URL("../fixtures/phone-v1.json", import.meta.url)));
  const backend = Object.assign(createMemoryBackend(), { offline: true });
  const handset = await createHandset(backend.connect, {
    storage: createMemoryStorage(Object.entries(stored.storage)),
    tokenStore: createMemoryTokenStore(stored.tokenStore),
  });
  assert.deepEqual(
    handset.rows().map((row) => [row.reference, row.status, row.closePending, row.duplicateCount]),
    [
      ["BK-1", "open", false, 1],
      ["BK-2", "closed", true, 0],
    ],
  );
  const screen = await handset.open(handset.rows()[0]);
  assert.deepEqual(
    [screen.counts(), screen.view().listings.expectedCodes("short")],
    [[2, 1, 1], [C]],
  );
  assert.deepEqual([handset.status().pendingScanCount, handset.status().pendingItemCount], [2, 4]);
});
