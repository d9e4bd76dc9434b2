import {
  addLibraryPhotos,
  chooseRadio,
  expect,
  getButton,
  getField,
  getVisibleText,
  openPreview,
  pickDate,
  pickOption,
  test,
} from './preview';

test.beforeEach(async ({ page }) => {
  await page.clock.setSystemTime('2027-07-14T16:00:00.000Z');
  await openPreview(page, 'dataset=sample');
  await getButton(page, 'New cook').tap();
  await getField(page, 'Title').fill('Dino ribs');
  await pickOption(page, 'Grill', 'The offset');
});

test('a draft and its photo survive a reload, and can then be saved', async ({ page }) => {
  await chooseRadio(page, 'Completed');
  await addLibraryPhotos(page, 'dev/sample-data/pictures/ribs.jpg');
  await expect(getButton(page, 'Photo 1 of 1').locator('img')).toBeAttached();

  await openPreview(page, '');

  await expect(getButton(page, 'Photo 1 of 1').locator('img')).toBeAttached();
  await getButton(page, 'Save').tap();
  await expect(getButton(page, /^Dino ribs, Completed, The offset/)).toBeVisible();
});

test('Save scrolls to an error below the fold', async ({ page }) => {
  await chooseRadio(page, 'Completed');
  await getField(page, 'Ambient').fill('warm');
  await getField(page, 'Title').scrollIntoViewIfNeeded();
  await expect(getField(page, 'Ambient')).not.toBeInViewport();

  await getButton(page, 'Save').tap();

  await expect(getVisibleText(page, 'Enter a number')).toBeInViewport();
});

test('a serving time sets the planned time', async ({ page }) => {
  await chooseRadio(page, 'Planned');
  await getButton(page, 'Plan from serving time').tap();
  await pickDate(page, 'Serving time', '2027-07-17T18:00');
  await getField(page, 'Rest time, hours').fill('1');
  await getField(page, 'Cook time, hours').fill('12');

  await getButton(page, 'Set planned time').tap();

  await expect(getButton(page, 'Planned time')).toContainText(/Jul 17, 2027, 5:00.AM/);
});
