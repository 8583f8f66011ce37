import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer } from "node:http";
import { test } from "node:test";
import { connectTo } from "../../utils/api.js";
import { formatDay } from "../../utils/format.js";

async function failureFrom(answer) {
  const server = createServer((request, response) => answer(response)).listen(0, "127.0.0.1");
  await once(server, "listening");
  const api = connectTo(`http://127.0.0.1:${server.address().port}`, { proxy: false })("token");
  const failure = await api.fetchQueue({}).then(assert.fail, (error) => error);
  server.close().closeAllConnections();
  return failure;
}

test("an answer that isn't recognisably ours is a failure to retry", async () => {
  const answers = [
    [200, {}, "<html>Accept the Wi-Fi terms</html>"],
    [200, {}, '{"pages":{}}'],
    [401, {}, '{"error":"unauthorized","reason":"Proxy"}'],
    [200, { "tallybay-api": "1" }, '{"pages":{"3":'],
  ];
  for (const [status, headers, body] of answers) {
    assert.equal(
      (await failureFrom((response) => response.writeHead(status, headers).end(body))).status,
      null,
    );
  }
});

test("a proxy's 413 and Retry-After are heeded", async () => {
  const failure = await failureFrom((response) =>
    response.writeHead(413, { "retry-after": "90" }).end(),
  );
  assert.deepEqual([failure.tooLarge, failure.retryAfterMs], [true, 90000]);
});

test("a call that trickles on is given up after 15 s", async (t) => {
  t.mock.timers.enable({ apis: ["setTimeout"] });
  const failure = await failureFrom((response) =>
    response.write(" ", () => t.mock.timers.tick(15000)),
  );
  assert.equal(failure.timedOut, true);
});

test("the server's departure date is the same day in every time zone", () => {
  for (const zone of ["America/Los_Angeles", "Pacific/Auckland"]) {
    process.env.TZ = zone;
    assert.equal(formatDay("2027-03-14"), "Sun 14 Mar");
  }
});
