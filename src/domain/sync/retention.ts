import { isLiveRecord, type Tombstone } from '@domain/records/record';
import type { RecordChanges, RecordSet } from '@domain/records/record-set';

type EntryVersion = RecordSet['entries'][number];

const RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

export function isPastRetention(instant: string, now: Date): boolean {
  return now.getTime() - Date.parse(instant) >= RETENTION_MS;
}

/** Whether only the tombstone of `version` remains. */
export function isPurged(version: { deleted: boolean }): boolean {
  return version.deleted && !('createdAt' in version);
}

function selectExpiredVersions<Version extends { deleted: boolean; updatedAt: string }>(
  versions: Version[],
  now: Date,
): Version[] {
  return versions.filter(
    (version) => version.deleted && !isPurged(version) && isPastRetention(version.updatedAt, now),
  );
}

function createTombstone({ id, updatedAt }: Omit<Tombstone, 'deleted'>): Tombstone {
  return { id, updatedAt, deleted: true };
}

function createEntryTombstone(entry: EntryVersion): EntryVersion {
  return { ...createTombstone(entry), cookId: entry.cookId };
}

/** A deleted owner leaves a tombstone, so an owner without any version is in a quarantined shard. */
export function listOwnerlessPhotoIds({ cooks, recipes, photos }: RecordSet): string[] {
  const ownerIds = new Set([...cooks, ...recipes].map(({ id }) => id));
  return photos.filter(({ ownerId }) => !ownerIds.has(ownerId)).map(({ id }) => id);
}

export interface PurgePlan {
  changes: RecordChanges;
  /**
   * The deleted entries of the removed timelines, to be written again afterwards. Without them, a
   * later edit that restores the cook would also restore those entries.
   */
  retainedTombstones: EntryVersion[];
}

/** Replaces records deleted 30 days ago with tombstones, and removes a purged cook's timeline. */
export function planPurge(records: RecordSet, now: Date): PurgePlan {
  const cooks = selectExpiredVersions(records.cooks, now).map(createTombstone);
  const purgedCookIds = new Set([...records.cooks.filter(isPurged), ...cooks].map(({ id }) => id));
  const removedTimelineIds = new Set(
    records.entries
      .filter((entry) => purgedCookIds.has(entry.cookId) && !isPurged(entry))
      .map((entry) => entry.cookId),
  );

  return {
    changes: {
      grills: selectExpiredVersions(records.grills, now).map(createTombstone),
      cooks,
      recipes: selectExpiredVersions(records.recipes, now).map(createTombstone),
      entries: selectExpiredVersions(records.entries, now)
        .filter((entry) => !removedTimelineIds.has(entry.cookId))
        .map(createEntryTombstone),
      removedTimelineIds: [...removedTimelineIds],
    },
    retainedTombstones: records.entries
      .filter((entry) => removedTimelineIds.has(entry.cookId) && !isLiveRecord(entry))
      .map(createEntryTombstone),
  };
}
