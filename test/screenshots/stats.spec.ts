import { captureStates } from './capture';
import { getButton, openTab } from '../e2e/preview';

captureStates('stats', 'dataset=sample', async (page, capture) => {
  await openTab(page, 'Stats');
  await capture('stats');
  await page.getByRole('radio', { name: /^June/ }).tap();
  await page.getByRole('img', { name: /^Time per grill/ }).scrollIntoViewIfNeeded();
  await capture('stats-past-month-end');
  while (!(await page.getByText('No completed cooks this month').isVisible())) {
    await getButton(page, 'Previous month').tap();
  }
  await capture('stats-empty-past-month');
});

captureStates('stats of a fresh install', 'dataset=empty', async (page, capture) => {
  await getButton(page, 'Skip').tap();
  await openTab(page, 'Stats');
  await capture('stats-empty');
});
