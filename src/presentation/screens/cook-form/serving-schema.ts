import { minutesInHour } from 'date-fns/constants';
import * as z from 'zod';

import type { ServingRequest } from '@domain/planning/serving-plan';
import { createNumberSchema } from '@presentation/components/forms/field-schemas';
import { texts } from '@presentation/i18n';
import type { Formatters } from '@presentation/i18n/formatters';

const DURATION_PART_RANGE = { min: 0, max: 9999 };

export interface DurationValue {
  hours: string;
  minutes: string;
}

export interface ServingValues {
  serveAt: string | null;
  cookTime: DurationValue;
  restTime: DurationValue;
}

export const EMPTY_SERVING_VALUES: ServingValues = {
  serveAt: null,
  cookTime: { hours: '', minutes: '' },
  restTime: { hours: '', minutes: '' },
};

export function createDurationValue(totalMinutes: number): DurationValue {
  return {
    hours: String(Math.floor(totalMinutes / minutesInHour)),
    minutes: String(totalMinutes % minutesInHour),
  };
}

export function createServingSchema(
  formatters: Formatters,
): z.ZodType<ServingRequest, ServingValues> {
  const { serveAt, cookTime } = texts.cookForm.serving;
  const partSchema = createNumberSchema(formatters, { range: DURATION_PART_RANGE });
  const durationSchema = z
    .object({ hours: partSchema, minutes: partSchema })
    .transform(({ hours, minutes }) => Math.round((hours ?? 0) * minutesInHour + (minutes ?? 0)));

  return z
    .object({
      serveAt: z.string().nullable().pipe(z.string(serveAt.error)),
      cookTime: durationSchema.pipe(z.number().positive(cookTime.error)),
      restTime: durationSchema,
    })
    .transform((values) => ({
      serveAt: values.serveAt,
      cookMinutes: values.cookTime,
      restMinutes: values.restTime,
    }));
}
