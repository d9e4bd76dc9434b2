import { assert, constantFrom, integer, property } from 'fast-check';

import { formatCalendarDate, parseCalendarDate } from '../calendar-date';
import { convertFromCelsius, convertToCelsius } from '../temperature';
import { convertFromKilograms, convertToKilograms } from '../weight';

function listIntegers(min, max) {
  return Array.from({ length: max - min + 1 }, (_, index) => min + index);
}

test('225 °F is stored as 107.2 °C', () => {
  expect(convertToCelsius(225, 'F')).toBe(107.2);
});

test('every whole °F from -40 to 1112 displays as it was typed', () => {
  const typedValues = listIntegers(-40, 1112);

  const displayedValues = typedValues.map((value) =>
    convertFromCelsius(convertToCelsius(value, 'F'), 'F'),
  );

  expect(displayedValues).toEqual(typedValues);
});

test.each(['C', 'F'])('every stored temperature survives an edit in °%s', (unit) => {
  const storedValues = listIntegers(-400, 6000).map((tenths) => tenths / 10);

  const savedValues = storedValues.map((value) =>
    convertToCelsius(convertFromCelsius(value, unit), unit),
  );

  expect(savedValues).toEqual(storedValues);
});

test('a weight with two decimals displays as it was typed', () => {
  assert(
    property(integer({ min: 3, max: 50_000 }), constantFrom('kg', 'lb'), (hundredths, unit) => {
      expect(convertFromKilograms(convertToKilograms(hundredths / 100, unit), unit)).toBe(
        hundredths / 100,
      );
    }),
    { seed: 1 },
  );
});

test('parseCalendarDate keeps the day west of UTC', () => {
  expect(parseCalendarDate('2025-07-17').getDate()).toBe(17);
});

test('formatCalendarDate uses the local day late in the evening', () => {
  expect(formatCalendarDate(new Date('2025-07-17T23:30'))).toBe('2025-07-17');
});
