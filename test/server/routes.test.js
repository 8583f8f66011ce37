import assert from "node:assert/strict";
import { test } from "node:test";
import { A, B } from "../support/codes.js";
import { clientOf, pathOf, receiveOf, scanOf } from "../support/company.js";
import { createCrew, serverForFile } from "../support/suite.js";

const server = await serverForFile();
const OPEN = ["/health", "/auth/sign-in", "/auth/code", "/auth/reset"];

const { paths } = await clientOf(server.url).ok("GET", "/openapi.json");
const guarded = Object.entries(paths)
  .filter(([path]) => !OPEN.includes(path))
  .flatMap(([path, methods]) => Object.keys(methods).map((method) => [method.toUpperCase(), path]));

test("the OpenAPI document holds the schemas that validate requests", () => {
  const { schema } =
    paths["/platform/bookings/{reference}"].put.requestBody.content["application/json"];
  assert.deepEqual([schema.properties.expectedCodes.maxItems, guarded.length > 20], [50000, true]);
});

test("every route refuses no token and the wrong kind, and shows another company nothing", async () => {
  const [ours, theirs] = [await createCrew(server), await createCrew(server)];
  const booking = await ours.company.put("BK-PRIVATE", [A, B, "PRIVATE-CARTON"]);
  const { scan } = await ours.one.scan(booking, A);
  await ours.one.close(ours.booking, []);
  const snapshot = () =>
    Promise.all(
      [pathOf(booking), "/platform/users", "/platform/receipts"].map((path) =>
        ours.company.ok("GET", path),
      ),
    );
  const before = await snapshot();
  const body = {
    ...receiveOf(booking, []),
    ...scanOf(booking, B),
    scans: [scanOf(booking, B)],
    feeds: [{ bookingId: booking.id, epoch: 0, after: 0 }],
    digests: {},
    orderNumber: "PO-9",
    etd: "2027-05-05",
    expectedCodes: [],
    reviewed: false,
    reason: "Why not",
    email: ours.one.email,
    displayName: "Someone else",
  };

  // In reverse, which leaves signing out for last.
  for (const [method, pattern] of guarded.toReversed()) {
    const values = {
      reference: booking.reference,
      user: ours.one.id,
      id: method === "DELETE" ? scan.id : booking.id,
    };
    const path = pattern.replace(/\{(\w+)\}/, (_, name) => values[name]);
    const callWith = (token) =>
      clientOf(server.url, token).call(method, path, method === "GET" ? undefined : body);
    const [kind, wrongKind] = path.startsWith("/platform")
      ? ["company", "one"]
      : ["one", "company"];

    for (const token of [undefined, "made-up", ours[wrongKind].token]) {
      const { status, body: refusal } = await callWith(token);
      assert.deepEqual(
        [status, Object.keys(refusal)],
        [401, ["error", "reason"]],
        `${method} ${pattern}`,
      );
    }
    const foreign = await callWith(theirs[kind].token);
    assert.ok([200, 404, 409].includes(foreign.status), `${method} ${pattern}: ${foreign.status}`);
    assert.doesNotMatch(
      JSON.stringify(foreign.body),
      new RegExp([booking.id, ours.booking.id, ours.one.id, "PRIVATE-CARTON"].join("|")),
    );
  }
  assert.deepEqual([await snapshot(), (await ours.one.counted(booking)).length], [before, 1]);
});

test("malformed requests get a refusal in the usual form", async () => {
  const json = { "content-type": "application/json" };
  const requests = [
    [404, "/nowhere"],
    [400, "/platform/bookings/%zz"],
    [400, "/auth/sign-in", { method: "POST", headers: json, body: "{" }],
    [
      400,
      "/auth/sign-in",
      { method: "POST", headers: json, body: "[".repeat(20000) + "]".repeat(20000) },
    ],
    [400, "/auth/sign-in", { method: "POST" }],
    [413, "/auth/sign-in", { method: "POST", headers: json, body: " ".repeat(70000) }],
    [415, "/auth/sign-in", { method: "POST", body: new URLSearchParams({ email: "a" }) }],
  ];
  for (const [status, path, options] of requests) {
    const response = await fetch(server.url + path, options);
    assert.deepEqual(
      [response.status, Object.keys(await response.json())],
      [status, ["error", "reason"]],
      path,
    );
  }
});
