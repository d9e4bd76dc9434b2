import { buildCook } from '@test/builders';
import { createTestApplication } from '@test/test-services';

describe('a write during readAllRecords', () => {
  const cook = buildCook();

  /** Starts the write once the read has begun its first batch. */
  async function readDuringWrite() {
    const { logbook, services } = await createTestApplication();
    const { getItems } = services.keyValueStore;
    const events = [];
    services.keyValueStore.getItems = (keys) => {
      services.keyValueStore.getItems = getItems;
      const write = logbook.getState().writeRecords(() => ({ cooks: [cook] }));
      void write.then(() => events.push('written'));
      return getItems(keys);
    };
    const result = await logbook.getState().readAllRecords();
    events.push('read');
    return { ...result, events, logbook };
  }

  test('does not wait for the read', async () => {
    expect((await readDuringWrite()).events).toEqual(['written', 'read']);
  });

  test('is in the records and the status that the read returns', async () => {
    const { records, storageStatus, logbook } = await readDuringWrite();

    expect(records.cooks).toEqual([cook]);
    expect(storageStatus).toEqual(logbook.getState().storageStatus);
  });
});

test('readAllRecords ends while every attempt is interrupted by a write', async () => {
  const maxWriteCount = 20;
  const { logbook, services } = await createTestApplication();
  const { listKeys } = services.keyValueStore;
  let writeCount = 0;
  services.keyValueStore.listKeys = () => {
    if (writeCount < maxWriteCount) {
      writeCount += 1;
      void logbook.getState().writeRecords(() => ({ cooks: [buildCook()] }));
    }
    return listKeys();
  };

  await logbook.getState().readAllRecords();

  expect(writeCount).toBeLessThan(maxWriteCount);
});
