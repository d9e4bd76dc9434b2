import type { LogbookRecords } from '@application/logbook/logbook-records';
import {
  type CookTemplate,
  copyCookSetup,
  copyRecipeSetup,
  EMPTY_COOK_TEMPLATE,
} from '@domain/cooks/cook-setup';
import type { StackParams } from '@presentation/navigation/routes';

/** Returns what the form opens with, or `undefined` when no cook has `cookId`. */
export function findCookTemplate(
  { cooks, grills, recipes }: LogbookRecords,
  { cookId, sourceCookId, recipeId, title = '' }: StackParams['CookForm'] = {},
): CookTemplate | undefined {
  if (cookId !== undefined) return cooks.get(cookId);

  const sourceCook = sourceCookId === undefined ? undefined : cooks.get(sourceCookId);
  if (sourceCook !== undefined) {
    const setup = copyCookSetup(sourceCook);
    return grills.has(sourceCook.grillId) ? setup : { ...setup, grillId: null };
  }

  const recipe = recipeId === undefined ? undefined : recipes.get(recipeId);
  return recipe === undefined ? { ...EMPTY_COOK_TEMPLATE, title } : copyRecipeSetup(recipe);
}
