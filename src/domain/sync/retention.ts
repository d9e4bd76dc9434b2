import { millisecondsInDay } from 'date-fns/constants';

import { isLiveRecord, type Tombstone } from '@domain/records/record';
import type { RecordChanges, RecordSet } from '@domain/records/record-set';

type EntryVersion = RecordSet['entries'][number];

const RETENTION_MS = 30 * millisecondsInDay;

export function isPastRetention(instant: string, now: Date): boolean {
  return now.getTime() - Date.parse(instant) >= RETENTION_MS;
}

/** Whether only the tombstone of `version` remains. */
export function isPurged(version: { deleted: boolean }): boolean {
  return version.deleted && !('createdAt' in version);
}

function isExpired(version: { deleted: boolean; updatedAt: string }, now: Date): boolean {
  return version.deleted && !isPurged(version) && isPastRetention(version.updatedAt, now);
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

/**
 * Replaces records deleted 30 days ago with tombstones, and removes a purged cook's live entries.
 * Its deleted entries keep a tombstone, or a later edit that restores the cook would restore them.
 */
export function planPurge(records: RecordSet, now: Date): RecordChanges {
  const cooks = records.cooks.filter((cook) => isExpired(cook, now)).map(createTombstone);
  const purgedCookIds = new Set([...records.cooks.filter(isPurged), ...cooks].map(({ id }) => id));

  return {
    grills: records.grills.filter((grill) => isExpired(grill, now)).map(createTombstone),
    cooks,
    recipes: records.recipes.filter((recipe) => isExpired(recipe, now)).map(createTombstone),
    entries: records.entries
      .filter((entry) => entry.deleted && !isPurged(entry))
      .filter((entry) => isExpired(entry, now) || purgedCookIds.has(entry.cookId))
      .map(createEntryTombstone),
    removedEntries: records.entries
      .filter(isLiveRecord)
      .filter(({ cookId }) => purgedCookIds.has(cookId)),
  };
}
