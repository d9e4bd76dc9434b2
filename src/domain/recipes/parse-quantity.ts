import { numericQuantity } from 'numeric-quantity';

import { type DecimalSeparator, parseDecimal } from '@domain/units/parse-decimal';

const FRACTION_PATTERN = /^((\d+ )?\d{1,3} ?[/⁄] ?\d{1,3}|(\d+ ?)?[¼-¾⅐-⅞])$/;

/** Parses a decimal or a fraction: "1,5", "1 1/2", "1-1/2", "1½". Returns `null` for other text. */
export function parseQuantity(text: string, decimalSeparator: DecimalSeparator): number | null {
  const fractionText = text
    .trim()
    .replace(/\s+/g, ' ')
    .replace(/^(\d+)-(?=\d+[/⁄]|[¼-¾⅐-⅞])/, '$1 ');
  const quantity = FRACTION_PATTERN.test(fractionText)
    ? numericQuantity(fractionText, { round: false })
    : parseDecimal(text, decimalSeparator);
  return quantity !== null && Number.isFinite(quantity) && quantity >= 0 ? quantity : null;
}
