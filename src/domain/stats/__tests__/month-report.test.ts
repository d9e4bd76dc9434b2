import fc from 'fast-check';

import { PROTEINS } from '@domain/cooks/cook';
import { buildCook, createTestId, getInstantFromNow, TEST_NOW } from '@test/builders';

import { getCalendarMonth, getMonthStart } from '../calendar-month';
import { createMonthReport } from '../month-report';

const JULY = getCalendarMonth(TEST_NOW);

function buildCookLasting(minutes, fields = {}) {
  return buildCook({
    startAt: getInstantFromNow(-minutes),
    endAt: getInstantFromNow(0),
    ...fields,
  });
}

function buildCookEndingAt(instant) {
  return buildCook({ startAt: instant, endAt: instant });
}

function getCookCount(cooks, month) {
  return createMonthReport(cooks, month).totals.cookCount;
}

test('the average is rounded to the minute', () => {
  const cooks = [60, 61].map((minutes) => buildCookLasting(minutes));

  expect(createMonthReport(cooks, JULY).totals.averageMinutes).toBe(61);
});

test('a cook across the clock change lasts 13 h and counts in the month of its end', () => {
  const cooks = [
    buildCook({ startAt: '2026-10-31T22:00:00-04:00', endAt: '2026-11-01T10:00:00-05:00' }),
  ];
  const november = getCalendarMonth(new Date('2026-11-15T12:00'));

  expect(createMonthReport(cooks, november).totals.totalMinutes).toBe(13 * 60);
  expect(getCookCount(cooks, november - 1)).toBe(0);
});

test('a month starts at local midnight', () => {
  const cooks = ['2027-06-30T23:59:59.999-04:00', '2027-07-01T00:00:00-04:00'].map(
    buildCookEndingAt,
  );

  expect([getCookCount(cooks, JULY - 1), getCookCount(cooks, JULY)]).toEqual([1, 1]);
});

test('cooks without a duration count nowhere', () => {
  const cooks = [
    buildCook({ status: 'planned', proteins: ['beef'] }),
    buildCook({ status: 'in_progress', proteins: ['beef'] }),
    buildCook({ startAt: null, proteins: ['beef'] }),
    buildCook({ endAt: null, proteins: ['beef'] }),
  ];

  expect(createMonthReport(cooks, JULY)).toEqual(createMonthReport([], JULY));
});

test('proteinCounts holds the 8 most cooked, with ties in the order of PROTEINS', () => {
  const cooks = [buildCook({ proteins: [...PROTEINS] }), buildCook({ proteins: ['other'] })];

  const { proteinCounts } = createMonthReport(cooks, JULY);

  expect(proteinCounts).toEqual([
    { protein: 'other', cookCount: 2 },
    ...PROTEINS.slice(0, 7).map((protein) => ({ protein, cookCount: 1 })),
  ]);
});

test('grillTimes sums the minutes of each grill, longest first', () => {
  const [kettleId, offsetId] = [createTestId(), createTestId()];
  const cooks = [
    buildCookLasting(90, { grillId: kettleId }),
    buildCookLasting(60, { grillId: offsetId }),
    buildCookLasting(60, { grillId: offsetId }),
  ];

  expect(createMonthReport(cooks, JULY).grillTimes).toEqual([
    { grillId: offsetId, totalMinutes: 120 },
    { grillId: kettleId, totalMinutes: 90 },
  ]);
});

test('each entry of monthCounts equals the number of cooks that ended in its local month', () => {
  const dateArbitrary = fc.date({
    min: new Date('2026-12-01'),
    max: new Date('2028-02-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(fc.array(dateArbitrary, { maxLength: 30 }), (dates) => {
      const cooks = dates.map((date) => buildCookEndingAt(date.toISOString()));
      const expectedCounts = Array.from(
        { length: 12 },
        (_, index) =>
          dates.filter((date) => date.getFullYear() === 2027 && date.getMonth() === index).length,
      );

      const { monthCounts } = createMonthReport(cooks, JULY);

      expect(monthCounts.map(({ cookCount }) => cookCount)).toEqual(expectedCounts);
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('the month before January is December of the previous year', () => {
  const january = getCalendarMonth(new Date('2027-01-20T12:00'));

  expect(getMonthStart(january - 1)).toEqual(new Date('2026-12-01T00:00'));
});
