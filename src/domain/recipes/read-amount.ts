import { convertUnit } from 'parse-ingredient';

import type { DecimalSeparator } from '@domain/units/parse-decimal';
import { roundToDecimals } from '@domain/units/round-to-decimals';

import { readNumber, readUnit } from './ingredient-tokens';
import type { IngredientUnit } from './recipe';

export interface Amount {
  qty: number;
  unit: IngredientUnit | null;
  /** The text after the amount. */
  rest: string;
  /** `true` when the text of the amount says more than `qty` and `unit`, as a range does. */
  isSimplified: boolean;
}

const APPROXIMATION_PATTERN = /^(?:(?:about|approx\.?|approximately|around|roughly|up to) |~ ?)/i;
const UNIT_MODIFIER_PATTERN =
  /^ ?(?:heap(?:ed|ing)|level|rounded|scant|generous|packed|good|big|large|small) /i;

/** What follows a number that belongs to a name: "2% milk", "2-inch piece", "five spice". */
const NAME_REMAINDER_PATTERN = /^(?!(?:[x×]|[cd]l|mg|fl ?oz|[pq]t) |,)\S|^ (?:spice|up)\b/i;

/** No recipe takes a thousand of these, whatever the separators of the site that it came from. */
const UNGROUPED_UNITS: readonly IngredientUnit[] = ['kg', 'l', 'lb', 'cup', 'tbsp', 'tsp'];

/** Reads the "1.333" of "1.333 cups" and the "1,250" of "1,250 kg" as decimals. */
function readUngroupedQuantity(text: string, unit: IngredientUnit): number | null {
  const [numberText] = /^\d[.,]\d{3}(?![\d.,])/.exec(text) ?? [];
  if (numberText === undefined || !UNGROUPED_UNITS.includes(unit)) return null;
  return Number(numberText.replace(',', '.'));
}

/** Reads "2", "200g", "3-pound" or "2 heaped tbsp". */
function readPlainAmount(text: string, decimalSeparator: DecimalSeparator): Amount | null {
  const number = readNumber(text, decimalSeparator);
  if (number === null) return null;
  const unitText = number.rest.replace(UNIT_MODIFIER_PATTERN, '');
  const unit = readUnit(unitText);
  return unit === null
    ? { qty: number.value, unit: null, rest: number.rest, isSimplified: false }
    : {
        qty: readUngroupedQuantity(text, unit.value) ?? number.value,
        unit: unit.value,
        rest: unit.rest,
        isSimplified: unitText !== number.rest,
      };
}

/** Reads "a cup", "Pinch" or "Tablespoon of" as one of that unit. */
function readImpliedAmount(text: string): Amount | null {
  const textAfterArticle = text.replace(/^an? /i, '');
  const unitText = textAfterArticle.replace(UNIT_MODIFIER_PATTERN, '');
  const unit = readUnit(unitText);
  if (unit === null) return null;
  // "Pound cake" and "Gram flour" start with a unit and have no amount.
  const isAmount = textAfterArticle !== text || unit.value === 'pinch' || /^ of /i.test(unit.rest);
  if (!isAmount || /^\w+s\b/.test(unitText)) return null;
  return { qty: 1, unit: unit.value, rest: unit.rest, isSimplified: unitText !== textAfterArticle };
}

/** Reads "1 to 2 cups" as its lower bound. */
function readRange(first: Amount, decimalSeparator: DecimalSeparator): Amount | null {
  const [separator] = /^(?: ?[-–—] ?|-? (?:to|or) )/i.exec(first.rest) ?? [];
  if (separator === undefined) return null;
  const second = readPlainAmount(first.rest.slice(separator.length), decimalSeparator);
  if (second === null) return null;
  return { qty: first.qty, unit: first.unit ?? second.unit, rest: second.rest, isSimplified: true };
}

/** Reads "1 cup plus 2 tbsp", "1 cup less 2 tbsp" or "1 lb 4 oz" as a total in the second unit. */
function readSum(first: Amount, decimalSeparator: DecimalSeparator): Amount | null {
  const [operator = ''] = /^,? (?:(?:plus|\+|and|less|minus) )?/i.exec(first.rest) ?? [];
  const second = readPlainAmount(first.rest.slice(operator.length), decimalSeparator);
  if (first.unit === null || second === null || second.unit === null) return null;
  // Without an operator, other pairs give one amount twice: "500 g 1 lb".
  const isPoundsAndOunces = first.unit === 'lb' && second.unit === 'oz';
  if (!/[a-z+]/i.test(operator) && !isPoundsAndOunces) return null;

  const unitRatio = convertUnit(1, first.unit, second.unit);
  if (unitRatio === null) return null;
  const sign = /less|minus/i.test(operator) ? -1 : 1;
  const qty = first.qty * roundToDecimals(unitRatio, 3) + sign * second.qty;
  return qty > 0 ? { ...second, qty: roundToDecimals(qty, 3), isSimplified: true } : null;
}

/** Reads "200 g / 7 oz", "1kg/2lb 4oz" or "100ml/3½fl oz" as its first amount. */
function readAlternative(first: Amount, decimalSeparator: DecimalSeparator): Amount | null {
  const [separator] = /^ ?[/|] ?/.exec(first.rest) ?? [];
  if (separator === undefined || first.unit === null) return null;
  const second = readPlainAmount(first.rest.slice(separator.length), decimalSeparator);
  if (second === null) return null;
  const rest = (readSum(second, decimalSeparator) ?? second).rest.replace(
    /^ ?(?:fl\.? ?oz\.?|(?:pint|quart)s?\b)/i,
    '',
  );
  const hasUnit = second.unit !== null || rest !== second.rest;
  return hasUnit ? { ...first, rest, isSimplified: true } : null;
}

/** Reads a single item of a given size, "1 (14 oz) can" or "1 3-pound chicken", as that size. */
function readItemSize(first: Amount, decimalSeparator: DecimalSeparator): Amount | null {
  if (first.qty !== 1 || first.unit !== null) return null;
  const sizeText = first.rest.replace(/^ ?[x×]? ?/, '').replace(/^\(([^()]*)\)/, '$1');
  const size = readPlainAmount(sizeText, decimalSeparator);
  const isComplete = size !== null && size.unit !== null && first.rest.endsWith(size.rest);
  return isComplete ? size : null;
}

/** Reads the amount at the start of `text`. Returns `null` when it starts with none. */
export function readAmount(text: string, decimalSeparator: DecimalSeparator): Amount | null {
  const exactText = text.replace(APPROXIMATION_PATTERN, '');
  const numberText = exactText.replace(UNIT_MODIFIER_PATTERN, '');
  const first = readPlainAmount(numberText, decimalSeparator);
  if (first === null) return readImpliedAmount(text);

  const amount =
    readRange(first, decimalSeparator) ??
    readSum(first, decimalSeparator) ??
    readAlternative(first, decimalSeparator) ??
    readItemSize(first, decimalSeparator) ??
    first;
  if (amount.unit === null && NAME_REMAINDER_PATTERN.test(amount.rest)) return null;
  return { ...amount, isSimplified: amount.isSimplified || numberText !== text };
}
