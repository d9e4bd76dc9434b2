import { createServingPlan } from '../serving-plan';

test.each([
  ['on an ordinary day', '2027-07-17T18:00-04:00', '2027-07-17T05:00-04:00'],
  ['when the clocks go back', '2026-11-01T12:00-05:00', '2026-11-01T00:00-04:00'],
  ['when the clocks go forward', '2027-03-14T12:00-04:00', '2027-03-13T22:00-05:00'],
])('a 12 h cook with 1 h of rest starts 13 elapsed hours earlier %s', (_, serveAt, expected) => {
  const plan = createServingPlan({ serveAt, cookMinutes: 720, restMinutes: 60 });

  expect(new Date(plan.startAt)).toEqual(new Date(expected));
});

test('the rest begins restMinutes before serveAt', () => {
  const request = { serveAt: '2027-07-17T22:00:00.000Z', cookMinutes: 720, restMinutes: 45 };

  expect(createServingPlan(request).restAt).toBe('2027-07-17T21:15:00.000Z');
});
