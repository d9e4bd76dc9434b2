import { isLiveRecord } from '@domain/records/record';
import type { RecordSet } from '@domain/records/record-set';
import { MAX_ENTRIES_PER_COOK } from '@domain/timeline/timeline-entry';

import { BackupError, type LimitName } from './backup-problem';

/** Export and import apply the same limits. Sizes are uncompressed; counts include tombstones. */
export const BACKUP_LIMITS: Record<LimitName, number> = {
  totalByteCount: 20_000_000_000,
  dataByteCount: 64_000_000,
  photoByteCount: 25_000_000,
  // macOS adds one metadata file for each file that it packs.
  fileCount: 110_000,
  grills: 1000,
  cooks: 50_000,
  recipes: 10_000,
  photos: 50_000,
  entries: 250_000,
};

/** Tombstones share the stored value of a timeline, at a fraction of an entry's size. */
const MAX_ENTRY_VERSIONS_PER_COOK = 2 * MAX_ENTRIES_PER_COOK;

export function assertWithinLimit(limitName: LimitName, value: number): void {
  if (value > BACKUP_LIMITS[limitName])
    throw new BackupError({ code: 'limit_exceeded', limitName });
}

function countByCookId(entries: RecordSet['entries']): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { cookId } of entries) counts.set(cookId, (counts.get(cookId) ?? 0) + 1);
  return counts;
}

export function assertTimelineLengths({
  cooks,
  entries,
}: Pick<RecordSet, 'cooks' | 'entries'>): void {
  const liveCounts = countByCookId(entries.filter(isLiveRecord));
  const versionCounts = countByCookId(entries);
  const cook = cooks
    .filter(isLiveRecord)
    .find(
      ({ id }) =>
        (liveCounts.get(id) ?? 0) > MAX_ENTRIES_PER_COOK ||
        (versionCounts.get(id) ?? 0) > MAX_ENTRY_VERSIONS_PER_COOK,
    );
  if (cook !== undefined) {
    throw new BackupError({ code: 'timeline_too_long', cookTitle: cook.title });
  }
}
