import type { DecimalSeparator } from '@domain/units/parse-decimal';

import { type Amount, readAmount } from './read-amount';
import type { Ingredient } from './recipe';

/** Bullets, dashes, check boxes, emoji and "1." or "1)" numbering. */
const LIST_MARKER_PATTERN =
  /^(?:(?:[-–—*+·•‣⁃\u25a0-\u25ff\u2610-\u2612✓✔]|[\ud83c-\ud83e][\udc00-\udfff]|\[[ x]?\]|\(?\d{1,2}[.)](?= )) ?)+/i;
const TO_TASTE_PATTERN = /^(.+?)[ ,:–—-]+(?:to taste|\(to taste\))\.?$/i;

/** Captures the name, the separator and the amount of "Flour: 200 g", "Flour 200g" or "Eggs x2". */
const TRAILING_AMOUNT_PATTERN =
  /^([^\d¼-¾⅐-⅞]+?)(: ?|, | [-–—=] | [x×] ?| )((?:about |approx\.? )?[\d¼-¾⅐-⅞].*)$/i;

/** Rewrites numbers that a web page or a copy from it has formatted. */
function normalizeNumbers(text: string): string {
  return (
    text
      .replace(/[\u2010\u2011]/g, '-')
      // French groups digits with a narrow no-break space.
      .replace(/(\d)\u202f(?=\d{3})/g, '$1')
      // "1½" becomes "11/2" when a copy drops its formatting.
      .replace(/\b([1-9])(1\/[234]|2\/3|3\/4)(?![\d/])/g, '$1 $2')
      .replace(/(\d\/\d)(?:rd|th)\b/g, '$1')
  );
}

function normalizeLine(text: string): string {
  return normalizeNumbers(text)
    .replace(/[\u200b\ufe0f]|\*\*/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(LIST_MARKER_PATTERN, '');
}

/** `amountText` starts with `amount`. A simplified amount follows the name in its own words. */
function buildIngredient(amount: Amount, amountText: string, name: string): Ingredient {
  const note = amountText.slice(0, amountText.length - amount.rest.length);
  const fullName = amount.isSimplified ? `${name} (${note})` : name;
  return { qty: amount.qty, unit: amount.unit, name: fullName.trim() };
}

function parseLeadingAmount(line: string, decimalSeparator: DecimalSeparator): Ingredient | null {
  const amount = readAmount(line, decimalSeparator);
  if (amount === null) return null;
  const name = amount.rest
    .replace(/^(?:[ ,:]|[-–—] |[x×] )*/, '')
    // "(2 sticks) butter" reads better as "butter (2 sticks)".
    .replace(/^(\([^()]*\)) (.+)$/, '$2 $1')
    .replace(/^of /i, '');
  return buildIngredient(amount, line, name);
}

/** Parses "Juice of 2 limes". */
function parseFruitPart(line: string, decimalSeparator: DecimalSeparator): Ingredient | null {
  const [, part, fruitText = ''] =
    /^([a-z ]*(?:juice|zest|peel|rind|seeds) (?:of|from)) (.+)$/i.exec(line) ?? [];
  const fruit = part === undefined ? null : parseLeadingAmount(fruitText, decimalSeparator);
  return fruit === null || fruit.unit !== null ? null : { ...fruit, name: `${part} ${fruit.name}` };
}

function parseTrailingAmount(line: string, decimalSeparator: DecimalSeparator): Ingredient | null {
  const [, name = '', separator = '', amountText = ''] = TRAILING_AMOUNT_PATTERN.exec(line) ?? [];
  const amount = readAmount(amountText, decimalSeparator);
  if (amount === null || name.includes('(')) return null;
  // After a space or a comma, a number may describe the ingredient: "Heinz 57", "cut in 8 pieces".
  const isMeasured = amount.unit !== null && amount.unit !== 'piece' && amount.rest === '';
  if (/^,? $/.test(separator) && !isMeasured) return null;
  const details = amount.rest.replace(/^ ([^(].*)$/, ' ($1)');
  return buildIngredient(amount, amountText, `${name}${details}`);
}

function parseUnmeasured(line: string): Ingredient {
  const [, name] = TO_TASTE_PATTERN.exec(line) ?? [];
  // "Salt, or to taste" would leave a name that ends in "or".
  return name === undefined || /\b(?:or|more)$/i.test(name)
    ? { qty: null, unit: null, name: line }
    : { qty: null, unit: 'to_taste', name };
}

/** Parses one line of a list. Whatever `qty` and `unit` cannot express stays in `name`. */
export function parseIngredientLine(text: string, decimalSeparator: DecimalSeparator): Ingredient {
  const line = normalizeLine(text);
  if (line.endsWith(':')) return { qty: null, unit: null, name: line };
  return (
    parseLeadingAmount(line, decimalSeparator) ??
    parseFruitPart(line, decimalSeparator) ??
    parseTrailingAmount(line, decimalSeparator) ??
    parseUnmeasured(line)
  );
}

/** Returns the lines of a pasted list that hold more than white space or a list marker. */
export function splitIngredientLines(text: string): string[] {
  return text.split(/[\r\n\u2028\u2029]/).filter((line) => normalizeLine(line) !== '');
}
