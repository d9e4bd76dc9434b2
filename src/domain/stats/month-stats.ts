import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';

import type { Cook } from '@domain/cooks/cook';
import { getDurationMinutes } from '@domain/cooks/cook-times';

export interface CookTotals {
  cookCount: number;
  totalMinutes: number;
  averageMinutes: number;
  longestMinutes: number;
}

/** Returns the completed cooks whose `endAt` is at or after `start`, and before `end`. */
export function listCooksEndedBetween(cooks: Iterable<Cook>, start: Date, end: Date): Cook[] {
  const startInstant = start.toISOString();
  const endInstant = end.toISOString();
  return [...cooks].filter(
    ({ status, endAt }) =>
      status === 'completed' && endAt !== null && endAt >= startInstant && endAt < endInstant,
  );
}

/** Returns the completed cooks whose `endAt` is in the local month that contains `date`. */
export function listCooksEndedInMonth(cooks: Iterable<Cook>, date: Date): Cook[] {
  const monthStart = startOfMonth(date);
  return listCooksEndedBetween(cooks, monthStart, addMonths(monthStart, 1));
}

/** Leaves out every cook that has no duration. */
export function getCookTotals(cooks: readonly Cook[]): CookTotals {
  const durations = cooks.map(getDurationMinutes).filter((minutes) => minutes !== null);
  const totalMinutes = durations.reduce((total, minutes) => total + minutes, 0);
  return {
    cookCount: durations.length,
    totalMinutes,
    averageMinutes: durations.length === 0 ? 0 : Math.round(totalMinutes / durations.length),
    longestMinutes: durations.reduce((longest, minutes) => Math.max(longest, minutes), 0),
  };
}
