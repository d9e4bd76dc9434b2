import type { Cook } from '@domain/cooks/cook';
import { replaceSortedCook, sortCooksNewestFirst } from '@domain/cooks/cook-times';
import type { Grill } from '@domain/grills/grill';
import type { Recipe } from '@domain/recipes/recipe';
import { isLiveRecord, type RecordMetadata, type Tombstone } from '@domain/records/record';
import type { RecordChanges } from '@domain/records/record-set';
import { sortEntriesOldestFirst, type TimelineEntry } from '@domain/timeline/timeline-entry';

/** The live records in memory, by id. A write replaces only the maps and records it changes. */
export interface LogbookRecords {
  grills: ReadonlyMap<string, Grill>;
  cooks: ReadonlyMap<string, Cook>;
  /** The values of `cooks`, newest first. */
  sortedCooks: readonly Cook[];
  recipes: ReadonlyMap<string, Recipe>;
  /** Entries, oldest first, of each cook whose timeline is loaded. */
  timelines: ReadonlyMap<string, readonly TimelineEntry[]>;
  /** The `updatedAt` of each deleted grill, cook and recipe. */
  deletionInstants: ReadonlyMap<string, string>;
}

export const EMPTY_RECORDS: LogbookRecords = {
  grills: new Map(),
  cooks: new Map(),
  sortedCooks: [],
  recipes: new Map(),
  timelines: new Map(),
  deletionInstants: new Map(),
};

function applyVersions<LiveRecord extends RecordMetadata>(
  records: ReadonlyMap<string, LiveRecord>,
  versions: (LiveRecord | Tombstone)[] = [],
): ReadonlyMap<string, LiveRecord> {
  if (versions.length === 0) return records;
  const nextRecords = new Map(records);
  for (const version of versions) {
    if (version.deleted) nextRecords.delete(version.id);
    else nextRecords.set(version.id, version);
  }
  return nextRecords;
}

/** Most writes save one cook, which needs no sort of the whole logbook. */
function updateSortedCooks(
  { sortedCooks, cooks }: LogbookRecords,
  nextCooks: LogbookRecords['cooks'],
  { cooks: versions = [] }: RecordChanges,
): readonly Cook[] {
  const [version] = versions;
  if (version === undefined) return sortedCooks;
  if (versions.length > 1) return sortCooksNewestFirst(nextCooks.values());
  if (!isLiveRecord(version)) return sortedCooks.filter(({ id }) => id !== version.id);
  return replaceSortedCook(sortedCooks, cooks.get(version.id), version);
}

function applyTimelineChanges(
  timelines: LogbookRecords['timelines'],
  { entries = [], removedEntries = [] }: RecordChanges,
): LogbookRecords['timelines'] {
  const changedEntries = [...entries, ...removedEntries];
  if (changedEntries.length === 0) return timelines;
  const nextTimelines = new Map(timelines);
  for (const [cookId, timeline] of timelines) {
    const changedIds = new Set(
      changedEntries.filter((entry) => entry.cookId === cookId).map(({ id }) => id),
    );
    if (changedIds.size === 0) continue;
    const unchangedEntries = timeline.filter((entry) => !changedIds.has(entry.id));
    const writtenEntries = entries.filter((entry) => entry.cookId === cookId).filter(isLiveRecord);
    nextTimelines.set(cookId, sortEntriesOldestFirst([...unchangedEntries, ...writtenEntries]));
  }
  return nextTimelines;
}

function applyDeletions(
  deletionInstants: LogbookRecords['deletionInstants'],
  { grills = [], cooks = [], recipes = [] }: RecordChanges,
): LogbookRecords['deletionInstants'] {
  const deletions = [...grills, ...cooks, ...recipes].filter((version) => version.deleted);
  if (deletions.length === 0) return deletionInstants;
  const nextInstants = new Map(deletionInstants);
  for (const { id, updatedAt } of deletions) nextInstants.set(id, updatedAt);
  return nextInstants;
}

export function applyChanges(records: LogbookRecords, changes: RecordChanges): LogbookRecords {
  const cooks = applyVersions(records.cooks, changes.cooks);
  return {
    grills: applyVersions(records.grills, changes.grills),
    cooks,
    sortedCooks: updateSortedCooks(records, cooks, changes),
    recipes: applyVersions(records.recipes, changes.recipes),
    timelines: applyTimelineChanges(records.timelines, changes),
    deletionInstants: applyDeletions(records.deletionInstants, changes),
  };
}
