const ANDROID_MAX_ROW_LENGTH = 2_000_000;

/** In-memory storage with Android's row limit and iOS's non-atomic batches. */
export function createFakeKeyValueStore() {
  const store = {
    items: new Map(),
    unreadableKeys: new Set(),
    /** The number of items that can still be written or removed. 0 is a full disk. */
    remainingWriteCount: Infinity,
    writtenLength: 0,

    async getItems(keys) {
      return keys.map((key) => {
        const value = store.items.get(key) ?? null;
        if (store.unreadableKeys.has(key) || value?.length > ANDROID_MAX_ROW_LENGTH) {
          throw new Error(`Cannot read key ${key}`);
        }
        return value;
      });
    },

    async setItems(items) {
      for (const [key, value] of items) {
        consumeWrite(key);
        store.items.set(key, value);
        store.writtenLength += value.length;
      }
    },

    async removeItems(keys) {
      for (const key of keys) {
        consumeWrite(key);
        store.items.delete(key);
      }
    },

    listKeys: async () => [...store.items.keys()],
  };

  function consumeWrite(key) {
    if (store.remainingWriteCount <= 0) throw new Error(`Cannot write key ${key}`);
    store.remainingWriteCount -= 1;
  }

  return store;
}
