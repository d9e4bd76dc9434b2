import { screen } from '@testing-library/react-native';

import { texts } from '@presentation/i18n';
import { buildCook, TEST_NOW } from '@test/builders';
import {
  fillRequiredFields,
  openEditCookForm,
  openNewCookForm,
  readStoredCooks,
  saveCookForm,
} from '@test/cook-form-steps';
import { chooseRadio, fillField, pickDate, pressButton } from '@test/render-app';

const NOW = TEST_NOW.toISOString();

function listDateFieldLabels() {
  return ['Planned time', 'Start', 'End'].filter((name) => screen.queryByRole('button', { name }));
}

describe('date fields', () => {
  test('appear once the status calls for them', async () => {
    await openNewCookForm();
    expect(listDateFieldLabels()).toEqual([]);

    await chooseRadio('Planned');
    expect(listDateFieldLabels()).toEqual(['Planned time']);
    await chooseRadio('In progress');
    expect(listDateFieldLabels()).toEqual(['Start']);
    await chooseRadio('Completed');
    expect(listDateFieldLabels()).toEqual(['Start', 'End']);
  });

  test('a missing planned time is reported together with the other errors', async () => {
    await openNewCookForm();
    await chooseRadio('Planned');

    await pressButton('Save');

    expect(screen.getByText('Choose when you plan to start')).toBeOnTheScreen();
    expect(screen.getByText('Give this cook a title')).toBeOnTheScreen();
  });

  test.each([
    ['In progress', 'Start', /That start is still to come/],
    ['Completed', 'End', /That end is still to come/],
  ])('%s refuses a future %s', async (statusLabel, fieldLabel, expectedError) => {
    const services = await openNewCookForm();
    await fillRequiredFields(statusLabel);
    await pickDate(fieldLabel, '2027-07-14T12:01');

    expect(await saveCookForm(services)).toEqual([]);
    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  test('"Now" is not in the future after the form has been open for a while', async () => {
    const services = await openNewCookForm();
    await fillRequiredFields('Completed');
    services.clock.advanceMinutes(5);

    await pressButton('End');
    await pressButton('Now');

    expect(await saveCookForm(services)).toMatchObject([{ endAt: '2027-07-14T16:05:00.000Z' }]);
  });

  test('a start with an empty end shows the duration that Save then stores', async () => {
    const services = await openNewCookForm();
    await fillRequiredFields('Completed');

    await pickDate('Start', '2027-07-13T09:30');

    expect(screen.getByText('Ending now makes it 26 h 30 min.')).toBeOnTheScreen();
    expect(await saveCookForm(services)).toMatchObject([{ endAt: NOW }]);
  });

  test.each([
    ['first', '2026-11-01T05:30:00.000Z'],
    ['second', '2026-11-01T06:30:00.000Z'],
  ])('editing the end keeps a start at the %s 01:30 of a repeated hour', async (_, startAt) => {
    const services = await openEditCookForm(buildCook({ startAt, endAt: '2026-11-01T14:00:00Z' }));

    await pickDate('End', '2026-11-01T10:00');

    expect(await saveCookForm(services)).toMatchObject([
      { startAt, endAt: '2026-11-01T15:00:00.000Z' },
    ]);
  });
});

describe('transitions', () => {
  test('planned to in progress starts now', async () => {
    const cook = buildCook({ status: 'planned' });
    const services = await openEditCookForm(cook);

    await chooseRadio('In progress');

    expect(await saveCookForm(services)).toMatchObject([
      { startAt: NOW, plannedAt: cook.plannedAt },
    ]);
  });

  test('completed to in progress clears the end', async () => {
    const cook = buildCook();
    const services = await openEditCookForm(cook);

    await chooseRadio('In progress');

    expect(await saveCookForm(services)).toMatchObject([
      { status: 'in_progress', startAt: cook.startAt, endAt: null },
    ]);
  });

  test('a new cook in progress opens its detail screen', async () => {
    await openNewCookForm();
    await fillRequiredFields('In progress');

    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Log temps' })).toBeOnTheScreen();
  });

  test('saving a planned cook offers reminders', async () => {
    await openNewCookForm({ settings: { remindersOffered: false } });
    await fillRequiredFields('Planned');
    await pickDate('Planned time', '2027-07-15T13:00');

    await pressButton('Save');

    expect(await screen.findByText(texts.reminders.offer.title)).toBeOnTheScreen();
  });
});

describe('a second cook in progress', () => {
  const currentCook = buildCook({ status: 'in_progress' });

  async function saveSecondCook() {
    const services = await openNewCookForm({ records: { cooks: [currentCook] } });
    await fillRequiredFields('In progress');
    await pressButton('Save');
    await screen.findByText('Complete the current cook?');
    return services;
  }

  test('completes the current cook on confirmation', async () => {
    const services = await saveSecondCook();

    await pressButton('Complete and start');

    const cooks = await readStoredCooks(services);
    expect(Object.fromEntries(cooks.map(({ title, status }) => [title, status]))).toEqual({
      'Texas brisket': 'completed',
      'Beef ribs': 'in_progress',
    });
  });

  test('stores nothing and keeps the form on cancellation', async () => {
    const services = await saveSecondCook();

    await pressButton('Cancel');

    expect(await readStoredCooks(services)).toEqual([currentCook]);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Beef ribs');
  });

  test('is not asked about when an edit leaves the status unchanged', async () => {
    const otherCook = buildCook({ status: 'in_progress', title: 'Wings' });
    const services = await openEditCookForm(currentCook, { records: { cooks: [otherCook] } });

    await fillField('Notes', 'Windy');

    expect(await saveCookForm(services)).toContainEqual(
      expect.objectContaining({ notes: 'Windy' }),
    );
  });
});
