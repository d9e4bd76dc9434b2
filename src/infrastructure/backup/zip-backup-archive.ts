import type { BackupArchive } from '@domain/backup/backup-archive';

export function createZipBackupArchive(): BackupArchive {
  return {};
}
