import * as z from 'zod';

import { cookTemperatureSchema } from '@domain/cooks/cook';
import {
  allowEmpty,
  idSchema,
  instantSchema,
  recordShape,
  tombstoneSchema,
} from '@domain/records/record';

export const ENTRY_KINDS = ['reading', 'spritz', 'wrap', 'fuel', 'flip', 'rest', 'note'] as const;

export const MAX_ENTRY_TEXT_LENGTH = 500;

/** A cook's entries share one stored value, which each new entry rewrites. */
export const MAX_ENTRIES_PER_COOK = 2500;

export const timelineEntrySchema = z.object({
  ...recordShape,
  cookId: idSchema,
  kind: z.enum(ENTRY_KINDS),
  occurredAt: instantSchema,
  meatTempC: allowEmpty(cookTemperatureSchema),
  pitTempC: allowEmpty(cookTemperatureSchema),
  text: allowEmpty(z.string().max(MAX_ENTRY_TEXT_LENGTH)),
});

/** Keeps `cookId`, which locates the stored value that holds the entry. */
export const entryTombstoneSchema = tombstoneSchema.extend({ cookId: idSchema });

export type TimelineEntry = z.infer<typeof timelineEntrySchema>;
export type EntryKind = (typeof ENTRY_KINDS)[number];

export function sortEntriesOldestFirst(entries: Iterable<TimelineEntry>): TimelineEntry[] {
  return [...entries].sort(compareEntries);
}

function compareEntries(first: TimelineEntry, second: TimelineEntry): number {
  if (first.occurredAt !== second.occurredAt) return first.occurredAt < second.occurredAt ? -1 : 1;
  return first.createdAt + first.id < second.createdAt + second.id ? -1 : 1;
}

/** Returns the last value of `field` in `entries`, which are sorted oldest first. */
export function findLatestTemperature(
  entries: readonly TimelineEntry[],
  field: 'meatTempC' | 'pitTempC',
): number | null {
  return entries.findLast((entry) => entry[field] !== null)?.[field] ?? null;
}
