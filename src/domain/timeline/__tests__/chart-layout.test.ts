import fc from 'fast-check';

import { buildEntry, createTestId, getInstantFromNow } from '@test/builders';

import { createChartLayout } from '../chart-layout';
import { findNearestIndex } from '../chart-series';
import { ENTRY_KINDS, sortEntriesOldestFirst } from '../timeline-entry';

const WIDTH = 300;
const HEIGHT = 100;
const cookId = createTestId();

function buildEntryAt(minute, fields) {
  return buildEntry({ cookId, occurredAt: getInstantFromNow(minute), ...fields });
}

function createLayout(entries, options = {}) {
  return createChartLayout({
    entries: sortEntriesOldestFirst(entries),
    startAt: getInstantFromNow(0),
    targetTempC: null,
    unit: 'C',
    width: WIDTH,
    height: HEIGHT,
    ...options,
  });
}

function listTickMinutes(layout) {
  return layout.timeTicks.map(({ minutes }) => minutes);
}

test('entries without a temperature have no layout', () => {
  expect(createLayout([buildEntryAt(5, { kind: 'wrap' })], { targetTempC: 95 })).toBeNull();
});

test('a single reading at the start is one point at half height', () => {
  const layout = createLayout([buildEntryAt(0, { meatTempC: 20 })]);

  expect(layout.meatPoints).toEqual([{ x: 0, y: HEIGHT / 2 }]);
});

test('equal readings form a horizontal line', () => {
  const layout = createLayout([0, 60].map((minute) => buildEntryAt(minute, { pitTempC: 110 })));

  expect(layout.pitPoints).toEqual([
    { x: 0, y: HEIGHT / 2 },
    { x: WIDTH, y: HEIGHT / 2 },
  ]);
});

test('the time axis counts hours past 24', () => {
  const layout = createLayout([buildEntryAt(26.5 * 60, { meatTempC: 90 })]);

  expect(listTickMinutes(layout).map((minutes) => minutes / 60)).toEqual([0, 6, 12, 18, 24]);
});

test('an entry before the start extends the time axis below zero', () => {
  const layout = createLayout([-60, 120].map((minute) => buildEntryAt(minute, { pitTempC: 99 })));

  expect(listTickMinutes(layout)).toEqual([-60, 0, 60, 120]);
});

test('temperature ticks are round numbers in the chosen unit', () => {
  const layout = createLayout([buildEntryAt(0, { meatTempC: 35, pitTempC: 121 })], { unit: 'F' });

  expect(layout.temperatureTicks.map(({ degrees }) => degrees)).toEqual([100, 150, 200, 250]);
});

test('2,000 readings are downsampled without losing a peak or a dip', () => {
  const extremes = { 777: 200, 1333: 50 };
  const entries = Array.from({ length: 2000 }, (_, minute) =>
    buildEntryAt(minute, { pitTempC: extremes[minute] ?? 110 + (minute % 7) }),
  );

  const { pitPoints, plottedEntries } = createLayout(entries);

  expect(pitPoints.length).toBeLessThan(WIDTH);
  for (const index of [0, 777, 1333, 1999]) {
    expect(pitPoints).toContainEqual({ x: plottedEntries[index].x, y: plottedEntries[index].pitY });
  }
});

test('an event between two readings is marked on the meat line', () => {
  const layout = createLayout([
    buildEntryAt(0, { meatTempC: 20 }),
    buildEntryAt(30, { kind: 'wrap' }),
    buildEntryAt(60, { meatTempC: 80 }),
  ]);

  expect(layout.eventMarks).toMatchObject([{ x: WIDTH / 2, y: expect.closeTo(HEIGHT / 2) }]);
});

test('the meat line is not extrapolated to a later event', () => {
  const layout = createLayout([
    buildEntryAt(0, { meatTempC: 20 }),
    buildEntryAt(30, { meatTempC: 80 }),
    buildEntryAt(60, { kind: 'rest' }),
  ]);

  expect(layout.meatPoints.at(-1).x).toBe(WIDTH / 2);
  expect(layout.eventMarks).toMatchObject([{ x: WIDTH, y: 90 }]);
});

test('a wrap is marked in place of a spritz that overlaps it', () => {
  const layout = createLayout([
    buildEntryAt(300, { kind: 'spritz' }),
    buildEntryAt(301, { kind: 'wrap' }),
    buildEntryAt(600, { meatTempC: 80 }),
  ]);

  expect(layout.eventMarks).toMatchObject([{ kind: 'wrap' }]);
});

test('findNearestIndex selects the closest item, also beyond the ends', () => {
  const items = [{ x: 0 }, { x: 100 }, { x: 120 }];

  expect([-30, 49, 105, 500].map((x) => findNearestIndex(items, x))).toEqual([0, 0, 1, 2]);
});

test('every coordinate is a number inside the plot area, and ticks are few', () => {
  const temperature = fc.integer({ min: -400, max: 6000 }).map((tenths) => tenths / 10);
  const entry = fc.record({
    minute: fc.oneof(fc.integer({ min: -90, max: 1800 }), fc.integer({ min: -1e6, max: 1e6 })),
    kind: fc.constantFrom(...ENTRY_KINDS),
    meatTempC: fc.option(temperature),
    pitTempC: temperature,
  });
  const options = fc.record({
    targetTempC: fc.option(temperature),
    unit: fc.constantFrom('C', 'F'),
  });

  fc.assert(
    fc.property(fc.array(entry, { minLength: 1 }), options, (entries, chartOptions) => {
      const layout = createLayout(
        entries.map(({ minute, ...fields }) => buildEntryAt(minute, fields)),
        chartOptions,
      );
      const { meatPoints, pitPoints, eventMarks, timeTicks, temperatureTicks } = layout;
      const ticks = [...timeTicks, ...temperatureTicks, { y: layout.targetY ?? 0 }];
      for (const { x = 0, y = 0 } of [...meatPoints, ...pitPoints, ...eventMarks, ...ticks]) {
        expect(x >= 0 && x <= WIDTH && y >= 0 && y <= HEIGHT).toBe(true);
      }
      expect(Math.max(timeTicks.length, temperatureTicks.length)).toBeLessThanOrEqual(6);
    }),
    { seed: 1, numRuns: 200 },
  );
});
