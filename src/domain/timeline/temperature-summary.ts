import type { TimelineEntry } from './timeline-entry';

export type TemperatureField = 'meatTempC' | 'pitTempC';

/** In °C. */
export interface TemperatureSummary {
  first: number;
  last: number;
  min: number;
  max: number;
}

/** Returns `null` when none of `entries`, which are sorted oldest first, has `field`. */
export function summarizeTemperatures(
  entries: readonly TimelineEntry[],
  field: TemperatureField,
): TemperatureSummary | null {
  const values = entries.map((entry) => entry[field]).filter((value) => value !== null);
  const first = values[0];
  const last = values.at(-1);
  if (first === undefined || last === undefined) return null;
  return { first, last, min: Math.min(...values), max: Math.max(...values) };
}
