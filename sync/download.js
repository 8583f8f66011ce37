import { unsentAgain } from "./recordRules.js";

const FEEDS_PER_CALL = 100;

/** Gives a function that brings the queue, the lists and the crew's scans up to date. */
export function createDownload({
  documents,
  records,
  queue,
  lists,
  crewLogs,
  tallies,
  backend,
  clock,
  onChange,
}) {
  /** The server was restored from a backup and may lack what it once confirmed. */
  async function sendAllAgain(bookingId) {
    const { inOrder = [], receives = [] } = records.ledgers.get(bookingId) ?? {};
    records.settle([...inOrder, ...receives].map((record) => [record, unsentAgain(record)]));
    await documents.saved();
  }

  const listFeeds = {
    head: "listVersion",
    isWanted: () => true,
    cursorOf: lists.cursorOf,
    fetch: backend.fetchLists,
    apply(feed) {
      lists.apply(feed);
      tallies.listChanged(feed.bookingId);
    },
  };

  const scanFeeds = {
    head: "scanVersion",
    isWanted: ({ id, status }) =>
      status === "open" || tallies.isWatched(id) || records.ledgers.has(id),
    cursorOf: crewLogs.cursorOf,
    fetch: backend.fetchScans,
    async apply(feed, after) {
      if (feed.reset) await sendAllAgain(feed.bookingId);
      await crewLogs.append(feed, after, (news) =>
        tallies.get(feed.bookingId)?.takeCrewScans(news),
      );
    },
  };

  /** Makes one call for the bookings that are behind, the one on screen first. False if none is. */
  async function advance(kind, done) {
    const behind = [];
    for (const booking of queue.bookings.values()) {
      if (done.has(booking.id) || !kind.isWanted(booking)) continue;
      const { epoch, version } = await kind.cursorOf(booking.id);
      const isCurrent =
        version === booking[kind.head] && (version === 0 || epoch === booking.epoch);
      if (isCurrent) done.add(booking.id);
      else behind.push({ bookingId: booking.id, epoch, after: version, etd: booking.etd });
    }
    if (behind.length === 0) return false;

    const urgency = ({ bookingId, etd }) => (tallies.isWatched(bookingId) ? "" : etd);
    const wanted = behind
      .sort((a, b) => (urgency(a) < urgency(b) ? -1 : Number(urgency(a) > urgency(b))))
      .slice(0, FEEDS_PER_CALL)
      .map(({ bookingId, epoch, after }) => ({ bookingId, epoch, after }));
    const feeds = await kind.fetch(wanted);
    for (const feed of feeds) {
      await kind.apply(feed, wanted.find(({ bookingId }) => bookingId === feed.bookingId).after);
      if (!feed.more) done.add(feed.bookingId);
    }
    onChange();
    return feeds.length > 0;
  }

  async function catchUp(kind) {
    const done = new Set();
    while (await advance(kind, done));
  }

  return async function download() {
    await queue.apply(await backend.fetchQueue(queue.digests()), clock.now());
    onChange();
    // Both run to their end before a failure is thrown, so that two downloads never overlap.
    const outcomes = await Promise.allSettled([
      catchUp(scanFeeds),
      lists.loadAll().then(() => catchUp(listFeeds)),
    ]);
    for (const { status, reason } of outcomes) if (status === "rejected") throw reason;
  };
}
