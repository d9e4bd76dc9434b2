import type { ApplicationCore } from '@application/application-core';
import { selectListedPhotoIds } from '@application/logbook/logbook-selectors';
import type { CloudPhoto, CloudPhotoStore, DestinationKind } from '@domain/sync/cloud-ports';
import { SyncError } from '@domain/sync/sync-error';

import { trackUnlistedPhotos } from './unlisted-photos';

/** One failing file must not block the others, and a failed connection must not be tried for each. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 3;

type Transfer = () => Promise<void>;

/** Resolves to the errors. Stops early when `shouldStop` returns true. */
async function runTransfers(transfers: Transfer[], shouldStop: () => boolean): Promise<unknown[]> {
  const errors: unknown[] = [];
  let consecutiveFailureCount = 0;
  for (const transfer of transfers) {
    if (shouldStop() || consecutiveFailureCount === MAX_CONSECUTIVE_FAILURE_COUNT) break;
    try {
      await transfer();
      consecutiveFailureCount = 0;
    } catch (error) {
      errors.push(error);
      consecutiveFailureCount += 1;
    }
  }
  return errors;
}

/**
 * Uploads the listed photos that the cloud lacks and downloads those that the phone lacks. Resolves
 * to false when an edit stopped the transfers, so that its push does not wait for them.
 */
export async function transferPhotos(
  { logbook, services: { photoStore } }: ApplicationCore,
  cloudPhotoStore: CloudPhotoStore,
  cloudPhotos: CloudPhoto[],
): Promise<boolean> {
  const initialRevision = logbook.getState().storageStatus.revision;
  const listedIds = [...selectListedPhotoIds(logbook.getState())];
  const localIds = new Set(await photoStore.listPhotoIds());
  const completePhotosById = new Map(
    cloudPhotos.filter((photo) => photo.isComplete).map((photo) => [photo.photoId, photo]),
  );
  const ownPhotosById = new Map(
    cloudPhotos.filter((photo) => photo.isOwn).map((photo) => [photo.photoId, photo]),
  );

  function hasPendingEdit(): boolean {
    return logbook.getState().storageStatus.revision !== initialRevision;
  }

  async function uploadPhoto(photoId: string): Promise<void> {
    const bytes = await photoStore.readPhotoBytes(photoId);
    const truncatedPhoto = ownPhotosById.get(photoId);
    if (truncatedPhoto !== undefined) await cloudPhotoStore.deletePhoto(truncatedPhoto);
    await cloudPhotoStore.uploadPhoto(photoId, bytes);
  }

  async function downloadPhoto(photo: CloudPhoto): Promise<void> {
    const bytes = await cloudPhotoStore.downloadPhoto(photo);
    if (bytes === null) return;
    await photoStore.writePhotoBytes(photo.photoId, bytes).catch(() => {
      throw new SyncError('storage_failed', `Cannot write photoId ${photo.photoId}`);
    });
  }

  const uploads = listedIds
    .filter((id) => localIds.has(id) && !completePhotosById.has(id))
    .map((id) => () => uploadPhoto(id));
  const downloads = listedIds
    .filter((id) => !localIds.has(id))
    .flatMap((id) => completePhotosById.get(id) ?? [])
    .map((photo) => () => downloadPhoto(photo));

  const errors = [
    ...(await runTransfers(uploads, hasPendingEdit)),
    ...(await runTransfers(downloads, hasPendingEdit)),
  ];
  if (hasPendingEdit()) return false;
  if (errors.length > 0) throw errors[0];
  return true;
}

/** Every snapshot must be merged first, because an unread one may list any photo. */
export async function removeExpiredCloudPhotos(
  core: ApplicationCore,
  kind: DestinationKind,
  cloudPhotoStore: CloudPhotoStore,
  cloudPhotos: CloudPhoto[],
): Promise<void> {
  const photoIds = cloudPhotos.map((photo) => photo.photoId);
  const expiredIds = trackUnlistedPhotos(core, kind, photoIds);
  for (const photo of cloudPhotos) {
    if (expiredIds.has(photo.photoId)) await cloudPhotoStore.deletePhoto(photo);
  }
}
