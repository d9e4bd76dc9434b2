import { saveCook, updateCook } from '@application/cooks/cook-operations';
import { sumCounts } from '@domain/backup/import-report';
import { buildBackupRecords, buildBackupZip, readAllVersions } from '@test/backup-files';
import { buildCook, buildGrill, createTestId, getInstantFromNow } from '@test/builders';
import { createPhotoBytes } from '@test/fakes/photo-fakes';
import { createTestApplication, createTestServices } from '@test/test-services';

import { expectSameLogbook, exportZip, importZip, SILENT_TASK } from './backup-helpers';

const records = buildBackupRecords();
const [cook] = records.cooks;

test('records, timeline entries and photo bytes round-trip', async () => {
  const source = await createTestApplication({ records });
  const target = await createTestApplication();

  await importZip(target, await exportZip(source));

  await expectSameLogbook(target.services, source.services);
});

test('a backup with only the required fields imports', async () => {
  const { recipeId, sourceCookId, weightKg, wood, rating, nextTimeNote, ...plainCook } =
    buildCook();
  const zipBytes = buildBackupZip({
    grills: [buildGrill()],
    cooks: [plainCook],
    entries: undefined,
  });
  const application = await createTestApplication();

  await importZip(application, zipBytes);

  expect(application.logbook.getState().cooks.get(plainCook.id)).toEqual(buildCook(plainCook));
});

test('an old backup imported twice duplicates and removes nothing', async () => {
  const application = await createTestApplication({ records });
  const zipBytes = await exportZip(application);
  await saveCook(application, createTestId(), () => buildCook({ title: 'Ribs' }));

  await importZip(application, zipBytes);
  await importZip(application, zipBytes);

  const { cooks } = await readAllVersions(application.services);
  expect(cooks.map(({ title }) => title).sort()).toEqual(['Ribs', 'Texas brisket']);
});

describe('a merge into a logbook with other versions', () => {
  const [older, newer, deleted] = ['Older', 'Newer', 'Deleted'].map((title) =>
    buildCook({ title }),
  );
  const updatedAt = getInstantFromNow(-5);
  const zipBytes = buildBackupZip({
    cooks: [
      { ...older, title: 'Edited in the file', updatedAt },
      newer,
      { id: deleted.id, updatedAt, deleted: true },
      buildCook({ title: 'Added' }),
    ],
  });
  const localCooks = [older, { ...newer, title: 'Edited here', updatedAt }, deleted];

  test('keeps the newer version of each record', async () => {
    const application = await createTestApplication({ records: { cooks: localCooks } });

    await importZip(application, zipBytes);

    const titles = [...application.logbook.getState().cooks.values()].map(({ title }) => title);
    expect(titles.sort()).toEqual(['Added', 'Edited here', 'Edited in the file']);
  });

  test('reports what was added, updated, deleted and skipped', async () => {
    const application = await createTestApplication({ records: { cooks: localCooks } });

    const { value } = await importZip(application, zipBytes);

    expect(value.report.cooks).toEqual({
      addedCount: 1,
      updatedCount: 1,
      deletedCount: 1,
      skippedCount: 1,
      restorableCount: 0,
    });
  });
});

test('a record that the file holds twice is added once, in its newer version', async () => {
  const newerCook = { ...cook, title: 'Newer', updatedAt: getInstantFromNow(-5) };
  const application = await createTestApplication();

  const { value } = await importZip(application, buildBackupZip({ cooks: [newerCook, cook] }));

  expect(value.report.cooks).toMatchObject({ addedCount: 1, skippedCount: 0 });
  expect(application.logbook.getState().cooks.get(cook.id).title).toBe('Newer');
});

test('an edit made while the photos are written survives', async () => {
  const application = await createTestApplication({ records: { cooks: [cook], photos: [] } });
  const newerCook = { ...cook, updatedAt: getInstantFromNow(-5) };
  application.services.photoStore.subscribeToWrites(() =>
    updateCook(application, cook.id, (latestCook) => ({ ...latestCook, title: 'Edited' })),
  );

  await importZip(application, buildBackupZip({ ...records, cooks: [newerCook] }));

  expect(application.logbook.getState().cooks.get(cook.id).title).toBe('Edited');
});

test('a photo file that this phone lost comes back', async () => {
  const application = await createTestApplication({ records });
  const [photoId] = cook.photoIds;
  await application.services.photoStore.deletePhoto(photoId);

  await importZip(application, buildBackupZip(records));

  expect(application.services.photoStore.files.get(photoId)).toEqual(createPhotoBytes(photoId));
});

test('the localUri in a file is replaced', async () => {
  const photos = records.photos.map((photo) => ({ ...photo, localUri: 'file:///old/phone/1.jpg' }));
  const application = await createTestApplication();

  await importZip(application, buildBackupZip({ ...records, photos }));

  expect((await readAllVersions(application.services)).photos).toEqual(
    expect.arrayContaining(records.photos),
  );
});

test.each([
  ['an empty logbook takes', {}, 'C'],
  ['a logbook with a grill ignores', { grills: [buildGrill()] }, 'F'],
])('%s the temperature unit of the file', async (_title, localRecords, expectedUnit) => {
  const application = await createTestApplication({ records: localRecords });

  await importZip(application, buildBackupZip({ ...records, settings: { unit: 'C' } }));

  expect(application.settings.getState().unit).toBe(expectedUnit);
});

test('an import that is cancelled while it stores photos leaves nothing', async () => {
  const application = await createTestApplication();
  const controller = new AbortController();
  application.services.photoStore.subscribeToWrites(() => controller.abort());

  await importZip(application, buildBackupZip(records), {
    ...SILENT_TASK,
    signal: controller.signal,
  });

  await expectSameLogbook(application.services, await createTestServices());
});

test('progress rises from 0 to 1', async () => {
  const fractions = [];

  await importZip(await createTestApplication(), buildBackupZip(records), {
    onProgress: (fraction) => fractions.push(fraction),
  });

  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect([fractions[0], fractions.at(-1)]).toEqual([0, 1]);
});

test('a finished import leaves no temporary files', async () => {
  const application = await createTestApplication();

  await importZip(application, buildBackupZip(records));

  expect(application.services.backupArchive.openHandles.size).toBe(0);
});

test('a second import of the same file skips every record', async () => {
  const application = await createTestApplication({ records });

  const { value } = await importZip(application, buildBackupZip(records));

  expect(sumCounts(value.report, 'skippedCount')).toBe(8);
  expect(sumCounts(value.report, 'addedCount')).toBe(0);
});
