import { buildBackupRecords } from '@test/backup-files';
import { createTestApplication } from '@test/test-services';

import { exportZip, importZip } from './backup-helpers';

test('the photo files of a corrupt photo shard are exported', async () => {
  const source = await createTestApplication({ records: buildBackupRecords() });
  const target = await createTestApplication();
  const { items } = source.services.keyValueStore;
  for (const key of items.keys()) if (key.startsWith('logbook/photos/')) items.set(key, '[{');

  await importZip(target, await exportZip(source));

  expect(target.services.photoStore.files).toEqual(source.services.photoStore.files);
});
