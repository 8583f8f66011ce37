import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { summarise } from "@tallybay/rules";
import { addCompany } from "../../server/accounts/companies.js";
import { addKey } from "../../server/accounts/keys.js";
import { addUser } from "../../server/accounts/users.js";

/** Gives `call(method, path, body)`, and `ok` for the body of a call that must succeed. */
export function clientOf(url, token) {
  async function call(method, path, body) {
    const response = await fetch(url + path, {
      method,
      headers: {
        "content-type": "application/json",
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: body && JSON.stringify(body),
    });
    return { status: response.status, headers: response.headers, body: await response.json() };
  }
  async function ok(...request) {
    const { status, body } = await call(...request);
    assert.equal(status, 200, body.reason);
    return body;
  }
  return { call, ok, token };
}

export const scanOf = (booking, code, fields) => ({
  id: randomUUID(),
  bookingId: booking.id,
  rawValue: code,
  code,
  source: "camera",
  scannedAt: new Date().toISOString(),
  ...fields,
});

export const receiveOf = (booking, codes, fields) => ({
  id: randomUUID(),
  bookingId: booking.id,
  closedAt: new Date().toISOString(),
  ...summarise(booking.expectedCodes, codes),
  ...fields,
});

export const pathOf = ({ reference }) => `/platform/bookings/${encodeURIComponent(reference)}`;

/** A new company, as its platform sees it. */
export async function createCompany({ url, services }, options) {
  const { id } = await addCompany(services, "Test Freight", options);
  const platform = clientOf(url, (await addKey(services, id)).key);

  async function addAccount(displayName = "Door 1", fields) {
    const account = { email: `${randomUUID().slice(0, 13)}@example.com`, password: randomUUID() };
    return {
      ...(await addUser(services, id, { ...account, displayName, ...fields })),
      password: account.password,
    };
  }

  return {
    id,
    ...platform,
    addAccount,

    async addReceiver(displayName, fields) {
      const account = await addAccount(displayName, fields);
      const { token } = await clientOf(url).ok("POST", "/auth/sign-in", account);
      const client = clientOf(url, token);
      return {
        ...account,
        ...client,
        async scan(booking, code, more) {
          const scan = scanOf(booking, code, more);
          return { scan, ...(await client.call("POST", "/scans", scan)) };
        },
        undo: ({ scan }) => client.call("DELETE", `/scans/${scan.id}`),
        close: (...receive) => client.call("POST", "/receives", receiveOf(...receive)),
        counted: async (booking) => (await client.ok("GET", `/bookings/${booking.id}/scans`)).scans,
      };
    },

    put: (reference, expectedCodes, fields) =>
      platform.ok("PUT", pathOf({ reference }), {
        orderNumber: "PO-1",
        etd: "2027-03-14",
        reviewed: true,
        expectedCodes,
        ...fields,
      }),
    reopen: (booking) =>
      platform.ok("POST", `${pathOf(booking)}/reopen`, { reason: "Second truck" }),
    receipts: async () => (await platform.ok("GET", "/platform/receipts")).receipts,
  };
}
