const WATCHED_GAP_MS = 250;
const OTHER_GAP_MS = 2000;

/**
 * Turns the server's "look now" messages into refreshes: at once after a quiet spell, and then no
 * more often than the booking on screen, or the rest of the queue, calls for.
 */
export function createLookHandler({ clock, isWatched, refresh }) {
  const throttle = (gapMs) => {
    let [resting, due] = [false, false];
    return function look() {
      due = resting;
      if (resting) return;
      resting = true;
      refresh();
      clock.setTimeout(() => {
        resting = false;
        if (due) look();
      }, gapMs);
    };
  };
  const [lookSoon, lookLater] = [throttle(WATCHED_GAP_MS), throttle(OTHER_GAP_MS)];
  return (bookingIds) => (!bookingIds || bookingIds.some(isWatched) ? lookSoon() : lookLater());
}
