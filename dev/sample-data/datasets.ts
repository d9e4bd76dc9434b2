import type { RecordSet } from '@domain/records/record-set';

import { generateLogbook } from './generate-logbook';
import { getPictureUri } from './picture-uris';
import { createSampleLogbook } from './sample-logbook';

export interface Dataset {
  records: RecordSet;
  /** The URI of the picture of each photo in `records`, by photo id. */
  pictureUris: Map<string, string>;
}

export function createSampleDataset(now: Date): Dataset {
  const { records, pictureNames } = createSampleLogbook(now);
  const pictureUris = new Map(
    Array.from(pictureNames, ([photoId, name]) => [photoId, getPictureUri(name)]),
  );
  return { records, pictureUris };
}

export function createLargeDataset(now: Date): Dataset {
  return { records: generateLogbook({ cookCount: 5000, seed: 1, now }), pictureUris: new Map() };
}
