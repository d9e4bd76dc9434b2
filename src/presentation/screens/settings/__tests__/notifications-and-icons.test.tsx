import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildCook, buildGrill } from '@test/builders';
import { chooseRadio, launchApp, openTab, pressButton, user } from '@test/render-app';
import { createTestServices } from '@test/test-services';

const PERMISSION_MESSAGE = 'Allow notifications in system settings';

async function openSettings({ settings, notifier } = {}) {
  const records = { grills: [buildGrill()], cooks: [buildCook({ status: 'planned' })] };
  const services = await createTestServices({ records, settings });
  Object.assign(services.notifier, notifier);
  await launchApp(services);
  await openTab('Settings');
  return services;
}

const pressSwitch = (name) => user.press(screen.getByRole('switch', { name }));
const listPendingKinds = ({ notifier }) => notifier.listPending().map(({ kind }) => kind);

describe('notifications', () => {
  test('turning reminders on asks for the permission and schedules them', async () => {
    const services = await openSettings({ notifier: { permission: 'undetermined' } });
    expect(services.notifier.promptCount).toBe(0);

    await pressSwitch('Cook reminders');

    expect(services.notifier.promptCount).toBe(1);
    expect(listPendingKinds(services)).toEqual(['eve', 'morning']);
  });

  test('turning ideas on schedules ideas only', async () => {
    const services = await openSettings();

    await pressSwitch('Seasonal ideas');

    expect(screen.getByRole('switch', { name: 'Seasonal ideas' })).toBeChecked();
    expect(new Set(listPendingKinds(services))).toEqual(new Set(['idea']));
  });

  test('turning ideas off cancels them', async () => {
    const services = await openSettings({ settings: { ideasOn: true } });

    await pressSwitch('Seasonal ideas');

    expect(listPendingKinds(services)).toEqual([]);
  });

  test('a refusal shows the link to the system settings', async () => {
    const notifier = { permission: 'undetermined', promptAnswer: 'denied' };
    const { appShell } = await openSettings({ notifier });
    expect(screen.queryByText(PERMISSION_MESSAGE)).toBeNull();

    await pressSwitch('Cook reminders');
    await pressButton(PERMISSION_MESSAGE);

    expect(appShell.systemSettingsOpenCount).toBe(1);
  });

  test('the link disappears on return with the permission granted', async () => {
    const { notifier, appLifecycle } = await openSettings({ notifier: { permission: 'denied' } });
    expect(screen.getByText(PERMISSION_MESSAGE)).toBeOnTheScreen();

    notifier.permission = 'granted';
    await act(async () => appLifecycle.emitForeground());

    expect(screen.queryByText(PERMISSION_MESSAGE)).toBeNull();
  });

  test('the link shows the prompt on a restored phone that has never asked', async () => {
    const services = await openSettings({
      settings: { remindersOn: true },
      notifier: { permission: 'undetermined' },
    });

    await pressButton(PERMISSION_MESSAGE);

    expect(listPendingKinds(services)).toEqual(['eve', 'morning']);
  });

  test('a scheduling failure is shown', async () => {
    await openSettings({ notifier: { isFailing: true } });

    await pressSwitch('Cook reminders');

    expect(screen.getByText("Couldn't set your notifications")).toBeOnTheScreen();
  });
});

describe('app icon', () => {
  const getRadio = (name) => screen.getByRole('radio', { name });

  async function chooseIcon(name) {
    await chooseRadio(name);
    if (Platform.OS === 'android') await pressButton('Change icon');
  }

  test('only Android, which closes the app, asks before the change', async () => {
    const { appIconSwitcher } = await openSettings();

    await chooseRadio('Pride');

    expect(appIconSwitcher.iconId).toBe(Platform.OS === 'android' ? 'ember' : 'pride');
  });

  test('choosing an icon changes the home screen and the selection', async () => {
    const { appIconSwitcher } = await openSettings();

    await chooseIcon('Pride');

    expect(appIconSwitcher.iconId).toBe('pride');
    expect(getRadio('Pride')).toBeChecked();
  });

  test('choosing an icon registers the quick actions again', async () => {
    const { quickActions } = await openSettings();
    quickActions.actions = [];

    await chooseIcon('Italy');

    expect(quickActions.actions).toHaveLength(4);
  });

  test('a refused change shows an error and keeps the selection', async () => {
    const { appIconSwitcher } = await openSettings();
    appIconSwitcher.isFailing = true;

    await chooseIcon('USA');

    expect(screen.getByText("Couldn't change the icon. Try again.")).toBeOnTheScreen();
    expect(getRadio('Ember')).toBeChecked();
  });

  test('the selection follows the home screen when a restored setting differs', async () => {
    await openSettings({ settings: { iconId: 'sage' } });

    expect(getRadio('Ember')).toBeChecked();
  });
});
