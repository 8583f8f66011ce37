const ENTITIES = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;", "'": "&#39;" };

class Markup extends String {}

function render(value) {
  if (value instanceof Markup) return value.valueOf();
  if (Array.isArray(value)) return value.map(render).join("");
  if (value === false || value === null || value === undefined) return "";
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/** A template tag that escapes every value, except what another `html` template made. */
export const html = (parts, ...values) =>
  new Markup(String.raw({ raw: parts }, ...values.map(render)));
