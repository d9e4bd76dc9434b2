import type { ApplicationCore } from '@application/application-core';
import { getNextUpdatedAt, markDeleted, type RecordFields } from '@domain/records/record';
import { createFailure, createSuccess, type Result } from '@domain/result';
import {
  MAX_ENTRIES_PER_COOK,
  type TimelineEntry,
  timelineEntrySchema,
} from '@domain/timeline/timeline-entry';

export type EntryFields = Omit<RecordFields<TimelineEntry>, 'cookId'>;

/** Holds the version that was stored. */
export type EntryResult = Result<TimelineEntry, 'write_failed' | 'cook_missing' | 'limit_reached'>;

/** `buildVersion` receives the live version of `id`, or `undefined` for a new or deleted entry. */
async function writeEntry(
  { logbook, services }: ApplicationCore,
  { id, cookId }: Pick<TimelineEntry, 'id' | 'cookId'>,
  buildVersion: (liveEntry: TimelineEntry | undefined, now: Date) => unknown,
): Promise<EntryResult> {
  const { loadTimeline, writeRecords } = logbook.getState();
  if (!(await loadTimeline(cookId)).ok) return createFailure('write_failed');

  let result: EntryResult = createFailure('cook_missing');
  const writeResult = await writeRecords(({ cooks, timelines }) => {
    if (!cooks.has(cookId)) return {};
    const entries = timelines.get(cookId) ?? [];
    const liveEntry = entries.find((entry) => entry.id === id);
    const version = timelineEntrySchema.parse(buildVersion(liveEntry, services.clock.getNow()));
    const isAddition = liveEntry === undefined && !version.deleted;
    if (isAddition && entries.length >= MAX_ENTRIES_PER_COOK) {
      result = createFailure('limit_reached');
      return {};
    }
    result = createSuccess(version);
    return { entries: [version] };
  });
  return writeResult.ok ? result : writeResult;
}

/** `occurredAt` defaults to now. */
export function addEntry(
  core: ApplicationCore,
  cookId: string,
  fields: Pick<EntryFields, 'kind'> & Partial<EntryFields>,
): Promise<EntryResult> {
  const id = core.services.idGenerator.createId();
  return writeEntry(core, { id, cookId }, (_liveEntry, now) => {
    const createdAt = now.toISOString();
    const metadata = { id, createdAt, updatedAt: createdAt, deleted: false };
    return { occurredAt: createdAt, ...fields, cookId, ...metadata };
  });
}

/** Applies `changes` to the latest version of `entry`, and restores the entry if it is deleted. */
export function updateEntry(
  core: ApplicationCore,
  entry: TimelineEntry,
  changes: Partial<EntryFields>,
): Promise<EntryResult> {
  return writeEntry(core, entry, (liveEntry = entry, now) => ({
    ...liveEntry,
    ...changes,
    updatedAt: getNextUpdatedAt(liveEntry.updatedAt, now),
    deleted: false,
  }));
}

export function deleteEntry(core: ApplicationCore, entry: TimelineEntry): Promise<EntryResult> {
  return writeEntry(core, entry, (liveEntry = entry, now) => markDeleted(liveEntry, now));
}
