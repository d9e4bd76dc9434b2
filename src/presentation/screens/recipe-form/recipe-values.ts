import type { Technique } from '@domain/cooks/cook';
import { formatEditableQuantity } from '@domain/recipes/format-quantity';
import type { Ingredient, IngredientUnit, Recipe } from '@domain/recipes/recipe';
import { listStepTexts } from '@domain/recipes/recipe-content';
import type { DecimalSeparator } from '@domain/units/parse-decimal';
import { getNumberText, getTemperatureText } from '@presentation/components/forms/field-schemas';
import type { PhotoFieldValue } from '@presentation/components/forms/photo-field';
import type { Formatters } from '@presentation/i18n/formatters';

export interface IngredientValues {
  /** Identifies the row while rows are added, removed and moved. */
  key: string;
  qty: string;
  unit: IngredientUnit | null;
  name: string;
}

export interface StepValues {
  key: string;
  text: string;
}

export interface RecipeValues {
  id: string;
  name: string;
  summary: string;
  technique: Technique | null;
  prepMin: string;
  cookMin: string;
  servings: string;
  targetCoreTempC: string;
  ingredients: IngredientValues[];
  steps: StepValues[];
  photos: PhotoFieldValue;
}

export const BLANK_INGREDIENT: Ingredient = { qty: null, unit: null, name: '' };

export function isBlankIngredient({ qty, unit, name }: IngredientValues): boolean {
  return qty.trim() === '' && unit === null && name.trim() === '';
}

export function getIngredientValues(
  key: string,
  { qty, unit, name }: Ingredient,
  decimalSeparator: DecimalSeparator,
): IngredientValues {
  const qtyText = qty === null ? '' : formatEditableQuantity(qty, unit, decimalSeparator);
  return { key, qty: qtyText, unit, name };
}

/** Returns the form's values for `recipe`. A list without rows starts with a blank one. */
export function getRecipeValues(
  id: string,
  recipe: Recipe | undefined,
  formatters: Formatters,
): RecipeValues {
  const ingredients = recipe?.ingredients ?? [];
  const stepTexts = recipe === undefined ? [] : listStepTexts(recipe);
  return {
    id,
    name: recipe?.name ?? '',
    summary: recipe?.summary ?? '',
    technique: recipe?.technique ?? null,
    prepMin: getNumberText(recipe?.prepMin, formatters),
    cookMin: getNumberText(recipe?.cookMin, formatters),
    servings: getNumberText(recipe?.servings, formatters),
    targetCoreTempC: getTemperatureText(recipe?.targetCoreTempC, formatters),
    ingredients: (ingredients.length === 0 ? [BLANK_INGREDIENT] : ingredients).map(
      (ingredient, index) =>
        getIngredientValues(`initial-${index}`, ingredient, formatters.decimalSeparator),
    ),
    steps: (stepTexts.length === 0 ? [''] : stepTexts).map((text, index) => ({
      key: `initial-${index}`,
      text,
    })),
    photos: { photoIds: recipe?.photoIds ?? [], newPhotos: [] },
  };
}
