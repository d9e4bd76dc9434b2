import * as z from 'zod';

import { photoIdsSchema } from '@domain/photos/photo';
import {
  allowEmpty,
  idSchema,
  instantSchema,
  MAX_NOTES_LENGTH,
  recordShape,
} from '@domain/records/record';
import { COOK_TEMPERATURE_RANGE_C } from '@domain/units/temperature';

export const COOK_STATUSES = ['planned', 'in_progress', 'completed'] as const;

export const PROTEINS = [
  'beef',
  'pork',
  'chicken',
  'turkey',
  'fish',
  'lamb',
  'seafood',
  'game',
  'vegetables',
  'other',
] as const;

export const TECHNIQUES = [
  'direct',
  'indirect',
  'low_and_slow',
  'hot_smoke',
  'cold_smoke',
  'reverse_sear',
  'rotisserie',
  'plancha',
  'other',
] as const;

export const MAX_TITLE_LENGTH = 80;
export const MAX_WOOD_LENGTH = 60;
export const MAX_NEXT_TIME_LENGTH = 1000;
export const MAX_RATING = 5;
export const WEIGHT_RANGE_KG = { min: 0.01, max: 500 };

export const cookTemperatureSchema = z
  .number()
  .min(COOK_TEMPERATURE_RANGE_C.min)
  .max(COOK_TEMPERATURE_RANGE_C.max);

export const cookSchema = z
  .object({
    ...recordShape,
    title: z.string().min(1).max(MAX_TITLE_LENGTH),
    grillId: idSchema,
    status: z.enum(COOK_STATUSES),
    proteins: z
      .array(z.enum(PROTEINS))
      .transform((proteins) => [...new Set(proteins)])
      .default([]),
    technique: allowEmpty(z.enum(TECHNIQUES)),
    plannedAt: allowEmpty(instantSchema),
    startAt: allowEmpty(instantSchema),
    endAt: allowEmpty(instantSchema),
    targetTempC: allowEmpty(cookTemperatureSchema),
    reachedTempC: allowEmpty(cookTemperatureSchema),
    ambientTempC: allowEmpty(cookTemperatureSchema),
    photoIds: photoIdsSchema,
    notes: allowEmpty(z.string().max(MAX_NOTES_LENGTH)),
    recipeId: allowEmpty(idSchema),
    /** The cook that "Cook again" copied. */
    sourceCookId: allowEmpty(idSchema),
    weightKg: allowEmpty(z.number().min(WEIGHT_RANGE_KG.min).max(WEIGHT_RANGE_KG.max)),
    wood: allowEmpty(z.string().max(MAX_WOOD_LENGTH)),
    rating: allowEmpty(z.int().min(1).max(MAX_RATING)),
    nextTimeNote: allowEmpty(z.string().max(MAX_NEXT_TIME_LENGTH)),
  })
  .refine(({ startAt, endAt }) => startAt === null || endAt === null || endAt >= startAt, {
    path: ['endAt'],
    error: 'endAt is earlier than startAt',
  })
  .refine(({ status, plannedAt }) => status !== 'planned' || plannedAt !== null, {
    path: ['plannedAt'],
    error: 'plannedAt is required when status is "planned"',
  });

export type Cook = z.infer<typeof cookSchema>;
export type CookStatus = (typeof COOK_STATUSES)[number];
export type Protein = (typeof PROTEINS)[number];
export type Technique = (typeof TECHNIQUES)[number];
