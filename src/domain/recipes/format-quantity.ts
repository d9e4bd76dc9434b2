import { formatQuantity as formatFraction } from 'format-quantity';

import { type DecimalSeparator, formatDecimal } from '@domain/units/parse-decimal';
import { roundToDecimals } from '@domain/units/round-to-decimals';

import { parseQuantity } from './parse-quantity';
import type { IngredientUnit } from './recipe';

const METRIC_UNITS: readonly (IngredientUnit | null)[] = ['g', 'kg', 'ml', 'l'];

/** The fractions that measuring spoons and cups can make. */
const KITCHEN_FRACTIONS = [0, 1 / 8, 1 / 4, 1 / 3, 3 / 8, 1 / 2, 5 / 8, 2 / 3, 3 / 4, 7 / 8, 1];
const SMALLEST_SPOON = 1 / 16;

function roundToKitchenFraction(quantity: number): number {
  const wholePart = Math.floor(quantity);
  return KITCHEN_FRACTIONS.map((fraction) => wholePart + fraction).reduce((nearest, candidate) =>
    Math.abs(candidate - quantity) < Math.abs(nearest - quantity) ? candidate : nearest,
  );
}

/** Multiplies `quantity` by `factor` and rounds to what `unit` can measure, never to zero. */
export function scaleQuantity(
  quantity: number,
  unit: IngredientUnit | null,
  factor: number,
): number {
  if (factor === 1) return quantity;
  const scaledQuantity = quantity * factor;
  if (unit === 'pinch') return Math.max(1, Math.round(scaledQuantity));
  if (scaledQuantity >= 100) return Math.round(scaledQuantity);
  if (METRIC_UNITS.includes(unit)) return Number(scaledQuantity.toPrecision(3));
  if (scaledQuantity < SMALLEST_SPOON * 0.75) return Number(scaledQuantity.toPrecision(1));
  if (scaledQuantity < SMALLEST_SPOON * 1.5) return SMALLEST_SPOON;
  return roundToKitchenFraction(scaledQuantity);
}

/** Formats for reading: "1½" for cups, "1.5" for kilograms, and "⅓" for either. */
export function formatQuantity(
  quantity: number,
  unit: IngredientUnit | null,
  decimalSeparator: DecimalSeparator,
): string {
  const isShortDecimal = roundToDecimals(quantity, 3) === quantity;
  const isKitchenFraction = Math.abs(roundToKitchenFraction(quantity) - quantity) < 0.005;
  const prefersFraction = !isShortDecimal || (isKitchenFraction && !METRIC_UNITS.includes(unit));
  const fractionText = formatFraction(quantity, { vulgarFractions: true }) ?? '';
  // The library returns a plain decimal when no fraction is near, and no text for zero.
  if (prefersFraction && /[/¼-¾⅐-⅞]/.test(fractionText)) return fractionText;
  return formatDecimal(
    quantity < 1 ? Number(quantity.toPrecision(3)) : roundToDecimals(quantity, 3),
    decimalSeparator,
  );
}

/** Formats for a field, so that `parseQuantity` reads `quantity` back unchanged. */
export function formatEditableQuantity(
  quantity: number,
  unit: IngredientUnit | null,
  decimalSeparator: DecimalSeparator,
): string {
  const text = formatQuantity(quantity, unit, decimalSeparator);
  const isExact = parseQuantity(text, decimalSeparator) === quantity;
  return isExact ? text : formatDecimal(quantity, decimalSeparator);
}
