import type { Recipe } from '@domain/recipes/recipe';
import type { RecordFields } from '@domain/records/record';

import type { Cook, CookStatus } from './cook';

/** The fields of a cook whose grill and status may not be chosen yet. */
export type CookTemplate = Omit<RecordFields<Cook>, 'grillId' | 'status'> & {
  grillId: string | null;
  status: CookStatus | null;
};

export const EMPTY_COOK_TEMPLATE: CookTemplate = {
  title: '',
  grillId: null,
  status: null,
  proteins: [],
  technique: null,
  plannedAt: null,
  startAt: null,
  endAt: null,
  targetTempC: null,
  reachedTempC: null,
  ambientTempC: null,
  photoIds: [],
  notes: null,
  recipeId: null,
  sourceCookId: null,
  weightKg: null,
  wood: null,
  rating: null,
  nextTimeNote: null,
};

/** Copies what is decided before a cook starts: no status, instants, results, notes or photos. */
export function copyCookSetup(cook: Cook): CookTemplate {
  const { title, grillId, proteins, technique, targetTempC, weightKg, wood, recipeId } = cook;
  const setup = { title, grillId, proteins, technique, targetTempC, weightKg, wood, recipeId };
  return { ...EMPTY_COOK_TEMPLATE, ...setup, sourceCookId: cook.id };
}

export function copyRecipeSetup(recipe: Recipe): CookTemplate {
  return {
    ...EMPTY_COOK_TEMPLATE,
    title: recipe.name,
    technique: recipe.technique,
    targetTempC: recipe.targetCoreTempC,
    recipeId: recipe.id,
  };
}
