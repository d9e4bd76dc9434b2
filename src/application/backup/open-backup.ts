import {
  type ArchiveLayout,
  getDirectoryPath,
  readArchiveLayout,
  sumByteCounts,
} from '@domain/backup/archive-layout';
import type { ArchiveFile, ArchiveReader, BackupArchive } from '@domain/backup/backup-archive';
import { type BackupData, decodeBackupData } from '@domain/backup/backup-data';
import { assertWithinLimit } from '@domain/backup/backup-limits';
import { BackupError } from '@domain/backup/backup-problem';
import { removeOlderVersions } from '@domain/backup/import-plan';
import { findRecordName } from '@domain/backup/parse-record-lists';
import { yieldIfLarge } from '@domain/backup/yield-to-event-loop';
import { getPhotoPath } from '@domain/photos/photo';
import type { RecordSet } from '@domain/records/record-set';

import { rethrowAs, assertNotCancelled, type BackupTask, createSubtask } from './backup-task';

/** A backup that passed every check, with its photos extracted. */
export interface OpenBackup extends BackupData {
  reader: ArchiveReader;
  photoFilesById: Map<string, ArchiveFile>;
}

export function assertAvailableSpace(archive: BackupArchive, byteCount: number): void {
  const missingByteCount = byteCount - archive.getAvailableByteCount();
  if (missingByteCount > 0) throw new BackupError({ code: 'no_space', missingByteCount });
}

function findPhotoFiles(layout: ArchiveLayout, records: RecordSet): Map<string, ArchiveFile> {
  return new Map(
    records.photos.map((photo) => {
      const file = layout.findPhotoFile(photo.id);
      if (file === undefined) {
        const ownerName = findRecordName(photo, records);
        throw new BackupError({ code: 'photo_missing', ownerName, path: getPhotoPath(photo.id) });
      }
      assertWithinLimit('photoByteCount', file.byteCount);
      return [photo.id, file];
    }),
  );
}

/** Validates the whole file, cheapest check first, and changes nothing in the logbook. */
export async function openBackup(
  archive: BackupArchive,
  reader: ArchiveReader,
  task: BackupTask,
): Promise<OpenBackup> {
  assertWithinLimit('totalByteCount', reader.byteCount);
  assertAvailableSpace(archive, reader.byteCount);
  const files = await reader.listFiles().catch(rethrowAs({ code: 'file_unavailable' }));
  if (files === null) throw new BackupError({ code: 'not_zip' });
  const layout = readArchiveLayout(files);
  assertAvailableSpace(archive, sumByteCounts(files));

  const dataBytes = await reader
    .extractPaths([layout.dataFile.path], createSubtask(task, 0, 0.1).onProgress)
    .then(() => reader.readFile(layout.dataFile))
    .catch(rethrowAs({ code: 'damaged_zip' }));
  const data = await decodeBackupData(dataBytes, createSubtask(task, 0.1, 0.5).onProgress);
  const records = removeOlderVersions(data.records);
  await yieldIfLarge(records);
  assertNotCancelled(task);

  const photoFilesById = findPhotoFiles(layout, records);
  // By directory, because the zip library compares each file with each path that it is given.
  const directoryPaths = new Set([...photoFilesById.values()].map(getDirectoryPath));
  if (directoryPaths.size > 0) {
    await reader
      .extractPaths([...directoryPaths], createSubtask(task, 0.5, 1).onProgress)
      .catch(rethrowAs({ code: 'damaged_zip' }));
  }
  return { records, unit: data.unit, reader, photoFilesById };
}
