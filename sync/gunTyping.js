const QUIET_MS = 250;
// No read starts with this much of the ones before it, so a failed clear can always be recognised.
const CLEAR_FROM = 200;

const BURST_GAP_MS = 50;
const SHORTEST_BURST = 5;

/**
 * Cuts what a gun types into a field into reads. Clearing the field fails silently when more keys
 * are on their way, so the text that has been taken is remembered instead.
 */
export function createGunTyping({ clock, onRead, clear }) {
  let text = "";
  let taken = "";
  let timer = null;

  function submit(fieldText = text) {
    clock.clearTimeout(timer);
    const read = fieldText.startsWith(taken) ? fieldText.slice(taken.length) : fieldText;
    text = taken = fieldText;
    if (taken.length >= CLEAR_FROM) clear();
    for (const each of read.split(/[\r\n\t]/)) if (each.trim()) onRead(each);
  }

  function change(fieldText) {
    if (fieldText.length <= taken.length || !fieldText.startsWith(taken)) taken = "";
    text = fieldText;
    // Some guns send no Enter. Two waits, so that keys held up behind a busy moment get in between.
    clock.clearTimeout(timer);
    timer = clock.setTimeout(() => (timer = clock.setTimeout(() => submit(), QUIET_MS)), QUIET_MS);
  }

  return { change, submit, stop: () => clock.clearTimeout(timer) };
}

/** Tells a gun's read from a person's words in a field that both can type into, by its speed. */
export function createBurstFinder(clock) {
  let length = 0;
  let start = 0;
  let keys = 0;
  let lastKeyAt = -Infinity;
  const isQuick = () => clock.now() - lastKeyAt <= BURST_GAP_MS;

  return {
    change(text) {
      if (!isQuick() || text.length !== length + 1) [start, keys] = [text.length - 1, 0];
      if (text.length !== length + 1) start = text.length;
      else keys += 1;
      [length, lastKeyAt] = [text.length, clock.now()];
    },

    /** At Enter: `{ read, rest }` if the text ends in a gun's read, or else null. */
    split(text) {
      if (keys < SHORTEST_BURST || clock.now() - lastKeyAt > 4 * BURST_GAP_MS) return null;
      // A busy moment can break a burst in two, so a whole SSCC is taken wherever the burst began.
      const [read] = /(?:\][A-Za-z]\d)?(?:\(00\)|00)?\d{18}$/.exec(text) ?? [text.slice(start)];
      return /\d/.test(read) ? { read, rest: text.slice(0, -read.length) } : null;
    },
  };
}
