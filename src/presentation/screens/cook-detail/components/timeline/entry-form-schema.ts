import * as z from 'zod';

import type { EntryFields } from '@application/timeline/timeline-operations';
import type { Clock } from '@domain/system/system-ports';
import {
  type EntryKind,
  MAX_ENTRY_TEXT_LENGTH,
  type TimelineEntry,
} from '@domain/timeline/timeline-entry';
import { COOK_TEMPERATURE_RANGE_C } from '@domain/units/temperature';
import {
  createOptionalTextSchema,
  createTemperatureSchema,
  getTemperatureText,
} from '@presentation/components/forms/field-schemas';
import { texts } from '@presentation/i18n';
import type { Formatters } from '@presentation/i18n/formatters';

interface EntryValues {
  meatTempC: string;
  pitTempC: string;
  text: string;
  /** `null` means the moment of saving. */
  occurredAt: string | null;
}

interface EntrySchemaOptions {
  kind: EntryKind;
  initialValues: EntryValues;
  isTimeRequired: boolean;
  formatters: Formatters;
  clock: Clock;
}

export function getEntryValues(
  entry: TimelineEntry | undefined,
  formatters: Formatters,
): EntryValues {
  return {
    meatTempC: getTemperatureText(entry?.meatTempC, formatters),
    pitTempC: getTemperatureText(entry?.pitTempC, formatters),
    text: entry?.text ?? '',
    occurredAt: entry?.occurredAt ?? null,
  };
}

export function createEntrySchema({
  kind,
  initialValues,
  isTimeRequired,
  formatters,
  clock,
}: EntrySchemaOptions): z.ZodType<Partial<EntryFields>, EntryValues> {
  const { missingNote, missingReading, missingTime, futureTime } = texts.cookDetail.entryForm;
  const temperatureSchema = createTemperatureSchema(formatters, COOK_TEMPERATURE_RANGE_C);

  // A stored time stays valid: a phone with a fast clock can have written it.
  function isAllowedTime(occurredAt: string | null): boolean {
    if (occurredAt === null || occurredAt === initialValues.occurredAt) return true;
    return occurredAt <= clock.getNow().toISOString();
  }

  return z
    .object({
      meatTempC: temperatureSchema,
      pitTempC: temperatureSchema,
      text: createOptionalTextSchema(MAX_ENTRY_TEXT_LENGTH).refine(
        (text) => kind !== 'note' || text !== null,
        missingNote,
      ),
      occurredAt: z
        .string()
        .nullable()
        .refine((occurredAt) => !isTimeRequired || occurredAt !== null, missingTime)
        .refine(isAllowedTime, futureTime),
    })
    .refine(({ meatTempC, pitTempC }) => kind !== 'reading' || (meatTempC ?? pitTempC) !== null, {
      path: ['meatTempC'],
      error: missingReading,
    })
    .transform(({ occurredAt, ...fields }) =>
      occurredAt === null ? fields : { ...fields, occurredAt },
    );
}
