import axios from "axios";
import { gzipSync, strToU8 } from "fflate";
import { CallFailed } from "../sync/backend.js";
import { watchServer } from "./socket.js";

const TIMEOUT_MS = 15000;
const LONGEST_WAIT_MS = 3600000;
const GZIP_FROM = 2048;

function encode(body) {
  if (body === undefined) return {};
  const json = JSON.stringify(body);
  if (json.length < GZIP_FROM)
    return { data: json, headers: { "Content-Type": "application/json" } };
  // React Native on Android drops Content-Encoding from a binary body, so the type says it.
  const data = gzipSync(strToU8(json), { level: 4 }).slice().buffer;
  return { data, headers: { "Content-Type": "application/gzip" } };
}

function waitOf({ "retry-after": wait = "" }) {
  const ms = /^\d+$/.test(wait) ? wait * 1000 : Date.parse(wait) - Date.now();
  return Math.min(Math.max(ms || 0, 0), LONGEST_WAIT_MS);
}

/** Gives `connect(token)` for the server at `baseURL`: the backend that sync/backend.js describes. */
export const connectTo = (baseURL, axiosOptions) => (token) => {
  const http = axios.create({
    baseURL,
    timeout: TIMEOUT_MS,
    headers: { "Cache-Control": "no-store", ...(token && { Authorization: `Bearer ${token}` }) },
    validateStatus: null,
    transformRequest: [],
    ...axiosOptions,
  });

  /** `pick` takes what the caller needs from a successful answer; if it finds nothing, the call failed. */
  async function call(method, url, body, pick) {
    // On iOS the timeout above only measures silence, so a trickle could go on for ever.
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), TIMEOUT_MS);
    const { status, headers, data } = await http
      .request({ method, url, signal: deadline.signal, ...encode(body) })
      .catch(({ code }) => {
        throw new CallFailed({
          timedOut: ["ECONNABORTED", "ETIMEDOUT", "ERR_CANCELED"].includes(code),
        });
      })
      .finally(() => clearTimeout(timer));

    const isOurs = Boolean(headers["tallybay-api"]) && typeof data === "object" && data !== null;
    const answer = isOurs && status < 300 && pick(data, headers);
    if (answer) return answer;
    throw new CallFailed({
      ...(isOurs && data.reason && { status, body: data }),
      retryAfterMs: waitOf(headers),
      tooLarge: status === 413,
    });
  }

  const post = (url, body, pick) => call("POST", url, body, pick);
  const signedIn = (data) => (data.user || data.challengeToken) && data;

  return {
    signIn: (email, password) => post("/auth/sign-in", { email, password }, signedIn),
    submitCode: (challengeToken, code) => post("/auth/code", { challengeToken, code }, signedIn),
    requestReset: (email) =>
      post("/auth/reset", { email }, (data, headers) => ({ retryAfterMs: waitOf(headers) })),
    signOut: () => post("/auth/sign-out", {}, Boolean),

    fetchQueue: (digests) => post("/sync/queue", { digests }, (data) => data.pages),
    fetchLists: (feeds) => post("/sync/lists", { feeds }, (data) => data.feeds),
    fetchScans: (feeds) => post("/sync/scans", { feeds }, (data) => data.feeds),

    sendScans: (scans) =>
      scans.length === 1
        ? post("/scans", scans[0], (data) => data.id === scans[0].id && [{ status: 200, ...data }])
        : post(
            "/scans/batch",
            { scans },
            ({ answers }) => answers?.length === scans.length && answers,
          ),
    undoScan: (id, undoId) =>
      call("DELETE", `/scans/${id}?undo=${undoId}`, undefined, (data) => data.id === id),
    sendReceive: (receive) => post("/receives", receive, (data) => data.id === receive.id),

    watch: (handlers) => watchServer(baseURL, token, handlers),
  };
};
