import { CallFailed } from "./backend.js";
import { createDownload } from "./download.js";
import { createLooks } from "./looks.js";
import { createPruner } from "./pruning.js";
import { bookingsOfRead, queueRows, searchRows } from "./queueRows.js";
import { createReceiving } from "./receiving.js";
import { createRetrier } from "./retrier.js";
import { createCrewLogs } from "./storage/crewLogs.js";
import { openDocuments } from "./storage/documents.js";
import { createLists } from "./storage/lists.js";
import { openQueuePages } from "./storage/queuePages.js";
import { isUnsettled, openRecords } from "./storage/records.js";
import { createTallies } from "./tallies.js";
import { createTurns } from "./turns.js";
import { createUpload } from "./upload.js";
import { createView, keepIfSame } from "./view.js";

const POLL_MS = 30000;
// The Queue is drawn first; the lists follow, or are read at once if something needs them.
const LOAD_LISTS_AFTER_MS = 1000;

const CALLS = ["fetchQueue", "fetchLists", "fetchScans", "sendScans", "undoScan", "sendReceive"];

/** One signed-in user's engine: their records and caches, and the loops that keep them in sync. */
export async function openDock({ user, storage, backend: session, newId, clock, onExpired }) {
  const views = new Set();
  const onChange = () => views.forEach((view) => view.invalidate());
  let reachable = null;
  let stopped = false;

  const documents = await openDocuments(storage, user.id, onChange);
  const [queue, records] = await Promise.all([
    openQueuePages(documents),
    openRecords(documents, recordsChanged),
  ]);
  const lists = createLists(documents);
  const crewLogs = createCrewLogs(documents);
  const tallies = createTallies({ userId: user.id, records, lists, crewLogs, bookingOf });
  const backend = Object.fromEntries(CALLS.map((name) => [name, observed(session[name])]));
  // A receiver's actions run one at a time, so none comes between a check and its write.
  const inTurn = createTurns();
  const parts = {
    user,
    clock,
    newId,
    documents,
    queue,
    records,
    lists,
    crewLogs,
    tallies,
    backend,
    views,
    inTurn,
    bookingOf,
    onChange,
  };

  function bookingOf(id) {
    const header = records.ledgers.get(id)?.booking;
    return queue.bookings.get(id) ?? (header && { ...header, status: "gone", scannedCount: 0 });
  }

  /** "Online" means that our server answered the last call, whatever the phone thinks of its network. */
  function observed(call) {
    return async (...args) => {
      if (stopped) throw new CallFailed();
      try {
        const answer = await call(...args);
        reachable = true;
        return answer;
      } catch (error) {
        reachable = Boolean(error.status);
        if (error.status === 401 && !stopped) onExpired();
        throw error;
      }
    };
  }

  const pruner = createPruner(parts);
  function recordsChanged(changed) {
    pruner.spare(changed);
    tallies.recordsChanged(changed);
    onChange();
    if (records.total("waiting") > 0) uploads.request();
  }

  const download = createDownload(parts);
  const downloads = createRetrier({
    clock,
    onChange,
    repeatMs: POLL_MS,
    onRecovery() {
      uploads.now();
      live.reconnect();
    },
    task: () => pruner.after(download),
  });
  const looks = createLooks({ clock, isWatched: tallies.isWatched, refresh: downloads.now });

  const upload = createUpload(parts);
  const uploads = createRetrier({
    clock,
    onChange,
    onRecovery: () => downloads.now(),
    async task() {
      await records.readAllPages();
      const sends = records.total("waiting") > 0;
      await upload();
      if (sends) looks.look([]);
    },
  });

  const status = createView((previous) => {
    const pendingItemCount = records.total("waiting");
    const busy = reachable === null || (uploads.isRunning() && pendingItemCount > 0);
    const refusal = [uploads, downloads]
      .map((loop) => loop.lastError())
      .find((error) => error?.status);
    return keepIfSame(previous, {
      connection: reachable === false ? "offline" : busy ? "syncing" : "online",
      pendingScanCount: records.total("waitingScans"),
      pendingItemCount,
      lastQueueRefresh: queue.refreshedAt(),
      serverProblem: (reachable && refusal?.message) || null,
      storageFull: documents.isFailing(),
      storageUnreadable: records.total("unreadable") > 0 || queue.isIncomplete(),
    });
  });
  const rows = createView((previous) => queueRows(parts, previous));
  views.add(status).add(rows);

  const ahead = [...records.ledgers.values()].filter((ledger) => ledger.waiting.size > 0);
  await Promise.all(ahead.map(({ bookingId }) => tallies.load(bookingId).catch(() => {})));

  /** Uploads and downloads at once, whatever the backoff. */
  const sync = () => Promise.all([uploads.now(), downloads.now()]);

  const listsTimer = clock.setTimeout(lists.loadAll, LOAD_LISTS_AFTER_MS);
  const live = session.watch({
    onLook: looks.look,
    onLinkChange: (linked) => (linked ? sync() : downloads.request()),
  });
  sync();

  return {
    user,
    status,
    rows,
    sync,
    loadLists: lists.loadAll,
    receiving: (bookingId) => createReceiving(parts, bookingId, downloads.now),
    search: (shown, text) => searchRows(parts, shown, text),
    bookingsOfRead: (read) => lists.loadAll().then(() => bookingsOfRead(parts, read)),
    hasUnsettled: () => [...records.ledgers.values()].some(isUnsettled),

    async stop() {
      stopped = true;
      clock.clearTimeout(listsTimer);
      for (const each of [uploads, downloads, looks, live]) each.stop();
      await inTurn(documents.close);
    },
  };
}
