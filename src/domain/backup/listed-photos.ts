import { getPhotoPath, type Photo, PHOTO_LONG_SIDE_PX } from '@domain/photos/photo';
import { isLiveRecord, type RecordMetadata } from '@domain/records/record';
import type { RecordSet } from '@domain/records/record-set';
import { indexById } from '@domain/sync/merge-records';

/** The size is nominal: screens measure a photo from its file. */
function buildOwnerPhotos(
  ownerType: Photo['ownerType'],
  owner: RecordMetadata & { photoIds: string[] },
): Photo[] {
  return owner.photoIds.map((id) => ({
    id,
    ownerType,
    ownerId: owner.id,
    localUri: getPhotoPath(id),
    width: PHOTO_LONG_SIDE_PX,
    height: PHOTO_LONG_SIDE_PX,
    createdAt: owner.updatedAt,
  }));
}

/**
 * Returns one record for each photo that a live cook or recipe lists. A record that was lost to a
 * corrupt shard or a partial write is rebuilt, because its file may still exist.
 */
export function getListedPhotos({ cooks, recipes, photos }: RecordSet): Photo[] {
  const storedById = indexById(photos);
  const rebuiltById = indexById([
    ...cooks.filter(isLiveRecord).flatMap((cook) => buildOwnerPhotos('cook', cook)),
    ...recipes.filter(isLiveRecord).flatMap((recipe) => buildOwnerPhotos('recipe', recipe)),
  ]);
  return [...rebuiltById.values()].map((photo) => storedById.get(photo.id) ?? photo);
}
