const KEY_GAP_MS = 50;
// Drawing the last read's result can hold keys up, so a burst that is under way gets longer.
const STALL_MS = 250;
const SHORTEST_READ = 4;
const WHOLE_READ = /(?:\][A-Za-z]\d\S+|(?:\(00\)|00)?\d{18})$/;

function commonStart(a, b) {
  let length = 0;
  while (length < a.length && a[length] === b[length]) length += 1;
  return length;
}

/**
 * Tells a gun's read from a person's words, by its speed, in a field that both can type into. Each
 * function gives `{ text }` for the field to show, with the `read` if a gun has just finished one.
 */
export function createBurstFinder(clock, initial = "") {
  let text = initial;
  // `length` counts the quick keys, and `unpaused` all the keys since the last real pause.
  let burst = { end: 0, length: 0, unpaused: 0, at: -Infinity };
  // A phone ignores new text for a field while keys are arriving, so a taken read may still be there.
  let taken = null;

  function takeRead(fieldText, end = burst.end) {
    const { length, unpaused, at } = burst;
    burst = { ...burst, length: 0, unpaused: 0 };
    if (length < SHORTEST_READ || clock.now() - at > STALL_MS) return { text };
    const head = text.slice(0, end);
    const typed = unpaused - length < SHORTEST_READ ? unpaused : length;
    // A busy moment can break a burst in two, so an SSCC or a prefixed read is taken whole.
    const read = head.slice(-Math.max(typed, WHOLE_READ.exec(head)?.[0].length ?? 0));
    if (/\s/.test(read) || !/\d/.test(read)) return { text };
    text = head.slice(0, -read.length) + text.slice(end);
    taken = { fieldText, text };
    burst = { ...burst, at: clock.now(), underWay: true };
    return { text, read };
  }

  function change(fieldText) {
    if (taken && (fieldText === taken.fieldText || !fieldText.startsWith(taken.fieldText)))
      taken = null;
    const next = taken ? taken.text + fieldText.slice(taken.fieldText.length) : fieldText;
    const [start, added] = [commonStart(text, next), next.length - text.length];
    const ended = added === 1 && next[start] === "\n" && takeRead(fieldText, start);
    if (ended.read) return ended;

    const goesOn = clock.now() - burst.at <= (burst.underWay ? STALL_MS : KEY_GAP_MS);
    const length = added > 0 ? (goesOn ? burst.length : 0) + added : 0;
    const underWay = goesOn && (burst.underWay || length >= SHORTEST_READ);
    const unpaused = length && (clock.now() - burst.at <= STALL_MS ? burst.unpaused : 0) + added;
    burst = { end: start + added, length, unpaused, at: clock.now(), underWay };
    text = next;
    return { text };
  }

  function replace(next) {
    [text, taken, burst.length, burst.unpaused] = [next, null, 0, 0];
    return { text };
  }

  return { change, replace, enter: (fieldText) => takeRead(fieldText) };
}
