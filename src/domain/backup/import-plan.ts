import { getNextUpdatedAt, isLiveRecord } from '@domain/records/record';
import type { RecordSet } from '@domain/records/record-set';
import { getListedPhotoIds, mergeRecords } from '@domain/sync/merge-records';
import { createEmptyRecordSet } from '@domain/sync/record-sets';

import { assertTimelineLengths } from './backup-limits';

export interface RecordVersion {
  id: string;
  updatedAt: string;
  deleted: boolean;
}

export interface ImportPlan {
  /** The records to write. */
  changes: RecordSet;
  /** The photos that live cooks and recipes list once `changes` is written. */
  listedPhotoIds: Set<string>;
}

export function indexById<Version extends { id: string }>(
  versions: Version[],
): Map<string, Version> {
  return new Map(versions.map((version) => [version.id, version]));
}

function applyVersions<Version extends RecordVersion>(
  versions: Version[],
  newerVersions: Version[],
): Version[] {
  return [...indexById([...versions, ...newerVersions]).values()];
}

/** Throws `BackupError` when the merge would make a timeline too long to store. */
export function planImport(local: RecordSet, incoming: RecordSet): ImportPlan {
  const merged = mergeRecords(local, incoming);
  const cooks = applyVersions(local.cooks, merged.cooks);
  const recipes = applyVersions(local.recipes, merged.recipes);
  const liveCookIds = new Set(cooks.filter(isLiveRecord).map((cook) => cook.id));
  const entries = merged.entries.filter((entry) => liveCookIds.has(entry.cookId));

  const changedCookIds = new Set(entries.map((entry) => entry.cookId));
  assertTimelineLengths({
    cooks: cooks.filter((cook) => changedCookIds.has(cook.id)),
    entries: applyVersions(local.entries, entries),
  });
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
