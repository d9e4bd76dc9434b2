import type { ApplicationCore } from '@application/application-core';
import type { WriteResult } from '@application/logbook/logbook-store';
import { getNextMetadata } from '@application/logbook/next-metadata';
import { writePhotoOwners } from '@application/photos/write-photo-owners';
import type { NewPhoto } from '@domain/photos/photo';
import { type Recipe, recipeSchema } from '@domain/recipes/recipe';
import { markDeleted, type RecordFields } from '@domain/records/record';

export type RecipeFields = RecordFields<Recipe>;

/** Creates or replaces a recipe. `buildFields` receives its latest version, if there is one. */
export function saveRecipe(
  core: ApplicationCore,
  recipeId: string,
  buildFields: (latestRecipe: Recipe | undefined) => RecipeFields,
  newPhotos: readonly NewPhoto[],
): Promise<WriteResult> {
  return writePhotoOwners(
    core,
    (records, now) => {
      const fields = buildFields(records.recipes.get(recipeId));
      const metadata = getNextMetadata(records, recipeId, now);
      return { recipes: [recipeSchema.parse({ ...fields, ...metadata })] };
    },
    newPhotos,
  );
}

/** Deletes the recipe and its photos. Cooks that refer to it stay unchanged. */
export function deleteRecipe(core: ApplicationCore, recipeId: string): Promise<WriteResult> {
  return writePhotoOwners(core, (records, now) => {
    const recipe = records.recipes.get(recipeId);
    return { recipes: recipe === undefined ? [] : [markDeleted(recipe, now)] };
  });
}
