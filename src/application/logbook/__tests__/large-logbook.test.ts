import fc from 'fast-check';

import { sortCooksNewestFirst } from '@domain/cooks/cook-times';
import { buildCook, createTestId, getInstantFromNow } from '@test/builders';
import { createTestApplication } from '@test/test-services';

import { applyChanges, EMPTY_RECORDS } from '../logbook-records';

test('sortedCooks equals a full sort after any writes', () => {
  const versionArbitrary = fc
    .record({
      id: fc.constantFrom(...Array.from({ length: 6 }, createTestId)),
      plannedAt: fc.nat(4).map(getInstantFromNow),
      deleted: fc.constantFrom(false, false, true),
    })
    .map((fields) => buildCook({ status: 'planned', ...fields }));
  const writesArbitrary = fc.array(fc.array(versionArbitrary, { maxLength: 2 }));

  fc.assert(
    fc.property(writesArbitrary, (writes) => {
      const records = writes.reduce(
        (previous, cooks) => applyChanges(previous, { cooks }),
        EMPTY_RECORDS,
      );
      expect(records.sortedCooks).toEqual(sortCooksNewestFirst(records.cooks.values()));
    }),
    { seed: 1 },
  );
});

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
