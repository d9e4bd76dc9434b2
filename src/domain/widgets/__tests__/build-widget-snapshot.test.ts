import fc from 'fast-check';

import { buildCook, getInstantFromNow, TEST_NOW } from '@test/builders';
import { getContentAt } from '@test/fakes/widget-publisher';
import { buildTestSnapshot } from '@test/widget-fixtures';

import { MAX_PLANNED_ENTRIES } from '../build-widget-snapshot';

const buildPlannedCook = (minutes, fields) =>
  buildCook({ status: 'planned', plannedAt: getInstantFromNow(minutes), ...fields });

const getNowCooking = (cooks, options) => buildTestSnapshot(cooks, options).nowCooking[0].content;

describe('now cooking', () => {
  test('a cook in progress has its title, timer start, target and link', () => {
    const cook = buildCook({ status: 'in_progress', targetTempC: 95 });

    expect(getNowCooking([cook, buildPlannedCook(60)])).toMatchObject({
      state: 'cooking',
      title: 'Texas brisket',
      timerStartTime: Date.parse(cook.startAt),
      detail: 'Target 95 °C',
      url: `emberlog://cooks/${cook.id}`,
    });
  });

  test('the meat reading precedes the target, also at 0 °C', () => {
    const cook = buildCook({ status: 'in_progress', targetTempC: 95 });

    expect(getNowCooking([cook], { meatTempC: 0 }).detail).toBe('Meat 0 °C · Target 95 °C');
  });

  test('a cook without a target or reading has no temperatures', () => {
    const content = getNowCooking([buildCook({ status: 'in_progress' })]);

    expect(content).toMatchObject({ temperatures: [], detail: '' });
  });

  test('an imported cook without startAt counts from createdAt', () => {
    const cook = buildCook({ status: 'in_progress', startAt: null });

    expect(getNowCooking([cook]).timerStartTime).toBe(Date.parse(cook.createdAt));
  });

  test('without a cook in progress, the nearest future planned cook is shown', () => {
    const nearestCook = buildPlannedCook(60, { title: 'Ribs' });

    expect(
      getNowCooking([buildPlannedCook(-60), buildPlannedCook(600), nearestCook]),
    ).toMatchObject({
      state: 'planned',
      title: 'Ribs',
      day: 'Wed, Jul 14',
      detail: 'Wed, Jul 14, 13:00',
      grillName: 'Backyard kettle',
      url: `emberlog://cooks/${nearestCook.id}`,
    });
  });

  test('a planned cook whose grill was deleted has an empty grillName', () => {
    expect(getNowCooking([buildPlannedCook(60)], { grills: [] }).grillName).toBe('');
  });

  test('without an open cook, the message links to the cook form', () => {
    expect(getNowCooking([buildCook()])).toMatchObject({
      title: 'No cook planned',
      url: 'emberlog://cooks/new',
    });
  });

  test('cooks with equal plannedAt share one entry', () => {
    const { nowCooking } = buildTestSnapshot([buildPlannedCook(60), buildPlannedCook(60)]);

    expect(nowCooking.map(({ content }) => content.state)).toEqual(['planned', 'message']);
  });

  test('past MAX_PLANNED_ENTRIES, the last entry does not claim that no cook is planned', () => {
    const cooks = Array.from({ length: 40 }, (_, index) => buildPlannedCook(60 + index));

    const { nowCooking } = buildTestSnapshot(cooks);

    expect(nowCooking).toHaveLength(MAX_PLANNED_ENTRIES + 1);
    expect(nowCooking.at(-1).content.title).toBe('More cooks ahead');
  });

  test('at any later time, the timeline shows what a new snapshot would', () => {
    const plannedMinutes = fc.array(fc.integer({ min: -5, max: 30 }), {
      maxLength: MAX_PLANNED_ENTRIES,
    });
    fc.assert(
      fc.property(plannedMinutes, fc.nat(35), (minutesList, elapsedMinutes) => {
        const cooks = minutesList.map((minutes) => buildPlannedCook(minutes));
        const now = new Date(getInstantFromNow(elapsedMinutes));

        expect(getContentAt(buildTestSnapshot(cooks).nowCooking, now)).toEqual(
          getNowCooking(cooks, { now }),
        );
      }),
      { seed: 9 },
    );
  });
});

describe('grill stats', () => {
  test("only this month's completed cooks count", () => {
    const juneCook = buildCook({ startAt: '2027-06-30T20:00:00Z', endAt: '2027-07-01T03:59:00Z' });
    const cooks = [buildCook(), buildCook(), juneCook, buildCook({ status: 'in_progress' })];

    expect(getContentAt(buildTestSnapshot(cooks).grillStats, TEST_NOW)).toEqual({
      url: 'emberlog://stats',
      month: 'July',
      cookCount: '2',
      cookCountLabel: 'cooks',
      grillTime: '2 h',
      grillTimeLabel: 'on the grill',
    });
  });

  test('one cook has a singular label', () => {
    expect(buildTestSnapshot([buildCook()]).grillStats[0].content.cookCountLabel).toBe('cook');
  });

  test.each([
    ['2027-07-31T23:59:59', 'July', '1'],
    ['2027-08-01T00:00:00', 'August', '0'],
    ['2027-12-24T12:00:00', 'This month', '0'],
  ])('at local time %s the timeline shows %s with cookCount %s', (localTime, month, cookCount) => {
    const { grillStats } = buildTestSnapshot([buildCook()]);

    expect(getContentAt(grillStats, localTime)).toMatchObject({ month, cookCount });
  });
});

test.each(['planned', 'in_progress', 'completed'])(
  'the snapshot of a minimal %s cook holds no null, which a property list rejects',
  (status) => {
    const snapshot = buildTestSnapshot([buildCook({ status })], { grills: [] });

    expect(JSON.stringify(snapshot, (_, value) => value ?? null)).not.toContain('null');
  },
);
