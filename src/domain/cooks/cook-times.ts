import { millisecondsInMinute } from 'date-fns/constants';

import type { Cook } from './cook';

/** Returns unrounded minutes, or `null` unless the cook is completed and has both instants. */
export function getDurationMinutes({ status, startAt, endAt }: Cook): number | null {
  if (status !== 'completed' || startAt === null || endAt === null) return null;
  return (Date.parse(endAt) - Date.parse(startAt)) / millisecondsInMinute;
}

/** Returns the instant that dates a cook: its planned time until it starts, then its start. */
export function getCookInstant(cook: Cook): string {
  const instant = cook.status === 'planned' ? cook.plannedAt : cook.startAt;
  // An imported cook can be started or completed without a startAt.
  return instant ?? cook.endAt ?? cook.plannedAt ?? cook.createdAt;
}

/** The id makes the order total, so that it is the same on every phone. */
function getSortKey(cook: Cook): string {
  return getCookInstant(cook) + cook.id;
}

export function sortCooksNewestFirst(cooks: Iterable<Cook>): Cook[] {
  const sortItems = Array.from(cooks, (cook) => ({ cook, key: getSortKey(cook) }));
  sortItems.sort((first, second) => (first.key < second.key ? 1 : -1));
  return sortItems.map(({ cook }) => cook);
}

/** Returns `sortedCooks`, which are newest first, with `cook` in place of `previousCook`. */
export function replaceSortedCook(
  sortedCooks: readonly Cook[],
  previousCook: Cook | undefined,
  cook: Cook,
): Cook[] {
  const cooks = [...sortedCooks];
  if (previousCook !== undefined) cooks.splice(cooks.indexOf(previousCook), 1);
  const key = getSortKey(cook);
  const olderIndex = cooks.findIndex((otherCook) => getSortKey(otherCook) < key);
  cooks.splice(olderIndex === -1 ? cooks.length : olderIndex, 0, cook);
  return cooks;
}
