import * as z from 'zod';

import {
  COOK_STATUSES,
  MAX_TITLE_LENGTH,
  MAX_WOOD_LENGTH,
  PROTEINS,
  TECHNIQUES,
  WEIGHT_RANGE_KG,
} from '@domain/cooks/cook';
import { type CookTiming, listTimingProblems } from '@domain/cooks/timing-problems';
import { MAX_NOTES_LENGTH } from '@domain/records/record';
import { COOK_TEMPERATURE_RANGE_C } from '@domain/units/temperature';
import { convertFromKilograms, convertToKilograms } from '@domain/units/weight';
import {
  createNumberSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  createTemperatureSchema,
} from '@presentation/components/forms/field-schemas';
import { photoFieldSchema } from '@presentation/components/forms/photo-field';
import { texts } from '@presentation/i18n';
import type { Formatters } from '@presentation/i18n/formatters';

import type { CookValues, ParsedCookValues } from './cook-values';

interface CookSchemaOptions {
  formatters: Formatters;
  initialTiming: CookTiming;
  isGrillAllowed: (grillId: string) => boolean;
  getNow: () => Date;
}

/** Reads the user's unit and outputs kg. */
export function createWeightSchema(formatters: Formatters): z.ZodType<number | null, string> {
  const unit = formatters.weightUnit;
  const range = {
    min: convertFromKilograms(WEIGHT_RANGE_KG.min, unit),
    max: Math.floor(convertFromKilograms(WEIGHT_RANGE_KG.max, unit)),
  };
  return createNumberSchema(formatters, { range, unitLabel: unit }).transform((weight) =>
    // range.min is rounded in lb, and converts to just under WEIGHT_RANGE_KG.min.
    weight === null ? null : Math.max(WEIGHT_RANGE_KG.min, convertToKilograms(weight, unit)),
  );
}

export function createCookFormSchema({
  formatters,
  initialTiming,
  isGrillAllowed,
  getNow,
}: CookSchemaOptions): z.ZodType<ParsedCookValues, CookValues> {
  const { title, grill, status, timingProblems } = texts.cookForm;
  const temperatureSchema = createTemperatureSchema(formatters, COOK_TEMPERATURE_RANGE_C);
  const optionalString = z.string().nullable();

  return z
    .object({
      id: z.string(),
      title: createRequiredTextSchema(MAX_TITLE_LENGTH, title.error),
      grillId: optionalString.pipe(z.string(grill.error).refine(isGrillAllowed, grill.error)),
      status: z.enum(COOK_STATUSES).nullable().pipe(z.enum(COOK_STATUSES, status.error)),
      proteins: z.array(z.enum(PROTEINS)),
      technique: z.enum(TECHNIQUES).nullable(),
      plannedAt: optionalString,
      startAt: optionalString,
      endAt: optionalString,
      recipeId: optionalString,
      weightKg: createWeightSchema(formatters),
      wood: createOptionalTextSchema(MAX_WOOD_LENGTH),
      targetTempC: temperatureSchema,
      reachedTempC: temperatureSchema,
      ambientTempC: temperatureSchema,
      notes: createOptionalTextSchema(MAX_NOTES_LENGTH),
      photos: photoFieldSchema,
    })
    .superRefine(
      (timing, context) => {
        for (const { fieldName, code } of listTimingProblems(timing, initialTiming, getNow())) {
          context.addIssue({ code: 'custom', path: [fieldName], message: timingProblems[code] });
        }
      },
      // By default zod skips a refinement while another field is invalid.
      { when: () => true },
    );
}
