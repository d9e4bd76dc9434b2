import { normalizeDigits } from 'numeric-quantity';

export type DecimalSeparator = '.' | ',';

const UNGROUPED_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;

/** Captures the integer part, the group separator and the fraction digits. */
const GROUPED_PATTERN = /^(-?[1-9]\d{0,2}([.,\s'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

/** Right-to-left locales put an invisible mark before a negative number. */
const DIRECTION_MARK_PATTERN = /[\u061c\u200e\u200f]/g;

/** Replaces the digits, signs and separators of other keyboards with ASCII ones. */
function normalizeNumberText(text: string, decimalSeparator: DecimalSeparator): string {
  return normalizeDigits(text.replace(DIRECTION_MARK_PATTERN, '').trim())
    .replace(/^\+(?!-)/, '')
    .replace(/^[-\u2010-\u2014−－] ?/, '-')
    .replace(/．/g, '.')
    .replace(/，/g, ',')
    .replace('٫', decimalSeparator);
}

/**
 * Parses a typed number with either decimal separator. `decimalSeparator` is the phone's, and only
 * decides between a group and a fraction in text such as "2,500". Returns `null` for other text.
 */
export function parseDecimal(text: string, decimalSeparator: DecimalSeparator): number | null {
  const normalizedText = normalizeNumberText(text, decimalSeparator);
  const isUngrouped = UNGROUPED_PATTERN.test(normalizedText);
  const [, integerPart, groupSeparator, fractionDigits = ''] =
    GROUPED_PATTERN.exec(normalizedText) ?? [];

  if (integerPart !== undefined && !(isUngrouped && groupSeparator === decimalSeparator)) {
    return Number(`${integerPart.replace(/[^-\d]/g, '')}.${fractionDigits}`);
  }
  return isUngrouped ? Number(normalizedText.replace(',', '.')) : null;
}

/** Formats `value` without grouping, so that `parseDecimal` reads it back unchanged. */
export function formatDecimal(value: number, decimalSeparator: DecimalSeparator): string {
  return String(value).replace('.', decimalSeparator);
}
