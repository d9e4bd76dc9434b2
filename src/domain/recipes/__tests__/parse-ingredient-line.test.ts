import fc from 'fast-check';

import { parseIngredientLine, splitIngredientLines } from '../parse-ingredient-line';
import { recipeSchema } from '../recipe';

const CASES_BY_KIND = {
  quantities: [
    ['1,5 kg pork shoulder', 1.5, 'kg', 'pork shoulder'],
    ['1-1/2 cups sugar', 1.5, 'cup', 'sugar'],
    ['1½tsp cumin', 1.5, 'tsp', 'cumin'],
    ['200g butter', 200, 'g', 'butter'],
    ['1,000 g rock salt', 1000, 'g', 'rock salt'],
    ['one and a half cups stock', 1.5, 'cup', 'stock'],
    ['half a lemon', 0.5, null, 'lemon'],
    ['a pinch of cayenne', 1, 'pinch', 'cayenne'],
    ['Juice of 2 limes', 2, null, 'Juice of limes'],
  ],
  'unit spellings': [
    ['2 T honey', 2, 'tbsp', 'honey'],
    ['2 t honey', 2, 'tsp', 'honey'],
    ['3 lbs. beef ribs', 3, 'lb', 'beef ribs'],
    ['2 Litres of water', 2, 'l', 'water'],
    ['Salt and pepper, to taste', null, 'to_taste', 'Salt and pepper'],
  ],
  'list markers': [
    ['• 2 large onions', 2, null, 'large onions'],
    ['3. 2 tbsp mustard', 2, 'tbsp', 'mustard'],
    ['- [ ] 4 buns', 4, null, 'buns'],
    ['🧂 1 tsp salt', 1, 'tsp', 'salt'],
  ],
  'other units': [
    ['8 fl oz lager', 8, null, 'fl oz lager'],
    ['2dl cream', 2, null, 'dl cream'],
    ['5 cloves garlic', 5, null, 'cloves garlic'],
  ],
  'amounts that one quantity cannot hold': [
    ['2 to 3 teaspoons chipotle', 2, 'tsp', 'chipotle (2 to 3 teaspoons)'],
    ['1.5–2kg picanha', 1.5, 'kg', 'picanha (1.5–2kg)'],
    ['1 lb 4 oz chuck', 20, 'oz', 'chuck (1 lb 4 oz)'],
    ['1/2 cup plus 1 tbsp ketchup', 9, 'tbsp', 'ketchup (1/2 cup plus 1 tbsp)'],
    ['200g/7oz lard', 200, 'g', 'lard (200g/7oz)'],
    ['1 cup (240 ml) cider', 1, 'cup', 'cider (240 ml)'],
    ['2 heaped tbsp rub', 2, 'tbsp', 'rub (2 heaped tbsp)'],
  ],
  'item sizes': [
    ['1 12-pound brisket', 12, 'lb', 'brisket'],
    ['1 (14 oz) can of beans', 14, 'oz', 'can of beans'],
    ['2 x 400g tins tomatoes', 2, null, '400g tins tomatoes'],
  ],
  'amounts after the name': [
    ['Paprika: 2 tbsp', 2, 'tbsp', 'Paprika'],
    ['Brisket 5kg', 5, 'kg', 'Brisket'],
    ['Eggs x2', 2, null, 'Eggs'],
  ],
  'names that resemble an amount': [
    ['2 T-bone steaks', 2, null, 'T-bone steaks'],
    ['1 lb 80/20 mince', 1, 'lb', '80/20 mince'],
  ],
};

describe.each(Object.entries(CASES_BY_KIND))('%s', (_kind, cases) => {
  test.each(cases)('parses "%s"', (line, qty, unit, name) => {
    expect(parseIngredientLine(line, '.')).toEqual({ qty, unit, name });
  });
});

test.each([
  'For the rub:',
  '80/20 ground beef',
  '2% milk',
  '00 flour',
  'Five spice powder',
  'Half and half',
  'Pound cake',
  'Heinz 57',
  'Chicken, cut in 8 pieces',
  '1/0 cup oil',
  '99999999 g salt',
])('keeps "%s" whole', (line) => {
  expect(parseIngredientLine(line, '.')).toEqual({ qty: null, unit: null, name: line });
});

test('reads a grouped quantity by the decimal separator', () => {
  expect(parseIngredientLine('2,500 kg brisket', ',').qty).toBe(2.5);
});

describe('for any mix of amounts and words', () => {
  const words = ['oak', 'smoked', 'cloves', 'sticks', 'thick', 'large', 'about', 'plus'];
  const amountParts = ['1', '2', '1/2', '½', '1,5', '-', 'to', 'cups', 'oz', 'lb', '(', ')', ','];
  const partsArbitrary = fc.array(fc.constantFrom(...words, ...amountParts), { maxLength: 7 });
  const options = { seed: 1, numRuns: 2000 };

  test('every word stays in the name', () => {
    fc.assert(
      fc.property(partsArbitrary, (parts) => {
        const { name } = parseIngredientLine(parts.join(' '), '.');
        expect(parts.filter((part) => words.includes(part) && !name.includes(part))).toEqual([]);
      }),
      options,
    );
  });

  test('the result is a valid ingredient', () => {
    fc.assert(
      fc.property(partsArbitrary, (parts) => {
        const ingredients = [parseIngredientLine(parts.join(' '), '.')];
        expect(recipeSchema.shape.ingredients.parse(ingredients)).toEqual(ingredients);
      }),
      options,
    );
  });
});

test('splitIngredientLines drops blank lines and bare markers for any line ending', () => {
  expect(splitIngredientLines('salt\r\n\r\n • \npepper\rsugar\n')).toEqual([
    'salt',
    'pepper',
    'sugar',
  ]);
});
