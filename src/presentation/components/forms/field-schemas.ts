import * as z from 'zod';

import { parseDecimal } from '@domain/units/parse-decimal';
import { convertFromCelsius, convertToCelsius } from '@domain/units/temperature';
import { texts } from '@presentation/i18n';
import type { Formatters } from '@presentation/i18n/formatters';

/** Turns a field's typed text into its stored value, or into the error that the field shows. */
type FieldSchema<Value> = z.ZodType<Value, string>;

interface Range {
  min: number;
  max: number;
}

interface NumberFieldOptions {
  /** In the unit that the user types. */
  range: Range;
  isInteger?: boolean;
  unitLabel?: string;
}

function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, texts.common.fields.tooLong(maxLength));
}

export function createRequiredTextSchema(
  maxLength: number,
  emptyError: string,
): FieldSchema<string> {
  return createTextSchema(maxLength).min(1, emptyError);
}

export function createOptionalTextSchema(maxLength: number): FieldSchema<string | null> {
  return createTextSchema(maxLength).transform((text) => (text === '' ? null : text));
}

function findNumberError(
  value: number | null,
  { range, isInteger = false, unitLabel = '' }: NumberFieldOptions,
  { formatNumber }: Formatters,
): string | undefined {
  const { notANumber, notAWholeNumber, outOfRange } = texts.common.fields;
  if (isInteger && !Number.isInteger(value)) return notAWholeNumber;
  if (value === null) return notANumber;
  if (value >= range.min && value <= range.max) return undefined;
  return outOfRange(formatNumber(range.min), `${formatNumber(range.max)} ${unitLabel}`.trim());
}

/** A blank field is `null`. */
export function createNumberSchema(
  formatters: Formatters,
  options: NumberFieldOptions,
): FieldSchema<number | null> {
  return z.string().transform((text, context) => {
    if (text.trim() === '') return null;
    const value = parseDecimal(text, formatters.decimalSeparator);
    const message = findNumberError(value, options, formatters);
    if (message !== undefined) context.addIssue({ code: 'custom', message });
    return value;
  });
}

/** Reads the user's unit and outputs °C. */
export function createTemperatureSchema(
  formatters: Formatters,
  rangeC: Range,
): FieldSchema<number | null> {
  const unit = formatters.temperatureUnit;
  const range = {
    min: convertFromCelsius(rangeC.min, unit),
    max: convertFromCelsius(rangeC.max, unit),
  };
  return createNumberSchema(formatters, {
    range,
    unitLabel: formatters.temperatureSymbol,
  }).transform((value) => (value === null ? null : convertToCelsius(value, unit)));
}

/** Returns the text of a field that holds `value`. */
export function getNumberText(value: number | null | undefined, formatters: Formatters): string {
  return value === null || value === undefined ? '' : formatters.formatNumber(value);
}

export function getTemperatureText(
  celsius: number | null | undefined,
  formatters: Formatters,
): string {
  if (celsius === null || celsius === undefined) return '';
  return formatters.formatNumber(convertFromCelsius(celsius, formatters.temperatureUnit));
}
