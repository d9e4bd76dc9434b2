import { act, screen } from '@testing-library/react-native';

import { buildCook, buildGrill, getInstantFromNow } from '@test/builders';
import {
  chooseRadio,
  fillField,
  launchApp,
  pickDate,
  pickOption,
  pressButton,
  renderApp,
} from '@test/render-app';
import { createTestServices } from '@test/test-services';

const OFFER_TITLE = 'Want a reminder?';
const PERMISSION_MESSAGE = 'Allow notifications in system settings';

const grills = [buildGrill()];

const listFireInstants = ({ notifier }) => notifier.listPending().map(({ fireAt }) => fireAt);

async function planCook({ linkSource }, title) {
  await act(async () => linkSource.openUrl('emberlog://cooks/new'));
  await fillField('Title', title);
  await pickOption('Grill', 'Backyard kettle');
  await chooseRadio('Planned');
  await pickDate('Planned time', '2027-07-15T13:00');
  await pressButton('Save');
}

async function deleteOpenCook() {
  await pressButton('More actions');
  await pressButton('Delete');
  await pressButton('Delete');
}

describe('Reminders scheduled', () => {
  const options = { records: { grills }, settings: { remindersOn: true } };

  test('a cook planned for tomorrow 13:00 has reminders today 19:00 and tomorrow 08:00', async () => {
    const services = await renderApp(options);

    await planCook(services, 'Ribs');

    expect(services.notifier.listPending()).toMatchObject([
      {
        fireAt: new Date('2027-07-14T19:00').toISOString(),
        title: 'Tomorrow: Ribs',
        body: expect.stringMatching(/1:00\sPM/),
      },
      { fireAt: new Date('2027-07-15T08:00').toISOString(), title: 'Today: Ribs' },
    ]);
  });

  test('deleting the cook removes both', async () => {
    const services = await renderApp(options);
    await planCook(services, 'Ribs');
    expect(listFireInstants(services)).toHaveLength(2);

    await pressButton(/^Ribs/);
    await deleteOpenCook();

    expect(listFireInstants(services)).toEqual([]);
  });
});

describe('the offer after the first planned cook', () => {
  test('accepting it schedules the reminders', async () => {
    const services = await renderApp({ records: { grills } });
    await planCook(services, 'Ribs');

    await pressButton('Turn on reminders');

    expect(listFireInstants(services)).toHaveLength(2);
  });

  test('a declined offer is not repeated, even after a restart', async () => {
    const services = await renderApp({ records: { grills } });
    await planCook(services, 'Ribs');
    expect(await screen.findByText(OFFER_TITLE)).toBeOnTheScreen();
    await pressButton('Not now');

    await launchApp(services);
    await planCook(services, 'Wings');

    expect(await screen.findByRole('button', { name: /^Wings/ })).toBeOnTheScreen();
    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  test('a refused permission leads to the system settings', async () => {
    const services = await renderApp({ records: { grills } });
    services.notifier.permission = 'denied';
    await planCook(services, 'Ribs');

    await pressButton('Turn on reminders');
    await pressButton('Open Settings');

    expect(services.appShell.systemSettingsOpenCount).toBe(1);
  });
});

describe('Remind me, with the reminders toggle off', () => {
  const cook = buildCook({ status: 'in_progress' });

  async function openCook(services) {
    services.linkSource.openUrl(`emberlog://cooks/${cook.id}`);
    await launchApp(services);
    return services;
  }

  async function setUp(notifierFields) {
    const services = await createTestServices({ records: { grills, cooks: [cook] } });
    Object.assign(services.notifier, notifierFields);
    return openCook(services);
  }

  test.each([15, 30, 45, 60])('%i minutes schedules one notification', async (minutes) => {
    const services = await setUp();

    await pressButton(`Remind me in ${minutes} minutes`);

    expect(listFireInstants(services)).toEqual([getInstantFromNow(minutes)]);
  });

  test('any number of minutes can be typed', async () => {
    const services = await setUp();

    await pressButton('Remind me at another time');
    await fillField('Minutes from now', '90');
    await pressButton('Set reminder');

    expect(listFireInstants(services)).toEqual([getInstantFromNow(90)]);
  });

  test.each([
    ['', 'Enter the minutes'],
    ['0', 'Enter 1 to 1440 min'],
    ['2.5', 'Enter a whole number'],
  ])('"%s" minutes shows "%s"', async (text, expectedError) => {
    await setUp();

    await pressButton('Remind me at another time');
    await fillField('Minutes from now', text);
    await pressButton('Set reminder');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  test('the countdown continues after a restart', async () => {
    const services = await setUp();
    await pressButton('Remind me in 30 minutes');

    await screen.unmount();
    services.clock.advanceMinutes(10);
    await openCook(services);

    expect(await screen.findByText('0:20:00')).toBeOnTheScreen();
  });

  test('an elapsed countdown says that it is time to check', async () => {
    const { clock, appLifecycle } = await setUp();
    await pressButton('Remind me in 15 minutes');

    clock.advanceMinutes(15);
    await act(async () => appLifecycle.emitForeground());

    expect(screen.getByText('Time to check')).toBeOnTheScreen();
  });

  test.each([
    ['Cancel reminder', () => pressButton('Cancel reminder')],
    ['Complete', () => pressButton('Complete')],
    ['Delete', deleteOpenCook],
  ])('%s cancels the notification', async (_, performAction) => {
    const services = await setUp();
    await pressButton('Remind me in 30 minutes');

    await performAction();

    expect(listFireInstants(services)).toEqual([]);
  });

  test('the first timer asks for the permission', async () => {
    const services = await setUp({ permission: 'undetermined' });

    await pressButton('Remind me in 15 minutes');

    expect(listFireInstants(services)).toHaveLength(1);
  });

  test('a denied permission is explained beside the countdown', async () => {
    await setUp({ permission: 'denied' });

    await pressButton('Remind me in 15 minutes');

    expect(screen.getByText(PERMISSION_MESSAGE)).toBeOnTheScreen();
  });

  test('a phone that may delay alarms offers the setting', async () => {
    const { notifier } = await setUp({ areExactAlarmsAllowed: false });
    await pressButton('Remind me in 15 minutes');

    await pressButton('Open Settings');

    expect(notifier.areExactAlarmsAllowed).toBe(true);
  });
});
