import { createFakeKeyValueStore } from '@test/fakes/key-value-store';
import { createFakeIdGenerator } from '@test/fakes/system-fakes';

import { createChunkedKeyValueStore } from '../chunked-key-value-store';

// The odd prefix puts a surrogate pair across the end of the first chunk.
const LONG_VALUE = `a${'🔥'.repeat(300_000)}${'肉'.repeat(900_000)}`;

const openStore = (rowStore) => createChunkedKeyValueStore(rowStore, createFakeIdGenerator());

async function createRowsWithLongValue() {
  const rowStore = createFakeKeyValueStore();
  await openStore(rowStore).setItems([['key', LONG_VALUE]]);
  return rowStore;
}

async function openAndRead(rowStore) {
  const store = openStore(rowStore);
  await store.getItems(['key']);
  return store;
}

test('a long value reads back from rows that were converted to UTF-8', async () => {
  const rowStore = await createRowsWithLongValue();
  for (const [key, value] of rowStore.items) rowStore.items.set(key, Buffer.from(value).toString());

  const [value] = await openStore(rowStore).getItems(['key']);

  expect(value === LONG_VALUE).toBe(true);
});

test('no row is over 2 MB', async () => {
  const { items } = await createRowsWithLongValue();

  const byteCounts = [...items.values()].map((value) => Buffer.byteLength(value));

  expect(Math.max(...byteCounts)).toBeLessThan(2_000_000);
});

test.each([0, 1, 2, 3])('a write that stops after %d rows keeps the old value', async (count) => {
  const rowStore = await createRowsWithLongValue();
  const store = await openAndRead(rowStore);
  rowStore.remainingWriteCount = count;

  await expect(store.setItems([['key', 'b'.repeat(1_200_000)]])).rejects.toThrow();

  const [value] = await openStore(rowStore).getItems(['key']);
  expect(value === LONG_VALUE).toBe(true);
});

test.each([
  ['short', 'b', 1],
  ['long', 'b'.repeat(600_000), 3],
])('a %s value replaces the previous chunks', async (_title, value, expectedRowCount) => {
  const rowStore = await createRowsWithLongValue();

  await (await openAndRead(rowStore)).setItems([['key', value]]);

  expect(rowStore.items.size).toBe(expectedRowCount);
});

test('removing a key removes its chunks', async () => {
  const rowStore = await createRowsWithLongValue();

  await (await openAndRead(rowStore)).removeItems(['key']);

  expect(rowStore.items.size).toBe(0);
});

test('a long value that fills the disk leaves no chunk', async () => {
  const rowStore = createFakeKeyValueStore();
  rowStore.remainingWriteCount = 1;
  // A full disk still allows a removal.
  rowStore.removeItems = async (keys) => keys.forEach((key) => rowStore.items.delete(key));

  await expect(openStore(rowStore).setItems([['key', 'x'.repeat(600_000)]])).rejects.toThrow();

  expect(await rowStore.listKeys()).toEqual([]);
});

test.each([1, 2, 3, 4])(
  'the next write removes the chunks of a write that stopped after %d rows',
  async (rowCount) => {
    const rowStore = await createRowsWithLongValue();
    const items = [['key', 'b'.repeat(600_000)]];
    const store = await openAndRead(rowStore);
    rowStore.remainingWriteCount = rowCount;
    await expect(store.setItems(items)).rejects.toThrow();
    rowStore.remainingWriteCount = Infinity;

    await (await openAndRead(rowStore)).setItems(items);

    expect(rowStore.items.size).toBe(3);
  },
);

test('a write keeps the chunks of a key that starts with its key', async () => {
  const store = openStore(await createRowsWithLongValue());

  await store.setItems([['k', 'b'.repeat(600_000)]]);

  const [value] = await store.getItems(['key']);
  expect(value === LONG_VALUE).toBe(true);
});

test('a value with a missing chunk is invalid JSON', async () => {
  const rowStore = createFakeKeyValueStore();
  await openStore(rowStore).setItems([['key', JSON.stringify(['a'.repeat(1_200_000)])]]);
  const [, middleChunkKey] = rowStore.items.keys();
  rowStore.items.delete(middleChunkKey);

  const [value] = await openStore(rowStore).getItems(['key']);

  expect(() => JSON.parse(value)).toThrow();
});
