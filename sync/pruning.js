import { isUnsettled } from "./storage/records.js";

/** Frees the memory of bookings that nobody needs, and the storage of those that have left the queue. */
export function createPruner({ queue, records, lists, crewLogs, tallies, inTurn }) {
  // Bookings with changes that the queue's rows may not show yet.
  let touched = new Set();

  const isInUse = (id) =>
    tallies.isWatched(id) || touched.has(id) || isUnsettled(records.ledgers.get(id));

  async function prune() {
    for (const id of tallies.ids()) if (!isInUse(id)) tallies.unload(id);
    const stored = [...records.ledgers.keys(), ...lists.bookingIds(), ...crewLogs.bookingIds()];
    for (const id of new Set(stored)) {
      if (queue.bookings.has(id) || isInUse(id)) continue;
      for (const holder of [records, crewLogs, lists]) await holder.forget(id);
    }
  }

  return {
    spare: (changed) => changed.forEach(({ bookingId }) => touched.add(bookingId)),

    /** Prunes by the queue that `download` brings, sparing whatever changes while it runs. */
    async after(download) {
      touched = new Set();
      await download();
      await inTurn(prune);
    },
  };
}
