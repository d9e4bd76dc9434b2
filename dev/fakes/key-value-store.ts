import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';

import type { KeyValueStore } from '@domain/system/system-ports';

/** On IndexedDB, which holds 5,000 cooks. `storage=full` makes every write fail. */
export function createPreviewKeyValueStore(query: URLSearchParams): KeyValueStore {
  const store = createStore('emberlog-records', 'items');
  return {
    async getItems(itemKeys) {
      const values = await getMany<string | undefined>([...itemKeys], store);
      return values.map((value) => value ?? null);
    },
    async setItems(items) {
      if (query.get('storage') === 'full') throw new Error('The storage parameter is "full"');
      await setMany([...items], store);
    },
    removeItems: (itemKeys) => delMany([...itemKeys], store),
    listKeys: () => keys<string>(store),
  };
}
