import type { ApplicationCore } from '@application/application-core';
import type { LogbookRecords } from '@application/logbook/logbook-records';
import type { Cook } from '@domain/cooks/cook';
import type { NewPhoto } from '@domain/photos/photo';
import type { PhotoStore } from '@domain/photos/photo-store';
import type { Recipe } from '@domain/recipes/recipe';
import type { Services } from '@domain/services';

/** Stores each image under a new id. An image that cannot be decoded or written is left out. */
export async function addPhotoFiles(
  { photoStore, idGenerator }: Services,
  sourceUris: readonly string[],
): Promise<NewPhoto[]> {
  const newPhotos: NewPhoto[] = [];
  // One at a time, because a decoded camera image takes about 50 MB.
  for (const sourceUri of sourceUris) {
    const id = idGenerator.createId();
    const size = await photoStore.addPhoto(id, sourceUri).catch(() => null);
    if (size !== null) newPhotos.push({ id, ...size });
  }
  return newPhotos;
}

/** Never rejects: a file that survives is unlisted, and is removed with the other unlisted files. */
export async function deletePhotoFiles(
  photoStore: PhotoStore,
  photoIds: readonly string[],
): Promise<void> {
  await Promise.allSettled(photoIds.map((photoId) => photoStore.deletePhoto(photoId)));
}

/** An imported photo can have more than one owner. */
export function listPhotoOwners(
  { cooks, recipes }: LogbookRecords,
  photoId: string,
): (Cook | Recipe)[] {
  return [...cooks.values(), ...recipes.values()].filter(({ photoIds }) =>
    photoIds.includes(photoId),
  );
}

/** Keeps the file of each listed photo: a write that fails may still have stored its owner. */
export function deleteUnlistedPhotoFiles(
  { logbook, services }: ApplicationCore,
  photoIds: readonly string[],
): Promise<void> {
  const unlistedIds = photoIds.filter((id) => listPhotoOwners(logbook.getState(), id).length === 0);
  return deletePhotoFiles(services.photoStore, unlistedIds);
}
