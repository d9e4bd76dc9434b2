import { captureStates } from './capture';
import { chooseRadio, dragTouches, getButton, getCenter, openTab } from '../e2e/preview';

captureStates('cooks list', 'dataset=sample', async (page, capture) => {
  await capture('cooks');
  const card = getButton(page, /^Beer-can chicken, Planned/);
  await card.scrollIntoViewIfNeeded();
  const from = await getCenter(card);
  await dragTouches(page, [{ from, to: { x: from.x - 140, y: from.y } }]);
  await capture('cooks-swiped');
  await getButton(page, 'Complete').tap();
  await capture('cooks-completed-toast');
});

captureStates('cook search', 'dataset=sample', async (page, capture) => {
  await getButton(page, 'Search cooks').tap();
  await getButton(page, 'Protein').tap();
  await capture('cooks-filter-menu');
  await chooseRadio(page, 'Pork');
  await capture('cooks-search');
  await page.getByRole('searchbox').fill('tofu');
  await capture('cooks-no-match');
});

captureStates('empty lists', 'dataset=empty', async (page, capture) => {
  await getButton(page, 'Skip').tap();
  await capture('cooks-empty');
  await openTab(page, 'Grills');
  await capture('grills-empty');
});
