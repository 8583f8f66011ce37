import { createTurns } from "../turns.js";

const SCANS_PER_PAGE = 100;

const emptyEnd = () => ({ epoch: 0, version: 0, number: 0, scans: [] });

/**
 * What the server has said about each booking's scans, kept as pages that are only appended to. Of
 * a booking that nobody is looking at, just the last page is in memory.
 */
export function createCrewLogs(documents) {
  const inTurn = createTurns();
  const ends = new Map();

  const pageName = (bookingId, number) => `crew:${bookingId}:${number}`;
  const pageNames = (bookingId) =>
    documents.names(pageName(bookingId, "")).map((_, number) => pageName(bookingId, number));

  /** The pages, or none if one can't be read: the log then starts over with the next download. */
  async function readPages(bookingId, names) {
    const pages = await Promise.all(names.map(documents.read)).catch(() => []);
    ends.set(bookingId, pages[pages.length - 1] ?? emptyEnd());
    return pages;
  }

  async function clear(bookingId) {
    ends.set(bookingId, emptyEnd());
    // Last page first, so that what a crash leaves is the start of a log.
    const numberOf = (name) => Number(name.split(":")[2]);
    const names = documents
      .names(pageName(bookingId, ""))
      .sort((a, b) => numberOf(b) - numberOf(a));
    for (const name of names) await documents.remove(name);
  }

  async function endOf(bookingId) {
    if (!ends.has(bookingId)) await readPages(bookingId, pageNames(bookingId).slice(-1));
    return ends.get(bookingId);
  }

  function extend({ bookingId, epoch, version, scans }) {
    const { number: first, scans: kept } = ends.get(bookingId);
    const all = [...kept, ...scans];
    for (let at = 0; at === 0 || at < all.length; at += SCANS_PER_PAGE) {
      const slice = all.slice(at, at + SCANS_PER_PAGE);
      const page = {
        epoch,
        version: at + SCANS_PER_PAGE < all.length ? slice[slice.length - 1].version : version,
        number: first + at / SCANS_PER_PAGE,
        scans: slice,
      };
      documents.writeSoon(pageName(bookingId, page.number), () => page);
      ends.set(bookingId, page);
    }
  }

  return {
    cursorOf: (bookingId) => ends.get(bookingId) ?? inTurn(() => endOf(bookingId)),
    bookingIds: () => documents.names("crew:").map((name) => name.split(":")[1]),
    forget: (bookingId) => inTurn(() => clear(bookingId)),

    /** Hands the whole log to `use`, with nothing appended in between. */
    replay: (bookingId, use) =>
      inTurn(async () => {
        const pages = await readPages(bookingId, pageNames(bookingId));
        const { version } = ends.get(bookingId);
        return use({ fromStart: true, version, scans: pages.flatMap((page) => page.scans) });
      }),

    /** Adds the answer to a request made at version `after`, and hands what it added to `use`. */
    append: (feed, after, use) =>
      inTurn(async () => {
        const fromStart = feed.reset || after === 0;
        if (fromStart) await clear(feed.bookingId);
        else if (ends.get(feed.bookingId).version !== after) return;
        extend(feed);
        use({ fromStart, version: feed.version, scans: feed.scans });
      }),
  };
}
