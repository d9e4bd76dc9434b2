import * as z from 'zod';

import { TECHNIQUES } from '@domain/cooks/cook';
import { photoIdsSchema } from '@domain/photos/photo';
import { allowEmpty, recordShape } from '@domain/records/record';
import { CORE_TEMPERATURE_RANGE_C } from '@domain/units/temperature';

export const INGREDIENT_UNITS = [
  'g',
  'kg',
  'ml',
  'l',
  'tsp',
  'tbsp',
  'cup',
  'oz',
  'lb',
  'piece',
  'pinch',
  'to_taste',
] as const;

export const MAX_RECIPE_NAME_LENGTH = 80;
export const MAX_SUMMARY_LENGTH = 2000;
export const MAX_INGREDIENT_COUNT = 100;
export const MAX_INGREDIENT_NAME_LENGTH = 300;
export const MAX_STEP_COUNT = 60;
export const MAX_STEP_LENGTH = 2000;
export const MAX_QUANTITY = 1_000_000;
export const RECIPE_MINUTES_RANGE = { min: 0, max: 100_000 };
export const SERVINGS_RANGE = { min: 1, max: 999 };

const minutesSchema = z.int().min(RECIPE_MINUTES_RANGE.min).max(RECIPE_MINUTES_RANGE.max);

const ingredientSchema = z.object({
  qty: allowEmpty(z.number().min(0).max(MAX_QUANTITY)),
  unit: allowEmpty(z.enum(INGREDIENT_UNITS)),
  name: z.string().max(MAX_INGREDIENT_NAME_LENGTH),
});

const stepSchema = z.object({ order: z.int(), text: z.string().max(MAX_STEP_LENGTH) });

export const recipeSchema = z.object({
  ...recordShape,
  name: z.string().min(1).max(MAX_RECIPE_NAME_LENGTH),
  summary: allowEmpty(z.string().max(MAX_SUMMARY_LENGTH)),
  technique: allowEmpty(z.enum(TECHNIQUES)),
  prepMin: allowEmpty(minutesSchema),
  cookMin: allowEmpty(minutesSchema),
  servings: allowEmpty(z.int().min(SERVINGS_RANGE.min).max(SERVINGS_RANGE.max)),
  targetCoreTempC: allowEmpty(
    z.number().min(CORE_TEMPERATURE_RANGE_C.min).max(CORE_TEMPERATURE_RANGE_C.max),
  ),
  ingredients: z.array(ingredientSchema).max(MAX_INGREDIENT_COUNT).default([]),
  steps: z.array(stepSchema).max(MAX_STEP_COUNT).default([]),
  photoIds: photoIdsSchema,
});

export type Recipe = z.infer<typeof recipeSchema>;
export type Ingredient = z.infer<typeof ingredientSchema>;
export type IngredientUnit = (typeof INGREDIENT_UNITS)[number];
