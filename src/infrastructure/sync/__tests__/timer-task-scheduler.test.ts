import { AppState } from 'react-native';

import { createTimerTaskScheduler } from '../timer-task-scheduler';

jest.mock('react-native', () => ({
  AppState: { addEventListener: jest.fn(() => ({ remove: jest.fn() })) },
}));
jest.useFakeTimers();

const scheduler = createTimerTaskScheduler();

beforeEach(() => {
  AppState.currentState = 'active';
});

test('a task runs after its delay', () => {
  const task = jest.fn();
  scheduler.scheduleTask(5000, task);

  jest.advanceTimersByTime(5000);

  expect(task).toHaveBeenCalledTimes(1);
});

test('a cancelled task leaves no timer', () => {
  scheduler.scheduleTask(5000, jest.fn())();

  expect(jest.getTimerCount()).toBe(0);
});

test('a yield in the foreground waits for a timer', async () => {
  const yielding = scheduler.yieldToEventLoop();
  expect(jest.getTimerCount()).toBe(1);

  jest.runAllTimers();

  await expect(yielding).resolves.toBeUndefined();
});

test('a yield in the background needs no timer', async () => {
  AppState.currentState = 'background';

  await expect(scheduler.yieldToEventLoop()).resolves.toBeUndefined();
});

test('a pending yield ends when the app state changes', async () => {
  const yielding = scheduler.yieldToEventLoop();

  AppState.addEventListener.mock.lastCall[1]('background');

  await expect(yielding).resolves.toBeUndefined();
});
