import type { ApplicationCore } from '@application/application-core';
import type { WriteResult } from '@application/logbook/logbook-store';
import { deleteUnlistedPhotoFiles } from '@application/photos/photo-files';
import type { NewPhoto } from '@domain/photos/photo';

import { updateCook } from './cook-operations';

/** Appends `newPhotos` to a saved cook. Deletes their files when the cook was not stored. */
export async function addCookPhotos(
  core: ApplicationCore,
  cookId: string,
  newPhotos: readonly NewPhoto[],
): Promise<WriteResult> {
  const newIds = newPhotos.map(({ id }) => id);
  const result = await updateCook(
    core,
    cookId,
    (cook) => ({ ...cook, photoIds: [...cook.photoIds, ...newIds] }),
    { newPhotos },
  );
  if (!result.ok) await deleteUnlistedPhotoFiles(core, newIds);
  return result;
}
