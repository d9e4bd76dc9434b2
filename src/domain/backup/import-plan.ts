import { getNextUpdatedAt, isLiveRecord } from '@domain/records/record';
import { createEmptyRecordSet, type RecordSet } from '@domain/records/record-set';
import {
  applyVersions,
  getListedPhotoIds,
  indexById,
  mergeRecords,
  type RecordVersion,
} from '@domain/sync/merge-records';

export interface ImportPlan {
  /** The records to write. */
  changes: RecordSet;
  /** The photos that live cooks and recipes list once `changes` is written. */
  listedPhotoIds: Set<string>;
}

export function planImport(local: RecordSet, incoming: RecordSet): ImportPlan {
  const merged = mergeRecords(local, incoming);
  const cooks = applyVersions(local.cooks, merged.cooks);
  const recipes = applyVersions(local.recipes, merged.recipes);
  const liveCookIds = new Set(cooks.filter(isLiveRecord).map((cook) => cook.id));
  const entries = merged.entries.filter((entry) => liveCookIds.has(entry.cookId));
  return { changes: { ...merged, entries }, listedPhotoIds: getListedPhotoIds({ cooks, recipes }) };
}

function reviveVersions<Version extends RecordVersion>(
  localVersions: Version[],
  incomingVersions: Version[],
  now: Date,
): Version[] {
  const tombstonesById = indexById(localVersions.filter((version) => version.deleted));
  return incomingVersions.map((version) => {
    const tombstone = tombstonesById.get(version.id);
    return tombstone === undefined || version.deleted || version.updatedAt > tombstone.updatedAt
      ? version
      : { ...version, updatedAt: getNextUpdatedAt(tombstone.updatedAt, now) };
  });
}

/** Dates each record of `incoming` that was deleted later so that it wins over its tombstone. */
export function reviveDeletedRecords(local: RecordSet, incoming: RecordSet, now: Date): RecordSet {
  return {
    grills: reviveVersions(local.grills, incoming.grills, now),
    cooks: reviveVersions(local.cooks, incoming.cooks, now),
    recipes: reviveVersions(local.recipes, incoming.recipes, now),
    photos: incoming.photos,
    entries: reviveVersions(local.entries, incoming.entries, now),
  };
}

/** Keeps the winning version of each id, for a file that holds several. */
export function removeOlderVersions(records: RecordSet): RecordSet {
  return {
    ...mergeRecords(createEmptyRecordSet(), records),
    photos: [...indexById(records.photos).values()],
  };
}
