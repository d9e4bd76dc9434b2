import { expect, getButton, getVisibleText, openPreview, openTab, test } from './preview';

async function openSettings(page, query) {
  await openPreview(page, `dataset=sample&${query}`);
  await openTab(page, 'Settings');
}

test('the logbook syncs by itself after launch', async ({ page }) => {
  await openSettings(page, 'cloud=ok');

  await expect(getVisibleText(page, 'Synced just now')).toBeVisible();
});

for (const [condition, expectedTitle] of [
  ['offline', "You're offline"],
  ['full', 'Your iCloud storage is full'],
  ['signed_out', "You're signed out of iCloud"],
  ['slow', 'Sync is taking too long'],
  ['newer_format', 'Update Emberlog'],
]) {
  test(`cloud=${condition} shows its warning`, async ({ page }) => {
    await openSettings(page, `cloud=${condition}`);

    await getButton(page, 'Sync now').tap();

    await expect(getVisibleText(page, expectedTitle)).toBeVisible();
  });
}

test('an Android phone syncs with a chosen folder', async ({ page }) => {
  await openSettings(page, 'phone=android');

  await getButton(page, 'Choose a sync folder').tap();
  await getButton(page, 'Choose folder').tap();

  await expect(getButton(page, 'Sync folder: Barbecue')).toContainText('Synced just now');
});
