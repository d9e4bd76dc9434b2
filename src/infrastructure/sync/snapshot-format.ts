import * as z from 'zod';

import { type RecordSet, recordSetSchema } from '@domain/records/record-set';
import type { TaskScheduler } from '@domain/sync/cloud-ports';
import { parseJson } from '@domain/system/parse-json';

// A snapshot is JSON Lines: one `[type, record]` a line, then `["end", recordCount]`.
// Lines let a large snapshot be written and validated in chunks that do not block the screen.

const SERIALIZED_CHUNK_LENGTH = 1000;
const VALIDATED_CHUNK_LENGTH = 100;

const RECORD_TYPES = ['grills', 'cooks', 'recipes', 'photos', 'entries'] as const;

type RecordType = keyof RecordSet;
type RecordByType = { [Type in RecordType]: RecordSet[Type][number] };
type RecordLists = { [Type in RecordType]: RecordByType[Type][] };

const RECORD_SCHEMAS: { [Type in RecordType]: z.ZodType<RecordByType[Type]> } = {
  grills: recordSetSchema.shape.grills.element,
  cooks: recordSetSchema.shape.cooks.element,
  recipes: recordSetSchema.shape.recipes.element,
  photos: recordSetSchema.shape.photos.element,
  entries: recordSetSchema.shape.entries.unwrap().element,
};

const lineSchema = z.tuple([z.enum(RECORD_TYPES), z.unknown()]);

function formatEndLine(recordCount: number): string {
  return JSON.stringify(['end', recordCount]);
}

export async function formatRecordLines(
  records: RecordSet,
  taskScheduler: TaskScheduler,
): Promise<string[]> {
  const lines: string[] = [];
  for (const type of RECORD_TYPES) {
    for (const record of records[type]) {
      lines.push(JSON.stringify([type, record]));
      if (lines.length % SERIALIZED_CHUNK_LENGTH === 0) await taskScheduler.yieldToEventLoop();
    }
  }
  return lines;
}

export async function formatSnapshot(
  records: RecordSet,
  taskScheduler: TaskScheduler,
): Promise<string> {
  const lines = await formatRecordLines(records, taskScheduler);
  return [...lines, formatEndLine(lines.length)].join('\n');
}

/** Returns false, and adds nothing, when `value` fails the schema of `type`. */
function addValidRecord<Type extends RecordType>(
  records: Pick<RecordLists, Type>,
  type: Type,
  value: unknown,
): boolean {
  const result = RECORD_SCHEMAS[type].safeParse(value);
  if (result.success) records[type].push(result.data);
  return result.success;
}

export interface SnapshotCollector {
  records: RecordSet;
  /** The lines that need no validation, because this phone or `records` already has them. */
  knownLines: Set<string>;
}

/**
 * Adds the valid, unknown records of the snapshot `text` to `collector`. Resolves to false when the
 * snapshot is truncated or has an invalid line; its other records are still safe to merge.
 */
export async function collectSnapshotRecords(
  text: string,
  { records, knownLines }: SnapshotCollector,
  taskScheduler: TaskScheduler,
): Promise<boolean> {
  const lines = text.split('\n');
  const endLine = lines.pop();
  let isComplete = endLine === formatEndLine(lines.length);

  const unknownLines = lines.filter((line) => !knownLines.has(line));
  for (const [index, line] of unknownLines.entries()) {
    if (index % VALIDATED_CHUNK_LENGTH === 0) await taskScheduler.yieldToEventLoop();
    const pair = lineSchema.safeParse(parseJson(line)).data;
    if (pair !== undefined && addValidRecord(records, pair[0], pair[1])) knownLines.add(line);
    else isComplete = false;
  }
  return isComplete;
}
