import { addWeeks } from 'date-fns/addWeeks';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { format } from 'date-fns/format';
import { isSaturday } from 'date-fns/isSaturday';
import { isTuesday } from 'date-fns/isTuesday';
import fc from 'fast-check';

import { TEST_NOW } from '@test/builders';

import { getIdeaSlots } from '../idea-schedule';
import { SEASONAL_IDEAS } from '../seasonal-ideas';

describe('three years in which the schedule is computed anew each day', () => {
  const days = eachDayOfInterval({ start: new Date(2027, 0, 1), end: new Date(2029, 11, 31) });
  const firedSlots = days.flatMap((day) =>
    getIdeaSlots(day, 1).filter(({ fireAt }) => differenceInCalendarDays(fireAt, day) === 0),
  );

  test('every Tuesday at 18:00 and every Saturday at 10:00 has an idea', () => {
    const expectedTimes = days
      .filter((day) => isTuesday(day) || isSaturday(day))
      .map((day) => `${format(day, 'yyyy-MM-dd')} ${isTuesday(day) ? '18:00' : '10:00'}`);

    expect(firedSlots.map(({ fireAt }) => format(fireAt, 'yyyy-MM-dd HH:mm'))).toEqual(
      expectedTimes,
    );
  });

  test('every idea belongs to the month in which it fires', () => {
    for (const { fireAt, idea } of firedSlots) expect(idea.months).toContain(fireAt.getMonth() + 1);
  });

  test('no idea repeats within 8 weeks', () => {
    const earlyRepeats = firedSlots.filter((slot, index) =>
      firedSlots
        .slice(0, index)
        .some(({ idea, fireAt }) => idea === slot.idea && addWeeks(fireAt, 8) >= slot.fireAt),
    );

    expect(earlyRepeats).toEqual([]);
  });

  test('every idea is used', () => {
    expect(new Set(firedSlots.map(({ idea }) => idea.id)).size).toBe(SEASONAL_IDEAS.length);
  });
});

test('a later restart keeps the idea of each remaining slot', () => {
  const slots = getIdeaSlots(TEST_NOW, 32);

  fc.assert(
    fc.property(fc.date({ min: TEST_NOW, max: slots[15].fireAt, noInvalidDate: true }), (now) => {
      expect(getIdeaSlots(now, 16)).toEqual(
        slots.filter(({ fireAt }) => fireAt > now).slice(0, 16),
      );
    }),
    { seed: 5, numRuns: 50 },
  );
});

test.each([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12])('month %i has 17 or more ideas', (month) => {
  const ideas = SEASONAL_IDEAS.filter(({ months }) => months.includes(month));

  expect(ideas.length).toBeGreaterThanOrEqual(17);
});
