import { parseIngredientLine } from '../parse-ingredient-line';

test.each(["c. à soupe d'huile", 'c à thé de sel', 'c.à.s de miel', 'c.s. moutarde', 'c/s de sal'])(
  'the spoon of "2 %s" stays in the name and is not a cup',
  (name) => {
    expect(parseIngredientLine(`2 ${name}`, ',')).toEqual({ qty: 2, unit: null, name });
  },
);

test.each(['sugar', 'soup', 'coffee', 'cafe au lait'])('"2 c. %s" is in cups', (name) => {
  expect(parseIngredientLine(`2 c. ${name}`, '.')).toEqual({ qty: 2, unit: 'cup', name });
});
