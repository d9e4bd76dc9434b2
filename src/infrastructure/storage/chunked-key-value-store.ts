import type { IdGenerator, KeyValueStore } from '@domain/system/system-ports';

/** Android cannot read a row over 2 MB, and a UTF-16 code unit takes up to 3 bytes in UTF-8. */
const MAX_CHUNK_LENGTH = 500_000;

/** Starts a value that lists the keys of its chunks. No JSON text starts with it. */
const CHUNK_LIST_PREFIX = 'chunks:';

type Item = [key: string, value: string];

function splitText(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair would not survive the conversion to UTF-8.
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) end -= 1;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

/**
 * Stores a long value in several rows. New chunks get new keys and are written before the list that
 * names them, so an interrupted write leaves the previous value whole. A key must be read before it
 * is replaced or removed, or its previous chunks stay in `store`.
 */
export function createChunkedKeyValueStore(
  store: KeyValueStore,
  idGenerator: IdGenerator,
): KeyValueStore {
  const chunkKeysByKey = new Map<string, string[]>();

  async function readChunks(key: string, chunkList: string): Promise<string> {
    const chunkKeys = chunkList.slice(CHUNK_LIST_PREFIX.length).split(',');
    chunkKeysByKey.set(key, chunkKeys);
    return (await store.getItems(chunkKeys)).join('');
  }

  async function removeChunks(keys: readonly string[]): Promise<void> {
    await store.removeItems(keys.flatMap((key) => chunkKeysByKey.get(key) ?? []));
    for (const key of keys) chunkKeysByKey.delete(key);
  }

  async function writeLongItem([key, value]: Item): Promise<void> {
    const chunkItems = splitText(value).map((chunk): Item => [
      `chunks/${idGenerator.createId()}`,
      chunk,
    ]);
    const chunkKeys = chunkItems.map(([chunkKey]) => chunkKey);
    try {
      await store.setItems(chunkItems);
    } catch (error) {
      // No list names the stored chunks, so nothing else would remove them.
      await store.removeItems(chunkKeys);
      throw error;
    }
    await store.setItems([[key, CHUNK_LIST_PREFIX + chunkKeys.join(',')]]);
    await removeChunks([key]);
    chunkKeysByKey.set(key, chunkKeys);
  }

  return {
    async getItems(keys) {
      const values = await store.getItems(keys);
      for (const [index, key] of keys.entries()) {
        const value = values[index];
        if (value?.startsWith(CHUNK_LIST_PREFIX)) values[index] = await readChunks(key, value);
      }
      return values;
    },

    async setItems(items) {
      const shortItems = items.filter(([, value]) => value.length <= MAX_CHUNK_LENGTH);
      const longItems = items.filter(([, value]) => value.length > MAX_CHUNK_LENGTH);
      await store.setItems(shortItems);
      await removeChunks(shortItems.map(([key]) => key));
      for (const item of longItems) await writeLongItem(item);
    },

    async removeItems(keys) {
      await store.removeItems(keys);
      await removeChunks(keys);
    },

    listKeys: () => store.listKeys(),
  };
}
