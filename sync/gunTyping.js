const QUIET_MS = 250;
// No read starts with this much of the ones before it, so a failed clear can always be recognised.
const CLEAR_FROM = 200;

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
