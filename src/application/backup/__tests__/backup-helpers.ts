import { getLastSharedZip } from '@test/backup-files';

import { exportBackup } from '../export-backup';
import { importBackup } from '../import-backup';

export function ignoreProgress() {}

export async function exportZip(application) {
  const result = await exportBackup(application, ignoreProgress);
  if (!result.ok) throw new Error(`exportBackup failed with code ${result.error.code}`);
  return getLastSharedZip(application.services);
}

export function importZip(application, zipBytes, onProgress = ignoreProgress) {
  application.services.backupArchive.pickedBytes = zipBytes;
  return importBackup(application, onProgress);
}
