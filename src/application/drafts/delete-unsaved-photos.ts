import * as z from 'zod';

import type { ApplicationCore } from '@application/application-core';
import { deletePhotoFiles } from '@application/photos/photo-files';

const photoValuesSchema = z.object({
  photos: z.object({ newPhotos: z.array(z.object({ id: z.string() })) }),
});

/** Deletes the files of the photos that a closed form added and that its record does not list. */
export function deleteUnsavedPhotos(
  { logbook, services }: ApplicationCore,
  recordId: string,
  changedValues: object,
): Promise<void> {
  const { cooks, recipes } = logbook.getState();
  const savedIds = (cooks.get(recordId) ?? recipes.get(recordId))?.photoIds ?? [];
  const newPhotos = photoValuesSchema.safeParse(changedValues).data?.photos.newPhotos ?? [];
  const unsavedIds = newPhotos.map(({ id }) => id).filter((id) => !savedIds.includes(id));
  return deletePhotoFiles(services.photoStore, unsavedIds);
}
