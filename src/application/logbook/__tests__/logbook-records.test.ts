import fc from 'fast-check';

import { sortCooksNewestFirst } from '@domain/cooks/cook-times';
import { buildCook, createTestId, getInstantFromNow } from '@test/builders';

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
