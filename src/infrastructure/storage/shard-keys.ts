export type ShardedType = 'grills' | 'cooks' | 'recipes' | 'photos';

/** Part of the stored format: changing a count or the hash needs a migration. */
const BUCKET_COUNTS: Record<ShardedType, number> = {
  grills: 8,
  cooks: 256,
  recipes: 64,
  photos: 128,
};

export const METADATA_KEY = 'logbook/metadata';
export const TIMELINE_KEY_PREFIX = 'logbook/entries/';

/** Hashes the whole id, because time-based UUIDs from one device share a prefix and a suffix. */
function hashId(id: string): number {
  let hash = 0;
  for (let index = 0; index < id.length; index += 1) {
    hash = (hash * 31 + id.charCodeAt(index)) % 1_000_003;
  }
  return hash;
}

export function getShardKey(type: ShardedType, id: string): string {
  return `logbook/${type}/${hashId(id) % BUCKET_COUNTS[type]}`;
}

export function listShardKeys(type: ShardedType): string[] {
  return Array.from({ length: BUCKET_COUNTS[type] }, (_, index) => `logbook/${type}/${index}`);
}

export function getTimelineKey(cookId: string): string {
  return TIMELINE_KEY_PREFIX + cookId;
}

export function getQuarantineKey(key: string, epoch: string): string {
  return `quarantine/${epoch}/${key}`;
}
