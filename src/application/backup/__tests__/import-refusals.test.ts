import { strFromU8, strToU8, zipSync } from 'fflate';

import { BACKUP_LIMITS } from '@domain/backup/backup-limits';
import { buildBackupFiles, buildBackupRecords, buildBackupZip } from '@test/backup-files';
import { buildCook, buildGrill } from '@test/builders';
import { createTestApplication } from '@test/test-services';

import { importZip } from './backup-helpers';

const records = { ...buildBackupRecords(), settings: { unit: 'C' } };
const files = buildBackupFiles(records);
const json = strFromU8(files['data.json']);
const [cook] = records.cooks;
const [photo] = records.photos;
const { [photo.localUri]: _photoBytes, ...filesWithoutPhoto } = files;

const replaceData = (data) => buildBackupZip({ ...records, ...data });
const replaceFile = (path, bytes) => zipSync({ ...files, [path]: bytes });

async function expectRefusal(application, zipBytes, expectedProblem) {
  const { keyValueStore, photoStore, backupArchive } = application.services;
  const earlierState = [new Map(keyValueStore.items), new Map(photoStore.files)];

  const result = await importZip(application, zipBytes);

  expect(result.error).toMatchObject(expectedProblem);
  expect([keyValueStore.items, photoStore.files]).toEqual(earlierState);
  expect(backupArchive.openHandles.size).toBe(0);
}

test.each([
  ['a file that is not a zip', files['data.json'], { code: 'not_zip' }],
  ['a truncated zip', zipSync(files).slice(0, 500), { code: 'not_zip' }],
  ['a zip without data.json', zipSync({ 'a.txt': strToU8('a') }), { code: 'data_missing' }],
  ['two backups', replaceFile('old/data.json', files['data.json']), { code: 'several_backups' }],
  ['a path with ..', replaceFile('../a.txt', strToU8('a')), { code: 'unsafe_path' }],
  ['an absolute path', replaceFile('C:\\a.txt', strToU8('a')), { code: 'unsafe_path' }],
  [
    'a truncated data.json',
    replaceFile('data.json', files['data.json'].slice(0, 900)),
    { code: 'data_unreadable' },
  ],
  [
    'a data.json in Latin-1',
    replaceFile('data.json', Buffer.from(json.replace('🔥', ''), 'latin1')),
    { code: 'data_unreadable' },
  ],
  ['a newer version', replaceData({ schemaVersion: 2, cooks: {} }), { code: 'newer_version' }],
  ['no version', replaceData({ schemaVersion: undefined }), { code: 'unknown_version' }],
  ['an unknown unit', replaceData({ settings: { unit: 'K' } }), { code: 'invalid_settings' }],
  ['no cooks', replaceData({ cooks: undefined }), { code: 'list_missing', recordType: 'cooks' }],
  [
    'a cook that ends before it starts',
    replaceData({ cooks: [buildCook(), { ...cook, title: 'Ribs', endAt: cook.createdAt }] }),
    { code: 'invalid_record', recordType: 'cooks', index: 1, name: 'Ribs', field: 'endAt' },
  ],
  [
    'a grill without a name',
    replaceData({ grills: [{ ...buildGrill(), name: '' }] }),
    { code: 'invalid_record', recordType: 'grills', name: null, field: 'name' },
  ],
  [
    'a record that is not an object',
    replaceData({ recipes: [null] }),
    { code: 'invalid_record', recordType: 'recipes', name: null, field: null },
  ],
  [
    'an entry with a temperature out of range',
    replaceData({ entries: [{ ...records.entries[0], meatTempC: 900 }] }),
    { code: 'invalid_record', recordType: 'entries', name: 'Texas brisket', field: 'meatTempC' },
  ],
  [
    'a photo whose id is a file name',
    replaceData({ photos: [{ ...photo, id: 'IMG_0001' }] }),
    { code: 'invalid_record', recordType: 'photos', field: 'id' },
  ],
  [
    'a photo record without its file',
    zipSync(filesWithoutPhoto),
    { code: 'photo_missing', ownerName: 'Texas brisket', path: photo.localUri },
  ],
  ['an empty photo file', replaceFile(photo.localUri, new Uint8Array()), { code: 'photo_missing' }],
  [
    'too many grills',
    replaceData({ grills: Array(BACKUP_LIMITS.grills + 1).fill(buildGrill()) }),
    { code: 'limit_exceeded', limitName: 'grills' },
  ],
])('importBackup refuses %s and changes nothing', async (_title, zipBytes, expectedProblem) => {
  await expectRefusal(await createTestApplication(), zipBytes, expectedProblem);
});

const dataFile = { path: 'data.json', byteCount: 100, isEncrypted: false };
const otherFile = { ...dataFile, path: 'other' };

test.each([
  [{ limitName: 'dataByteCount' }, [{ ...dataFile, byteCount: BACKUP_LIMITS.dataByteCount + 1 }]],
  [
    { limitName: 'totalByteCount' },
    [dataFile, { ...otherFile, byteCount: BACKUP_LIMITS.totalByteCount }],
  ],
  [{ limitName: 'fileCount' }, [dataFile, ...Array(BACKUP_LIMITS.fileCount).fill(otherFile)]],
  [{ code: 'encrypted' }, [{ ...dataFile, isEncrypted: true }]],
])('importBackup refuses with %j before it extracts', async (expectedProblem, listedFiles) => {
  const application = await createTestApplication();
  const extractPaths = jest.fn();
  application.services.backupArchive.overrides = {
    listFiles: async () => listedFiles,
    extractPaths,
  };

  await expectRefusal(application, zipSync(files), expectedProblem);

  expect(extractPaths).not.toHaveBeenCalled();
});

test('importBackup refuses a photo past the size limit', async () => {
  const photoBytes = new Uint8Array(BACKUP_LIMITS.photoByteCount + 1);
  const zipBytes = zipSync({ ...files, [photo.localUri]: photoBytes }, { level: 0 });

  await expectRefusal(await createTestApplication(), zipBytes, { limitName: 'photoByteCount' });
});

test('importBackup refuses a zip whose extraction fails', async () => {
  const application = await createTestApplication();
  application.services.backupArchive.overrides.extractPaths = () =>
    Promise.reject(new Error('CRC'));

  await expectRefusal(application, zipSync(files), { code: 'damaged_zip' });
});

test('importBackup tells how much space is missing', async () => {
  const application = await createTestApplication();
  const zipBytes = zipSync(files);
  application.services.backupArchive.availableByteCount = zipBytes.length - 100;

  await expectRefusal(application, zipBytes, { code: 'no_space', missingByteCount: 100 });
});
