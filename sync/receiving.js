import { createActions } from "./actions.js";
import { createListings } from "./listings.js";
import { rowOf } from "./queueRows.js";
import { createView, keepIfSame } from "./view.js";

/** One booking, as a screen sees it and acts on it. */
export function createReceiving(parts, bookingId, refresh) {
  const { queue, lists, tallies, views, inTurn, bookingOf } = parts;
  let known = bookingOf(bookingId);
  let loaded = null;
  let failed = false;
  let checking = true;

  function currentBooking() {
    known = queue.bookings.get(bookingId) ?? { ...known, status: "gone" };
    return known;
  }

  function phaseOf(booking) {
    if (!loaded) return failed ? "unreadable" : "loading";
    return lists.codesOf(booking) ? "ready" : "noList";
  }

  // The state is a new object after every change, and its parts stay the same while they are equal.
  const state = createView((previous) => {
    const booking = currentBooking();
    const knowsCrew = loaded?.tally.crewVersion() >= booking.scanVersion;
    return {
      phase: phaseOf(booking),
      booking: keepIfSame(previous?.booking, rowOf(parts, booking)),
      counts: loaded && keepIfSame(previous?.counts, loaded.tally.counts()),
      crewAsOf: knowsCrew ? queue.refreshedAt() : null,
      checking,
      expected: lists.codesOf(booking),
      listings: loaded?.listings,
    };
  });

  async function load() {
    try {
      const tally = await tallies.load(bookingId);
      if (isLoaded()) return loaded;
      const actions = createActions(parts, currentBooking, tally);
      loaded = {
        tally,
        actions,
        listings: createListings(parts, currentBooking, tally, actions.canUndo),
      };
      return loaded;
    } finally {
      failed = !loaded;
      parts.onChange();
    }
  }

  const isLoaded = () => loaded && loaded.tally === tallies.get(bookingId);
  const act = (work) => inTurn(async () => work(isLoaded() ? loaded : await load()));
  const scan = (work) => act(work).catch(() => ({ kind: "notSaved" }));

  async function retry() {
    await Promise.all([inTurn(load).catch(() => {}), refresh()]);
    checking = false;
    state.invalidate();
  }

  /** Counts an over on its own booking first, so that a crash half way can't lose the carton. */
  async function move({ tally, actions, listings }, id) {
    const { code, rawValue = code, source = "manual" } = tally.scanOf(id);
    const home = listings.homeOf(code);
    if (!home || !actions.canUndo(id)) return { kind: "closed", code };
    const there = createActions(parts, () => home, await tallies.load(home.id));
    const result = await there.count({ code, rawValue, source });
    if (!result.id) return result;
    await actions.undo(id);
    return { kind: "moved", code, otherBookingRef: home.reference, counted: result };
  }

  return {
    state,
    retry,
    /** The one way in for the camera, a gun and the keypad. Resolves once the scan is saved. */
    read: (rawValue, source) => scan(({ actions }) => actions.read(rawValue, source)),
    countAsOver: (doubtful) => scan(({ actions }) => actions.count(doubtful)),
    move: (id) => scan((booking) => move(booking, id)),
    undo: (id) => act(({ actions }) => actions.undo(id)),
    close: (note) => act(({ actions }) => actions.close(note)),
    acknowledge: (ids) => act(({ actions }) => actions.acknowledge(ids)),

    /** Loads the booking and keeps it up to date, until the function that it gives is called. */
    hold() {
      const unwatch = tallies.watch(bookingId);
      views.add(state);
      retry();
      return () => {
        views.delete(state);
        // Actions that are still in line need the tally.
        inTurn(unwatch);
      };
    },
  };
}
