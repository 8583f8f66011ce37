export const settled = () => new Promise((resolve) => setImmediate(resolve));

/** A clock whose timers fire only when told. `step` changes the time of day and no timer. */
export function createFakeClock() {
  const timers = new Set();
  let elapsed = 0;
  let offset = Date.UTC(2027, 0, 12, 9);
  return {
    now: () => offset + elapsed,
    setTimeout(callback, ms) {
      const timer = { callback, due: elapsed + ms };
      timers.add(timer);
      return timer;
    },
    clearTimeout: (timer) => timers.delete(timer),
    step: (ms) => (offset += ms),

    async advance(ms) {
      const end = elapsed + ms;
      for (;;) {
        await settled();
        const [next] = [...timers].filter(({ due }) => due <= end).sort((a, b) => a.due - b.due);
        elapsed = next?.due ?? end;
        if (!next) return;
        timers.delete(next);
        next.callback();
      }
    },
  };
}
