import { parseIngredientLine } from '../parse-ingredient-line';

test.each([
  ['1.333 cups milk', ',', 1.333, 'cup', 'milk'],
  ['1,250 kg paleron', '.', 1.25, 'kg', 'paleron'],
  ['1.250 g Mehl', ',', 1250, 'g', 'Mehl'],
  ['1,000 toothpicks', '.', 1000, null, 'toothpicks'],
  ['1\u202f500 g sucre', ',', 1500, 'g', 'sucre'],
  ['11/2 cups flour', '.', 1.5, 'cup', 'flour'],
  ['15/16 cup flour', '.', 0.9375, 'cup', 'flour'],
  ['1\u20111/2 cups flour', '.', 1.5, 'cup', 'flour'],
  ['1/3rd cup oil', '.', 1 / 3, 'cup', 'oil'],
  ['- **2 cups** flour', '.', 2, 'cup', 'flour'],
])('parses "%s" with decimalSeparator "%s"', (line, decimalSeparator, qty, unit, name) => {
  expect(parseIngredientLine(line, decimalSeparator)).toEqual({ qty, unit, name });
});
