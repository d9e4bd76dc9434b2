import {
  chooseRadio,
  dragTouches,
  expect,
  getButton,
  getCenter,
  getField,
  getVisibleText,
  openPreview,
  openTab,
  pickDate,
  pickOption,
  test,
} from './preview';

function getChart(page) {
  return page.getByRole('img', { name: /^Temperature chart/ });
}

async function logTemperatures(page, meatText, pitText) {
  await getButton(page, 'Log temps').tap();
  await getField(page, 'Meat').fill(meatText);
  await getField(page, 'Pit').fill(pitText);
  await getButton(page, 'Save').tap();
  await expect(getVisibleText(page, `Meat ${meatText} °F · Pit ${pitText} °F`)).toBeVisible();
}

test('a recipe is planned, cooked, rated and cooked again', async ({ page }) => {
  await page.clock.setSystemTime(new Date('2027-07-17T12:00:00-04:00'));
  await openPreview(page, 'dataset=empty');
  await getButton(page, 'Skip').tap();

  await test.step('write the recipe', async () => {
    await openTab(page, 'Recipes');
    await getButton(page, 'Add your first recipe').tap();
    await getField(page, 'Name').fill('Sunday brisket');
    await getField(page, 'Cook time').fill('720');
    await getField(page, 'Target core').fill('203');
    await getButton(page, 'Save').tap();
  });

  await test.step('plan from the serving time', async () => {
    await getButton(page, 'Cook this').tap();
    await getButton(page, 'Grill').tap();
    await getButton(page, 'Add grill').tap();
    await getField(page, 'Name').fill('The offset');
    await getButton(page, 'Save').tap();
    await pickOption(page, 'Grill', 'The offset');
    await chooseRadio(page, 'Planned');
    await getButton(page, 'Plan from serving time').tap();
    await pickDate(page, 'Serving time', '2027-07-18T18:00');
    await getField(page, 'Rest time, hours').fill('1');
    await page.getByLabel('Recipe 12 h').tap();
    await getButton(page, 'Set planned time').tap();
    await getButton(page, 'Save').tap();
    await getButton(page, 'Not now').tap();
    await getButton(page, /^Sunday brisket, Planned/).tap();
    await expect(getVisibleText(page, 'The offset · Sun, Jul 18, 5:00 AM')).toBeVisible();
  });

  await test.step('start and log', async () => {
    await page.clock.setSystemTime(new Date('2027-07-18T05:00:00-04:00'));
    await getButton(page, 'Start now').tap();
    await logTemperatures(page, '41', '250');
    await page.clock.setSystemTime(new Date('2027-07-18T11:00:00-04:00'));
    await getButton(page, 'Wrap').tap();
    await expect(getButton(page, 'Wrap, 11:00 AM')).toBeVisible();
    await page.clock.setSystemTime(new Date('2027-07-18T17:00:00-04:00'));
    await logTemperatures(page, '201', '260');
    await expect(getChart(page)).toHaveAccessibleName(/Meat went from 41 °F to 201 °F/);
  });

  await test.step('complete and rate', async () => {
    await getButton(page, 'Complete').tap();
    await chooseRadio(page, '4 stars');
    await expect(page.getByRole('radio', { name: '4 stars' })).toBeChecked();
    await getButton(page, 'Use as reached').tap();
    await expect(getVisibleText(page, '201 °F')).toBeVisible();
    await getButton(page, 'Add a note for next time').tap();
    await getField(page, 'Note for next time').fill('Wrap an hour later');
    await getButton(page, 'Save').tap();
  });

  await test.step('cook again', async () => {
    await getButton(page, 'Cook again').tap();
    await expect(getField(page, 'Title')).toHaveValue('Sunday brisket');
    await chooseRadio(page, 'In progress');
    await getButton(page, 'Save').tap();
    await expect(getVisibleText(page, 'No temps yet')).toBeVisible();
    await expect(getVisibleText(page, 'Wrap an hour later')).toBeVisible();
    await expect(getVisibleText(page, /^Your similar cook took 12\sh/)).toBeVisible();
  });
});

test.describe('the chart', () => {
  test.beforeEach(({ page }) => openPreview(page, 'dataset=sample&link=emberlog://cooks/current'));

  test('a horizontal drag reads out the nearest reading until the finger lifts', async ({
    page,
  }) => {
    const chart = getChart(page);
    const from = await getCenter(chart);
    const to = { x: (await chart.boundingBox()).x + 85, y: from.y };
    const session = await page.context().newCDPSession(page);
    const dispatchTouch = (type, touchPoints) =>
      session.send('Input.dispatchTouchEvent', { type, touchPoints });

    await dispatchTouch('touchStart', [from]);
    for (let x = from.x; x >= to.x; x -= 8) await dispatchTouch('touchMove', [{ x, y: to.y }]);
    await expect(chart).toContainText('Meat 96 °F · Pit 256 °F');

    await dispatchTouch('touchEnd', []);
    await expect(chart).toContainText('MeatPitTarget');
  });

  test('a vertical drag scrolls the screen', async ({ page }) => {
    const from = await getCenter(getChart(page));

    await dragTouches(page, [{ from, to: { x: from.x, y: from.y - 200 } }]);

    await expect.poll(async () => (await getCenter(getChart(page))).y).toBeLessThan(from.y - 100);
  });
});
