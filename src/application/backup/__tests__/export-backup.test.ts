import { unzipSync } from 'fflate';

import { deleteCook } from '@application/cooks/cook-operations';
import { MAX_ENTRIES_PER_COOK, MAX_ENTRY_TEXT_LENGTH } from '@domain/timeline/timeline-entry';
import { buildBackupRecords, readBackupData } from '@test/backup-files';
import { buildCook, buildEntry, TEST_NOW } from '@test/builders';
import { createPhotoBytes } from '@test/fakes/photo-fakes';
import { createTestApplication } from '@test/test-services';

import { exportBackup, shareBackup } from '../export-backup';
import { exportZip, SILENT_TASK, importZip } from './backup-helpers';

const records = buildBackupRecords();
const [cook] = records.cooks;

test('exportBackup names the zip after the local date', async () => {
  const application = await createTestApplication({ now: '2027-07-05T02:30:00.000Z' });

  const { value } = await exportBackup(application, SILENT_TASK);

  expect(value.file.fileName).toBe('emberlog-2027-07-04.zip');
});

test('data.json holds the version, the records and the settings', async () => {
  const data = readBackupData(await exportZip(await createTestApplication({ records })));

  expect(data).toEqual({
    schemaVersion: 1,
    exportedAt: TEST_NOW.toISOString(),
    ...records,
    photos: expect.arrayContaining(records.photos),
    settings: expect.objectContaining({ unit: 'F' }),
  });
});

test('the zip holds data.json and the listed photos only', async () => {
  const application = await createTestApplication({ records });
  await application.services.photoStore.writePhotoBytes('unlisted', createPhotoBytes('unlisted'));

  const paths = Object.keys(unzipSync(await exportZip(application)));

  expect(new Set(paths)).toEqual(
    new Set(['data.json', ...records.photos.map((photo) => photo.localUri)]),
  );
});

test('a deleted cook is exported as a tombstone', async () => {
  const application = await createTestApplication({ records });
  await deleteCook(application, cook.id);

  const data = readBackupData(await exportZip(application));

  expect(data.cooks).toMatchObject([{ id: cook.id, deleted: true }]);
});

describe.each([
  ['missing', (files) => files.delete(cook.photoIds[0])],
  ['empty', (files) => files.set(cook.photoIds[0], new Uint8Array())],
])('with a photo whose file is %s', (_state, damageFile) => {
  let application;
  let result;

  beforeEach(async () => {
    application = await createTestApplication({ records });
    damageFile(application.services.photoStore.files);
    result = await exportBackup(application, SILENT_TASK);
  });

  test('exportBackup counts the photo', () => {
    expect(result.value.missingPhotoCount).toBe(1);
  });

  test('the export imports with the other photos', async () => {
    const zipBytes = application.services.backupArchive.zipsByUri.get(result.value.file.uri);

    const { value } = await importZip(await createTestApplication(), zipBytes);

    expect(value.report.photos.addedCount).toBe(2);
  });
});

test('a timeline that two phones filled exports and imports whole', async () => {
  const entries = Array.from({ length: 2 * MAX_ENTRIES_PER_COOK }, () =>
    buildEntry({ cookId: cook.id, kind: 'note', text: 'x'.repeat(MAX_ENTRY_TEXT_LENGTH) }),
  );
  const source = await createTestApplication({ records: { ...records, entries } });
  const target = await createTestApplication();

  await importZip(target, await exportZip(source));

  expect(await target.services.logbookRepository.loadTimeline(cook.id)).toEqual(entries);
});

test('the photo files of a corrupt photo shard are exported', async () => {
  const source = await createTestApplication({ records: buildBackupRecords() });
  const target = await createTestApplication();
  const { items } = source.services.keyValueStore;
  for (const key of items.keys()) if (key.startsWith('logbook/photos/')) items.set(key, '[{');

  await importZip(target, await exportZip(source));

  expect(target.services.photoStore.files).toEqual(source.services.photoStore.files);
});

test('exportBackup fails rather than omit an unreadable shard', async () => {
  const application = await createTestApplication({ records });
  application.services.keyValueStore.unreadableKeys.add(`logbook/entries/${cook.id}`);

  expect((await exportBackup(application, SILENT_TASK)).error).toEqual({ code: 'read_failed' });
});

test('shareBackup reports a share sheet that does not open', async () => {
  const application = await createTestApplication({ records });
  application.services.fileSharer.isFailing = true;
  const { value } = await exportBackup(application, SILENT_TASK);

  expect((await shareBackup(application, value)).error).toEqual({ code: 'share_failed' });
});

test('exportBackup stops when it is cancelled', async () => {
  const application = await createTestApplication({ records });

  const result = await exportBackup(application, { ...SILENT_TASK, signal: AbortSignal.abort() });

  expect(result.error).toEqual({ code: 'cancelled' });
});

test('exportBackup removes its temporary files after a failed write', async () => {
  const application = await createTestApplication({ records });
  const { backupArchive } = application.services;
  backupArchive.overrides.addFile = () => Promise.reject(new Error('ENOSPC'));

  const result = await exportBackup(application, SILENT_TASK);

  expect(result.error).toEqual({ code: 'write_failed' });
  expect(backupArchive.openHandles.size).toBe(0);
});

test('exportBackup lets timers run while it works on a large logbook', async () => {
  const cooks = Array.from({ length: 1000 }, () => buildCook());
  const application = await createTestApplication({ records: { cooks } });
  const onTimeout = jest.fn();
  setTimeout(onTimeout, 0);

  await exportZip(application);

  expect(onTimeout).toHaveBeenCalled();
});
