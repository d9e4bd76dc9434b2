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

export function assertWithinLimit(limitName: LimitName, value: number): void {
  if (value > BACKUP_LIMITS[limitName])
    throw new BackupError({ code: 'limit_exceeded', limitName });
}
