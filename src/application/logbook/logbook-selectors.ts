import type { Cook } from '@domain/cooks/cook';
import type { Grill } from '@domain/grills/grill';
import { getUsageByGrillId, type GrillUsage } from '@domain/grills/grill-usage';
import { getListedPhotoIds } from '@domain/sync/merge-records';

import type { LogbookRecords } from './logbook-records';
import { memoizeByIdentity } from './memoize-by-identity';

const getOpenCooks = memoizeByIdentity((sortedCooks: readonly Cook[]) =>
  sortedCooks.filter((cook) => cook.status !== 'completed'),
);

const getCooksInProgress = memoizeByIdentity((openCooks: readonly Cook[]) =>
  openCooks.filter((cook) => cook.status === 'in_progress'),
);

const sortGrills = memoizeByIdentity((grills: LogbookRecords['grills']) =>
  [...grills.values()].sort((first, second) => first.name.localeCompare(second.name)),
);

const getGrillUsage = memoizeByIdentity((cooks: LogbookRecords['cooks']) =>
  getUsageByGrillId(cooks.values()),
);

/** Every cook, newest first. */
export function selectSortedCooks(records: LogbookRecords): readonly Cook[] {
  return records.sortedCooks;
}

/** Planned and in-progress cooks, newest first. */
export function selectOpenCooks(records: LogbookRecords): readonly Cook[] {
  return getOpenCooks(records.sortedCooks);
}

/** Latest start first. A merge can leave more than one. */
export function selectCooksInProgress(records: LogbookRecords): readonly Cook[] {
  return getCooksInProgress(selectOpenCooks(records));
}

export function selectCurrentCook(records: LogbookRecords): Cook | undefined {
  return selectCooksInProgress(records)[0];
}

/** Every grill, by name. */
export function selectSortedGrills(records: LogbookRecords): readonly Grill[] {
  return sortGrills(records.grills);
}

export function selectGrillUsage(records: LogbookRecords): ReadonlyMap<string, GrillUsage> {
  return getGrillUsage(records.cooks);
}

/** Iterates in the order of the Cooks list, so that sync transfers the photos on screen first. */
export function selectListedPhotoIds({ sortedCooks, recipes }: LogbookRecords): Set<string> {
  return getListedPhotoIds({ cooks: [...sortedCooks], recipes: [...recipes.values()] });
}
