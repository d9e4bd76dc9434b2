import { captureStates } from './capture';
import { getButton, openTab } from '../e2e/preview';

captureStates('settings', 'dataset=sample', async (page, capture) => {
  await openTab(page, 'Settings');
  await capture('settings');
  await getButton(page, 'About').scrollIntoViewIfNeeded();
  await capture('settings-end');
  await getButton(page, 'About').tap();
  await capture('settings-about');
});

captureStates('failed scheduling', 'dataset=sample', async (page, capture) => {
  await openTab(page, 'Settings');
  // The preview's notifier is the only caller of setTimeout with a delay of over an hour.
  await page.evaluate(() => {
    const startTimeout = window.setTimeout;
    window.setTimeout = (callback, delayMs, ...args) => {
      if (delayMs > 3_600_000) throw new Error(`Cannot schedule with delayMs ${delayMs}`);
      return startTimeout(callback, delayMs, ...args);
    };
  });
  await page.getByRole('switch', { name: 'Seasonal ideas' }).tap();
  await page.getByText("Couldn't set your notifications").waitFor();
  await capture('settings-scheduling-failed');
});
