import { fireEvent, screen } from '@testing-library/react-native';

import { buildRecipe } from '@test/builders';
import {
  fillField,
  openTab,
  pickOption,
  pressButton,
  readStoredRecords,
  renderApp,
} from '@test/render-app';

const STEPS = [
  { order: 0, text: 'Dry' },
  { order: 1, text: 'Rub' },
];

async function openNewRecipe(options) {
  const services = await renderApp(options);
  await openTab('Recipes');
  await pressButton('New recipe');
  await fillField('Name', 'Picanha');
  return services;
}

async function openSavedRecipe(fields) {
  const services = await renderApp({ records: { recipes: [buildRecipe(fields)] } });
  await openTab('Recipes');
  await pressButton(/^Jerk wings/);
  await pressButton('Edit');
  return services;
}

async function saveRecipe(services) {
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Cook this' });
  return (await readStoredRecords(services)).recipes[0];
}

test('saves every field', async () => {
  const services = await openNewRecipe();
  await fillField('Summary', 'Fat cap down.');
  await pickOption('Technique', 'Reverse sear');
  await fillField('Prep time', '10');
  await fillField('Cook time', '50');
  await fillField('Servings', '4');
  await fillField('Target core', '203');
  await fillField('Ingredient 1', 'Salt');
  await fillField('Quantity 1', '1 1/2');
  await pickOption('Unit 1', 'tbsp');
  await fillField('Step 1', 'Score the fat.');
  await pressButton('Add photo');
  await pressButton('Library');
  await screen.findByRole('button', { name: 'Photo 1 of 1' });

  expect(await saveRecipe(services)).toMatchObject({
    name: 'Picanha',
    summary: 'Fat cap down.',
    technique: 'reverse_sear',
    prepMin: 10,
    cookMin: 50,
    servings: 4,
    targetCoreTempC: 95,
    ingredients: [{ qty: 1.5, unit: 'tbsp', name: 'Salt' }],
    steps: [{ order: 0, text: 'Score the fat.' }],
    photoIds: [...services.photoStore.files.keys()],
  });
});

test('drops blank rows', async () => {
  const services = await openNewRecipe();
  await pressButton('Add ingredient');
  await pressButton('Add step');
  await fillField('Step 2', 'Sear');

  expect(await saveRecipe(services)).toMatchObject({
    ingredients: [],
    steps: [{ order: 0, text: 'Sear' }],
  });
});

test.each([
  ['Name', ' ', 'Give the recipe a name'],
  ['Target core', '203', 'Enter 0 to 120 °C'],
  ['Quantity 1', '12abc', 'Enter a number or a fraction, like 1 1/2'],
  ['Quantity 1', '2', 'Name the ingredient'],
])('refuses %s "%s" in °C', async (label, text, error) => {
  const services = await openNewRecipe({ settings: { unit: 'C' } });
  await fillField(label, text);

  await pressButton('Save');

  expect(await screen.findByText(error)).toBeVisible();
  expect((await readStoredRecords(services)).recipes).toEqual([]);
});

test('stays filled when the write fails', async () => {
  const services = await openNewRecipe();
  services.keyValueStore.remainingWriteCount = 0;

  await pressButton('Save');

  expect(await screen.findByText(/^Couldn't save/)).toBeVisible();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Picanha');
});

test('shows a third as ⅓ and keeps it through an edit of its row', async () => {
  const services = await openSavedRecipe({
    ingredients: [{ qty: 1 / 3, unit: 'cup', name: 'Rum' }],
  });
  expect(await screen.findByLabelText('Quantity 1')).toHaveDisplayValue('⅓');

  await fillField('Ingredient 1', 'Dark rum');

  expect((await saveRecipe(services)).ingredients).toEqual([
    { qty: 1 / 3, unit: 'cup', name: 'Dark rum' },
  ]);
});

test('keeps the exact value of a field that was not edited', async () => {
  const services = await openSavedRecipe({ targetCoreTempC: 93.333 });

  await fillField('Name', 'Hot wings');

  expect(await saveRecipe(services)).toMatchObject({ name: 'Hot wings', targetCoreTempC: 93.333 });
});

test('removes an ingredient', async () => {
  const services = await openSavedRecipe({ ingredients: [{ name: 'Rum' }, { name: 'Lime' }] });

  await pressButton('Remove ingredient 1');

  expect((await saveRecipe(services)).ingredients).toMatchObject([{ name: 'Lime' }]);
});

test('removes a step', async () => {
  const services = await openSavedRecipe({ steps: STEPS });

  await pressButton('Remove step 1');

  expect((await saveRecipe(services)).steps).toEqual([{ order: 0, text: 'Rub' }]);
});

test.each([
  ['Reorder step 1', 'moveDown'],
  ['Reorder step 2', 'moveUp'],
])('"%s" swaps the steps by the %s accessibility action', async (name, actionName) => {
  const services = await openSavedRecipe({ steps: STEPS });

  await fireEvent(await screen.findByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });

  expect((await saveRecipe(services)).steps).toEqual([
    { order: 0, text: 'Rub' },
    { order: 1, text: 'Dry' },
  ]);
});

test('appends pasted ingredients to the filled rows', async () => {
  const services = await openNewRecipe();
  await fillField('Ingredient 1', 'Oak');
  await pressButton('Paste ingredients');
  await fillField('Ingredient list', '1,5 kg pork shoulder\r\n\r\n• 2 large onions');

  await pressButton('Add 2 ingredients');

  expect(await screen.findByLabelText('Quantity 2')).toHaveDisplayValue('1.5');
  expect((await saveRecipe(services)).ingredients).toEqual([
    { qty: null, unit: null, name: 'Oak' },
    { qty: 1.5, unit: 'kg', name: 'pork shoulder' },
    { qty: 2, unit: null, name: 'large onions' },
  ]);
});

test('refuses a pasted list over the ingredient limit', async () => {
  await openNewRecipe();
  await pressButton('Paste ingredients');
  await fillField('Ingredient list', '1 egg\n'.repeat(101));

  await pressButton('Add 101 ingredients');

  expect(
    await screen.findByText('This recipe has room for 100 more. Trim the list.'),
  ).toBeVisible();
});
