import { buildCook, getInstantFromNow, TEST_NOW } from '@test/builders';

import { applyCookEdit } from '../cook-edit';

/** Applies `changes`, made in a form that opened with `initialCook`, to `latestCook`. */
function applyChanges(initialCook, changes, latestCook) {
  const fields = { ...initialCook, ...changes };
  return applyCookEdit(
    latestCook,
    { fields, changes, initialPhotoIds: initialCook.photoIds },
    TEST_NOW,
  );
}

test('an edit keeps the fields that another writer changed', () => {
  const cook = buildCook();
  const latestCook = { ...cook, rating: 5, title: 'Synced title' };

  expect(applyChanges(cook, { notes: 'Windy' }, latestCook)).toEqual({
    ...latestCook,
    notes: 'Windy',
  });
});

test('an edit of another field fills in no missing instant', () => {
  const cook = buildCook({ startAt: null, endAt: null });

  expect(applyChanges(cook, { notes: 'Windy' }, cook)).toMatchObject({
    startAt: null,
    endAt: null,
  });
});

test('an edit of a cook that was deleted meanwhile keeps all of its fields', () => {
  const cook = buildCook({ rating: 4 });

  expect(applyChanges(cook, { notes: 'Windy' }, undefined)).toEqual({ ...cook, notes: 'Windy' });
});

test('changing the status to planned clears startAt and endAt', () => {
  const cook = buildCook();
  const changes = { status: 'planned', plannedAt: getInstantFromNow(60) };

  expect(applyChanges(cook, changes, cook)).toMatchObject({ startAt: null, endAt: null });
});

describe('when another writer completed the cook', () => {
  const cook = buildCook({ status: 'in_progress' });
  const latestCook = { ...cook, status: 'completed', endAt: getInstantFromNow(-30) };

  test('a changed startAt keeps the completion', () => {
    const startAt = getInstantFromNow(-60);

    expect(applyChanges(cook, { startAt }, latestCook)).toEqual({ ...latestCook, startAt });
  });

  test("a startAt later than that endAt restores the form's timing", () => {
    const startAt = getInstantFromNow(-10);

    expect(applyChanges(cook, { startAt }, latestCook)).toEqual({ ...cook, startAt });
  });
});

test.each([
  ['keeps a photo that another writer added', ['b', 'a'], ['a', 'b', 'x'], ['b', 'a', 'x']],
  ['omits a photo that another writer removed', ['a', 'b', 'c'], ['b'], ['b', 'c']],
  ["prefers the user's photos at the limit", ['a', 'b', 'c'], ['a', 'b', 'x'], ['a', 'b', 'c']],
])('a photo edit %s', (_, photoIds, latestIds, expectedIds) => {
  const cook = { ...buildCook(), photoIds: ['a', 'b'] };

  expect(applyChanges(cook, { photoIds }, { ...cook, photoIds: latestIds }).photoIds).toEqual(
    expectedIds,
  );
});
