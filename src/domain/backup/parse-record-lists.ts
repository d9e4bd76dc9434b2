import * as z from 'zod';

import { type RecordSet, recordSetSchema } from '@domain/records/record-set';

import type { ProgressListener } from './backup-archive';
import { assertWithinLimit } from './backup-limits';
import { BackupError, type RecordType } from './backup-problem';
import { yieldToEventLoop } from './yield-to-event-loop';

/** The number of records that are validated between two frames. */
const CHUNK_LENGTH = 250;
const MAX_QUOTED_NAME_LENGTH = 80;

type RecordLists = Record<RecordType, unknown[]>;

const optionalTextSchema = z.string().min(1).optional().catch(undefined);

/** Reads what identifies a record to the user, whatever else is wrong with it. */
const labelSchema = z
  .object({
    id: optionalTextSchema,
    title: optionalTextSchema,
    name: optionalTextSchema,
    cookId: optionalTextSchema,
    ownerId: optionalTextSchema,
  })
  .catch({});

/** Returns the title or name of `record`; for an entry or a photo, that of its owner. */
export function findRecordName(
  record: unknown,
  { cooks, recipes }: Pick<RecordLists, 'cooks' | 'recipes'>,
): string | null {
  const label = labelSchema.parse(record);
  const ownerId = label.cookId ?? label.ownerId;
  const namedLabel =
    ownerId === undefined
      ? label
      : [...cooks, ...recipes]
          .map((owner) => labelSchema.parse(owner))
          .find((owner) => owner.id === ownerId);
  return (namedLabel?.title ?? namedLabel?.name)?.slice(0, MAX_QUOTED_NAME_LENGTH) ?? null;
}

/** A record's schema is a union whose first option is the full record, not the tombstone. */
function findInvalidField([issue]: z.core.$ZodIssue[]): string | null {
  if (issue?.code === 'invalid_union') return findInvalidField(issue.errors[0] ?? []);
  return issue?.path[0]?.toString() ?? null;
}

function readList(recordType: RecordType, value: unknown): unknown[] {
  if (!Array.isArray(value)) throw new BackupError({ code: 'list_missing', recordType });
  assertWithinLimit(recordType, value.length);
  return value;
}

/** Applies `recordSetSchema` and the limits in chunks. Rejects with the first `BackupError`. */
export async function parseRecordLists(
  data: Record<string, unknown>,
  onProgress: ProgressListener,
): Promise<RecordSet> {
  const lists: RecordLists = {
    grills: readList('grills', data['grills']),
    cooks: readList('cooks', data['cooks']),
    recipes: readList('recipes', data['recipes']),
    photos: readList('photos', data['photos']),
    entries: readList('entries', data['entries'] ?? []),
  };
  const totalCount = Object.values(lists).reduce((count, list) => count + list.length, 0);
  let parsedCount = 0;

  async function parseList<Output>(
    recordType: RecordType,
    schema: z.ZodType<Output>,
  ): Promise<Output[]> {
    const records: Output[] = [];
    for (const [index, value] of lists[recordType].entries()) {
      const result = schema.safeParse(value);
      if (!result.success) {
        const name = findRecordName(value, lists);
        const field = findInvalidField(result.error.issues);
        throw new BackupError({ code: 'invalid_record', recordType, index, name, field });
      }
      records.push(result.data);
      parsedCount += 1;
      if (parsedCount % CHUNK_LENGTH === 0) {
        onProgress(parsedCount / totalCount);
        await yieldToEventLoop();
      }
    }
    return records;
  }

  const { shape } = recordSetSchema;
  return {
    grills: await parseList('grills', shape.grills.element),
    cooks: await parseList('cooks', shape.cooks.element),
    recipes: await parseList('recipes', shape.recipes.element),
    photos: await parseList('photos', shape.photos.element),
    entries: await parseList('entries', shape.entries.unwrap().element),
  };
}
