import { act, screen } from '@testing-library/react-native';

import { getIdeaUrl } from '@domain/links/link';
import { buildCook, buildRecipe, createTestId, getInstantFromNow, TEST_NOW } from '@test/builders';
import {
  fillRequiredFields,
  getSelectedText,
  openCookDetail,
  openNewCookForm,
  renderAppWithGrill,
  saveCookForm,
} from '@test/cook-form-steps';
import {
  chooseRadio,
  fillField,
  openTab,
  pickDate,
  pickOption,
  pressButton,
} from '@test/render-app';

const recipe = buildRecipe({ technique: 'indirect', targetCoreTempC: 73.9, cookMin: 90 });

function buildTimedCook(minutes, fields = {}) {
  return buildCook({
    proteins: ['beef'],
    startAt: getInstantFromNow(-minutes),
    endAt: TEST_NOW.toISOString(),
    ...fields,
  });
}

async function openCookAgain(sourceCook, otherCooks = []) {
  const services = await renderAppWithGrill({
    records: { cooks: [sourceCook, ...otherCooks], recipes: [recipe] },
  });
  await openCookDetail(services, sourceCook);
  await pressButton('Cook again');
  return services;
}

async function openCookThis() {
  const services = await renderAppWithGrill({ records: { recipes: [recipe] } });
  await openTab('Recipes');
  await pressButton(/^Jerk wings/);
  await pressButton('Cook this');
  return services;
}

async function openServingSheet(serveAtText) {
  await chooseRadio('Planned');
  await pressButton('Plan from serving time');
  await pickDate('Serving time', serveAtText);
}

describe('Cook again', () => {
  test('stores the set-up of the earlier cook, without its dates, results or photos', async () => {
    const setup = {
      proteins: ['beef'],
      technique: 'low_and_slow',
      targetTempC: 95,
      weightKg: 5.5555,
      wood: 'Oak',
      recipeId: recipe.id,
    };
    const results = {
      reachedTempC: 94,
      ambientTempC: 30,
      rating: 4,
      nextTimeNote: 'Wrap later',
      notes: 'Windy',
    };
    const sourceCook = buildCook({ ...setup, ...results, photoIds: [createTestId()] });
    const services = await openCookAgain(sourceCook);
    expect(screen.queryByRole('radio', { checked: true })).toBeNull();

    await chooseRadio('In progress');
    const cooks = await saveCookForm(services);

    expect(cooks.find(({ id }) => id !== sourceCook.id)).toMatchObject({
      ...setup,
      ...Object.fromEntries(Object.keys(results).map((name) => [name, null])),
      title: sourceCook.title,
      sourceCookId: sourceCook.id,
      startAt: TEST_NOW.toISOString(),
      photoIds: [],
    });
  });

  test('shows the "Next time" note', async () => {
    await openCookAgain(buildCook({ nextTimeNote: 'Wrap an hour later' }));

    expect(screen.getByLabelText('Title')).toBeOnTheScreen();
    expect(screen.getByText('Wrap an hour later')).toBeOnTheScreen();
  });

  test('does not copy a deleted grill', async () => {
    await openCookAgain(buildCook({ grillId: createTestId() }));

    expect(getSelectedText('Grill')).toBe('Choose a grill');
  });

  test('confirms a cook that the screen below does not show', async () => {
    await openCookAgain(buildCook());
    await chooseRadio('Completed');

    await pressButton('Save');

    expect(screen.getByText('Texas brisket is in your cooks')).toBeOnTheScreen();
  });
});

describe('Cook this', () => {
  test('copies the recipe and links the cook to it', async () => {
    const services = await openCookThis();
    await pickOption('Grill', 'Backyard kettle');
    await chooseRadio('Completed');

    expect(await saveCookForm(services)).toMatchObject([
      { title: 'Jerk wings', technique: 'indirect', targetTempC: 73.9, recipeId: recipe.id },
    ]);
  });

  test('the link can be removed', async () => {
    const services = await openCookThis();
    await fillRequiredFields();

    await pressButton('Unlink recipe');

    expect(await saveCookForm(services)).toMatchObject([{ recipeId: null }]);
  });
});

test('a seasonal idea fills in the title', async () => {
  const services = await renderAppWithGrill();
  await act(async () => services.linkSource.openUrl(getIdeaUrl('peppery-beef-short-ribs')));

  await pressButton('Plan a cook');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Peppery beef short ribs');
});

describe('similar cooks', () => {
  test('show their count and range', async () => {
    await openCookAgain(buildTimedCook(540), [buildTimedCook(600), buildTimedCook(630)]);

    expect(screen.getByText('Your 3 similar cooks took 9 h to 10 h 30 min')).toBeOnTheScreen();
  });

  test('say when they are scaled to the typed weight', async () => {
    await openCookAgain(buildTimedCook(600, { weightKg: 4.536 }));

    await fillField('Weight', '15');

    expect(
      screen.getByText('Your similar cook took 15 h, scaled to this weight'),
    ).toBeOnTheScreen();
  });
});

describe('Plan from serving time', () => {
  test('serving at 18:00 with 1 h of rest and a 12 h cook plans 05:00', async () => {
    const services = await openNewCookForm();
    await fillRequiredFields('Planned');
    await openServingSheet('2027-07-17T18:00');
    await fillField('Rest time, hours', '1');
    await fillField('Cook time, hours', '12');
    expect(screen.getByText(/Sat, Jul 17, 5:00.AM/)).toBeOnTheScreen();

    await pressButton('Set planned time');

    expect(await saveCookForm(services)).toMatchObject([{ plannedAt: '2027-07-17T09:00:00.000Z' }]);
  });

  test('takes the cook time from similar cooks', async () => {
    await openCookAgain(buildTimedCook(540), [buildTimedCook(630)]);
    await openServingSheet('2027-07-17T18:00');

    await pressButton('Longest 10 h 30 min');

    expect(screen.getByText(/Sat, Jul 17, 7:30.AM/)).toBeOnTheScreen();
  });

  test('takes the cook time from the recipe', async () => {
    await openCookThis();
    await openServingSheet('2027-07-17T18:00');

    await pressButton('Recipe 1 h 30 min');

    expect(screen.getByText(/Sat, Jul 17, 4:30.PM/)).toBeOnTheScreen();
  });

  test('says that a start has passed, and when a start now would serve', async () => {
    await openNewCookForm();
    await openServingSheet('2027-07-14T18:00');

    await fillField('Cook time, hours', '8.5');

    expect(screen.getByText('That start has already passed')).toBeOnTheScreen();
    expect(screen.getByText(/Start now and you eat Wed, Jul 14, 8:30.PM/)).toBeOnTheScreen();
  });

  test('needs a serving time and a cook time', async () => {
    await openNewCookForm();
    await chooseRadio('Planned');
    await pressButton('Plan from serving time');

    await pressButton('Set planned time');

    expect(screen.getByText('Choose when to eat')).toBeOnTheScreen();
    expect(screen.getByText('Enter how long it cooks')).toBeOnTheScreen();
  });
});
