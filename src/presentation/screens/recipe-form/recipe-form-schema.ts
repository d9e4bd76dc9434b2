import * as z from 'zod';

import type { RecipeFields } from '@application/recipes/recipe-operations';
import { TECHNIQUES } from '@domain/cooks/cook';
import { mergePhotoIds } from '@domain/photos/merge-photo-ids';
import { parseQuantity } from '@domain/recipes/parse-quantity';
import {
  type Ingredient,
  INGREDIENT_UNITS,
  MAX_INGREDIENT_NAME_LENGTH,
  MAX_QUANTITY,
  MAX_RECIPE_NAME_LENGTH,
  MAX_STEP_LENGTH,
  MAX_SUMMARY_LENGTH,
  RECIPE_MINUTES_RANGE,
  SERVINGS_RANGE,
} from '@domain/recipes/recipe';
import { CORE_TEMPERATURE_RANGE_C } from '@domain/units/temperature';
import { pickChangedFields } from '@presentation/components/forms/changed-values';
import {
  createNumberSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  createTemperatureSchema,
} from '@presentation/components/forms/field-schemas';
import { type PhotoFieldValue, photoFieldSchema } from '@presentation/components/forms/photo-field';
import { texts } from '@presentation/i18n';
import type { Formatters } from '@presentation/i18n/formatters';

import type { IngredientValues, RecipeValues } from './recipe-values';

export type RecipeFormFields = Omit<RecipeFields, 'photoIds'> & {
  id: string;
  photos: PhotoFieldValue;
};

function createQuantitySchema({ decimalSeparator }: Formatters): z.ZodType<number | null, string> {
  return z.string().transform((text, context) => {
    if (text.trim() === '') return null;
    const quantity = parseQuantity(text, decimalSeparator);
    if (quantity === null) context.addIssue(texts.recipes.form.notAQuantity);
    else if (quantity > MAX_QUANTITY)
      context.addIssue(texts.common.fields.outOfRange('0', String(MAX_QUANTITY)));
    return quantity;
  });
}

/** Drops blank rows. A row with an amount needs a name. */
function createIngredientsSchema(
  formatters: Formatters,
): z.ZodType<Ingredient[], IngredientValues[]> {
  const rowSchema = z
    .object({
      key: z.string(),
      qty: createQuantitySchema(formatters),
      unit: z.enum(INGREDIENT_UNITS).nullable(),
      name: createOptionalTextSchema(MAX_INGREDIENT_NAME_LENGTH),
    })
    .refine(({ qty, unit, name }) => name !== null || (qty === null && unit === null), {
      path: ['name'],
      message: texts.recipes.form.ingredientNameRequired,
    });
  return z
    .array(rowSchema)
    .transform((rows) =>
      rows.flatMap(({ qty, unit, name }) => (name === null ? [] : [{ qty, unit, name }])),
    );
}

export function createRecipeFormSchema(
  formatters: Formatters,
): z.ZodType<RecipeFormFields, RecipeValues> {
  const minutesSchema = createNumberSchema(formatters, {
    range: RECIPE_MINUTES_RANGE,
    isInteger: true,
    unitLabel: texts.common.units.minutes,
  });
  const stepsSchema = z
    .array(z.object({ key: z.string(), text: createOptionalTextSchema(MAX_STEP_LENGTH) }))
    .transform((rows) =>
      rows.flatMap(({ text }) => text ?? []).map((text, order) => ({ order, text })),
    );

  return z.object({
    id: z.string(),
    name: createRequiredTextSchema(MAX_RECIPE_NAME_LENGTH, texts.recipes.form.nameRequired),
    summary: createOptionalTextSchema(MAX_SUMMARY_LENGTH),
    technique: z.enum(TECHNIQUES).nullable(),
    prepMin: minutesSchema,
    cookMin: minutesSchema,
    servings: createNumberSchema(formatters, { range: SERVINGS_RANGE, isInteger: true }),
    targetCoreTempC: createTemperatureSchema(formatters, CORE_TEMPERATURE_RANGE_C),
    ingredients: createIngredientsSchema(formatters),
    steps: stepsSchema,
    photos: photoFieldSchema,
  });
}

/**
 * Applies the fields that the user changed to `latestRecipe`, so that the others keep their exact
 * stored values, including those that a sync wrote while the form was open.
 */
export function mergeRecipeFields(
  latestRecipe: RecipeFields | undefined,
  { photos, ...formFields }: RecipeFormFields,
  changedValues: Partial<RecipeValues>,
  initialPhotoIds: readonly string[],
): RecipeFields {
  if (latestRecipe === undefined) return { ...formFields, photoIds: photos.photoIds };
  return {
    ...latestRecipe,
    ...pickChangedFields(formFields, changedValues),
    photoIds: mergePhotoIds(latestRecipe.photoIds, initialPhotoIds, changedValues.photos?.photoIds),
  };
}
