import type { RecordSet } from '@domain/records/record-set';

export function createEmptyRecordSet(): RecordSet {
  return { grills: [], cooks: [], recipes: [], photos: [], entries: [] };
}
