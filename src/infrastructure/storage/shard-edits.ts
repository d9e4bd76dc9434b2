import type { RecordChanges } from '@domain/records/record-set';

import { getShardKey, getTimelineKey } from './shard-keys';

export interface ShardRecord {
  id: string;
}

/** The new version of each changed record of one shard, by id; `null` removes the record. */
export type ShardEdit = Map<string, ShardRecord | null>;

export function groupChangesByShardKey(changes: RecordChanges): Map<string, ShardEdit> {
  const editsByKey = new Map<string, ShardEdit>();

  function addEdit(key: string, id: string, record: ShardRecord | null): void {
    const edit = editsByKey.get(key) ?? new Map<string, ShardRecord | null>();
    editsByKey.set(key, edit.set(id, record));
  }

  for (const type of ['grills', 'recipes', 'cooks'] as const) {
    for (const record of changes[type] ?? []) {
      addEdit(getShardKey(type, record.id), record.id, record);
    }
  }
  // Photos are sharded by owner, so that saving a cook writes one photo shard.
  for (const photo of changes.removedPhotos ?? []) {
    addEdit(getShardKey('photos', photo.ownerId), photo.id, null);
  }
  for (const photo of changes.photos ?? []) {
    addEdit(getShardKey('photos', photo.ownerId), photo.id, photo);
  }
  for (const entry of changes.removedEntries ?? []) {
    addEdit(getTimelineKey(entry.cookId), entry.id, null);
  }
  for (const entry of changes.entries ?? []) {
    addEdit(getTimelineKey(entry.cookId), entry.id, entry);
  }
  return editsByKey;
}

export function applyShardEdit(records: ShardRecord[], edit: ShardEdit): ShardRecord[] {
  return [
    ...records.filter((record) => !edit.has(record.id)),
    ...[...edit.values()].filter((record) => record !== null),
  ];
}
