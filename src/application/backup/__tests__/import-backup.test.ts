import { strFromU8, strToU8, zipSync } from 'fflate';

import { saveCook, updateCook } from '@application/cooks/cook-operations';
import { sumCounts } from '@domain/backup/import-report';
import {
  buildBackupFiles,
  buildBackupRecords,
  buildBackupZip,
  readAllVersions,
} from '@test/backup-files';
import { buildCook, buildGrill, createTestId, getInstantFromNow } from '@test/builders';
import { createPhotoBytes } from '@test/fakes/photo-fakes';
import { createTestApplication, createTestServices, launchApplication } from '@test/test-services';

import { exportZip, importZip, SILENT_TASK } from './backup-helpers';

const records = buildBackupRecords();
const [cook] = records.cooks;

async function expectSameLogbook(services, expectedServices) {
  expect(await readAllVersions(services)).toEqual(await readAllVersions(expectedServices));
  expect(services.photoStore.files).toEqual(expectedServices.photoStore.files);
}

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

describe('a zip that was packed again', () => {
  const files = buildBackupFiles(records);
  const json = strFromU8(files['data.json']);
  const mapPaths = (mapPath) =>
    Object.fromEntries(Object.entries(files).map(([path, bytes]) => [mapPath(path), bytes]));

  test.each([
    [
      'by macOS',
      {
        ...mapPaths((path) => `backup/${path}`),
        'backup/': new Uint8Array(),
        'backup/.DS_Store': strToU8('Bud1'),
        '__MACOSX/backup/._data.json': strToU8('metadata'),
      },
    ],
    ['with backslashes', mapPaths((path) => `My backup (1)/${path}`.replaceAll('/', '\\'))],
    ['two directories deep', mapPaths((path) => `Downloads/Grillbücher/${path}`)],
    ['with paths that start with ./', mapPaths((path) => `./${path}`)],
    ['in upper case', mapPaths((path) => path.toUpperCase())],
    ['with a byte order mark', { ...files, 'data.json': strToU8(`\uFEFF${json}`) }],
    ['with CRLF line ends', { ...files, 'data.json': strToU8(json.replaceAll('\n', '\r\n')) }],
  ])('imports %s', async (_title, repackedFiles) => {
    const application = await createTestApplication();

    await importZip(application, zipSync(repackedFiles));

    await expectSameLogbook(application.services, await createTestServices({ records }));
  });
});

describe.each(['keyValueStore', 'photoStore'])('a failure at each write to %s', (storeName) => {
  const earlierCook = buildCook({ title: 'Earlier', photoIds: [createTestId()] });
  const zipBytes = buildBackupZip({ ...records, settings: { unit: 'C' } });

  /** Yields an application whose import failed after 0, 1, 2… writes, until one succeeds. */
  async function* generateFailedImports(localRecords) {
    for (let writeCount = 0; ; writeCount += 1) {
      const application = await createTestApplication({ records: localRecords });
      application.services[storeName].remainingWriteCount = writeCount;
      const result = await importZip(application, zipBytes);
      application.services[storeName].remainingWriteCount = Infinity;
      if (result.ok) return expect(writeCount).toBeGreaterThanOrEqual(3);
      expect(result.error).toEqual({ code: 'write_failed' });
      yield application;
    }
  }

  test('leaves a logbook that opens with every earlier record', async () => {
    for await (const { services } of generateFailedImports({ cooks: [earlierCook] })) {
      const { logbook } = await launchApplication(services);

      expect(logbook.getState().cooks.get(earlierCook.id)).toEqual(earlierCook);
      expect(services.photoStore.files.has(earlierCook.photoIds[0])).toBe(true);
    }
  });

  test('is completed by a second import after a relaunch', async () => {
    for await (const { services } of generateFailedImports({})) {
      const application = await launchApplication(services);

      await importZip(application, zipBytes);

      await expectSameLogbook(services, await createTestServices({ records }));
      expect(application.settings.getState().unit).toBe('C');
    }
  });

  test('is completed by a second import without a relaunch', async () => {
    for await (const application of generateFailedImports({})) {
      await importZip(application, zipBytes);

      const { grills, cooks, recipes } = application.logbook.getState();
      expect([grills.size, cooks.size, recipes.size]).toEqual([1, 1, 1]);
    }
  });
});

test('a second import of the same file skips every record', async () => {
  const application = await createTestApplication({ records });

  const { value } = await importZip(application, buildBackupZip(records));

  expect(sumCounts(value.report, 'skippedCount')).toBe(8);
  expect(sumCounts(value.report, 'addedCount')).toBe(0);
});
