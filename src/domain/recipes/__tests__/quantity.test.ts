import fc from 'fast-check';

import { formatEditableQuantity, formatQuantity, scaleQuantity } from '../format-quantity';
import { parseQuantity } from '../parse-quantity';
import { INGREDIENT_UNITS } from '../recipe';

const unitArbitrary = fc.constantFrom(null, ...INGREDIENT_UNITS);

describe('parseQuantity', () => {
  test.each([
    ['1/4', 0.25],
    ['1 1/2', 1.5],
    ['1-1/2', 1.5],
    ['1½', 1.5],
    [' 1 ½ ', 1.5],
    ['1⁄2', 0.5],
    ['1,5', 1.5],
    ['1.5', 1.5],
    ['0', 0],
  ])('reads "%s" as %d in any locale', (text, expected) => {
    expect([parseQuantity(text, '.'), parseQuantity(text, ',')]).toEqual([expected, expected]);
  });

  test('reads "2,500" by the decimal separator', () => {
    expect([parseQuantity('2,500', '.'), parseQuantity('2,500', ',')]).toEqual([2500, 2.5]);
  });

  test.each(['', '12abc', '1e3', '1.2.3', '1/0', '0/0', '1/', '1/2/3', '-1', '-1/2', '1-2', '½½'])(
    'refuses "%s"',
    (text) => {
      expect(parseQuantity(text, '.')).toBeNull();
    },
  );
});

describe('formatQuantity', () => {
  test.each([
    [1.5, 'tbsp', '1½'],
    [1 / 3, 'cup', '⅓'],
    [0.333, 'cup', '⅓'],
    [1 / 16, 'tsp', '1/16'],
    [0.5, null, '½'],
    [2.2, 'lb', '2.2'],
    [1.5, 'kg', '1.5'],
    [1 / 3, 'l', '⅓'],
    [0, 'g', '0'],
  ])('formats %d %s as "%s"', (quantity, unit, expected) => {
    expect(formatQuantity(quantity, unit, '.')).toBe(expected);
  });

  test('uses the decimal separator', () => {
    expect(formatQuantity(1.5, 'kg', ',')).toBe('1,5');
  });
});

test('parseQuantity reads every formatEditableQuantity text back unchanged', () => {
  const quantityArbitrary = fc
    .tuple(fc.nat(5000), fc.constantFrom(1, 2, 3, 7, 8, 13, 16, 100, 1000))
    .map(([numerator, denominator]) => numerator / denominator);

  fc.assert(
    fc.property(
      quantityArbitrary,
      unitArbitrary,
      fc.constantFrom('.', ','),
      (quantity, unit, separator) => {
        const text = formatEditableQuantity(quantity, unit, separator);
        expect(parseQuantity(text, separator)).toBe(quantity);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

describe('scaleQuantity', () => {
  test.each([
    [1 / 3, 'cup', 3, '1'],
    [1, 'tsp', 5 / 7, '¾'],
    [1.5, 'tbsp', 5 / 4, '1⅞'],
    [0.25, 'tsp', 1 / 4, '1/16'],
    [1, 'pinch', 5 / 4, '1'],
    [500, 'g', 2 / 3, '333'],
    [1, 'kg', 2 / 3, '0.667'],
    [2.2, 'lb', 1, '2.2'],
  ])('shows %d %s times %d as "%s"', (quantity, unit, factor, expected) => {
    expect(formatQuantity(scaleQuantity(quantity, unit, factor), unit, '.')).toBe(expected);
  });

  test('never rounds a quantity to zero', () => {
    fc.assert(
      fc.property(unitArbitrary, fc.integer({ min: 1, max: 999 }), (unit, servings) => {
        expect(scaleQuantity(1 / 8, unit, 1 / servings)).toBeGreaterThan(0);
      }),
      { seed: 1 },
    );
  });
});
