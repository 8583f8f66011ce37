/** A phone's time is information, never a reason to refuse: one that can't be stored becomes `now`. */
export function phoneTime(text, now) {
  if (/^20\d\d-\d\d-\d\dT\d\d:\d\d:[0-5]\d\.\d{3}Z$/.test(text)) return text;
  const time = new Date(text);
  const year = time.getUTCFullYear();
  return (year >= 1900 && year <= 9999 ? time : now).toISOString();
}
