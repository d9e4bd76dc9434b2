import { captureStates } from './capture';
import { editShards } from './stored-data';
import { getButton, getCenter, getField, getVisibleText } from '../e2e/preview';

const LIVE_QUERY = 'dataset=sample&link=emberlog://cooks/current';

function scrollToCenter(locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

async function openCook(page, title) {
  await getButton(page, new RegExp(`^${title}, `))
    .first()
    .tap();
}

captureStates('cook in progress', LIVE_QUERY, async (page, capture) => {
  const chart = page.getByRole('img', { name: /^Temperature chart/ });
  await chart.waitFor();
  await capture('cook-live');

  await scrollToCenter(chart);
  const { x, y } = await getCenter(chart);
  await page.mouse.move(x - 40, y);
  await page.mouse.down();
  await page.mouse.move(x + 10, y, { steps: 5 });
  await capture('cook-live-readout');
  await page.mouse.up();

  await scrollToCenter(getButton(page, /^Wrap, /));
  await capture('cook-live-timeline');
  await scrollToCenter(getVisibleText(page, 'Started'));
  await capture('cook-live-end');
  await getButton(page, /^Show all/).tap();
  await capture('cook-full-timeline');
  await getButton(page, /^Wrap, /).tap();
  await capture('cook-edit-entry');
  await getButton(page, 'Save').tap();
  await getButton(page, 'Close').tap();

  await getButton(page, 'Log temps').tap();
  await getButton(page, 'Save').tap();
  await capture('cook-log-temps-error');
  await getField(page, 'Meat').fill('184.5');
  await getField(page, 'Pit').fill('251');
  await capture('cook-log-temps');
  await getButton(page, 'Save').tap();

  await getButton(page, 'Complete').tap();
  await capture('cook-just-completed');
});

captureStates('planned cook', 'dataset=sample', async (page, capture) => {
  await openCook(page, 'Beer-can chicken');
  await capture('cook-planned');
  await getButton(page, 'Start now').tap();
  await capture('cook-start-second');
  await getButton(page, 'Complete and start').tap();
  await capture('cook-live-empty');
  await getButton(page, 'Log temps').tap();
  await getField(page, 'Meat').fill('41');
  await getButton(page, 'Save').tap();
  await capture('cook-live-one-reading');
  await getButton(page, 'Note').tap();
  await capture('cook-note');
});

captureStates('completed cook', 'dataset=sample', async (page, capture) => {
  await openCook(page, 'Texas brisket');
  await capture('cook-completed');
  await scrollToCenter(page.getByRole('img', { name: /^Temperature chart/ }));
  await capture('cook-completed-timeline');
  await getButton(page, 'More actions').tap();
  await capture('cook-menu');
  await getButton(page, 'Delete').tap();
  await capture('cook-delete');
});

captureStates('missing cook', 'dataset=sample&link=emberlog://cooks/0', async (page, capture) => {
  await getVisibleText(page, "This cook isn't here").waitFor();
  await capture('cook-not-found');
});

/** Extends the brisket's timeline to 2,000 readings over 26 hours. */
function extendTimeline(entries) {
  if (!entries.some(({ text }) => text?.includes('Butcher paper with tallow'))) return entries;
  const firstReading = entries.find(({ kind }) => kind === 'reading');
  const readings = Array.from({ length: 2000 }, (_, index) => ({
    ...firstReading,
    id: crypto.randomUUID(),
    occurredAt: new Date(Date.parse(firstReading.occurredAt) + (index - 60) * 48_000).toISOString(),
    meatTempC: Math.round(72 + 68 * (index / 1200 - 1) ** 3),
    pitTempC: index === 1500 ? 165 : Math.round(120 + 6 * Math.sin(index / 25)),
  }));
  const events = entries.filter(({ kind }) => kind !== 'reading');
  return [...events, ...readings];
}

captureStates('long timeline', 'dataset=sample', async (page, capture) => {
  await editShards(page, 'entries', extendTimeline);
  await openCook(page, 'Texas brisket');
  await scrollToCenter(page.getByRole('img', { name: /^Temperature chart/ }));
  await capture('cook-long-chart');
  await getButton(page, /^Show all/).tap();
  await capture('cook-long-timeline');
});

captureStates('unreadable timeline', 'dataset=sample', async (page, capture) => {
  await page.evaluate(() => {
    IDBObjectStore.prototype.get = (key) => {
      throw new Error(`Cannot read key ${key}`);
    };
  });
  await openCook(page, 'Texas brisket');
  await scrollToCenter(getButton(page, 'Try again'));
  await capture('cook-timeline-error');
});
