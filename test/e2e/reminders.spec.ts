import { expect, getButton, getField, openPreview, test } from './preview';

test('a timer fires, and its notification opens the cook', async ({ page }) => {
  await page.clock.install();
  await openPreview(page, 'dataset=sample&link=emberlog://cooks/current');
  await getButton(page, 'Remind me in 15 minutes').tap();
  await expect(getButton(page, 'Cancel reminder')).toBeVisible();
  await getButton(page, 'Back').tap();

  await page.clock.fastForward('15:01');
  await getButton(page, /^Time to check/).tap();

  await expect(getButton(page, 'Dismiss reminder')).toBeVisible();
});

test('a countdown survives a reload', async ({ page }) => {
  await openPreview(page, 'dataset=sample&link=emberlog://cooks/current');
  await getButton(page, 'Remind me in 30 minutes').tap();
  await expect(getButton(page, 'Cancel reminder')).toBeVisible();

  await openPreview(page, 'link=emberlog://cooks/current');

  await expect(getButton(page, 'Cancel reminder')).toBeVisible();
});

test('a link over an unsaved form asks before leaving it', async ({ page }) => {
  await openPreview(page, 'dataset=sample&link=emberlog://cooks/new');
  await getField(page, 'Title').fill('Lamb kofta');

  await page.evaluate(() => (window.location.hash = 'emberlog://stats'));
  await getButton(page, 'Discard').tap();

  await expect(page.getByRole('tab', { name: 'Stats' })).toHaveAttribute('aria-selected', 'true');
});
