// Module hooks that take one rule out of the source as it loads, to show that the simulation notices.

export const RULES = {
  "an undo of an unknown scan leaves a tombstone": {
    file: "server/receiving/undo.js",
    change: ["if (!found) {", "if (!found) { return {};"],
  },
  "a result is shown only after its scan is saved": {
    file: "sync/actions.js",
    change: ["await records.add(", "((...args) => records.add(...args).catch(() => {}))("],
  },
  "a colleague's scan takes the place of an undone one": {
    file: "server/receiving/undo.js",
    change: ["userId !== scan.userId", "false"],
  },
  "only our own server's answer counts": {
    file: "utils/api.js",
    change: ['Boolean(headers["tallybay-api"])', "true"],
  },
};

let removed;

export function initialize(name) {
  removed = RULES[name];
}

export async function load(url, context, next) {
  const loaded = await next(url, context);
  if (!url.endsWith(`/${removed.file}`)) return loaded;
  const source = String(loaded.source);
  if (!source.includes(removed.change[0]))
    throw new Error(`${removed.file} no longer holds the rule`);
  return { ...loaded, source: source.replace(...removed.change) };
}
