import { createFakeKeyValueStore } from '@test/fakes/key-value-store';
import { createFakeIdGenerator } from '@test/fakes/system-fakes';

import { createChunkedKeyValueStore } from '../chunked-key-value-store';

test('a long value that fills the disk leaves no chunk', async () => {
  const rowStore = createFakeKeyValueStore();
  rowStore.remainingWriteCount = 1;
  // A full disk still allows a removal.
  rowStore.removeItems = async (keys) => keys.forEach((key) => rowStore.items.delete(key));
  const store = createChunkedKeyValueStore(rowStore, createFakeIdGenerator());

  await expect(store.setItems([['key', 'x'.repeat(600_000)]])).rejects.toThrow();

  expect(await rowStore.listKeys()).toEqual([]);
});
