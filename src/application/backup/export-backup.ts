import type { ApplicationCore } from '@application/application-core';
import { DATA_FILE_NAME } from '@domain/backup/archive-layout';
import type { ArchiveWriter } from '@domain/backup/backup-archive';
import { encodeBackupData } from '@domain/backup/backup-data';
import { assertWithinLimit, BACKUP_LIMITS } from '@domain/backup/backup-limits';
import { getListedPhotos } from '@domain/backup/listed-photos';
import { parseRecordLists } from '@domain/backup/parse-record-lists';
import { getPhotoPath, type Photo } from '@domain/photos/photo';
import type { PhotoStore } from '@domain/photos/photo-store';
import type { SharedFile } from '@domain/system/system-ports';

import {
  type BackupResult,
  rethrowAs,
  runBackupTask,
  assertNotCancelled,
  type BackupTask,
  createSubtask,
} from './backup-task';

interface ExportedBackup {
  file: SharedFile;
  /** Photos that cooks and recipes list, and whose file this phone does not have. */
  missingPhotoCount: number;
}

/** Names the local date, which is the one that the user knows. */
function getBackupFileName(now: Date): string {
  const dateParts = [now.getFullYear(), now.getMonth() + 1, now.getDate()];
  return `emberlog-${dateParts.map((part) => String(part).padStart(2, '0')).join('-')}.zip`;
}

/** Holds one photo in memory at a time. Leaves out a photo whose file import would refuse. */
async function addPhotos(
  writer: ArchiveWriter,
  photoStore: PhotoStore,
  photos: Photo[],
  task: BackupTask,
): Promise<{ addedPhotos: Photo[]; byteCount: number }> {
  const addedPhotos: Photo[] = [];
  let byteCount = 0;
  for (const [index, photo] of photos.entries()) {
    assertNotCancelled(task);
    const bytes = await photoStore.readPhotoBytes(photo.id).catch(() => null);
    if (bytes !== null && bytes.length > 0 && bytes.length <= BACKUP_LIMITS.photoByteCount) {
      byteCount += bytes.length;
      assertWithinLimit('totalByteCount', byteCount);
      await writer.addFile(getPhotoPath(photo.id), bytes);
      addedPhotos.push(photo);
    }
    task.onProgress((index + 1) / photos.length);
  }
  return { addedPhotos, byteCount };
}

async function writeBackup(
  { logbook, services, settings }: ApplicationCore,
  task: BackupTask,
): Promise<ExportedBackup> {
  const { records: storedRecords } = await logbook
    .getState()
    .readAllRecords()
    .catch(rethrowAs({ code: 'read_failed' }));
  const photos = getListedPhotos(storedRecords);
  // Import's own checks, so that no export is written that import would refuse.
  const records = await parseRecordLists(
    { ...storedRecords, photos },
    createSubtask(task, 0, 0.2).onProgress,
  );

  const writer = services.backupArchive.createWriter();
  try {
    const { addedPhotos, byteCount } = await addPhotos(
      writer,
      services.photoStore,
      records.photos,
      createSubtask(task, 0.2, 0.7),
    );
    const now = services.clock.getNow();
    const data = await encodeBackupData(
      { ...records, photos: addedPhotos },
      settings.getState(),
      now,
    );
    assertWithinLimit('dataByteCount', data.length);
    assertWithinLimit('totalByteCount', byteCount + data.length);
    await writer.addFile(DATA_FILE_NAME, data);

    const fileName = getBackupFileName(now);
    const uri = await writer.writeZip(fileName, createSubtask(task, 0.7, 1).onProgress);
    assertNotCancelled(task);
    return {
      file: { uri, fileName, mimeType: 'application/zip' },
      missingPhotoCount: photos.length - addedPhotos.length,
    };
  } finally {
    writer.close();
  }
}

/** Writes the whole logbook as a dated zip. */
export function exportBackup(
  core: ApplicationCore,
  task: BackupTask,
): Promise<BackupResult<ExportedBackup>> {
  return runBackupTask(() => writeBackup(core, task));
}

export function shareBackup(
  { services }: ApplicationCore,
  { file }: ExportedBackup,
): Promise<BackupResult<void>> {
  return runBackupTask(() =>
    services.fileSharer.shareFile(file).catch(rethrowAs({ code: 'share_failed' })),
  );
}
