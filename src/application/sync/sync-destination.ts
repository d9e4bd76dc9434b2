import type { ApplicationCore } from '@application/application-core';
import type { SyncDestination } from '@domain/sync/cloud-ports';
import { getSyncProblem, type SyncProblem } from '@domain/sync/sync-error';

import { removeExpiredCloudPhotos, transferPhotos } from './sync-photos';
import { syncRecords } from './sync-records';

/** `transferring`: nothing failed, but an upload or download is unfinished. */
export type SyncOutcome = 'synced' | 'transferring' | SyncProblem;

async function syncRecordsAndPhotos(
  core: ApplicationCore,
  destination: SyncDestination,
): Promise<SyncOutcome> {
  const { kind, cloudSync, photoStore } = destination;
  const { isPullComplete, problem } = await syncRecords(core, destination);

  let arePhotosTransferred = true;
  if (photoStore !== null) {
    const cloudPhotos = await photoStore.listPhotos();
    if (isPullComplete) await removeExpiredCloudPhotos(core, kind, photoStore, cloudPhotos);
    arePhotosTransferred = await transferPhotos(core, photoStore, cloudPhotos);
  }

  const status = await cloudSync.getStatus();
  if (status.state === 'unavailable') return status.reason;
  if (problem !== null) return problem;
  return status.isUploading || !arePhotosTransferred ? 'transferring' : 'synced';
}

/** Never rejects. */
export function syncDestination(
  core: ApplicationCore,
  destination: SyncDestination,
): Promise<SyncOutcome> {
  return syncRecordsAndPhotos(core, destination).catch(getSyncProblem);
}
