import { captureStates } from './capture';
import { openTab } from '../e2e/preview';

captureStates('notification toggles and icons', 'dataset=sample', async (page, capture) => {
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Cook reminders' }).tap();
  await page.getByRole('radio', { name: 'Sage' }).tap();
  await capture('settings-reminders-and-icon');
});

captureStates(
  'notifications denied',
  'dataset=sample&permissions=denied',
  async (page, capture) => {
    await openTab(page, 'Settings');
    await capture('settings-notifications-denied');
  },
);

captureStates(
  'seasonal idea',
  'dataset=sample&link=emberlog://ideas/picanha-with-chimichurri',
  async (page, capture) => {
    await capture('idea');
    await page.evaluate(() => (window.location.hash = 'emberlog://ideas/unknown'));
    await capture('idea-not-found');
  },
);
