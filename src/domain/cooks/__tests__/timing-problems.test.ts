import { getInstantFromNow, TEST_NOW } from '@test/builders';

import { EMPTY_COOK_TEMPLATE } from '../cook-setup';
import { listTimingProblems } from '../timing-problems';

const [EARLIER, PAST, NOW, FUTURE] = [-120, -60, 0, 60].map(getInstantFromNow);

function listProblemCodes(fields, initialFields = {}) {
  const timing = { ...EMPTY_COOK_TEMPLATE, ...fields };
  const initialTiming = { ...EMPTY_COOK_TEMPLATE, ...initialFields };
  return listTimingProblems(timing, initialTiming, TEST_NOW).map(({ code }) => code);
}

test.each([
  ['planned_time_missing', { status: 'planned' }],
  ['start_in_future', { status: 'in_progress', startAt: FUTURE }],
  ['start_in_future', { status: 'completed', startAt: FUTURE }],
  ['end_in_future', { status: 'completed', startAt: PAST, endAt: FUTURE }],
  ['end_before_start', { status: 'completed', startAt: PAST, endAt: EARLIER }],
])('reports %s for %j', (expectedCode, fields) => {
  expect(listProblemCodes(fields)).toEqual([expectedCode]);
});

test.each([
  ['a planned time in the past', { status: 'planned', plannedAt: PAST }],
  ['an end equal to the start', { status: 'completed', startAt: NOW, endAt: NOW }],
  ['an end that in_progress hides', { status: 'in_progress', startAt: PAST, endAt: EARLIER }],
  ['a start that planned hides', { status: 'planned', plannedAt: FUTURE, startAt: FUTURE }],
])('accepts %s', (_, fields) => {
  expect(listProblemCodes(fields)).toEqual([]);
});

test('accepts a future start that is already stored', () => {
  const fields = { status: 'in_progress', startAt: FUTURE };

  expect(listProblemCodes(fields, fields)).toEqual([]);
});

test('refuses to start a planned cook whose stored startAt is in the future', () => {
  const initialFields = { status: 'planned', plannedAt: FUTURE, startAt: FUTURE };

  expect(listProblemCodes({ ...initialFields, status: 'in_progress' }, initialFields)).toEqual([
    'start_in_future',
  ]);
});
