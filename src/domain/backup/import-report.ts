import { isLiveRecord } from '@domain/records/record';
import type { RecordSet } from '@domain/records/record-set';
import { indexById, type RecordVersion } from '@domain/sync/merge-records';

import type { RecordType } from './backup-problem';

export interface ChangeCounts {
  addedCount: number;
  updatedCount: number;
  /** Records of the logbook that a newer tombstone in the file deleted. */
  deletedCount: number;
  /** Live records of the file that were not written, `restorableCount` included. */
  skippedCount: number;
  /** Live records of the file that were deleted later. */
  restorableCount: number;
}

export type ImportReport = Record<RecordType, ChangeCounts>;

export const REPORT_ORDER: RecordType[] = ['cooks', 'grills', 'recipes', 'photos', 'entries'];

function countChanges(
  localVersions: RecordVersion[],
  incomingVersions: RecordVersion[],
  writtenVersions: RecordVersion[],
): ChangeCounts {
  const localById = indexById(localVersions);
  const writtenById = indexById(writtenVersions);
  const isLocallyLive = ({ id }: RecordVersion): boolean => localById.get(id)?.deleted === false;
  const liveVersions = writtenVersions.filter((version) => !version.deleted);
  const skippedVersions = incomingVersions.filter(
    (version) => !version.deleted && !writtenById.has(version.id),
  );
  const updatedCount = liveVersions.filter(isLocallyLive).length;
  return {
    addedCount: liveVersions.length - updatedCount,
    updatedCount,
    deletedCount: writtenVersions.filter((version) => version.deleted).filter(isLocallyLive).length,
    skippedCount: skippedVersions.length,
    restorableCount: skippedVersions.filter(({ id }) => localById.get(id)?.deleted).length,
  };
}

export function createImportReport(
  local: RecordSet,
  incoming: RecordSet,
  changes: RecordSet,
  writtenPhotoIds: string[],
): ImportReport {
  const addedPhotoCount = new Set([...writtenPhotoIds, ...changes.photos.map(({ id }) => id)]).size;
  // The entries of a cook that the file holds as deleted are hidden, so they are not counted.
  const deletedCookIds = new Set(
    incoming.cooks.filter((cook) => !isLiveRecord(cook)).map((cook) => cook.id),
  );
  const visibleEntries = incoming.entries.filter((entry) => !deletedCookIds.has(entry.cookId));
  return {
    cooks: countChanges(local.cooks, incoming.cooks, changes.cooks),
    grills: countChanges(local.grills, incoming.grills, changes.grills),
    recipes: countChanges(local.recipes, incoming.recipes, changes.recipes),
    photos: {
      addedCount: addedPhotoCount,
      updatedCount: 0,
      deletedCount: 0,
      skippedCount: incoming.photos.length - addedPhotoCount,
      restorableCount: 0,
    },
    entries: countChanges(local.entries, visibleEntries, changes.entries),
  };
}

export function sumCounts(report: ImportReport, countName: keyof ChangeCounts): number {
  return Object.values(report).reduce((sum, counts) => sum + counts[countName], 0);
}

/** Returns each record type whose `countName` is not zero, with that count. */
export function listCounts(
  report: ImportReport,
  countName: keyof ChangeCounts,
): [RecordType, number][] {
  return REPORT_ORDER.filter((type) => report[type][countName] > 0).map((type) => [
    type,
    report[type][countName],
  ]);
}

export function hasChanges(report: ImportReport): boolean {
  return Object.values(report).some(
    (counts) => counts.addedCount + counts.updatedCount + counts.deletedCount > 0,
  );
}
