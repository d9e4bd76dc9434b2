import fc from 'fast-check';

import {
  buildCook,
  buildEntry,
  buildOwnerPhotos,
  buildRecordSet,
  createTestId,
} from '@test/builders';

import { mergeRecords } from '../merge-records';

const EARLIER = '2027-03-01T00:00:00.000Z';
const LATER = '2027-03-02T00:00:00.000Z';
const cook = buildCook({ updatedAt: EARLIER });

function mergeCooks(local, incoming) {
  return mergeRecords(buildRecordSet({ cooks: local }), buildRecordSet({ cooks: incoming })).cooks;
}

function buildTombstone(id, updatedAt) {
  return { id, updatedAt, deleted: true };
}

test('an unknown record is added', () => {
  expect(mergeCooks([], [cook])).toEqual([cook]);
});

test('a later version replaces the local one', () => {
  const editedCook = { ...cook, title: 'Burnt ends', updatedAt: LATER };

  expect(mergeCooks([cook], [editedCook])).toEqual([editedCook]);
});

test('an earlier version does not restore a purged record', () => {
  expect(mergeCooks([buildTombstone(cook.id, LATER)], [cook])).toEqual([]);
});

test('an edit after a deletion restores the record', () => {
  const editedCook = { ...cook, updatedAt: LATER };

  expect(mergeCooks([buildTombstone(cook.id, EARLIER)], [editedCook])).toEqual([editedCook]);
});

test('an equal version is not written', () => {
  expect(mergeCooks([cook], [{ ...cook }])).toEqual([]);
});

test('a deletion wins a tie', () => {
  const deletedCook = { ...cook, deleted: true };

  expect(mergeCooks([cook], [deletedCook])).toEqual([deletedCook]);
});

test('the content of a deleted record does not replace its tombstone', () => {
  expect(mergeCooks([buildTombstone(cook.id, EARLIER)], [{ ...cook, deleted: true }])).toEqual([]);
});

test('the winning version does not depend on the order of arrival', () => {
  const versionArbitrary = fc
    .record({
      title: fc.constantFrom('Ribs', 'Wings', 'Brisket'),
      updatedAt: fc.constantFrom(EARLIER, LATER),
      deleted: fc.boolean(),
    })
    .map((fields) =>
      fields.deleted ? buildTombstone(cook.id, fields.updatedAt) : { ...cook, ...fields },
    );

  fc.assert(
    fc.property(fc.array(versionArbitrary), (versions) => {
      expect(mergeCooks([], versions)).toEqual(mergeCooks([], [...versions].reverse()));
    }),
    { seed: 1 },
  );
});

test('a photo record is added only when the merged owner lists it', () => {
  const owner = { ...cook, photoIds: [createTestId(), createTestId()] };
  const photos = buildOwnerPhotos(owner);
  const localOwner = { ...owner, photoIds: [photos[0].id], updatedAt: LATER };

  const changes = mergeRecords(
    buildRecordSet({ cooks: [localOwner] }),
    buildRecordSet({ cooks: [owner], photos }),
  );

  expect(changes.photos).toEqual([photos[0]]);
});

test('a live entry of a purged cook is not added', () => {
  const changes = mergeRecords(
    buildRecordSet({ cooks: [buildTombstone(cook.id, LATER)] }),
    buildRecordSet({ cooks: [cook], entries: [buildEntry({ cookId: cook.id })] }),
  );

  expect(changes.entries).toEqual([]);
});

test('the entries of a purged cook return with an edit that restores it', () => {
  const entries = [buildEntry({ cookId: cook.id })];

  const changes = mergeRecords(
    buildRecordSet({ cooks: [buildTombstone(cook.id, EARLIER)] }),
    buildRecordSet({ cooks: [{ ...cook, updatedAt: LATER }], entries }),
  );

  expect(changes.entries).toEqual(entries);
});
