const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;
const BLANK = /[\s\x00-\x1f\x7f-\x9f\u200b-\u200f\u202a-\u202e\u2060]/;

/** Makes free text storable: PostgreSQL takes neither a NUL nor half an emoji. */
export const cleanText = (text) =>
  text.replace(/\x00/g, "").replace(SURROGATES, (match) => (match.length === 2 ? match : "\ufffd"));

/** Cuts to a number of characters without splitting an emoji. */
export const cutText = (text, length) =>
  text.length <= length
    ? text
    : Array.from(text.slice(0, length * 2))
        .slice(0, length)
        .join("");

/** Like `trim`, and also drops the control and invisible characters that scanners and pastes add. */
export function trimBlank(text) {
  let start = 0;
  let end = text.length;
  while (start < end && BLANK.test(text[start])) start += 1;
  while (end > start && BLANK.test(text[end - 1])) end -= 1;
  return text.slice(start, end);
}

/** A read without its outer blanks and its symbology prefix, such as "]C1". */
export function unwrapRead(read) {
  let text = trimBlank(read);
  while (/^\][A-Za-z]\d/.test(text)) text = trimBlank(text.slice(3));
  return text;
}
