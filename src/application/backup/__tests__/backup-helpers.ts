import { readAllVersions } from '@test/backup-files';

import { exportBackup } from '../export-backup';
import { importBackup, pickBackup } from '../import-backup';

export const SILENT_TASK = { onProgress: () => undefined };

export async function exportZip(application) {
  const result = await exportBackup(application, SILENT_TASK);
  if (!result.ok) throw new Error(`exportBackup failed with code ${result.error.code}`);
  return application.services.backupArchive.zipsByUri.get(result.value.file.uri);
}

export async function importZip(application, zipBytes, task = SILENT_TASK) {
  application.services.backupArchive.pickedBytes = zipBytes;
  const { value: reader } = await pickBackup(application);
  return importBackup(application, reader, task);
}

export async function expectSameLogbook(services, expectedServices) {
  expect(await readAllVersions(services)).toEqual(await readAllVersions(expectedServices));
  expect(services.photoStore.files).toEqual(expectedServices.photoStore.files);
}
