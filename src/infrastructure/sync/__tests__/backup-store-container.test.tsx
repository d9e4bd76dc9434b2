import { Directory, Paths } from 'expo-file-system';

import { createBackupStoreContainer } from '../backup-store-container';

const container = createBackupStoreContainer();

afterEach(() => {
  const directory = new Directory(Paths.document, 'backup-store');
  if (directory.exists) directory.delete();
});

test('a new install lists no file', async () => {
  expect(await container.listFiles('')).toEqual([]);
});

test('a written file reads back', async () => {
  await container.writeText('snapshot_a', 'text');

  expect(await container.readText('snapshot_a')).toBe('text');
});

test('listFiles returns the files with namePrefix', async () => {
  await container.writeText('snapshot_a', 'text');
  await container.writeText('other', 'text');

  expect(await container.listFiles('snapshot_')).toEqual([
    { name: 'snapshot_a', byteLength: 4, uploadState: 'uploaded' },
  ]);
});

test('a deleted file is not listed', async () => {
  await container.writeText('snapshot_a', 'text');

  await container.deleteFile('snapshot_a');

  expect(await container.listFiles('')).toEqual([]);
});

test('a file over 24 MB is refused as full', async () => {
  const writing = container.writeBytes('snapshot_a', new Uint8Array(24_000_001));

  await expect(writing).rejects.toMatchObject({ problem: 'full' });
  expect(await container.listFiles('')).toEqual([]);
});
