import type { ApplicationCore } from '@application/application-core';
import type { LogbookRecords } from '@application/logbook/logbook-records';
import type { WriteResult } from '@application/logbook/logbook-store';
import type { Cook } from '@domain/cooks/cook';
import { getPhotoPath, type NewPhoto, type Photo } from '@domain/photos/photo';
import type { Recipe } from '@domain/recipes/recipe';

import { deletePhotoFiles, listPhotoOwners } from './photo-files';

interface OwnerChanges {
  cooks?: Cook[];
  recipes?: Recipe[];
}

function listRemovedPhotos(
  records: LogbookRecords,
  owner: Cook | Recipe,
): Pick<Photo, 'id' | 'ownerId'>[] {
  const previous = ('title' in owner ? records.cooks : records.recipes).get(owner.id);
  return (previous?.photoIds ?? [])
    .filter((id) => owner.deleted || !owner.photoIds.includes(id))
    .filter((id) => listPhotoOwners(records, id).length === 1)
    .map((id) => ({ id, ownerId: owner.id }));
}

function listAddedPhotos(owner: Cook | Recipe, newPhotos: readonly NewPhoto[]): Photo[] {
  return newPhotos
    .filter(({ id }) => owner.photoIds.includes(id))
    .map(({ id, width, height }) => ({
      id,
      ownerType: 'title' in owner ? 'cook' : 'recipe',
      ownerId: owner.id,
      localUri: getPhotoPath(id),
      width,
      height,
      createdAt: owner.updatedAt,
    }));
}

/**
 * Writes cooks or recipes so that photos follow their `photoIds`: records are added for the listed
 * `newPhotos`, and the record and file of each photo that is no longer listed are deleted.
 */
export async function writePhotoOwners(
  { logbook, services }: ApplicationCore,
  buildChanges: (records: LogbookRecords, now: Date) => OwnerChanges,
  newPhotos: readonly NewPhoto[] = [],
): Promise<WriteResult> {
  let removedPhotoIds: string[] = [];
  const result = await logbook.getState().writeRecords((records) => {
    const changes = buildChanges(records, services.clock.getNow());
    const owners = [...(changes.cooks ?? []), ...(changes.recipes ?? [])];
    const removedPhotos = owners.flatMap((owner) => listRemovedPhotos(records, owner));
    const photos = owners.flatMap((owner) => listAddedPhotos(owner, newPhotos));
    removedPhotoIds = removedPhotos.map(({ id }) => id);
    return { ...changes, photos, removedPhotos };
  });
  if (result.ok) await deletePhotoFiles(services.photoStore, removedPhotoIds);
  return result;
}
