import { deleteCook, updateCook } from '@application/cooks/cook-operations';
import { completeCook, startCook } from '@domain/cooks/cook-status';
import { buildCook, getInstantFromNow } from '@test/builders';
import { FAKE_NOTIFICATION_TEXTS } from '@test/fakes/notification-texts';
import { createTestServices, launchApplication } from '@test/test-services';

import { startNotificationScheduler } from '../notification-scheduler';

const plannedCook = buildCook({ status: 'planned' });
const activeCook = buildCook({ status: 'in_progress' });
const completedCook = buildCook();

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

async function launchScheduler(services) {
  const application = await launchApplication(services);
  const stopScheduler = startNotificationScheduler(application, () => FAKE_NOTIFICATION_TEXTS);
  await flushPromises();
  const { notifier, clock } = services;
  return {
    application,
    services,
    notifier,
    clock,
    stopScheduler,
    startTimer: (minutes) => application.reminders.getState().startTimer(activeCook.id, minutes),
    async emitForeground() {
      services.appLifecycle.emitForeground();
      await flushPromises();
    },
    async getPendingValues(field) {
      await flushPromises();
      return notifier.listPending().map((notification) => notification[field]);
    },
  };
}

async function setUp(settings, notifierFields = {}) {
  const records = { cooks: [plannedCook, activeCook, completedCook] };
  const services = await createTestServices({ records, settings });
  Object.assign(services.notifier, notifierFields);
  return launchScheduler(services);
}

describe('reminders', () => {
  const settings = { remindersOn: true };

  test.each([
    ['deleting', (core) => deleteCook(core, plannedCook.id)],
    ['completing', (core) => updateCook(core, plannedCook.id, completeCook)],
    ['starting', (core) => updateCook(core, plannedCook.id, startCook)],
    ['turning off', (core) => core.settings.getState().updateSettings({ remindersOn: false })],
  ])('%s cancels both', async (_, applyChange) => {
    const { application, getPendingValues } = await setUp(settings);
    expect(await getPendingValues('kind')).toEqual(['eve', 'morning']);

    await applyChange(application);

    expect(await getPendingValues('kind')).toEqual([]);
  });

  test('a new plannedAt moves both', async () => {
    const { application, getPendingValues } = await setUp(settings);

    const plannedAt = '2027-07-20T17:00:00.000Z';
    await updateCook(application, plannedCook.id, (cook) => ({ ...cook, plannedAt }));

    expect(await getPendingValues('fireAt')).toEqual([
      '2027-07-19T23:00:00.000Z',
      '2027-07-20T12:00:00.000Z',
    ]);
  });

  test('a new title replaces their text', async () => {
    const { application, getPendingValues } = await setUp(settings);

    await updateCook(application, plannedCook.id, (cook) => ({ ...cook, title: 'Ribs' }));

    expect(await getPendingValues('title')).toEqual(['eve Ribs', 'morning Ribs']);
  });

  test('they are scheduled on return from granting the permission', async () => {
    const phone = await setUp(settings, { permission: 'denied' });
    expect(await phone.getPendingValues('kind')).toEqual([]);

    phone.notifier.permission = 'granted';
    await phone.emitForeground();

    expect(await phone.getPendingValues('kind')).toEqual(['eve', 'morning']);
  });

  test('a launch shows no permission prompt', async () => {
    const { notifier } = await setUp(settings, { permission: 'undetermined' });

    expect(notifier.promptCount).toBe(0);
  });

  test('a foreground restores one that the system lost', async () => {
    const phone = await setUp(settings);
    await phone.notifier.cancelNotification(`eve:${plannedCook.id}`);

    await phone.emitForeground();

    expect(await phone.getPendingValues('kind')).toEqual(['eve', 'morning']);
  });

  test('a failure is reported until a foreground succeeds', async () => {
    const phone = await setUp(settings, { isFailing: true });
    expect(phone.application.reminders.getState().hasSchedulingFailed).toBe(true);

    phone.notifier.isFailing = false;
    await phone.emitForeground();

    expect(phone.application.reminders.getState().hasSchedulingFailed).toBe(false);
  });
});

describe('calls to the system', () => {
  const settings = { remindersOn: true, ideasOn: true };

  test('saving a completed cook makes none', async () => {
    const { application, notifier } = await setUp(settings);
    const getPendingSpy = jest.spyOn(notifier, 'getPendingNotifications');

    await updateCook(application, completedCook.id, (cook) => ({ ...cook, rating: 5 }));
    await flushPromises();

    expect(getPendingSpy).not.toHaveBeenCalled();
  });

  test('a foreground a week later schedules only the two new ideas', async () => {
    const { clock, notifier, emitForeground } = await setUp(settings);
    const scheduleSpy = jest.spyOn(notifier, 'scheduleNotification');

    clock.advanceMinutes(7 * 24 * 60);
    await emitForeground();

    expect(scheduleSpy.mock.calls.map(([{ kind }]) => kind)).toEqual(['idea', 'idea']);
  });
});

describe('timers', () => {
  test('a second timer replaces the first', async () => {
    const { startTimer, getPendingValues } = await setUp();

    await startTimer(15);
    await startTimer(45);

    expect(await getPendingValues('fireAt')).toEqual([getInstantFromNow(45)]);
  });

  test('a timer survives a restart', async () => {
    const { services, startTimer, stopScheduler } = await setUp();
    await startTimer(30);
    await flushPromises();
    stopScheduler();

    const { application, getPendingValues } = await launchScheduler(services);

    expect(application.reminders.getState().timers).toHaveLength(1);
    expect(await getPendingValues('fireAt')).toEqual([getInstantFromNow(30)]);
  });

  test.each([
    ['completing the cook', (core) => updateCook(core, activeCook.id, completeCook)],
    ['deleting the cook', (core) => deleteCook(core, activeCook.id)],
    ['cancelTimer', (core) => core.reminders.getState().cancelTimer(activeCook.id)],
  ])('%s cancels the timer', async (_, applyChange) => {
    const { application, startTimer, getPendingValues } = await setUp();
    await startTimer(30);
    expect(await getPendingValues('kind')).toEqual(['timer']);

    await applyChange(application);

    expect(await getPendingValues('kind')).toEqual([]);
    expect(application.reminders.getState().timers).toEqual([]);
  });

  test('a foreground keeps a due timer that the system has not delivered yet', async () => {
    const phone = await setUp({}, { deliveryDelayMinutes: 10 });
    await phone.startTimer(15);
    await flushPromises();

    phone.clock.advanceMinutes(16);
    await phone.emitForeground();

    expect(await phone.getPendingValues('kind')).toEqual(['timer']);
  });

  test('allowing exact alarms schedules the timer again', async () => {
    const phone = await setUp({}, { areExactAlarmsAllowed: false });
    await phone.startTimer(15);
    await flushPromises();
    const scheduleSpy = jest.spyOn(phone.notifier, 'scheduleNotification');

    await phone.notifier.requestExactAlarmPermission();
    await phone.emitForeground();

    expect(scheduleSpy).toHaveBeenCalledTimes(1);
  });

  test('a failed write starts no timer', async () => {
    const { services, startTimer, getPendingValues } = await setUp();
    jest.spyOn(services.keyValueStore, 'setItems').mockRejectedValue(new Error('Disk is full'));

    expect(await startTimer(15)).toEqual({ ok: false, error: 'write_failed' });
    expect(await getPendingValues('kind')).toEqual([]);
  });
});
