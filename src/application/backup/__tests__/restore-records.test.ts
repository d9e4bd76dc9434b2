import { deleteCook, updateCook } from '@application/cooks/cook-operations';
import { mergeRecords } from '@domain/sync/merge-records';
import { buildBackupRecords, buildBackupZip, readAllVersions } from '@test/backup-files';
import { getInstantFromNow } from '@test/builders';
import { createPhotoBytes } from '@test/fakes/photo-fakes';
import { createTestApplication } from '@test/test-services';

import { SILENT_TASK, importZip } from './backup-helpers';

const records = buildBackupRecords();
const zipBytes = buildBackupZip(records);
const [cook] = records.cooks;

async function importAfterDeletion() {
  const application = await createTestApplication({ records });
  await deleteCook(application, cook.id);
  const { value } = await importZip(application, zipBytes);
  return { application, ...value };
}

async function restoreInto(localRecords) {
  const application = await createTestApplication({ records: localRecords });
  const { value } = await importZip(application, zipBytes);
  await value.restoreOffer.restoreRecords(SILENT_TASK);
  return readAllVersions(application.services);
}

test('a cook that was deleted later stays deleted', async () => {
  const { application } = await importAfterDeletion();

  expect(application.logbook.getState().cooks.size).toBe(0);
});

test('a cook that was deleted later is counted as restorable', async () => {
  const { report } = await importAfterDeletion();

  expect(report.cooks.restorableCount).toBe(1);
});

test('the photos of a cook that was deleted later are not stored', async () => {
  const { application } = await importAfterDeletion();

  expect([...application.services.photoStore.files.keys()]).toEqual(records.recipes[0].photoIds);
});

test('nothing is offered when no record was deleted later', async () => {
  const application = await createTestApplication({ records });
  await updateCook(application, cook.id, (latestCook) => ({ ...latestCook, title: 'Edited' }));

  expect((await importZip(application, zipBytes)).value.restoreOffer).toBeNull();
});

test('restoreRecords brings back the cook with its photos', async () => {
  const { application, restoreOffer } = await importAfterDeletion();

  await restoreOffer.restoreRecords(SILENT_TASK);

  const { cooks, photos } = await readAllVersions(application.services);
  expect(cooks).toEqual([{ ...cook, updatedAt: expect.any(String) }]);
  expect(photos).toEqual(expect.arrayContaining(records.photos));
  for (const photoId of cook.photoIds) {
    expect(application.services.photoStore.files.get(photoId)).toEqual(createPhotoBytes(photoId));
  }
});

test('restoreRecords brings back the entries of a purged cook', async () => {
  const tombstone = { id: cook.id, updatedAt: getInstantFromNow(-60 * 24 * 40), deleted: true };

  const { entries } = await restoreInto({ cooks: [tombstone] });

  expect(entries).toEqual(records.entries);
});

test('restoreRecords brings back an entry that was deleted on its own', async () => {
  const deletedEntry = { ...records.entries[0], updatedAt: getInstantFromNow(-5), deleted: true };

  const { entries } = await restoreInto({ ...records, entries: [deletedEntry] });

  expect(entries.map((entry) => entry.deleted)).toEqual([false, false]);
});

test('a restored cook wins over a tombstone from a phone whose clock is ahead', async () => {
  const tombstone = { id: cook.id, updatedAt: getInstantFromNow(60 * 48), deleted: true };
  const otherPhoneRecords = { ...records, cooks: [tombstone] };

  const restoredRecords = await restoreInto({ cooks: [tombstone] });

  expect(mergeRecords(otherPhoneRecords, restoredRecords).cooks).toMatchObject([
    { deleted: false },
  ]);
});

test('restoreRecords keeps a later edit of another record', async () => {
  const tombstone = { id: cook.id, updatedAt: getInstantFromNow(-5), deleted: true };
  const editedGrill = { ...records.grills[0], name: 'Edited', updatedAt: getInstantFromNow(-5) };

  const { grills } = await restoreInto({ cooks: [tombstone], grills: [editedGrill] });

  expect(grills).toEqual([editedGrill]);
});

test.each(['restoreRecords', 'decline'])('%s removes the temporary files', async (methodName) => {
  const { application, restoreOffer } = await importAfterDeletion();

  await restoreOffer[methodName](SILENT_TASK);

  expect(application.services.backupArchive.openHandles.size).toBe(0);
});
