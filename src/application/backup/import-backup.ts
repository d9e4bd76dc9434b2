import type { ApplicationCore } from '@application/application-core';
import { sumByteCounts } from '@domain/backup/archive-layout';
import type { ArchiveReader, ProgressListener } from '@domain/backup/backup-archive';
import { BackupError } from '@domain/backup/backup-problem';
import { planImport, reviveDeletedRecords } from '@domain/backup/import-plan';
import { createImportReport, type ImportReport, sumCounts } from '@domain/backup/import-report';
import type { RecordSet } from '@domain/records/record-set';
import type { Services } from '@domain/services';

import { type BackupResult, rethrowAs, runBackupTask, scaleProgress } from './backup-task';
import { assertAvailableSpace, type OpenBackup, openBackup } from './open-backup';

/** Keeps the backup's temporary files until one of its functions is called. */
export interface RestoreOffer {
  restoreRecords: (onProgress: ProgressListener) => Promise<BackupResult<ImportReport>>;
  decline: () => void;
}

export interface ImportOutcome {
  report: ImportReport;
  /** `null` when the file holds no record that was deleted later. */
  restoreOffer: RestoreOffer | null;
}

/** Returns the versions to merge into `local`. */
type GetIncoming = (local: RecordSet) => RecordSet;

/** Stores each listed photo that this phone lacks, one at a time. Resolves to their ids. */
async function writePhotoFiles(
  { backupArchive, photoStore }: Services,
  { reader, photoFilesById }: OpenBackup,
  listedPhotoIds: Set<string>,
  onProgress: ProgressListener,
): Promise<string[]> {
  const storedIds = new Set(await photoStore.listPhotoIds());
  const photos = [...photoFilesById].filter(([id]) => listedPhotoIds.has(id) && !storedIds.has(id));
  assertAvailableSpace(backupArchive, sumByteCounts(photos.map(([, file]) => file)));
  for (const [index, [photoId, file]] of photos.entries()) {
    const bytes = await reader.readFile(file).catch(rethrowAs({ code: 'damaged_zip' }));
    await photoStore.writePhotoBytes(photoId, bytes);
    onProgress((index + 1) / photos.length);
  }
  return photos.map(([photoId]) => photoId);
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
    report = createImportReport(local, incoming, changes, writtenPhotoIds);
    return changes;
  });
  if (result.ok && report !== undefined) return report;
  // Part of the batch may be stored. A second import skips that part, so it is loaded now.
  await logbook.getState().loadLogbook();
  throw new BackupError({ code: 'write_failed' });
}

/** Records are written last, so that a second import finds every earlier step undone or whole. */
async function mergeBackup(
  core: ApplicationCore,
  backup: OpenBackup,
  getIncoming: GetIncoming,
  onProgress: ProgressListener,
): Promise<ImportReport> {
  const { records: local } = await core.logbook
    .getState()
    .readAllRecords()
    .catch(rethrowAs({ code: 'read_failed' }));
  const { listedPhotoIds } = planImport(local, getIncoming(local));
  const writtenPhotoIds = await writePhotoFiles(
    core.services,
    backup,
    listedPhotoIds,
    scaleProgress(onProgress, 0, 0.9),
  );
  await adoptUnit(core, backup);
  const report = await writeMergedRecords(core, getIncoming, writtenPhotoIds);
  onProgress(1);
  return report;
}

function createRestoreOffer(core: ApplicationCore, backup: OpenBackup): RestoreOffer {
  const getIncoming: GetIncoming = (local) =>
    reviveDeletedRecords(local, backup.records, core.services.clock.getNow());
  return {
    restoreRecords: (onProgress) =>
      runBackupTask(() =>
        mergeBackup(core, backup, getIncoming, onProgress).finally(backup.reader.close),
      ),
    decline: backup.reader.close,
  };
}

async function importArchive(
  core: ApplicationCore,
  reader: ArchiveReader,
  onProgress: ProgressListener,
): Promise<ImportOutcome> {
  let restoreOffer: RestoreOffer | null = null;
  try {
    onProgress(0);
    const { backupArchive } = core.services;
    const backup = await openBackup(backupArchive, reader, scaleProgress(onProgress, 0, 0.5));
    const onMergeProgress = scaleProgress(onProgress, 0.5, 1);
    const report = await mergeBackup(core, backup, () => backup.records, onMergeProgress);
    if (sumCounts(report, 'restorableCount') > 0) restoreOffer = createRestoreOffer(core, backup);
    return { report, restoreOffer };
  } finally {
    if (restoreOffer === null) reader.close();
  }
}

/** Asks for a file and merges it into the logbook. Succeeds with `null` when the user cancels. */
export function importBackup(
  core: ApplicationCore,
  onProgress: ProgressListener,
): Promise<BackupResult<ImportOutcome | null>> {
  return runBackupTask(async () => {
    const reader = await core.services.backupArchive
      .pickArchive()
      .catch(rethrowAs({ code: 'file_unavailable' }));
    return reader === null ? null : importArchive(core, reader, onProgress);
  });
}
