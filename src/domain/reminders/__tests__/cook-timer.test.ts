import { parseTimerMinutes } from '../cook-timer';

test.each([
  ['1', 1],
  [' 90 ', 90],
  ['1440', 1440],
])('parseTimerMinutes reads "%s"', (text, expectedMinutes) => {
  expect(parseTimerMinutes(text)).toBe(expectedMinutes);
});

test.each(['', '0', '-5', '1.5', '1,5', '1e3', '12abc', '1441'])(
  'parseTimerMinutes returns null for "%s"',
  (text) => {
    expect(parseTimerMinutes(text)).toBeNull();
  },
);
