import { fireEvent, screen } from '@testing-library/react-native';

import { buildCook, buildGrill, createTestId, DEFAULT_GRILL_ID, TEST_NOW } from '@test/builders';
import {
  fillRequiredFields,
  getSelectedText,
  openCookDetail,
  openEditCookForm,
  openNewCookForm,
  pressEdit,
  readStoredCooks,
  saveCookForm,
} from '@test/cook-form-steps';
import { fillField, pickOption, pressButton, user } from '@test/render-app';

describe('saving', () => {
  test('a quick log needs only a title, a grill and a status', async () => {
    const services = await openNewCookForm();
    await fillRequiredFields('Completed');

    const cooks = await saveCookForm(services);

    const now = TEST_NOW.toISOString();
    expect(cooks).toMatchObject([
      { title: 'Beef ribs', grillId: DEFAULT_GRILL_ID, startAt: now, endAt: now },
    ]);
  });

  test('every optional field is stored', async () => {
    const services = await openNewCookForm();
    await fillRequiredFields();
    await user.press(screen.getByRole('checkbox', { name: 'Pork' }));
    await user.press(screen.getByRole('checkbox', { name: 'Beef' }));
    await pickOption('Technique', 'Low and slow');
    const typedValues = {
      Weight: '13.2',
      Wood: ' Oak ',
      Target: '203',
      Reached: '201',
      Ambient: '-4',
      Notes: 'Windy',
    };
    for (const [label, text] of Object.entries(typedValues)) await fillField(label, text);

    const [cook] = await saveCookForm(services);

    expect(cook).toMatchObject({
      proteins: ['pork', 'beef'],
      technique: 'low_and_slow',
      weightKg: 5.987,
      wood: 'Oak',
      targetTempC: 95,
      reachedTempC: 93.9,
      ambientTempC: -20,
      notes: 'Windy',
    });
  });

  test('optional values can be cleared again', async () => {
    const cook = buildCook({ proteins: ['beef'], technique: 'direct', targetTempC: 54 });
    const services = await openEditCookForm(cook);

    await user.press(screen.getByRole('checkbox', { name: 'Beef' }));
    await pressButton('Clear technique');
    await fillField('Target', '');

    expect(await saveCookForm(services)).toMatchObject([
      { proteins: [], technique: null, targetTempC: null },
    ]);
  });

  test('an empty form names its three required fields', async () => {
    await openNewCookForm();

    await pressButton('Save');

    expect(screen.getByText('Give this cook a title')).toBeOnTheScreen();
    expect(screen.getByText('Choose the grill you are using')).toBeOnTheScreen();
    expect(screen.getByText('Choose where this cook stands')).toBeOnTheScreen();
  });

  test('a double tap on Save stores one cook', async () => {
    const services = await openNewCookForm();
    await fillRequiredFields();
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await fireEvent.press(saveButton);
    await fireEvent.press(saveButton);

    expect(await readStoredCooks(services)).toHaveLength(1);
  });

  test('a failed write shows an error and leaves the form filled for another try', async () => {
    const services = await openNewCookForm();
    await fillRequiredFields();
    services.keyValueStore.remainingWriteCount = 0;

    await pressButton('Save');

    expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
    services.keyValueStore.remainingWriteCount = Infinity;
    expect(await saveCookForm(services)).toMatchObject([{ title: 'Beef ribs' }]);
  });

  test('saving an unchanged cook writes no new version', async () => {
    const cook = buildCook();
    const services = await openEditCookForm(cook);

    expect(await saveCookForm(services)).toEqual([cook]);
  });

  test('an edit keeps a completion that was stored while the form was open', async () => {
    const cook = buildCook({ status: 'in_progress' });
    const services = await openEditCookForm(cook);
    await fillField('Notes', 'Windy');
    await openCookDetail(services, cook);
    await pressButton('Complete');
    await pressButton('Back');

    expect(await saveCookForm(services)).toMatchObject([{ status: 'completed', notes: 'Windy' }]);
  });
});

describe('a cook whose grill was deleted', () => {
  const cook = buildCook({ grillId: createTestId() });

  test('shows "Deleted grill" and can still be saved', async () => {
    const services = await openEditCookForm(cook);
    await fillField('Notes', 'Windy');

    expect(getSelectedText('Grill')).toBe('Deleted grill');
    expect(await saveCookForm(services)).toMatchObject([{ grillId: cook.grillId, notes: 'Windy' }]);
  });

  test('can be given another grill', async () => {
    const services = await openEditCookForm(cook);

    await pickOption('Grill', buildGrill().name);

    expect(await saveCookForm(services)).toMatchObject([{ grillId: DEFAULT_GRILL_ID }]);
  });
});

describe('numbers', () => {
  test('225 °F does not drift over five edits', async () => {
    const services = await openEditCookForm(buildCook());
    await fillField('Target', '225');

    for (let editCount = 1; editCount <= 5; editCount += 1) {
      await pressButton('Save');
      await pressEdit();
      await fillField('Notes', `Edit ${editCount}`);
    }

    expect(screen.getByLabelText('Target')).toHaveDisplayValue('225');
    expect(await saveCookForm(services)).toMatchObject([{ targetTempC: 107.2, notes: 'Edit 5' }]);
  });

  test('saving another field keeps values that are more precise than their text', async () => {
    const preciseValues = { targetTempC: 107.2222, weightKg: 5.5555 };
    const services = await openEditCookForm(buildCook(preciseValues));

    await fillField('Title', 'Renamed');

    expect(await saveCookForm(services)).toMatchObject([{ ...preciseValues, title: 'Renamed' }]);
  });

  test.each(['.', ','])(
    '"93,5" and "93.5" are 93.5 with the separator "%s"',
    async (decimalSeparator) => {
      const services = await openEditCookForm(buildCook(), {
        settings: { unit: 'C' },
        locale: { decimalSeparator },
      });

      await fillField('Target', '93,5');
      await fillField('Reached', '93.5');

      expect(await saveCookForm(services)).toMatchObject([
        { targetTempC: 93.5, reachedTempC: 93.5 },
      ]);
    },
  );

  test.each([
    ['.', '1,000', 537.8],
    [',', '1,000', -17.2],
  ])(
    'with the separator "%s", "%s" °F is stored as %d °C',
    async (decimalSeparator, text, expected) => {
      const services = await openEditCookForm(buildCook(), { locale: { decimalSeparator } });

      await fillField('Target', text);

      expect(await saveCookForm(services)).toMatchObject([{ targetTempC: expected }]);
    },
  );

  test('a weight of "2,500" is 2.5 kg with °C and a decimal comma', async () => {
    const services = await openEditCookForm(buildCook(), {
      settings: { unit: 'C' },
      locale: { decimalSeparator: ',' },
    });

    await fillField('Weight', '2,500');

    expect(await saveCookForm(services)).toMatchObject([{ weightKg: 2.5 }]);
  });

  test('the smallest weight in lb can be stored', async () => {
    const services = await openEditCookForm(buildCook());

    await fillField('Weight', '0.02');

    expect(await saveCookForm(services)).toMatchObject([{ weightKg: 0.01 }]);
  });

  test('text that is not a number shows an error and stores no part of it', async () => {
    const cook = buildCook();
    const services = await openEditCookForm(cook);

    await fillField('Target', '12abc');
    await fillField('Reached', '1e3');
    await fillField('Ambient', '1.2.3');

    expect(await saveCookForm(services)).toEqual([cook]);
    expect(screen.getAllByText('Enter a number')).toHaveLength(3);
  });

  test.each([
    ['F', '1113', 'Enter -40 to 1112 °F'],
    ['C', '-41', 'Enter -40 to 600 °C'],
  ])('in °%s, %s shows "%s"', async (unit, text, expectedError) => {
    await openEditCookForm(buildCook(), { settings: { unit } });

    await fillField('Ambient', text);
    await pressButton('Save');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });
});
