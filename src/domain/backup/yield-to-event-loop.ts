import { countRecords, type RecordSet } from '@domain/records/record-set';

/** A step over fewer records ends within a frame. */
const MIN_SLOW_RECORD_COUNT = 1000;

/** Resolves once pending touches and renders have had a turn. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Call it between two steps that each go through all of `records`. */
export async function yieldIfLarge(records: RecordSet): Promise<void> {
  if (countRecords(records) >= MIN_SLOW_RECORD_COUNT) await yieldToEventLoop();
}
