import { isReceive } from "./recordRules.js";
import { createTally } from "./tally.js";

/** The tallies in memory: of bookings on screen, and of those whose row in the queue is behind. */
export function createTallies({ userId, records, lists, crewLogs, bookingOf }) {
  const loaded = new Map();
  const watchers = new Map();

  const listChanged = (id) => loaded.get(id)?.setExpected(lists.codesOf(bookingOf(id) ?? { id }));

  async function load(id) {
    await lists.load(id);
    listChanged(id);
    if (loaded.has(id)) return loaded.get(id);
    await records.readAllPages();
    return crewLogs.replay(id, (log) => {
      if (loaded.has(id)) return loaded.get(id);
      const ledger = records.ledgerOf(id);
      if (ledger.unreadable.size > 0) throw new Error("Some saved scans can't be read.");
      const tally = createTally(userId, ledger);
      loaded.set(id, tally);
      listChanged(id);
      tally.takeCrewScans(log);
      ledger.inOrder.forEach(tally.update);
      return tally;
    });
  }

  return {
    load,
    listChanged,
    get: (id) => loaded.get(id),
    ids: () => [...loaded.keys()],
    unload: (id) => loaded.delete(id),
    isWatched: (id) => watchers.get(id) > 0,

    /** Keeps a booking in memory and first in line for downloads. Gives the function that ends it. */
    watch(id) {
      watchers.set(id, (watchers.get(id) ?? 0) + 1);
      return () => watchers.set(id, watchers.get(id) - 1);
    },

    recordsChanged(changed) {
      for (const record of changed)
        if (!isReceive(record)) loaded.get(record.bookingId)?.update(record);
    },
  };
}
