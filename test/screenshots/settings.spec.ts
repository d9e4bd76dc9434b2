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
