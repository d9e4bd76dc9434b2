import { expect, openPreview, openTab, test } from './preview';

test("tapping a bar of the year brings its month's totals into view", async ({ page }) => {
  await page.clock.setSystemTime('2027-07-17T16:42:00.000Z');
  await openPreview(page, 'dataset=sample');
  await openTab(page, 'Stats');

  await page.getByRole('radio', { name: /^May/ }).tap();

  await expect(page.getByRole('heading', { name: 'May 2027' })).toBeInViewport();
});
