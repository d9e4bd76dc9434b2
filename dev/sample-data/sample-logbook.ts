import { getPhotoPath, type Photo } from '@domain/photos/photo';
import type { RecordMetadata } from '@domain/records/record';
import { type RecordSet, recordSetSchema } from '@domain/records/record-set';

import { PICTURE_SIZES, type PictureName } from './picture-sizes';
import { RECIPE_TEMPLATES } from './recipe-templates';
import { createCook, createEntries, createRecipe } from './record-factories';
import { createRecordId, getLocalDate } from './record-helpers';
import { scheduleSampleCooks } from './sample-cooks';
import { createSampleGrills } from './sample-grills';

interface SampleLogbook {
  records: RecordSet;
  /** The picture of each photo in `records`, by photo id. */
  pictureNames: Map<string, PictureName>;
}

/** Imports no image module, so that it also runs in Node. */
export function createSampleLogbook(now: Date): SampleLogbook {
  const records: RecordSet = {
    grills: createSampleGrills(now),
    cooks: [],
    recipes: [],
    photos: [],
    entries: [],
  };
  const pictureNames = new Map<string, PictureName>();

  function addPhoto(
    ownerType: Photo['ownerType'],
    owner: RecordMetadata,
    name: PictureName,
  ): string {
    const id = createRecordId('photos', records.photos.length);
    records.photos.push({
      id,
      ownerType,
      ownerId: owner.id,
      localUri: getPhotoPath(id),
      ...PICTURE_SIZES[name],
      createdAt: owner.updatedAt,
    });
    pictureNames.set(id, name);
    return id;
  }

  for (const [index, template] of RECIPE_TEMPLATES.entries()) {
    const recipe = createRecipe(template, getLocalDate(now, index - 365, [21, 0]));
    const photoIds = template.pictures.map((name) => addPhoto('recipe', recipe, name));
    records.recipes.push({ ...recipe, photoIds });
  }

  for (const { id, template, schedule } of scheduleSampleCooks(now)) {
    const { pictures = [], timeline = [] } = template;
    const cook = createCook(id, template, schedule);
    records.cooks.push({ ...cook, photoIds: pictures.map((name) => addPhoto('cook', cook, name)) });
    records.entries.push(...createEntries(cook, timeline, records.entries.length));
  }

  return { records: recordSetSchema.parse(records), pictureNames };
}
