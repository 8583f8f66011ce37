import { randomInt, randomUUID } from "node:crypto";
import { CallFailed } from "../../sync/backend.js";
import { createMemoryBookings } from "./memoryBookings.js";

export const refuse = (status, error, reason, more) => {
  throw new CallFailed({ status, body: { error, reason }, ...more });
};

export const unreachable = (how) => {
  throw new CallFailed(how);
};

function orThrow({ status, ...body }) {
  if (status !== 200) throw new CallFailed({ status, body });
  return true;
}

/**
 * An in-memory stand-in for the server, with the functions that sync/backend.js describes. To make
 * it fail, delay or reject, set `intercept` to a function of `{ name, args, proceed }`.
 */
export function createMemoryBackend() {
  const bookings = createMemoryBookings();
  const accounts = new Map();
  const sessions = new Map();
  const challenges = new Map();
  const watchers = new Set();

  function sessionFor({ password, code, ...user }) {
    const token = randomUUID();
    sessions.set(token, user);
    return { token, user };
  }

  const open = {
    signIn(email, password) {
      const account = accounts.get(email.trim().toLowerCase());
      if (account?.password !== password)
        refuse(401, "wrong_credentials", "E-mail or password is incorrect");
      if (!account.mfaRequired) return sessionFor(account);
      const challengeToken = randomUUID();
      challenges.set(challengeToken, Object.assign(account, { code: String(randomInt(1e5, 1e6)) }));
      return { mfaRequired: true, challengeToken, method: "email" };
    },
    submitCode(challengeToken, code) {
      const account = challenges.get(challengeToken);
      if (!account) refuse(401, "challenge_expired", "The code has expired. Sign in again.");
      if (account.code !== code)
        refuse(422, "wrong_code", "That code is incorrect or has been used");
      return sessionFor(account);
    },
    requestReset: () => ({ retryAfterMs: 0 }),
  };

  const feeds = (read) => (user, wanted) =>
    wanted.map((feed) => ({
      bookingId: feed.bookingId,
      epoch: 0,
      reset: false,
      more: false,
      ...read(feed),
    }));

  const guarded = {
    signOut: ({ token }) => sessions.delete(token),
    fetchQueue(user, digests) {
      const rows = bookings.queueRows();
      const digest = rows
        .map((row) => [row.reference, row.status, row.opening, row.listVersion, row.scanVersion])
        .join();
      return digests[0] === digest ? {} : { 0: { digest, bookings: rows } };
    },
    fetchLists: feeds(bookings.listFeed),
    fetchScans: feeds(bookings.scanFeed),
    sendScans: (user, scans) => scans.map((scan) => bookings.takeScan(user, scan)),
    undoScan: (user, id) => orThrow(bookings.undoScan(user, id)),
    sendReceive: (user, receive) => orThrow(bookings.takeReceive(receive)),
  };

  function answer(token, name, args) {
    if (open[name]) return open[name](...args);
    if (!sessions.has(token)) refuse(401, "unauthorized", "Sign in to continue.");
    return guarded[name]({ ...sessions.get(token), token }, ...args);
  }

  const backend = {
    ...bookings.office,
    counted: bookings.counted,
    lose: bookings.lose,
    receives: () => [...bookings.receives.values()],
    sessions,
    challenges,
    calls: [],
    offline: false,
    intercept: ({ proceed }) => proceed(),
    announce: (bookingIds) => watchers.forEach(({ onLook }) => onLook(bookingIds)),

    addAccount(displayName = "Door 1", fields) {
      const id = randomUUID();
      const account = {
        id,
        email: `${id}@example.com`,
        password: randomUUID(),
        displayName,
        ...fields,
      };
      accounts.set(account.email, account);
      return account;
    },

    connect(token) {
      const call =
        (name) =>
        async (...args) => {
          backend.calls.push({ name, args, token });
          if (backend.offline) unreachable();
          const proceed = () => JSON.parse(JSON.stringify(answer(token, name, args)));
          return backend.intercept({ name, args, proceed });
        };
      return {
        ...Object.fromEntries(
          Object.keys({ ...open, ...guarded }).map((name) => [name, call(name)]),
        ),
        watch(handlers) {
          watchers.add(handlers);
          return { reconnect() {}, stop: () => watchers.delete(handlers) };
        },
      };
    },
  };
  return backend;
}
