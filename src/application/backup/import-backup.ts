import type { ApplicationCore } from '@application/application-core';
import type { ArchiveReader } from '@domain/backup/backup-archive';
import { reviveDeletedRecords } from '@domain/backup/import-plan';
import { type ImportReport, sumCounts } from '@domain/backup/import-report';
import { isLiveRecord } from '@domain/records/record';
import type { RecordSet } from '@domain/records/record-set';

import {
  type BackupResult,
  type BackupTask,
  createSubtask,
  rethrowAs,
  runBackupTask,
} from './backup-task';
import { mergeBackup } from './merge-backup';
import { type OpenBackup, openBackup } from './open-backup';

/** Keeps the backup's temporary files until one of its functions is called. */
export interface RestoreOffer {
  /** The titles and names of the cooks, recipes and grills that would come back. */
  names: string[];
  restoreRecords: (task: BackupTask) => Promise<BackupResult<ImportReport>>;
  decline: () => void;
}

export interface ImportOutcome {
  report: ImportReport;
  /** `null` when the file holds no record that was deleted later. */
  restoreOffer: RestoreOffer | null;
}

function listDeletedNames({ logbook }: ApplicationCore, records: RecordSet): string[] {
  const { cooks, recipes, grills } = logbook.getState();
  return [...records.cooks, ...records.recipes, ...records.grills]
    .filter(isLiveRecord)
    .filter(({ id }) => !cooks.has(id) && !recipes.has(id) && !grills.has(id))
    .map((record) => ('title' in record ? record.title : record.name));
}

function createRestoreOffer(core: ApplicationCore, backup: OpenBackup): RestoreOffer {
  const { records, reader } = backup;
  const reviveRecords = (local: RecordSet): RecordSet =>
    reviveDeletedRecords(local, records, core.services.clock.getNow());
  return {
    names: listDeletedNames(core, records),
    restoreRecords: (task) =>
      runBackupTask(() => mergeBackup(core, backup, reviveRecords, task).finally(reader.close)),
    decline: reader.close,
  };
}

/** Asks for a file. Succeeds with `null` when the user cancels. */
export function pickBackup({
  services,
}: ApplicationCore): Promise<BackupResult<ArchiveReader | null>> {
  return runBackupTask(() =>
    services.backupArchive.pickArchive().catch(rethrowAs({ code: 'file_unavailable' })),
  );
}

/** Validates the picked file and merges it into the logbook. Takes over closing `reader`. */
export function importBackup(
  core: ApplicationCore,
  reader: ArchiveReader,
  task: BackupTask,
): Promise<BackupResult<ImportOutcome>> {
  return runBackupTask(async () => {
    let restoreOffer: RestoreOffer | null = null;
    try {
      task.onProgress(0);
      const { backupArchive } = core.services;
      const backup = await openBackup(backupArchive, reader, createSubtask(task, 0, 0.5));
      const report = await mergeBackup(
        core,
        backup,
        () => backup.records,
        createSubtask(task, 0.5, 1),
      );
      if (sumCounts(report, 'restorableCount') > 0) restoreOffer = createRestoreOffer(core, backup);
      return { report, restoreOffer };
    } finally {
      if (restoreOffer === null) reader.close();
    }
  });
}
