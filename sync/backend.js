/*
 * What the engine needs of a backend. `connect(token)` gives one for a single session:
 *
 *   signIn(email, password), submitCode(challengeToken, code), requestReset(email), signOut()
 *   fetchQueue(digests)   the changed pages of the queue
 *   fetchLists(feeds), fetchScans(feeds)   what changed in bookings after given versions
 *   sendScans(scans)      an answer for each scan, with its `status`
 *   undoScan(id, undoId), sendReceive(receive)
 *   watch({ onLook, onLinkChange })   live hints; gives { reconnect, stop }
 *
 * Every call that doesn't succeed throws a CallFailed.
 */

export class CallFailed extends Error {
  /** `status` and `body` are set only if the answer was recognisably our server's. */
  constructor({
    status = null,
    body = null,
    retryAfterMs = 0,
    timedOut = false,
    tooLarge = false,
  } = {}) {
    super(body?.reason ?? "The server can't be reached.");
    Object.assign(this, { status, body, retryAfterMs, timedOut, tooLarge });
  }
}

/** Whether a status is the server's last word on a record, and not a reason to try again. */
export const isRejection = (status) =>
  status >= 400 && status < 500 && ![401, 408, 429].includes(status);
