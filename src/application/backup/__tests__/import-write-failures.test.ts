import { buildBackupRecords, buildBackupZip } from '@test/backup-files';
import { buildCook, createTestId } from '@test/builders';
import { createTestApplication, createTestServices, launchApplication } from '@test/test-services';

import { expectSameLogbook, importZip } from './backup-helpers';

const records = buildBackupRecords();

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
