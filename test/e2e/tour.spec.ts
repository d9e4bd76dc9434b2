import { dragTouches, expect, getButton, openPreview, test } from './preview';

test('swiping through the tour ends with Done, which leads to Cooks', async ({ page }) => {
  await openPreview(page, 'dataset=empty');

  for (const pageNumber of [2, 3, 4]) {
    await dragTouches(page, [{ from: { x: 340, y: 300 }, to: { x: 60, y: 300 } }]);
    await expect(page.getByRole('img', { name: `Page ${pageNumber} of 4` })).toBeVisible();
  }
  await getButton(page, 'Done').tap();

  await expect(page.getByRole('tab', { name: 'Cooks', selected: true })).toBeVisible();
});
