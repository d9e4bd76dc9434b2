import * as z from 'zod';

export const MAX_NOTES_LENGTH = 10_000;

/**
 * Photo ids become file names, so an id holds hexadecimal digits and hyphens only. Other tools
 * write the same UUID in upper case.
 */
export const idSchema = z.guid().toLowerCase();

/** Normalizes to `Date.toISOString()` form, so that instants compare correctly as strings. */
export const instantSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text).toISOString());

export const recordShape = {
  id: idSchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
  deleted: z.boolean(),
};

/** What remains of a deleted record once its content is purged. */
export const tombstoneSchema = z.object({
  id: idSchema,
  updatedAt: instantSchema,
  deleted: z.literal(true),
});

export type Tombstone = z.infer<typeof tombstoneSchema>;

export interface RecordMetadata {
  id: string;
  createdAt: string;
  updatedAt: string;
  deleted: boolean;
}

/** The part of a record that the user edits. */
export type RecordFields<LogbookRecord> = Omit<LogbookRecord, keyof RecordMetadata>;

/** Accepts `null` and reads a missing key as `null`. */
export function allowEmpty<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}

export function isLiveRecord<Version extends { deleted: boolean }>(
  record: Version,
): record is Extract<Version, RecordMetadata> {
  return !record.deleted;
}

/** Returns an `updatedAt` later than `previousUpdatedAt`, even when the clock is behind it. */
export function getNextUpdatedAt(previousUpdatedAt: string | undefined, now: Date): string {
  const earliestTime = previousUpdatedAt === undefined ? 0 : Date.parse(previousUpdatedAt) + 1;
  return new Date(Math.max(now.getTime(), earliestTime)).toISOString();
}

export function markDeleted<LiveRecord extends RecordMetadata>(
  record: LiveRecord,
  now: Date,
): LiveRecord {
  return { ...record, deleted: true, updatedAt: getNextUpdatedAt(record.updatedAt, now) };
}
