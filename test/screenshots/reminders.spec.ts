import { captureStates } from './capture';
import { chooseRadio, getButton, getField, openTab, pickDate, pickOption } from '../e2e/preview';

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

const CURRENT_COOK_QUERY = 'dataset=sample&link=emberlog://cooks/current';

function scrollToCenter(locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

captureStates('remind me', CURRENT_COOK_QUERY, async (page, capture) => {
  await scrollToCenter(getButton(page, 'Remind me at another time'));
  await capture('remind-me-presets');
  await getButton(page, 'Remind me at another time').tap();
  await getField(page, 'Minutes from now').fill('0');
  await getButton(page, 'Set reminder').tap();
  await capture('remind-me-minutes-error');
  await getField(page, 'Minutes from now').fill('90');
  await getButton(page, 'Set reminder').tap();
  await capture('remind-me-countdown');
  await page.clock.setSystemTime(await page.evaluate(() => Date.now() + 91 * 60_000));
  await getButton(page, 'Dismiss reminder').waitFor();
  await capture('remind-me-due');
});

captureStates(
  'remind me denied',
  `${CURRENT_COOK_QUERY}&permissions=denied`,
  async (page, capture) => {
    await getButton(page, 'Remind me in 30 minutes').tap();
    await scrollToCenter(getButton(page, 'Open Settings'));
    await capture('remind-me-denied');
  },
);

captureStates(
  'reminder offer',
  'dataset=sample&link=emberlog://cooks/new',
  async (page, capture) => {
    await getField(page, 'Title').fill('Lamb kofta');
    await pickOption(page, 'Grill', 'Big red');
    await chooseRadio(page, 'Planned');
    await pickDate(page, 'Planned time', '2027-07-24T13:00');
    await getButton(page, 'Save').tap();
    await getButton(page, 'Turn on reminders').waitFor();
    await capture('reminder-offer');
  },
);
