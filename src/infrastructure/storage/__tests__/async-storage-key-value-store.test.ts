import { createAsyncStorageKeyValueStore } from '../async-storage-key-value-store';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const store = createAsyncStorageKeyValueStore();

beforeEach(async () => {
  await store.removeItems(await store.listKeys());
  await store.setItems([
    ['first', '1'],
    ['second', '2'],
  ]);
});

test('getItems returns a value or null for each key, in order', async () => {
  expect(await store.getItems(['second', 'missing', 'first'])).toEqual(['2', null, '1']);
});

test('removeItems removes only its keys', async () => {
  await store.removeItems(['first']);

  expect(await store.listKeys()).toEqual(['second']);
});
