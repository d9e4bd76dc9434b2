import { parseIngredientLine } from '../parse-ingredient-line';

test.each([
  ['1kg/2lb 4oz pork', 1, 'kg', 'pork (1kg/2lb 4oz)'],
  ['100ml/3½fl oz milk', 100, 'ml', 'milk (100ml/3½fl oz)'],
  ['570ml/1 pint stock', 570, 'ml', 'stock (570ml/1 pint)'],
])('the whole second amount of "%s" follows the name', (line, qty, unit, name) => {
  expect(parseIngredientLine(line, '.')).toEqual({ qty, unit, name });
});
