export const CHANNEL = "tallybay_changes";

const GATHER_MS = 50;
// A notification holds 8,000 bytes. Past this many bookings it names none, which means "any".
const MOST_NAMED = 100;

/**
 * Tells every server instance which bookings changed. It is called after a commit, because a
 * NOTIFY inside a transaction makes all such commits in the database wait for one another.
 */
export function createAnnouncer(pool) {
  let changed = new Map();
  let timer = null;

  async function flush() {
    clearTimeout(timer);
    timer = null;
    const messages = [...changed].map(([companyId, ids]) =>
      JSON.stringify({ companyId, bookingIds: ids.size > MOST_NAMED ? null : [...ids] }),
    );
    changed = new Map();
    if (messages.length === 0) return;
    // Phones also look on their own, so a lost announcement only delays them.
    await pool
      .query("select pg_notify($1, message) from unnest($2::text[]) message", [CHANNEL, messages])
      .catch(() => {});
  }

  function announce(companyId, bookingIds) {
    for (const id of bookingIds) {
      changed.set(companyId, (changed.get(companyId) ?? new Set()).add(id));
      timer ??= setTimeout(flush, GATHER_MS);
    }
  }

  return { announce, flush };
}
