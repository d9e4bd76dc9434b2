import { extractMeasurements } from 'parse-ingredient';

import type { DecimalSeparator } from '@domain/units/parse-decimal';

import { parseQuantity } from './parse-quantity';
import { INGREDIENT_UNITS, type IngredientUnit, MAX_QUANTITY } from './recipe';

/** A value that was read from the start of a text, and the text after it. */
interface Token<Value> {
  value: Value;
  rest: string;
}

const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');

// Only kitchen denominators, so that "80/20 beef" and "16/20 shrimp" hold no fraction.
const FRACTION_SOURCE = String.raw`(?:\d{1,2} ?[/⁄] ?(?:1[06]|[2-8])(?!\d)|[¼-¾⅐-⅞])`;
const DECIMAL_SOURCE = String.raw`(?:[1-9]\d{0,2} 000|\d*[.,]?\d+(?:[.,]\d+)*)(?![\d/⁄])`;
const NUMBER_PATTERN = new RegExp(
  String.raw`^(?:(?:\d+[ -]?)?${FRACTION_SOURCE}|(?!0\d)${DECIMAL_SOURCE})`,
);
const ADDED_FRACTION_PATTERN = new RegExp(`^ (?:and|&) (${FRACTION_SOURCE}|a half)`, 'i');

const UNITS_BY_LIBRARY_ID: Record<string, IngredientUnit> = {
  gram: 'g',
  kilogram: 'kg',
  milliliter: 'ml',
  liter: 'l',
  teaspoon: 'tsp',
  tablespoon: 'tbsp',
  cup: 'cup',
  ounce: 'oz',
  pound: 'lb',
  piece: 'piece',
  pinch: 'pinch',
};

/** Spellings that the library lacks, in its definition format. Each key is our unit. */
const ADDITIONAL_UNITS = {
  g: { short: 'gr', plural: 'grammes', alternates: ['gm', 'gms', 'grs', 'gramme'] },
  kg: { short: 'kilo', plural: 'kilos', alternates: ['kgs'] },
  ml: { short: 'millilitre', plural: 'millilitres', alternates: ['mls'] },
  l: { short: 'litre', plural: 'litres', alternates: ['ltr'] },
  tsp: { short: 'tsps', plural: 'teaspoonfuls', alternates: ['teasp'] },
  tbsp: { short: 'tbs', plural: 'tablespoonfuls', alternates: ['tbsps', 'tbl', 'tblsp'] },
};

/** In "c. à soupe", "c.s." and "c. de sopa", the c is a spoon and not a cup. */
const SPOON_PATTERN = /^1 c(?:\.? ?à|[./](?:a\.)?[sc]\b|\.? (?:a |de )?(?:soupe|sopa|chá))/i;

function readNumberWord(text: string): Token<number> | null {
  const [halfText] =
    /^(?:half(?: of)? an?|(?:a |one[ -])?half)(?= )(?! (?:and|&) half)/i.exec(text) ?? [];
  if (halfText !== undefined) return { value: 0.5, rest: text.slice(halfText.length) };
  const [word = ''] = text.split(' ');
  const index = NUMBER_WORDS.indexOf(word.toLowerCase());
  return index === -1 ? null : { value: index + 1, rest: text.slice(word.length) };
}

function readDigits(text: string, decimalSeparator: DecimalSeparator): Token<number> | null {
  const [numberText = ''] = NUMBER_PATTERN.exec(text) ?? [];
  const value = parseQuantity(numberText, decimalSeparator);
  return value === null || value > MAX_QUANTITY
    ? null
    : { value, rest: text.slice(numberText.length) };
}

/** Reads "1,5", "1 1/2", "two", "half a" or "1 and a half" from the start of `text`. */
export function readNumber(text: string, decimalSeparator: DecimalSeparator): Token<number> | null {
  const number = readDigits(text, decimalSeparator) ?? readNumberWord(text);
  if (number === null) return null;
  const [addedText, fractionText = ''] = ADDED_FRACTION_PATTERN.exec(number.rest) ?? [];
  if (addedText === undefined) return number;
  const fraction = parseQuantity(fractionText.replace(/a half/i, '½'), decimalSeparator) ?? 0;
  return { value: number.value + fraction, rest: number.rest.slice(addedText.length) };
}

/** Reads one of `INGREDIENT_UNITS`, in any spelling, from the start of `text`. */
export function readUnit(text: string): Token<IngredientUnit> | null {
  // The library finds a unit only after a quantity.
  const measuredText = `1 ${text.replace(/^[ -]/, '')}`;
  const [measurement] = extractMeasurements(measuredText, { additionalUOMs: ADDITIONAL_UNITS });
  if (measurement?.startIndex !== 0 || !/^1 [a-z]+\.?$/i.test(measurement.text)) return null;
  if (SPOON_PATTERN.test(measuredText)) return null;

  const libraryId = measurement.unitOfMeasureID;
  const unit = UNITS_BY_LIBRARY_ID[libraryId] ?? INGREDIENT_UNITS.find((id) => id === libraryId);
  const rest = measuredText.slice(measurement.endIndex).replace(/^(\.|\(s\))/, '');
  // The T of "T-bone" and the cup of "cup-sized" are parts of a name.
  const isPartOfName = /^[-'’&][a-z]/i.test(rest) || /^1 t bones?\b/i.test(measuredText);
  return unit === undefined || isPartOfName ? null : { value: unit, rest };
}
