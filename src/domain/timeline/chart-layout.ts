import { millisecondsInMinute } from 'date-fns/constants';

import { convertFromCelsius, type TemperatureUnit } from '@domain/units/temperature';

import { type Axis, createTemperatureAxis, createTimeAxis } from './chart-axis';
import { type ChartPoint, downsamplePoints, interpolateY } from './chart-series';
import { summarizeTemperatures, type TemperatureField } from './temperature-summary';
import type { EntryKind, TimelineEntry } from './timeline-entry';

interface ChartInput {
  /** Oldest first. */
  entries: readonly TimelineEntry[];
  startAt: string;
  targetTempC: number | null;
  unit: TemperatureUnit;
  /** The size of the plot area, whose top left corner is the origin. */
  width: number;
  height: number;
}

/** An entry's position. A temperature that the entry lacks has no `y`. */
export interface PlottedEntry {
  entry: TimelineEntry;
  x: number;
  meatY: number | null;
  pitY: number | null;
}

interface EventMark extends ChartPoint {
  id: string;
  kind: EntryKind;
}

export interface ChartLayout {
  width: number;
  height: number;
  plottedEntries: PlottedEntry[];
  meatPoints: ChartPoint[];
  pitPoints: ChartPoint[];
  targetY: number | null;
  eventMarks: EventMark[];
  timeTicks: { minutes: number; x: number }[];
  temperatureTicks: { degrees: number; y: number }[];
}

const BUCKET_WIDTH = 3;
export const EVENT_MARK_SIZE = 20;

/** Decides which of two overlapping marks is drawn: the rarer and more telling event. */
const MARK_PRIORITY: EntryKind[] = ['wrap', 'rest', 'fuel', 'flip', 'spritz', 'note'];

function getAxisRatio({ min, max }: Axis, value: number): number {
  return (value - min) / (max - min);
}

function listLinePoints(plottedEntries: PlottedEntry[], field: 'meatY' | 'pitY'): ChartPoint[] {
  const points: ChartPoint[] = [];
  for (const { x, [field]: y } of plottedEntries) if (y !== null) points.push({ x, y });
  return downsamplePoints(points, BUCKET_WIDTH);
}

/** A mark sits on the meat line, or at `baselineY` beyond its ends: the line is never extended. */
function listEventMarks(
  plottedEntries: PlottedEntry[],
  meatPoints: ChartPoint[],
  baselineY: number,
): EventMark[] {
  const marks: EventMark[] = [];
  for (const kind of MARK_PRIORITY) {
    for (const { entry, x } of plottedEntries) {
      if (entry.kind !== kind) continue;
      if (marks.some((mark) => Math.abs(mark.x - x) < EVENT_MARK_SIZE)) continue;
      marks.push({ id: entry.id, kind, x, y: interpolateY(meatPoints, x) ?? baselineY });
    }
  }
  return marks;
}

/** Returns `null` when no entry has a temperature. */
export function createChartLayout(input: ChartInput): ChartLayout | null {
  const { entries, targetTempC, unit, width, height } = input;
  const fields: TemperatureField[] = ['meatTempC', 'pitTempC'];
  const limitsC = fields
    .flatMap((field) => summarizeTemperatures(entries, field) ?? [])
    .flatMap(({ min, max }) => [min, max]);
  const firstEntry = entries[0];
  const lastEntry = entries.at(-1);
  if (limitsC.length === 0 || firstEntry === undefined || lastEntry === undefined) return null;
  if (targetTempC !== null) limitsC.push(targetTempC);

  const startTime = Date.parse(input.startAt);
  const getMinutes = ({ occurredAt }: TimelineEntry): number =>
    (Date.parse(occurredAt) - startTime) / millisecondsInMinute;
  const timeAxis = createTimeAxis(getMinutes(firstEntry), getMinutes(lastEntry));
  const temperatureAxis = createTemperatureAxis(
    convertFromCelsius(Math.min(...limitsC), unit),
    convertFromCelsius(Math.max(...limitsC), unit),
  );
  const getX = (minutes: number): number => getAxisRatio(timeAxis, minutes) * width;
  const getY = (degrees: number): number => (1 - getAxisRatio(temperatureAxis, degrees)) * height;
  const getOptionalY = (celsius: number | null): number | null =>
    celsius === null ? null : getY(convertFromCelsius(celsius, unit));

  const plottedEntries = entries.map((entry) => ({
    entry,
    x: getX(getMinutes(entry)),
    meatY: getOptionalY(entry.meatTempC),
    pitY: getOptionalY(entry.pitTempC),
  }));
  const meatPoints = listLinePoints(plottedEntries, 'meatY');

  return {
    width,
    height,
    plottedEntries,
    meatPoints,
    pitPoints: listLinePoints(plottedEntries, 'pitY'),
    targetY: getOptionalY(targetTempC),
    eventMarks: listEventMarks(plottedEntries, meatPoints, height - EVENT_MARK_SIZE / 2),
    timeTicks: timeAxis.ticks.map((minutes) => ({ minutes, x: getX(minutes) })),
    temperatureTicks: temperatureAxis.ticks.map((degrees) => ({ degrees, y: getY(degrees) })),
  };
}
