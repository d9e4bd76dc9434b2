import { screen } from '@testing-library/react-native';

import { getSelectedText, openNewCookForm, saveCookForm } from '@test/cook-form-steps';
import {
  chooseRadio,
  fillField,
  pickOption,
  pressButton,
  readStoredRecords,
} from '@test/render-app';

const NO_GRILLS = { records: { grills: [] } };

async function addGrill(name) {
  await pressButton('Grill');
  await pressButton('Add grill');
  await fillField('Name', name);
  await pressButton('Save');
}

describe('No grill yet', () => {
  test('a grill saved through "Add grill" becomes selectable', async () => {
    const services = await openNewCookForm(NO_GRILLS);
    await addGrill('Big red');

    await fillField('Title', 'Beef ribs');
    await pickOption('Grill', 'Big red');
    await chooseRadio('Completed');
    const cooks = await saveCookForm(services);

    const { grills } = await readStoredRecords(services);
    expect(cooks).toMatchObject([{ grillId: grills[0].id }]);
  });

  test('"Add grill" returns to the form with its input intact and no grill selected', async () => {
    await openNewCookForm(NO_GRILLS);
    await fillField('Title', 'Beef ribs');

    await addGrill('Big red');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Beef ribs');
    expect(getSelectedText('Grill')).toBe('Choose a grill');
  });

  test('no field is pre-selected, even with only one grill', async () => {
    await openNewCookForm();

    expect(getSelectedText('Grill')).toBe('Choose a grill');
    expect(getSelectedText('Technique')).toBe('Choose a technique');
    expect(screen.getAllByRole('radio', { checked: false })).toHaveLength(3);
    expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(10);
    expect(screen.queryAllByDisplayValue(/./)).toEqual([]);
  });
});
