import { buildCook, createTestId, getInstantFromNow } from '@test/builders';

import { summarizeSimilarCooks } from '../similar-cooks';

const FOOD = { proteins: ['beef', 'pork'], technique: 'low_and_slow' };
const CRITERIA = { ...FOOD, id: createTestId(), recipeId: null, weightKg: null };

function buildTimedCook(minutes, fields = {}) {
  const instants = { startAt: getInstantFromNow(-minutes), endAt: getInstantFromNow(0) };
  return buildCook({ ...FOOD, ...instants, ...fields });
}

test('cooks with the same proteins in any order and the same technique give the range', () => {
  const cooks = [buildTimedCook(630), buildTimedCook(540, { proteins: ['pork', 'beef'] })];

  expect(summarizeSimilarCooks(cooks, CRITERIA)).toEqual({
    cookCount: 2,
    minMinutes: 540,
    maxMinutes: 630,
    isScaled: false,
  });
});

test.each([
  ['fewer proteins', buildTimedCook(60, { proteins: ['beef'] })],
  ['more proteins', buildTimedCook(60, { proteins: ['beef', 'pork', 'lamb'] })],
  ['another technique', buildTimedCook(60, { technique: 'direct' })],
  ['zero minutes', buildTimedCook(0)],
  ['no start', buildTimedCook(60, { startAt: null })],
  ['the status in_progress', buildCook({ ...FOOD, status: 'in_progress' })],
  ['the id of the criteria', buildTimedCook(60, { id: CRITERIA.id })],
])('a cook with %s is not similar', (_, cook) => {
  expect(summarizeSimilarCooks([cook], CRITERIA)).toBeNull();
});

test('cooks without proteins and technique are not similar to each other', () => {
  const noFood = { proteins: [], technique: null };

  expect(
    summarizeSimilarCooks([buildTimedCook(60, noFood)], { ...CRITERIA, ...noFood }),
  ).toBeNull();
});

test('cooks of the same recipe take precedence over cooks with the same food', () => {
  const recipeId = createTestId();
  const cooks = [buildTimedCook(60), buildTimedCook(90, { recipeId, technique: 'direct' })];

  expect(summarizeSimilarCooks(cooks, { ...CRITERIA, recipeId })).toMatchObject({
    cookCount: 1,
    minMinutes: 90,
  });
});

test('a recipe without a timed cook falls back to the same food', () => {
  const recipeId = createTestId();
  const cooks = [buildTimedCook(60), buildTimedCook(0, { recipeId })];

  expect(summarizeSimilarCooks(cooks, { ...CRITERIA, recipeId })).toMatchObject({ minMinutes: 60 });
});

test('only a cook that has a weight is scaled', () => {
  const cooks = [buildTimedCook(400, { weightKg: 4 }), buildTimedCook(500)];

  expect(summarizeSimilarCooks(cooks, { ...CRITERIA, weightKg: 6 })).toMatchObject({
    minMinutes: 500,
    maxMinutes: 600,
    isScaled: true,
  });
});

test('an equal weight does not count as scaled', () => {
  const cooks = [buildTimedCook(400, { weightKg: 4 })];

  expect(summarizeSimilarCooks(cooks, { ...CRITERIA, weightKg: 4 }).isScaled).toBe(false);
});
