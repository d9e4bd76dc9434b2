import { createFakeLocaleProvider } from '@test/fakes/system-fakes';

import { formatCookDuration, formatTimer, formatTotalDuration } from '../format-duration';
import { createFormatters } from '../formatters';

function createTestFormatters(localeOverrides) {
  return createFormatters(createFakeLocaleProvider(localeOverrides).getLocale(), 'C');
}

test.each([
  [0, '0 min'],
  [55, '55 min'],
  [59.6, '1 h 0 min'],
  [120, '2 h 0 min'],
  [1590, '26 h 30 min'],
])('formatCookDuration shows %d minutes as "%s"', (minutes, expectedText) => {
  expect(formatCookDuration(minutes)).toBe(expectedText);
});

test.each([
  [0, '0 min'],
  [360, '6 h'],
  [1265, '21 h 5 min'],
])('formatTotalDuration shows %d minutes as "%s"', (minutes, expectedText) => {
  expect(formatTotalDuration(minutes)).toBe(expectedText);
});

test.each([
  [-5000, '0:00:00'],
  [24_138_900, '6:42:18'],
  [93_605_000, '26:00:05'],
])('formatTimer shows %d ms as "%s"', (milliseconds, expectedText) => {
  expect(formatTimer(milliseconds)).toBe(expectedText);
});

test('a temperature uses the decimal separator of the locale', () => {
  expect(createTestFormatters({ decimalSeparator: ',' }).formatTemperature(93.5)).toBe('93,5 °C');
});

test('a date follows the language tag', () => {
  expect(createTestFormatters({ languageTag: 'en-GB' }).formatDate('2027-07-17T17:00:00Z')).toBe(
    '17 Jul 2027',
  );
});

test("a time follows the phone's 24-hour setting", () => {
  expect(createTestFormatters({ uses24HourClock: true }).formatTime('2027-07-17T17:00:00Z')).toBe(
    '13:00',
  );
});
