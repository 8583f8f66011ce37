const WATCHED_GAP_MS = 250;
const OTHER_GAP_MS = 2000;

function throttle(clock, gapMs, task) {
  let rest = null;
  let due = false;
  function run() {
    due = rest !== null;
    if (due) return;
    rest = clock.setTimeout(() => {
      rest = null;
      if (due) run();
    }, gapMs);
    task();
  }
  return { run, stop: () => clock.clearTimeout(rest) };
}

/**
 * Turns the server's "look now" messages into refreshes: at once after a quiet spell, and then no
 * more often than the booking on screen, or the rest of the queue, calls for.
 */
export function createLooks({ clock, isWatched, refresh }) {
  const [soon, later] = [WATCHED_GAP_MS, OTHER_GAP_MS].map((ms) => throttle(clock, ms, refresh));
  return {
    look: (bookingIds) => (!bookingIds || bookingIds.some(isWatched) ? soon : later).run(),
    stop: () => [soon, later].forEach(({ stop }) => stop()),
  };
}
