// The real engine and its HTTP and socket clients against real servers.
import assert from "node:assert/strict";
import { test } from "node:test";
import { connectTo } from "../../utils/api.js";
import { A, B, D, ssccs } from "../support/codes.js";
import { adminJson } from "../support/commands.js";
import { eventually } from "../support/eventually.js";
import { createHandset } from "../support/handset.js";
import { createCrew, serverForFile } from "../support/suite.js";

const server = await serverForFile();
const second = await server.addInstance();

async function handsetOf(t, account, connect = connectTo(server.url, { proxy: false })) {
  const handset = await (await createHandset(connect)).signIn(account);
  t.after(() => handset.phone.stop());
  return handset;
}

async function listen(t, token) {
  const heard = { looks: [], linked: false };
  const onLinkChange = (linked) => (heard.linked = linked);
  t.after(
    connectTo(second.url)(token).watch({
      onLook: (ids) => heard.looks.push(...(ids ?? [])),
      onLinkChange,
    }).stop,
  );
  await eventually(() => assert.ok(heard.linked));
  return heard;
}

test("a change on one instance, or by the admin command, reaches that company's sockets on another", async (t) => {
  const [ours, theirs] = [await createCrew(server), await createCrew(server)];
  const [colleague, stranger] = [
    await listen(t, ours.two.token),
    await listen(t, theirs.one.token),
  ];
  for (const change of [
    () =>
      adminJson(server, [
        "booking",
        "review",
        "BK-1",
        "--no-reviewed",
        "--company",
        ours.company.id,
      ]),
    () => ours.one.scan(ours.booking, A),
  ]) {
    colleague.looks = [];
    await change();
    await eventually(() => assert.ok(colleague.looks.includes(ours.booking.id)));
  }
  assert.ok(!stranger.looks.includes(ours.booking.id));

  await ours.two.ok("POST", "/auth/sign-out");
  await ours.one.scan(ours.booking, B);
  await eventually(() => assert.ok(!colleague.linked));
});

test("a booking at the limit downloads in parts, resumes after a break, and closes all short", async (t) => {
  const { company, booking, one } = await createCrew(server, ssccs(50000));
  const asked = [];
  const breaking = (token) => {
    const api = connectTo(server.url, { proxy: false })(token);
    const fetchLists = (feeds) =>
      asked.push(feeds[0].after) === 3
        ? Promise.reject(new Error("No signal"))
        : api.fetchLists(feeds);
    return { ...api, fetchLists };
  };
  const handset = await handsetOf(t, one, breaking);
  await handset.sync();
  assert.deepEqual(asked, [0, 10000, 20000, 20000, 30000, 40000]);
  await (await handset.open(booking)).close();
  await handset.sync();
  assert.equal((await company.receipts())[0].closed.shortCodes.length, 50000);
});

test("after a restore from backup, phones send again what the backup lacks", async (t) => {
  const { booking, one, two } = await createCrew(server);
  const handset = await handsetOf(t, one);
  const screen = await handset.open(booking);
  await screen.scan(A);
  await handset.sync();
  await handset.sync();

  await server.pool.query("delete from scans where booking_id = $1", [booking.id]);
  await server.pool.query("update bookings set scan_version = 0, scanned_count = 0 where id = $1", [
    booking.id,
  ]);
  await adminJson(server, ["restored"]);
  for (const code of [B, D]) await two.scan(booking, code);
  await eventually(async () => {
    await handset.sync();
    assert.deepEqual([(await one.counted(booking)).length, screen.counts()], [3, [2, 1, 1]]);
  });
});
