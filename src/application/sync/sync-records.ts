import * as z from 'zod';

import type { ApplicationCore } from '@application/application-core';
import type { LogbookState, LogbookStore } from '@application/logbook/logbook-store';
import type { StorageStatus } from '@domain/records/logbook-repository';
import { countRecords, type RecordSet } from '@domain/records/record-set';
import type { SyncDestination } from '@domain/sync/cloud-ports';
import { createDeviceValue } from '@domain/sync/device-value';
import { mergeRecords } from '@domain/sync/merge-records';
import { getSyncProblem, SyncError, type SyncProblem } from '@domain/sync/sync-error';

/** A sync that finds a corrupt shard starts again. The second run finds it quarantined. */
const MAX_ATTEMPT_COUNT = 2;

const progressSchema = z.object({
  epoch: z.string(),
  cursor: z.string(),
  /** The storage revision of the last push; `null` until the first one of this `epoch`. */
  pushedRevision: z.number().nullable(),
});

type Progress = z.infer<typeof progressSchema>;

interface RecordSyncResult {
  /** Whether every snapshot in the cloud is merged. */
  isPullComplete: boolean;
  /** A problem that still allows photos to be transferred. */
  problem: SyncProblem | null;
}

/** False once storage may have lost records that `progress` counts as merged. */
function isProgressValid(progress: Progress, { epoch, revision }: StorageStatus): boolean {
  return progress.epoch === epoch && (progress.pushedRevision ?? 0) <= revision;
}

function readAllRecords(logbook: LogbookStore): ReturnType<LogbookState['readAllRecords']> {
  return logbook
    .getState()
    .readAllRecords()
    .catch(() => {
      throw new SyncError('storage_failed', 'readAllRecords failed');
    });
}

async function storePulledRecords(logbook: LogbookStore, records: RecordSet): Promise<void> {
  if (countRecords(records) === 0) return;
  const result = await logbook
    .getState()
    .writeRecords(async (_, loadAllRecords) => mergeRecords(await loadAllRecords(), records));
  if (!result.ok) {
    throw new SyncError('storage_failed', 'writeRecords failed for the pulled records');
  }
}

/** Resolves to `null` when the storage epoch changed during the attempt. */
async function attemptSync(
  { logbook, services }: ApplicationCore,
  { kind, cloudSync }: SyncDestination,
): Promise<RecordSyncResult | null> {
  const progressValue = createDeviceValue(
    services.cloud.deviceState,
    `progress-${kind}`,
    progressSchema,
  );
  const initialStatus = logbook.getState().storageStatus;
  const storedProgress = progressValue.readValue();
  const previous =
    storedProgress !== null && isProgressValid(storedProgress, initialStatus)
      ? storedProgress
      : null;

  const pull = await cloudSync.pullRecords(
    previous?.cursor ?? null,
    async () => (await readAllRecords(logbook)).records,
  );
  await storePulledRecords(logbook, pull.records);
  const { epoch, revision } = logbook.getState().storageStatus;
  if (epoch !== initialStatus.epoch) return null;
  const pushedRevision = previous?.pushedRevision ?? null;
  let { cursor } = pull;
  progressValue.writeValue({ epoch, cursor, pushedRevision });
  const problem = pull.readProblem ?? (pull.hasNewerFormat ? 'newer_format' : null);
  const result: RecordSyncResult = { isPullComplete: pull.isComplete, problem };

  // After a reset, every snapshot is merged before any is pushed or removed.
  if (pushedRevision === null && pull.readProblem !== null) return result;

  if (revision !== pushedRevision || pull.isOwnSnapshotMissing) {
    const { records, storageStatus } = await readAllRecords(logbook);
    if (storageStatus.epoch !== epoch) return null;
    try {
      if (countRecords(records) > 0) cursor = await cloudSync.pushRecords(records, cursor);
    } catch (error) {
      return { ...result, problem: getSyncProblem(error) };
    }
    progressValue.writeValue({ epoch, cursor, pushedRevision: storageStatus.revision });
  }
  await cloudSync.removeOlderSnapshots(cursor);
  return result;
}

/**
 * Merges the unseen snapshots, then pushes one if storage changed since the last push. A merge that
 * finds nothing newer writes nothing, so two phones do not trigger each other's pushes in a loop.
 */
export async function syncRecords(
  core: ApplicationCore,
  destination: SyncDestination,
): Promise<RecordSyncResult> {
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount += 1) {
    const result = await attemptSync(core, destination);
    if (result !== null) return result;
  }
  throw new SyncError('storage_failed', `epoch changed in ${MAX_ATTEMPT_COUNT} attempts`);
}
