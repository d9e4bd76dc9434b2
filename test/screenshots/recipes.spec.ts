import { captureStates } from './capture';
import { getButton, getField, getVisibleText, openTab } from '../e2e/preview';

const PASTED_LIST = `For the rub:
• 1/3 cup brown sugar
• 1 to 2 tbsp smoked paprika
• 2 cloves garlic, grated
Salt to taste`;

const LONG_NAME =
  'Competition-style cherry-smoked St. Louis spare ribs with a peach bourbon glaze!';

function scrollToTop(locator) {
  return locator.evaluate((element) => {
    element.style.scrollMarginTop = '140px';
    element.scrollIntoView();
  });
}

function getHeading(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

captureStates('recipes', 'dataset=sample', async (page, capture) => {
  await openTab(page, 'Recipes');
  await capture('recipes');
  await page.getByRole('searchbox').fill('tofu');
  await capture('recipes-no-match');
  await page.getByRole('searchbox').fill('jerk');
  await getButton(page, /^Jerk wings/).tap();
  await capture('recipe');
  await getButton(page, 'More servings').tap();
  await page.getByRole('checkbox').first().tap();
  await scrollToTop(getHeading(page, 'Ingredients'));
  await capture('recipe-scaled');
  await scrollToTop(getHeading(page, 'Steps'));
  await capture('recipe-steps');
  await scrollToTop(getHeading(page, 'Your cooks'));
  await capture('recipe-cooks');
  await getButton(page, 'Edit').tap();
  await capture('recipe-form-edit');
  await scrollToTop(getHeading(page, 'Steps'));
  await capture('recipe-form-steps');
  await getButton(page, 'Close').tap();
  await getButton(page, /^Game night wings/).tap();
  await getButton(page, /Jerk wings/).tap();
  await getButton(page, 'Delete recipe').tap();
  await capture('recipe-delete');
  await getButton(page, 'Delete').tap();
  await getVisibleText(page, 'Recipe deleted').waitFor();
  await getButton(page, 'Back').tap();
  await capture('recipe-not-found');
});

captureStates('new recipe', 'dataset=empty', async (page, capture) => {
  await getButton(page, 'Skip').tap();
  await openTab(page, 'Recipes');
  await capture('recipes-empty');
  await getButton(page, 'Add your first recipe').tap();
  await capture('recipe-form-empty');
  await getField(page, 'Name').fill(LONG_NAME);
  await getButton(page, 'Save').tap();
  await capture('recipe-name-only');
  await getButton(page, 'Add them').tap();
  await getButton(page, 'Paste ingredients').tap();
  await getField(page, 'Ingredient list').fill(PASTED_LIST);
  await capture('recipe-form-paste');
  await getButton(page, 'Add 5 ingredients').tap();
  await scrollToTop(getHeading(page, 'Ingredients'));
  await capture('recipe-form-ingredients');
  await getField(page, 'Target core').fill('400');
  await getField(page, 'Quantity 1').fill('lots');
  await getButton(page, 'Save').tap();
  await capture('recipe-form-errors');
  await getField(page, 'Target core').fill('');
  await getField(page, 'Quantity 1').fill('');
  await getButton(page, 'Save').tap();
  await capture('recipe-pasted');
  await getButton(page, 'Back').tap();
  await capture('recipes-long-name');
});
