import type { BackupArchive } from '@domain/backup/backup-archive';

export function createPreviewBackupArchive(): BackupArchive {
  return {};
}
