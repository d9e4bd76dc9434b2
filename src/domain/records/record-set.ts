import * as z from 'zod';

import { cookSchema } from '@domain/cooks/cook';
import { grillSchema } from '@domain/grills/grill';
import { photoSchema } from '@domain/photos/photo';
import { recipeSchema } from '@domain/recipes/recipe';
import { entryTombstoneSchema, timelineEntrySchema } from '@domain/timeline/timeline-entry';

import { tombstoneSchema } from './record';

/** Records of every type, deleted ones included: the content of storage, snapshots and exports. */
export const recordSetSchema = z.object({
  grills: z.array(z.union([grillSchema, tombstoneSchema])),
  cooks: z.array(z.union([cookSchema, tombstoneSchema])),
  recipes: z.array(z.union([recipeSchema, tombstoneSchema])),
  photos: z.array(photoSchema),
  entries: z.array(z.union([timelineEntrySchema, entryTombstoneSchema])).default([]),
});

export type RecordSet = z.infer<typeof recordSetSchema>;

/** One write: records to insert or replace by id, and records to remove without a tombstone. */
export interface RecordChanges extends Partial<RecordSet> {
  removedPhotos?: { id: string; ownerId: string }[];
  removedEntries?: { id: string; cookId: string }[];
}

export function createEmptyRecordSet(): RecordSet {
  return { grills: [], cooks: [], recipes: [], photos: [], entries: [] };
}

export function countRecords(records: RecordSet): number {
  return Object.values(records).reduce((count, list) => count + list.length, 0);
}
