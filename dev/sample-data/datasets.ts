import type { RecordSet } from '@domain/records/record-set';

export interface Dataset {
  records: RecordSet;
  /** The URI of the picture of each photo in `records`, by photo id. */
  pictureUris: Map<string, string>;
}

const EMPTY_RECORDS: RecordSet = { grills: [], cooks: [], recipes: [], photos: [], entries: [] };

export function createSampleDataset(_now: Date): Dataset {
  return { records: EMPTY_RECORDS, pictureUris: new Map() };
}

export function createLargeDataset(_now: Date): Dataset {
  return { records: EMPTY_RECORDS, pictureUris: new Map() };
}
