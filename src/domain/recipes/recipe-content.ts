import type { Cook } from '@domain/cooks/cook';
import { roundToDecimals } from '@domain/units/round-to-decimals';

import type { Ingredient, Recipe } from './recipe';

/** An imported recipe may store its steps in any sequence, so `order` decides. */
export function listStepTexts(recipe: Recipe): string[] {
  return [...recipe.steps]
    .sort((first, second) => first.order - second.order)
    .map((step) => step.text);
}

/** Returns `null` when the recipe has neither a prep time nor a cook time. */
export function getTotalMinutes({ prepMin, cookMin }: Recipe): number | null {
  return prepMin === null && cookMin === null ? null : (prepMin ?? 0) + (cookMin ?? 0);
}

/** Tells whether the row names a group of ingredients, such as "For the rub:". */
export function isIngredientHeading({ qty, unit, name }: Ingredient): boolean {
  return qty === null && unit === null && /:$|^for the [^:,]+$/i.test(name);
}

/** Returns `null` when none of `cooks` has a rating. */
export function getAverageRating(cooks: readonly Cook[]): number | null {
  const ratings = cooks.flatMap((cook) => cook.rating ?? []);
  if (ratings.length === 0) return null;
  return roundToDecimals(ratings.reduce((sum, rating) => sum + rating) / ratings.length, 1);
}
