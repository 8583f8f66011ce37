const READS_AT_ONCE = 20;

const NO_LIST = { epoch: 0, version: 0, codes: new Set() };

/** The bookings' expected cartons, read from storage as they are needed and then kept in memory. */
export function createLists(documents) {
  const lists = new Map();
  const unread = new Set(documents.names("cartons:").map((name) => name.slice("cartons:".length)));
  const reading = new Map();
  // A list that comes in several answers is used only once it is whole.
  const arriving = new Map();
  let readingAll = null;

  async function read(bookingId) {
    try {
      const { epoch, version, codes } = await documents.read(`cartons:${bookingId}`);
      if (unread.delete(bookingId)) lists.set(bookingId, { epoch, version, codes: new Set(codes) });
    } catch {
      // The booking then has no list, which is not an empty one: it can't be received until one comes.
    }
    reading.delete(bookingId);
  }

  function load(bookingId) {
    if (unread.has(bookingId) && !reading.has(bookingId)) reading.set(bookingId, read(bookingId));
    return reading.get(bookingId);
  }

  async function readAll() {
    const ids = [...unread];
    for (let at = 0; at < ids.length; at += READS_AT_ONCE) {
      await Promise.all(ids.slice(at, at + READS_AT_ONCE).map(load));
    }
  }

  const latest = (bookingId) => arriving.get(bookingId) ?? lists.get(bookingId) ?? NO_LIST;

  return {
    load,
    loadAll: () => (readingAll ??= readAll()),
    cursorOf: latest,
    bookingIds: () => [...lists.keys(), ...unread],

    /** A booking's codes as a Set, or null if the phone doesn't have them. */
    codesOf: (booking) =>
      lists.get(booking.id)?.codes ?? (booking.expectedCount === 0 ? NO_LIST.codes : null),

    apply({ bookingId, epoch, version, reset, more, added, removed }) {
      const codes = new Set(reset ? [] : latest(bookingId).codes);
      for (const code of removed) codes.delete(code);
      for (const code of added) codes.add(code);
      arriving.delete(bookingId);
      (more ? arriving : lists).set(bookingId, { epoch, version, codes });
      if (more) return;
      unread.delete(bookingId);
      documents.writeSoon(`cartons:${bookingId}`, () => ({ epoch, version, codes: [...codes] }));
    },

    forget(bookingId) {
      for (const holder of [lists, unread, arriving]) holder.delete(bookingId);
      return documents.remove(`cartons:${bookingId}`);
    },
  };
}
