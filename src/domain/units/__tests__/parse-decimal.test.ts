import { assert, constantFrom, integer, property } from 'fast-check';

import { formatDecimal, parseDecimal } from '../parse-decimal';

describe.each(['.', ','])('with decimalSeparator "%s"', (decimalSeparator) => {
  test.each([
    ['93,5', 93.5],
    ['93.5', 93.5],
    [' 225 ', 225],
    ['-5', -5],
    ['−5,5', -5.5],
    ['+7', 7],
    ['.5', 0.5],
    ['5,', 5],
    ['0,500', 0.5],
    ['1234,567', 1234.567],
    ['1,234.5', 1234.5],
    ['1.234,5', 1234.5],
    ['1,234,567', 1234567],
    ['2 500', 2500],
    ['2\u202f500,5', 2500.5],
    ['٢٢٥', 225],
    ['９３．５', 93.5],
    ['９３，５', 93.5],
    ['－５', -5],
    ['\u20115', -5],
    ['- 5', -5],
    ['\u200e-5', -5],
  ])('parseDecimal reads "%s" as %d', (text, expectedValue) => {
    expect(parseDecimal(text, decimalSeparator)).toBe(expectedValue);
  });

  test.each([
    '',
    ' ',
    '-',
    '.',
    '12abc',
    '1e3',
    '1.2.3',
    '1,2,3',
    '1 2',
    '0x10',
    'Infinity',
    '+-5',
    '1,234,5',
  ])('parseDecimal refuses "%s"', (text) => {
    expect(parseDecimal(text, decimalSeparator)).toBeNull();
  });
});

test.each([
  ['2,500', '.', 2500],
  ['2,500', ',', 2.5],
  ['2.500', '.', 2.5],
  ['2.500', ',', 2500],
])('parseDecimal reads "%s" with decimalSeparator "%s" as %d', (text, separator, expectedValue) => {
  expect(parseDecimal(text, separator)).toBe(expectedValue);
});

test('parseDecimal inverts formatDecimal', () => {
  const thousandths = integer({ min: -1e9, max: 1e9 });
  assert(
    property(thousandths, constantFrom('.', ','), (count, separator) => {
      expect(parseDecimal(formatDecimal(count / 1000, separator), separator)).toBe(count / 1000);
    }),
    { seed: 1 },
  );
});
