/** A phone's time is information, never a reason to refuse: one that can't be stored becomes `now`. */
export function phoneTime(text, now) {
  const time = new Date(text);
  const year = time.getUTCFullYear();
  return (year >= 1900 && year <= 9999 ? time : now).toISOString();
}
