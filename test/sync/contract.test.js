// The same tests against the stand-in and the real server, so that the two can't drift apart.
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";
import { connectTo } from "../../utils/api.js";
import { A, B, C, D, STRAY, ssccs, withWrongCheckDigit } from "../support/codes.js";
import { createCompany, pathOf, receiveOf, scanOf } from "../support/company.js";
import { createMemoryBackend } from "../support/memoryBackend.js";
import { serverForFile } from "../support/suite.js";

const server = await serverForFile();

const BACKENDS = {
  "the stand-in": createMemoryBackend,
  async "the real server"() {
    const company = await createCompany(server);
    return {
      ...company,
      connect: connectTo(server.url, { proxy: false }),
      withdraw: (booking) => company.ok("DELETE", pathOf(booking)),
    };
  },
};

const outcome = (call) =>
  call.then(
    () => "ok",
    ({ status, body }) => `${status} ${body.error}`,
  );

async function join(office, booking, name) {
  const account = await office.addAccount(name);
  const api = office.connect(
    (await office.connect(null).signIn(account.email, account.password)).token,
  );
  const feed = async (fetch, after) =>
    (await fetch([{ bookingId: booking.id, epoch: 0, after }]))[0];
  return {
    api,
    account,
    async send(...scans) {
      const answers = await api.sendScans(scans).catch(({ status, body }) => [{ status, ...body }]);
      return answers.map(({ status, error, result }) =>
        status === 200 ? result : `${status} ${error}`,
      );
    },
    undo: ({ id }) => outcome(api.undoScan(id, randomUUID())),
    close: (fields) =>
      outcome(
        api.sendReceive(
          receiveOf(booking, [], { opening: 1, scanIds: [], undoneScanIds: [], ...fields }),
        ),
      ),
    list: (after = 0) => feed(api.fetchLists, after),
    log: async () =>
      (await feed(api.fetchScans, 0)).scans.map(
        ({ scannedBy, state, late }) => `${scannedBy} ${state}${late ? " late" : ""}`,
      ),
  };
}

for (const [name, createOffice] of Object.entries(BACKENDS)) {
  const contract = (title, run) =>
    test(title, async () => {
      const office = await createOffice();
      const booking = await office.put("BK-1", [A, B, C]);
      const [one, two] = [await join(office, booking, "One"), await join(office, booking, "Two")];
      await run({ office, booking, one, two, scan: (code) => scanOf(booking, code) });
    });

  describe(name, () => {
    contract("signs in, asks for a second factor and signs out", async ({ office, one }) => {
      const open = office.connect(null);
      assert.equal(await outcome(open.signIn(one.account.email, "wrong")), "401 wrong_credentials");
      const { email, password } = await office.addAccount("Three", { mfaRequired: true });
      const { challengeToken, method } = await open.signIn(email, password);
      assert.deepEqual(
        [method, await outcome(open.submitCode(challengeToken, "0"))],
        ["email", "422 wrong_code"],
      );
      assert.deepEqual(await open.requestReset(email), { retryAfterMs: 0 });
      await one.api.signOut();
      assert.equal(await outcome(one.api.fetchQueue({})), "401 unauthorized");
    });

    contract(
      "sends only what changed in the queue and in a list",
      async ({ office, one, scan }) => {
        await one.send(scan(A));
        const [[page, { digest, bookings }]] = Object.entries(await one.api.fetchQueue({}));
        assert.deepEqual(
          bookings.map((row) => [row.reference, row.status, row.expectedCount, row.scannedCount]),
          [["BK-1", "open", 3, 1]],
        );
        assert.deepEqual(await one.api.fetchQueue({ [page]: digest }), {});
        const first = await one.list();
        assert.deepEqual([first.added, first.version], [[A, B, C], bookings[0].listVersion]);
        await office.put("BK-1", [A, C, D]);
        const { added, removed } = await one.list(first.version);
        assert.deepEqual([added, removed], [[D], [B]]);
      },
    );

    contract(
      "answers each scan of a batch, the same way when it comes again",
      async ({ office, one, scan }) => {
        await office.put("BK-2", [D]);
        const scans = [
          ...[A, A, D, withWrongCheckDigit(B), STRAY].map(scan),
          scanOf({ id: randomUUID() }, C),
        ];
        const answers = [
          "matched",
          "409 duplicate",
          "overOtherBooking",
          "400 invalid_code",
          "overUnknown",
          "404 booking_not_found",
        ];
        assert.deepEqual([await one.send(...scans), await one.send(...scans)], [answers, answers]);
        assert.equal((await one.send(...ssccs(1000, 5000).map(scan))).length, 1000);
      },
    );

    contract("counts nothing for a scan that arrives after its undo", async ({ one, scan }) => {
      const late = scan(A);
      assert.deepEqual(
        [await one.undo(late), await one.send(late), await one.send(scan(A))],
        ["ok", ["409 scan_undone"], ["matched"]],
      );
    });

    contract(
      "lets only a colleague's scan of an expected carton take an undone one's place",
      async ({ one, two, scan }) => {
        const [expected, over] = [scan(A), scan(STRAY)];
        await one.send(expected, scan(A), over);
        await two.send(scan(A), scan(STRAY));
        assert.equal(await two.undo(expected), "409 not_your_scan");
        for (const each of [expected, over]) await one.undo(each);
        assert.deepEqual((await one.log()).sort(), [
          "One lapsed",
          "One undone",
          "One undone",
          "Two counted",
          "Two lapsed",
        ]);
      },
    );

    contract(
      "after a close, repeats succeed, new scans are kept as late and only those can be undone",
      async ({ office, booking, one, two, scan }) => {
        const [counted, late, regretted, id] = [scan(A), scan(B), scan(C), randomUUID()];
        await one.send(counted);
        assert.deepEqual(
          [await one.close({ id }), await one.close({ id }), await one.send(counted)],
          ["ok", "ok", ["matched"]],
        );
        assert.deepEqual(await two.send(late, regretted), [
          "409 booking_closed",
          "409 booking_closed",
        ]);
        assert.deepEqual(
          [await two.undo(regretted), await one.undo(counted), await two.close()],
          ["ok", "409 booking_closed", "409 booking_closed"],
        );
        assert.deepEqual(await one.log(), ["One counted", "Two counted late", "Two undone late"]);
        await office.reopen(booking);
        assert.deepEqual(
          [await two.send(late), await two.close(), await two.close({ opening: 2 })],
          [["matched"], "409 booking_reopened", "ok"],
        );
      },
    );

    contract("takes a receive only after its scans and undos", async ({ one, scan }) => {
      const [kept, undone] = [scan(A), scan(B)];
      const lists = { scanIds: [kept.id], undoneScanIds: [undone.id] };
      assert.equal(await one.close(lists), "409 scans_missing");
      await one.send(kept, undone);
      assert.equal(await one.close(lists), "409 scans_missing");
      await one.undo(undone);
      assert.equal(await one.close(lists), "ok");
    });

    contract("keeps what reaches a withdrawn booking", async ({ office, booking, one, scan }) => {
      await office.withdraw(booking);
      assert.deepEqual(
        [await one.send(scan(A)), await one.close()],
        [["409 booking_withdrawn"], "409 booking_withdrawn"],
      );
      assert.deepEqual(await one.log(), ["One counted late"]);
    });
  });
}
