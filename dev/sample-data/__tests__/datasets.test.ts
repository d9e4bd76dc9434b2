import fc from 'fast-check';

import { cookSchema } from '@domain/cooks/cook';
import { getDurationMinutes, sortCooksNewestFirst } from '@domain/cooks/cook-times';
import { recordSetSchema } from '@domain/records/record-set';
import { listCooksEndedInMonth } from '@domain/stats/month-stats';

import { generateLogbook } from '../generate-logbook';
import { createSampleLogbook } from '../sample-logbook';

const NOW = new Date(2027, 6, 14, 12);

function assertForAnyDate(assertion) {
  const dates = fc.date({ min: new Date(2020, 0), max: new Date(2040, 0), noInvalidDate: true });
  fc.assert(fc.property(dates, assertion), { seed: 1, numRuns: 30 });
}

function listCooks(records, status) {
  return records.cooks
    .map((cook) => cookSchema.parse(cook))
    .filter((cook) => cook.status === status);
}

function listIds(records) {
  return Object.values(records).flatMap((list) => list.map(({ id }) => id));
}

describe.each([
  ['createSampleLogbook', (now) => createSampleLogbook(now).records],
  ['generateLogbook', (now) => generateLogbook({ cookCount: 150, seed: 1, now })],
])('%s', (_name, createRecords) => {
  test('returns the output of the schema for any date', () => {
    assertForAnyDate((now) => {
      const records = createRecords(now);
      expect(recordSetSchema.parse(records)).toEqual(records);
    });
  });

  test('dates no start, end, entry or update after now', () => {
    assertForAnyDate((now) => {
      const instants = Object.values(createRecords(now))
        .flat()
        .flatMap(({ startAt, endAt, occurredAt, updatedAt }) => [
          startAt,
          endAt,
          occurredAt,
          updatedAt,
        ]);
      expect(instants.filter((instant) => Date.parse(instant) > now.getTime())).toEqual([]);
    });
  });

  test('has one cook in progress', () => {
    expect(listCooks(createRecords(NOW), 'in_progress')).toHaveLength(1);
  });

  test('gives each record a unique id', () => {
    const ids = listIds(createRecords(NOW));
    expect(new Set(ids).size).toBe(ids.length);
  });

  test('resolves every reference', () => {
    const { grills, cooks, recipes, photos, entries } = createRecords(NOW);
    const owners = [...cooks, ...recipes];
    const listUnresolvedIds = (ids, targets) =>
      ids.filter((id) => id !== null && !targets.some((target) => target.id === id));

    expect([
      ...listUnresolvedIds(
        cooks.map((cook) => cook.grillId),
        grills,
      ),
      ...listUnresolvedIds(
        cooks.map((cook) => cook.recipeId),
        recipes,
      ),
      ...listUnresolvedIds(
        cooks.map((cook) => cook.sourceCookId),
        cooks,
      ),
      ...listUnresolvedIds(
        entries.map((entry) => entry.cookId),
        cooks,
      ),
      ...listUnresolvedIds(
        owners.flatMap((owner) => owner.photoIds),
        photos,
      ),
      ...listUnresolvedIds(
        photos.map((photo) => photo.ownerId),
        owners,
      ),
    ]).toEqual([]);
  });
});

describe('the sample logbook', () => {
  const { records, pictureNames } = createSampleLogbook(NOW);
  const completedCooks = listCooks(records, 'completed');
  const [inProgressCook] = listCooks(records, 'in_progress');

  test('has two planned cooks', () => {
    expect(listCooks(records, 'planned')).toMatchObject([
      { title: 'Lamb kofta', plannedAt: new Date(2027, 6, 15, 18, 30).toISOString() },
      { title: 'Beer-can chicken', plannedAt: new Date(2027, 6, 17, 13).toISOString() },
    ]);
  });

  test('has the brisket as its newest completed cook', () => {
    expect(sortCooksNewestFirst(completedCooks)[0].title).toBe('Texas brisket');
  });

  test('has three completed cooks of the recipe in progress', () => {
    const similarCooks = completedCooks.filter((cook) => cook.recipeId === inProgressCook.recipeId);
    expect(similarCooks.map(getDurationMinutes)).toEqual([585, 630, 540]);
  });

  test('has a next-time note on the source of the cook in progress', () => {
    const sourceCook = completedCooks.find((cook) => cook.id === inProgressCook.sourceCookId);
    expect(sourceCook.nextTimeNote).toEqual(expect.any(String));
  });

  test('has three completed cooks by the fourth day of a month', () => {
    const now = new Date(2027, 2, 4, 8);
    expect(
      listCooksEndedInMonth(listCooks(createSampleLogbook(now).records, 'completed'), now),
    ).toHaveLength(3);
  });

  test('has a picture for every photo', () => {
    expect([...pictureNames.keys()]).toEqual(records.photos.map(({ id }) => id));
  });

  test('has the same ids on any date', () => {
    assertForAnyDate((now) => {
      expect(listIds(createSampleLogbook(now).records)).toEqual(listIds(records));
    });
  });
});

describe('a generated logbook', () => {
  const options = { cookCount: 100, seed: 1, now: NOW };

  test('is the same for the same seed', () => {
    expect(generateLogbook(options)).toEqual(generateLogbook(options));
  });

  test('differs for another seed', () => {
    expect(generateLogbook({ ...options, seed: 2 })).not.toEqual(generateLogbook(options));
  });

  test('scales its recipes and entries with cookCount', () => {
    const counts = Object.entries(generateLogbook(options)).map(([name, list]) => [
      name,
      list.length,
    ]);
    expect(Object.fromEntries(counts)).toEqual({
      grills: 6,
      cooks: 100,
      recipes: 4,
      photos: 0,
      entries: 400,
    });
  });
});
