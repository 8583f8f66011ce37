const LARGEST_READABLE = 2 * 1024 * 1024;

/** A key-value store with Android's limits. Set `capacity` or `unreadable` to make it fail. */
export function createMemoryStorage(entries = []) {
  const values = new Map(entries);
  const sizeOf = (key) => Buffer.byteLength(values.get(key) ?? "");
  const storage = {
    values,
    used: [...values.keys()].reduce((sum, key) => sum + sizeOf(key), 0),
    written: 0,
    capacity: 512 * 1024 * 1024,
    unreadable: /$^/,

    async getItem(key) {
      if (storage.unreadable.test(key) || sizeOf(key) > LARGEST_READABLE)
        throw new Error("Row too big");
      return values.get(key) ?? null;
    },
    async setItem(key, value) {
      const size = Buffer.byteLength(value);
      const used = storage.used - sizeOf(key) + size;
      if (used > storage.capacity) throw new Error("Database or disk is full");
      Object.assign(storage, { used, written: storage.written + size });
      values.set(key, value);
    },
    async removeItem(key) {
      storage.used -= sizeOf(key);
      values.delete(key);
    },
    getAllKeys: async () => [...values.keys()],
  };
  return storage;
}

export function createMemoryTokenStore(value = null) {
  return { read: async () => value, write: async (next) => void (value = next) };
}
