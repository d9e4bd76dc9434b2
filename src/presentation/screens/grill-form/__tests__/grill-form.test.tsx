import { fireEvent, screen } from '@testing-library/react-native';

import { buildCook, buildGrill, createTestId, TEST_NOW } from '@test/builders';
import {
  chooseRadio,
  fillField,
  openTab,
  pickDate,
  pickOption,
  pressButton,
  readStoredRecords,
  renderApp,
} from '@test/render-app';

async function openNewGrill(options) {
  const services = await renderApp(options);
  await openTab('Grills');
  await pressButton('Add your first grill');
  await fillField('Name', ' Big red ');
  return services;
}

async function openGrill(fields) {
  const services = await renderApp({ records: { grills: [buildGrill(fields)] } });
  await openTab('Grills');
  await pressButton(/^Backyard kettle/);
  return services;
}

async function saveGrill(services) {
  await pressButton('Save');
  return (await readStoredRecords(services)).grills[0];
}

test('every field is stored', async () => {
  const services = await openNewGrill();
  await pickOption('Brand', 'Big Green Egg');
  await pickOption('Type', 'Kamado');
  await pickOption('Fuel', 'Charcoal');
  await fillField('Grilling area', '2,500');
  await fillField('Burners', '0');
  await chooseRadio('No');
  await pickDate('Purchase date', '2025-07-17T23:30');
  await fillField('Notes', 'Runs hot');

  expect(await saveGrill(services)).toMatchObject({
    name: 'Big red',
    brandId: 'big-green-egg',
    type: 'kamado',
    fuel: 'charcoal',
    areaCm2: 2500,
    burners: 0,
    portable: false,
    purchaseDate: '2025-07-17',
    notes: 'Runs hot',
  });
});

test('a field that was not touched is stored as null', async () => {
  const grill = await saveGrill(await openNewGrill());

  expect(grill).toMatchObject({
    brandId: null,
    type: null,
    fuel: null,
    portable: null,
    purchaseDate: null,
  });
});

test('saving without a change writes no new version', async () => {
  const services = await openGrill();

  expect(await saveGrill(services)).toEqual(buildGrill());
});

test('an optional value can be cleared', async () => {
  const services = await openGrill({ fuel: 'gas', portable: true, purchaseDate: '2025-07-17' });

  await pressButton('Clear fuel');
  await chooseRadio('Yes');
  await pressButton('Clear purchase date');

  expect(await saveGrill(services)).toMatchObject({
    fuel: null,
    portable: null,
    purchaseDate: null,
  });
});

test.each([
  ['Name', ' ', 'Give your grill a name'],
  ['Name', 'x'.repeat(61), 'Use 60 characters or fewer'],
  ['Burners', '2.5', 'Enter a whole number'],
  ['Grilling area', '12abc', 'Enter a number'],
  ['Grilling area', '-1', 'Enter 0 to 1000000 cm²'],
])('%s "%s" is refused with "%s"', async (label, text, expectedError) => {
  const services = await openNewGrill();
  await fillField(label, text);

  expect(await saveGrill(services)).toBeUndefined();
  expect(screen.getByText(expectedError)).toBeOnTheScreen();
});

test('the brand search ignores case and accents, and keeps "Other"', async () => {
  await openNewGrill();
  await pressButton('Brand');

  await fillField('Search', 'MORSO');

  const brandOptions = screen.getAllByRole('radio', { name: /^(?!Yes$|No$)/ });
  expect(brandOptions.map((option) => option.props.accessibilityLabel)).toEqual(['Morsø', 'Other']);
});

test("VoiceOver's double tap chooses a picker's option from a menu", async () => {
  await openGrill({ fuel: 'gas' });

  await fireEvent(screen.getByRole('button', { name: 'Fuel' }), 'accessibilityTap');
  await pressButton('Wood');

  expect(screen.getByRole('button', { name: 'Fuel' })).toHaveAccessibilityValue({ text: 'Wood' });
});

test('an unused grill is deleted after confirmation', async () => {
  await openGrill();

  await pressButton('Delete grill');
  await pressButton('Delete');

  expect(await screen.findByText('No grills yet')).toBeOnTheScreen();
});

describe('a grill with cooks', () => {
  const OFFSET = buildGrill({ id: createTestId(), name: 'The offset' });
  const KAMADO = buildGrill({ id: createTestId(), name: 'Big red' });
  const OWN_COOK = buildCook();
  const OTHER_COOK = buildCook({ grillId: KAMADO.id });

  async function chooseTargetGrill() {
    const services = await renderApp({
      records: { grills: [buildGrill(), OFFSET, KAMADO], cooks: [OWN_COOK, OTHER_COOK] },
    });
    await openTab('Grills');
    await pressButton(/^Backyard kettle/);
    await pressButton('Delete grill');
    await pressButton('Reassign cooks');
    await pressButton('The offset');
    return services;
  }

  test('moves only its own cooks to the chosen grill', async () => {
    const services = await chooseTargetGrill();

    await pressButton('Move cooks');

    const movedCook = { ...OWN_COOK, grillId: OFFSET.id, updatedAt: TEST_NOW.toISOString() };
    const { cooks } = await readStoredRecords(services);
    expect(cooks).toEqual(expect.arrayContaining([movedCook, OTHER_COOK]));
  });

  test('keeps its cooks when the move is cancelled', async () => {
    const services = await chooseTargetGrill();

    await pressButton('Cancel');

    expect((await readStoredRecords(services)).cooks).toContainEqual(OWN_COOK);
  });

  test('is deleted once its cooks are moved', async () => {
    const services = await chooseTargetGrill();
    await pressButton('Move cooks');

    await pressButton('Delete');

    expect((await readStoredRecords(services)).grills).toHaveLength(2);
  });
});

test("a grill's card shows its cooks and hours", async () => {
  await renderApp({ records: { grills: [buildGrill()], cooks: [buildCook(), buildCook()] } });

  await openTab('Grills');

  expect(screen.getByRole('button', { name: 'Backyard kettle, 2 cooks · 2 h' })).toBeOnTheScreen();
});
