import { captureStates } from './capture';
import { getButton, getVisibleText, openTab } from '../e2e/preview';

async function scrollToText(page, text) {
  await getVisibleText(page, text).evaluate((element) =>
    element.scrollIntoView({ block: 'center' }),
  );
}

captureStates('sync', 'dataset=sample', async (page, capture) => {
  await openTab(page, 'Settings');
  await scrollToText(page, 'Synced just now');
  await capture('sync-icloud');
  await getButton(page, 'iCloud sync').tap();
  await capture('sync-icloud-details');
});

for (const [condition, expectedText] of [
  ['slow', 'Syncing…'],
  ['offline', "You're offline"],
  ['full', 'Your iCloud storage is full'],
  ['signed_out', "You're signed out of iCloud"],
]) {
  captureStates(`sync ${condition}`, `dataset=sample&cloud=${condition}`, async (page, capture) => {
    await openTab(page, 'Settings');
    await scrollToText(page, expectedText);
    await capture(`sync-${condition.replace('_', '-')}`);
  });
}

captureStates('sync on Android', 'dataset=sample&phone=android', async (page, capture) => {
  await openTab(page, 'Settings');
  await scrollToText(page, 'Android backup');
  await capture('sync-android');
  await getButton(page, 'Choose a sync folder').tap();
  await capture('sync-folder-offer');
  await getButton(page, 'Choose folder').tap();
  await scrollToText(page, 'Synced just now');
  await capture('sync-folder');
  await getButton(page, 'Sync folder: Barbecue').tap();
  await capture('sync-folder-menu');
});

captureStates(
  'sync folder missing',
  'dataset=sample&phone=android&cloud=folder_missing',
  async (page, capture) => {
    await openTab(page, 'Settings');
    await getButton(page, 'Choose a sync folder').tap();
    await getButton(page, 'Choose folder').tap();
    await scrollToText(page, "Can't open your sync folder");
    await capture('sync-folder-missing');
  },
);
