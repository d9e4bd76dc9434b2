import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import {
  buildCook,
  buildEntry,
  buildGrill,
  buildOwnerPhotos,
  buildRecipe,
  buildRecordSet,
  createTestId,
} from './builders';
import { createPhotoBytes } from './fakes/photo-fakes';

/** Builds one grill, one cook with two photos and two entries, and one recipe with a photo. */
export function buildBackupRecords() {
  const recipe = buildRecipe({
    ingredients: [{ qty: 1.5, unit: 'kg', name: 'jalapeño wings' }],
    steps: [{ order: 0, text: 'Marinate overnight 🔥' }],
    photoIds: [createTestId()],
  });
  const cook = buildCook({
    photoIds: [createTestId(), createTestId()],
    recipeId: recipe.id,
    rating: 5,
    weightKg: 5.4,
    wood: 'Post oak',
    nextTimeNote: 'Wrap sooner',
  });
  return buildRecordSet({
    grills: [buildGrill({ purchaseDate: '2025-07-17' })],
    cooks: [cook],
    recipes: [recipe],
    photos: [cook, recipe].flatMap(buildOwnerPhotos),
    entries: [
      buildEntry({ cookId: cook.id, meatTempC: 71.1 }),
      buildEntry({ cookId: cook.id, kind: 'note', text: 'In the stall' }),
    ],
  });
}

/** Returns the bytes of each file of a backup, by path. `data` is not validated. */
export function buildBackupFiles(data) {
  const json = JSON.stringify({ schemaVersion: 1, ...buildRecordSet(), ...data }, null, 2);
  const photoFiles = (data.photos ?? []).map(({ id }) => [
    `photos/${id}.jpg`,
    createPhotoBytes(id),
  ]);
  return { 'data.json': strToU8(json), ...Object.fromEntries(photoFiles) };
}

export function buildBackupZip(data) {
  return zipSync(buildBackupFiles(data));
}

export function readBackupData(zipBytes) {
  return JSON.parse(strFromU8(unzipSync(zipBytes)['data.json']));
}

export function getLastSharedZip({ backupArchive, fileSharer }) {
  return backupArchive.zipsByUri.get(fileSharer.sharedFiles.at(-1).uri);
}

/** Reads every stored record, in an order that does not depend on the order of writes. */
export async function readAllVersions({ logbookRepository }) {
  const lists = Object.entries(await logbookRepository.loadAllRecords());
  return Object.fromEntries(
    lists.map(([type, list]) => [
      type,
      list.sort((first, second) => first.id.localeCompare(second.id)),
    ]),
  );
}
