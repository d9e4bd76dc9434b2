import type { IdGenerator, KeyValueStore } from '@domain/system/system-ports';

/** Android cannot read a row over 2 MB, and a UTF-16 code unit takes up to 3 bytes in UTF-8. */
const MAX_CHUNK_LENGTH = 500_000;

/** Starts a value that lists the keys of its chunks. No JSON text starts with it. */
const CHUNK_LIST_PREFIX = 'chunks:';

/** Invalid anywhere in JSON. Without it, the remaining chunks could parse as a wrong value. */
const MISSING_CHUNK_MARKER = '\0';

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

function getChunkKeyPrefix(key: string): string {
  return `chunks/${key}/`;
}

/**
 * Stores a long JSON value in several rows. New chunks get new keys and are written before the list
 * that names them, so an interrupted write leaves the previous value whole. A key must be read before
 * it is removed or replaced by a short value, or its previous chunks stay in `store`.
 */
export function createChunkedKeyValueStore(
  store: KeyValueStore,
  idGenerator: IdGenerator,
): KeyValueStore {
  /** The keys that are known to have chunks, so that a write of any other needs no `listKeys`. */
  const chunkedKeys = new Set<string>();

  async function readChunks(key: string, chunkList: string): Promise<string> {
    chunkedKeys.add(key);
    const chunks = await store.getItems(chunkList.slice(CHUNK_LIST_PREFIX.length).split(','));
    return chunks.map((chunk) => chunk ?? MISSING_CHUNK_MARKER).join('');
  }

  /** Includes the chunks of interrupted writes, which no list names. */
  async function listChunkKeys(key: string): Promise<string[]> {
    const prefix = getChunkKeyPrefix(key);
    return (await store.listKeys()).filter((rowKey) => rowKey.startsWith(prefix));
  }

  async function removeChunks(keys: readonly string[]): Promise<void> {
    for (const key of keys) {
      if (!chunkedKeys.has(key)) continue;
      await store.removeItems(await listChunkKeys(key));
      chunkedKeys.delete(key);
    }
  }

  async function writeLongItem([key, value]: Item): Promise<void> {
    const previousChunkKeys = await listChunkKeys(key);
    const chunkItems = splitText(value).map((chunk): Item => [
      getChunkKeyPrefix(key) + idGenerator.createId(),
      chunk,
    ]);
    const chunkKeys = chunkItems.map(([chunkKey]) => chunkKey);
    chunkedKeys.add(key);
    try {
      await store.setItems(chunkItems);
    } catch (error) {
      // The usual cause is a full disk, so the space is released at once.
      await store.removeItems(chunkKeys);
      throw error;
    }
    await store.setItems([[key, CHUNK_LIST_PREFIX + chunkKeys.join(',')]]);
    await store.removeItems(previousChunkKeys);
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
