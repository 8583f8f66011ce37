import { createTurns } from "../turns.js";

// At three bytes a character this stays under 256 kB; Android can't read a value over 2 MB.
const LONGEST_VALUE = 80000;
// iOS keeps every value of up to 1,024 characters in one file that it rewrites on each write.
const SHORTEST_VALUE = 1025;

export const userPrefix = (userId) => `v1:${userId}:`;

function split(text) {
  const parts = [];
  for (let start = 0; start < text.length;) {
    let end = start + LONGEST_VALUE;
    if (/[\udc00-\udfff]/.test(text[end] ?? "")) end -= 1;
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}

/**
 * One user's JSON documents in a key-value store where only a single key is written atomically. A
 * long document goes into fresh parts first, and its own key then switches to them.
 */
export async function openDocuments(storage, userId, onTrouble = () => {}) {
  const prefix = userPrefix(userId);
  const inTurn = createTurns();
  const partsOf = new Map();
  const unsaved = new Map();
  let generation = 0;
  let saving = null;
  let failing = false;
  let closed = false;

  for (const key of await storage.getAllKeys()) {
    if (!key.startsWith(prefix)) continue;
    const [name, partGeneration] = key.slice(prefix.length).split("#");
    const entry = entryOf(name);
    if (partGeneration) entry.parts.push(key);
    else entry.exists = true;
    generation = Math.max(generation, Number(partGeneration ?? 0));
  }

  function entryOf(name) {
    if (!partsOf.has(name)) partsOf.set(name, { exists: false, parts: [] });
    return partsOf.get(name);
  }

  function setFailing(value) {
    if (failing === value) return;
    failing = value;
    onTrouble();
  }

  async function readKey(key) {
    const text = await storage.getItem(key);
    if (typeof text !== "string") throw new Error("A stored value is missing.");
    return text;
  }

  async function read(name) {
    if (unsaved.has(name)) return unsaved.get(name)();
    const value = JSON.parse(await readKey(prefix + name));
    if (!value.storedInParts) return value;
    return JSON.parse((await Promise.all(value.storedInParts.map(readKey))).join(""));
  }

  async function removeParts(entry, keep = []) {
    for (const key of entry.parts.filter((part) => !keep.includes(part))) {
      await storage.removeItem(key);
    }
    entry.parts = keep;
  }

  async function store(name, value) {
    if (closed) throw new Error("The session has ended.");
    const entry = entryOf(name);
    const keys = [];
    let text = JSON.stringify(value);
    if (text.length > LONGEST_VALUE) {
      generation += 1;
      for (const part of split(text)) {
        const key = `${prefix}${name}#${generation}#${keys.length}`;
        keys.push(key);
        entry.parts.push(key);
        await storage.setItem(key, part);
      }
      text = JSON.stringify({ storedInParts: keys });
    }
    await storage.setItem(prefix + name, text.padEnd(SHORTEST_VALUE));
    entry.exists = true;
    // The document is saved; parts that linger go with its next write.
    await removeParts(entry, keys).catch(() => {});
  }

  async function saveOldest() {
    const [[name, valueOf] = []] = unsaved;
    if (!name) return;
    await store(name, valueOf());
    if (unsaved.get(name) === valueOf) unsaved.delete(name);
  }

  async function saveAll() {
    try {
      // A turn for each document, so that a scan never waits for more than one.
      do await inTurn(saveOldest);
      while (unsaved.size > 0);
      setFailing(false);
    } catch {
      setFailing(true);
    }
    saving = null;
  }

  return {
    read,
    isFailing: () => failing,

    names: (start = "") =>
      [...partsOf]
        .filter(([name, { exists }]) => name.startsWith(start) && (exists || unsaved.has(name)))
        .map(([name]) => name),

    /** Runs `work(store)` while nothing else is written. For what exists nowhere but on the phone. */
    write: (work) => inTurn(() => work(store)),

    /** Saves in the background, in order. For what the server can tell the phone again. */
    writeSoon(name, valueOf) {
      entryOf(name);
      unsaved.set(name, () => valueOf());
      saving ??= saveAll();
    },

    remove(name) {
      unsaved.delete(name);
      return inTurn(async () => {
        if (closed) return;
        const entry = entryOf(name);
        await storage.removeItem(prefix + name);
        entry.exists = false;
        await removeParts(entry);
      });
    },

    /** Resolves once the background writes have been saved or have failed. */
    saved: async () => saving,

    async close() {
      await saving;
      await inTurn(() => {
        closed = true;
      });
    },
  };
}
