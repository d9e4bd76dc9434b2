import { buildCook, getInstantFromNow, TEST_NOW } from '@test/builders';
import { buildTestSnapshot } from '@test/widget-fixtures';

import { createDeviceWidgetPublisher } from '../device-widget-publisher';

let mockSystem;

jest.mock('expo-widgets', () => ({
  createWidget: (name) => ({
    updateTimeline: (entries) => (mockSystem.timelines[name] = entries),
  }),
  createLiveActivity: () => ({
    getInstances: () => mockSystem.activities.filter(({ state }) => state === 'active'),
    start(props, url) {
      if (!mockSystem.canStart) throw new Error('Live Activities are not available');
      const activity = {
        props,
        url,
        state: 'active',
        update: async (nextProps) => (activity.props = nextProps),
        async end(policy) {
          if (activity.state === 'dismissed') throw new Error('Live Activity not found');
          activity.state = policy === 'immediate' ? 'dismissed' : 'ended';
        },
      };
      mockSystem.activities.push(activity);
      return activity;
    },
  }),
}));

const cook = buildCook({ status: 'in_progress' });
const listStates = () => mockSystem.activities.map(({ state }) => state);
let publisher;

function publishCooks(cooks, { minutes = 0, meatTempC = null } = {}) {
  const now = new Date(getInstantFromNow(minutes));
  return publisher.publishSnapshot(buildTestSnapshot(cooks, { meatTempC, now }), now);
}

beforeEach(() => {
  mockSystem = { timelines: {}, activities: [], canStart: true };
  publisher = createDeviceWidgetPublisher();
});

test.each(['NowCooking', 'LockScreenCooking'])('%s changes at plannedAt', async (name) => {
  const plannedCook = buildCook({ status: 'planned' });

  await publishCooks([plannedCook]);

  expect(mockSystem.timelines[name]).toMatchObject([
    { date: TEST_NOW, props: { state: 'planned' } },
    { date: new Date(plannedCook.plannedAt), props: { state: 'message' } },
  ]);
});

test("GrillStats changes at the month's end", async () => {
  await publishCooks([buildCook()]);

  expect(mockSystem.timelines.GrillStats.slice(0, 2)).toMatchObject([
    { date: TEST_NOW, props: { cookCount: '1' } },
    { date: new Date('2027-08-01T00:00'), props: { cookCount: '0' } },
  ]);
});

test('a cook in progress starts a Live Activity that links to it', async () => {
  await publishCooks([cook]);

  expect(mockSystem.activities).toMatchObject([
    { url: 'emberlog://cooks/current', props: { title: cook.title } },
  ]);
});

test('a new reading updates the running activity', async () => {
  await publishCooks([cook]);

  await publishCooks([cook], { minutes: 30, meatTempC: 70 });

  expect(mockSystem.activities).toMatchObject([{ props: { detail: 'Meat 70 °C' } }]);
});

test('an activity older than an hour is replaced', async () => {
  await publishCooks([cook]);

  await publishCooks([cook], { minutes: 61 });

  expect(listStates()).toEqual(['dismissed', 'active']);
});

test('an activity from an earlier launch is replaced', async () => {
  await publishCooks([cook]);
  publisher = createDeviceWidgetPublisher();

  await publishCooks([cook]);

  expect(listStates()).toEqual(['dismissed', 'active']);
});

test.each(['ended', 'dismissed'])('an activity in state %s is replaced', async (state) => {
  await publishCooks([cook]);
  mockSystem.activities[0].state = state;

  await publishCooks([cook]);

  expect(listStates()).toEqual(['dismissed', 'active']);
});

test('an old activity is updated when no replacement can start', async () => {
  await publishCooks([cook]);
  mockSystem.canStart = false;

  await publishCooks([cook], { minutes: 61, meatTempC: 70 });

  expect(mockSystem.activities).toMatchObject([
    { state: 'active', props: { detail: 'Meat 70 °C' } },
  ]);
});

test('the widgets are updated when Live Activities are off', async () => {
  mockSystem.canStart = false;

  await publishCooks([cook]);

  expect(mockSystem.timelines.NowCooking[0].props.state).toBe('cooking');
});

test.each(['active', 'ended'])('completion dismisses an activity in state %s', async (state) => {
  await publishCooks([cook]);
  mockSystem.activities[0].state = state;

  await publishCooks([]);

  expect(listStates()).toEqual(['dismissed']);
});
