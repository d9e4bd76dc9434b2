import {
  dragTouches,
  expect,
  getButton,
  getCenter,
  getField,
  openPreview,
  openTab,
  test,
} from './preview';

test.beforeEach(async ({ page }) => {
  await openPreview(page, 'dataset=sample');
  await openTab(page, 'Recipes');
  await getButton(page, 'New recipe').tap();
  await getField(page, 'Name').fill('Picanha');
});

test('dragging a step by its handle reorders the saved recipe', async ({ page }) => {
  await getField(page, 'Step 1').fill('Slice');
  await getButton(page, 'Add step').tap();
  await getField(page, 'Step 2').fill('Salt');
  await getButton(page, 'Add step').tap();
  await getField(page, 'Step 3').fill('Sear');
  await getButton(page, 'Add photo').scrollIntoViewIfNeeded();

  const from = await getCenter(getButton(page, 'Reorder step 1'));
  const to = await getCenter(getButton(page, 'Reorder step 3'));
  await dragTouches(page, [{ from, to }], { holdMs: 300, stepCount: 24 });
  await expect(getField(page, 'Step 3')).toHaveValue('Slice');
  await getButton(page, 'Save').tap();

  await expect(page.getByRole('listitem')).toHaveText(['1Salt', '2Sear', '3Slice']);
});

test('typing inside a step keeps the caret where it is', async ({ page }) => {
  const field = getField(page, 'Step 1');
  await field.fill('Sear it');

  await field.press('ArrowLeft');
  await field.press('ArrowLeft');
  await field.pressSequentially('and rest ');

  await expect(field).toHaveValue('Sear and rest it');
});

test('pasted ingredients are saved and scale with the servings', async ({ page }) => {
  await getField(page, 'Servings').fill('2');
  await getButton(page, 'Paste ingredients').tap();
  await getField(page, 'Ingredient list').fill('1,5 kg picanha\n1/3 cup coarse salt');
  await getButton(page, 'Add 2 ingredients').tap();
  await expect(getField(page, 'Quantity 2')).toHaveValue('⅓');
  await getButton(page, 'Save').tap();

  await getButton(page, 'More servings').tap();

  await expect(page.getByRole('checkbox', { name: 'picanha, 2.25 kg' })).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'coarse salt, ½ cup' })).toBeVisible();
});
