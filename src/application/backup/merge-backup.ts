import type { ApplicationCore } from '@application/application-core';
import { selectListedPhotoIds } from '@application/logbook/logbook-selectors';
import { deletePhotoFiles } from '@application/photos/photo-files';
import { sumByteCounts } from '@domain/backup/archive-layout';
import { BackupError } from '@domain/backup/backup-problem';
import { planImport } from '@domain/backup/import-plan';
import { createImportReport, type ImportReport } from '@domain/backup/import-report';
import { yieldIfLarge } from '@domain/backup/yield-to-event-loop';
import type { RecordSet } from '@domain/records/record-set';

import { assertNotCancelled, type BackupTask, createSubtask, rethrowAs } from './backup-task';
import { assertAvailableSpace, type OpenBackup } from './open-backup';

/** Returns the versions to merge into `local`. */
type GetIncoming = (local: RecordSet) => RecordSet;

/** Deletes the files in `photoIds` that were stored for records that were never written. */
function deleteUnlistedFiles(
  { logbook, services }: ApplicationCore,
  photoIds: string[],
): Promise<void> {
  const listedIds = selectListedPhotoIds(logbook.getState());
  return deletePhotoFiles(
    services.photoStore,
    photoIds.filter((id) => !listedIds.has(id)),
  );
}

/** Stores each listed photo that this phone lacks, one at a time. Resolves to their ids. */
async function writePhotoFiles(
  core: ApplicationCore,
  { reader, photoFilesById }: OpenBackup,
  listedPhotoIds: Set<string>,
  task: BackupTask,
): Promise<string[]> {
  const { backupArchive, photoStore } = core.services;
  const storedIds = new Set(await photoStore.listPhotoIds());
  const photos = [...photoFilesById].filter(([id]) => listedPhotoIds.has(id) && !storedIds.has(id));
  assertAvailableSpace(backupArchive, sumByteCounts(photos.map(([, file]) => file)));

  const writtenIds: string[] = [];
  try {
    for (const [photoId, file] of photos) {
      const bytes = await reader.readFile(file).catch(rethrowAs({ code: 'damaged_zip' }));
      await photoStore.writePhotoBytes(photoId, bytes);
      writtenIds.push(photoId);
      task.onProgress(writtenIds.length / photos.length);
      assertNotCancelled(task);
    }
  } catch (error) {
    await deleteUnlistedFiles(core, writtenIds);
    throw error;
  }
  return writtenIds;
}

async function adoptUnit(
  { logbook, settings }: ApplicationCore,
  { unit }: OpenBackup,
): Promise<void> {
  const { grills, cooks, recipes } = logbook.getState();
  if (unit === null || grills.size + cooks.size + recipes.size > 0) return;
  const result = await settings.getState().updateSettings({ unit });
  if (!result.ok) throw new BackupError({ code: result.error });
}

async function writeMergedRecords(
  { logbook }: ApplicationCore,
  getIncoming: GetIncoming,
  writtenPhotoIds: string[],
): Promise<ImportReport> {
  let report: ImportReport | undefined;
  // Merges again, because an edit or a sync can run while the photos are written.
  const result = await logbook.getState().writeRecords(async (_records, loadAllRecords) => {
    const local = await loadAllRecords();
    const incoming = getIncoming(local);
    const { changes } = planImport(local, incoming);
    await yieldIfLarge(incoming);
    report = createImportReport(local, incoming, changes, writtenPhotoIds);
    await yieldIfLarge(incoming);
    return changes;
  });
  if (result.ok && report !== undefined) return report;
  throw new BackupError({ code: 'write_failed' });
}

/** Records are written last: none lacks its photos, and a second import still takes the unit. */
export async function mergeBackup(
  core: ApplicationCore,
  backup: OpenBackup,
  getIncoming: GetIncoming,
  task: BackupTask,
): Promise<ImportReport> {
  const { records: local } = await core.logbook
    .getState()
    .readAllRecords()
    .catch(rethrowAs({ code: 'read_failed' }));
  assertNotCancelled(task);
  const { listedPhotoIds } = planImport(local, getIncoming(local));
  const writtenPhotoIds = await writePhotoFiles(
    core,
    backup,
    listedPhotoIds,
    createSubtask(task, 0, 0.9),
  );
  await adoptUnit(core, backup);
  const report = await writeMergedRecords(core, getIncoming, writtenPhotoIds);
  task.onProgress(1);
  return report;
}
