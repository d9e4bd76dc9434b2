import { millisecondsInDay } from 'date-fns/constants';
import * as z from 'zod';

import type { ApplicationCore } from '@application/application-core';
import { readDraftPhotoIds } from '@application/drafts/draft-store';
import { deletePhotoFiles } from '@application/photos/photo-files';
import { createDeviceValue } from '@domain/sync/device-value';
import { getListedPhotoIds } from '@domain/sync/merge-records';
import { listOwnerlessPhotoIds, planPurge } from '@domain/sync/retention';

import { trackUnlistedPhotos } from './unlisted-photos';

/** A purge reads every record, so it does not run with each sync. */
const PURGE_INTERVAL_MS = millisecondsInDay;

/** Resolves to false when the write failed. */
async function purgeRecordsAndPhotos(core: ApplicationCore, now: Date): Promise<boolean> {
  const { logbook, services } = core;
  const fileIds = await services.photoStore.listPhotoIds();
  const draftPhotoIds = await readDraftPhotoIds(core);
  let expiredPhotoIds = new Set<string>();

  const purgeResult = await logbook.getState().writeRecords(async (_, loadAllRecords) => {
    const records = await loadAllRecords();
    const storedIds = [...fileIds, ...records.photos.map((photo) => photo.id)];
    const expiredIds = trackUnlistedPhotos(core, 'local', storedIds);
    const retainedIds = new Set([
      // After a write that failed part-way, storage can list a photo that the state does not.
      ...getListedPhotoIds(records),
      ...draftPhotoIds,
      ...listOwnerlessPhotoIds(records),
    ]);
    expiredPhotoIds = new Set([...expiredIds].filter((id) => !retainedIds.has(id)));
    const removedPhotos = records.photos.filter((photo) => expiredPhotoIds.has(photo.id));
    return { ...planPurge(records, now), removedPhotos };
  });
  if (purgeResult.ok) await deletePhotoFiles(services.photoStore, [...expiredPhotoIds]);
  return purgeResult.ok;
}

/**
 * Once a day, purges what has been deleted or unlisted for 30 days. It needs no cloud, and never
 * rejects: the next call repeats a failed purge.
 */
export async function purgeExpiredData(core: ApplicationCore): Promise<void> {
  const { clock, cloud } = core.services;
  const lastPurgeTime = createDeviceValue(cloud.deviceState, 'last-purge-time', z.number());
  const now = clock.getNow();
  try {
    // The absolute difference also covers a clock that was set back.
    if (Math.abs(now.getTime() - (lastPurgeTime.readValue() ?? 0)) < PURGE_INTERVAL_MS) return;
    if (await purgeRecordsAndPhotos(core, now)) lastPurgeTime.writeValue(now.getTime());
  } catch {
    // The sync that follows reports a storage failure.
  }
}
