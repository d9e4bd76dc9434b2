import { buildCook, getInstantFromNow, TEST_NOW } from '@test/builders';
import { FAKE_NOTIFICATION_TEXTS } from '@test/fakes/notification-texts';

import { planNotifications } from '../plan-notifications';

function createPlan(input, now = TEST_NOW) {
  const defaults = { openCooks: [], timers: [], remindersOn: true, ideasOn: false };
  return planNotifications({ ...defaults, ...input }, FAKE_NOTIFICATION_TEXTS, new Date(now));
}

function getFireInstants(plannedAt, now) {
  const openCooks = [buildCook({ status: 'planned', plannedAt })];
  return createPlan({ openCooks }, now).map(({ fireAt }) => fireAt);
}

const toInstant = (text) => new Date(text).toISOString();

test.each([
  ['an ordinary day', '2027-07-15T13:00-04:00', '2027-07-14T19:00-04:00', '2027-07-15T08:00-04:00'],
  ['the 1st', '2027-08-01T00:30-04:00', '2027-07-31T19:00-04:00', '2027-08-01T08:00-04:00'],
  ['the end of DST', '2027-11-07T13:00-05:00', '2027-11-06T19:00-04:00', '2027-11-07T08:00-05:00'],
  [
    'the start of DST',
    '2028-03-12T13:00-04:00',
    '2028-03-11T19:00-05:00',
    '2028-03-12T08:00-04:00',
  ],
])('a cook on %s has reminders at 19:00 before and at 08:00', (_, plannedAt, eve, morning) => {
  expect(getFireInstants(toInstant(plannedAt))).toEqual([eve, morning].map(toInstant));
});

test('a reminder in the past is skipped', () => {
  expect(getFireInstants('2027-07-15T13:00:00-04:00', '2027-07-14T19:00-04:00')).toEqual([
    toInstant('2027-07-15T08:00-04:00'),
  ]);
});

test('a reminder links to its cook', () => {
  const cook = buildCook({ status: 'planned' });

  expect(createPlan({ openCooks: [cook] })[0].url).toBe(`emberlog://cooks/${cook.id}`);
});

test('a started cook has no reminders, although it keeps plannedAt', () => {
  const cook = buildCook({ status: 'in_progress', plannedAt: getInstantFromNow(3000) });

  expect(createPlan({ openCooks: [cook] })).toEqual([]);
});

test('the plan is empty with both toggles off', () => {
  const openCooks = [buildCook({ status: 'planned' })];

  expect(createPlan({ openCooks, remindersOn: false })).toEqual([]);
});

test('a timer is planned with the reminders toggle off', () => {
  const cook = buildCook({ status: 'in_progress' });
  const timers = [{ cookId: cook.id, fireAt: getInstantFromNow(30) }];

  expect(createPlan({ openCooks: [cook], timers, remindersOn: false })).toMatchObject([
    { kind: 'timer', ...timers[0] },
  ]);
});

test('eight weeks of ideas have distinct ids and link to their text', () => {
  const plan = createPlan({ ideasOn: true });

  expect(new Set(plan.map(({ id }) => id)).size).toBe(16);
  expect(plan.every(({ url }) => url.startsWith('emberlog://ideas/'))).toBe(true);
});

test('40 planned cooks with ideas on give the soonest 60 notifications, soonest first', () => {
  const openCooks = Array.from({ length: 40 }, (_, index) =>
    buildCook({ status: 'planned', plannedAt: getInstantFromNow((40 - index) * 24 * 60) }),
  );
  const allInstants = [
    ...openCooks.flatMap((cook) => createPlan({ openCooks: [cook] })),
    ...createPlan({ ideasOn: true }),
  ].map(({ fireAt }) => fireAt);

  const plan = createPlan({ openCooks, ideasOn: true });

  expect(plan.map(({ fireAt }) => fireAt)).toEqual(allInstants.sort().slice(0, 60));
});
