import { minutesInDay } from 'date-fns/constants';

export interface Axis {
  min: number;
  max: number;
  ticks: number[];
}

const MAX_TICK_COUNT = 6;
const DEGREE_STEPS = [5, 10, 20, 25, 50, 100, 200];
const MINUTE_STEPS = [5, 10, 15, 30, 60, 120, 180, 240, 360, 480, 720];
const MIN_DEGREE_SPAN = 20;
const MIN_MINUTE_SPAN = 10;
/** The share of the span that stays free above and below the curves. */
const DEGREE_MARGIN_RATIO = 0.08;

/** Past the largest of `steps`, the step is a multiple of `largeStepUnit`. */
function createAxis(min: number, max: number, steps: number[], largeStepUnit: number): Axis {
  const minStep = (max - min) / MAX_TICK_COUNT;
  const step =
    steps.find((candidate) => candidate > minStep) ??
    (Math.floor(minStep / largeStepUnit) + 1) * largeStepUnit;
  const ticks: number[] = [];
  // Adding 0 turns -0 into 0.
  for (let tick = Math.ceil(min / step) * step + 0; tick <= max; tick += step) ticks.push(tick);
  return { min, max, ticks };
}

/** The span is never zero, even when `min` equals `max`. */
export function createTemperatureAxis(min: number, max: number): Axis {
  const span = max - min;
  const margin = Math.max(span * DEGREE_MARGIN_RATIO, (MIN_DEGREE_SPAN - span) / 2);
  return createAxis(min - margin, max + margin, DEGREE_STEPS, 100);
}

/** Minutes count from the start of the cook, which the axis always includes. */
export function createTimeAxis(firstMinute: number, lastMinute: number): Axis {
  const min = Math.min(firstMinute, 0);
  const max = Math.max(lastMinute, 0, min + MIN_MINUTE_SPAN);
  return createAxis(min, max, MINUTE_STEPS, minutesInDay);
}
