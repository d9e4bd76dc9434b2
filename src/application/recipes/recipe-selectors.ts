import type { LogbookRecords } from '@application/logbook/logbook-records';
import { memoizeByIdentity } from '@application/logbook/memoize-by-identity';
import type { Recipe } from '@domain/recipes/recipe';
import { normalizeSearchText, splitSearchWords } from '@domain/search/search-text';

interface IndexedRecipe {
  recipe: Recipe;
  searchText: string;
}

const buildSearchIndex = memoizeByIdentity((recipes: LogbookRecords['recipes']) => {
  const { compare } = new Intl.Collator(undefined, { numeric: true });
  return [...recipes.values()]
    .sort((first, second) => compare(first.name, second.name))
    .map((recipe) => ({ recipe, searchText: normalizeSearchText(recipe.name) }));
});

/** Every recipe, by name, with its name normalized once for all searches. */
export function selectRecipeIndex(records: LogbookRecords): readonly IndexedRecipe[] {
  return buildSearchIndex(records.recipes);
}

/** Returns the recipes whose name contains every word of `query`. */
export function searchRecipes(index: readonly IndexedRecipe[], query: string): Recipe[] {
  const words = splitSearchWords(query);
  return index
    .filter(({ searchText }) => words.every((word) => searchText.includes(word)))
    .map(({ recipe }) => recipe);
}
