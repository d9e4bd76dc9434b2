import { getNextUpdatedAt, type RecordMetadata } from '@domain/records/record';

import type { LogbookRecords } from './logbook-records';

/**
 * Returns the metadata of the next version of a grill, cook or recipe. That version also wins over
 * a deletion that arrived while the record was open in a form.
 */
export function getNextMetadata(records: LogbookRecords, id: string, now: Date): RecordMetadata {
  const previous = records.cooks.get(id) ?? records.recipes.get(id) ?? records.grills.get(id);
  return {
    id,
    createdAt: previous?.createdAt ?? now.toISOString(),
    updatedAt: getNextUpdatedAt(previous?.updatedAt ?? records.deletionInstants.get(id), now),
    deleted: false,
  };
}
