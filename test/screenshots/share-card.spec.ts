import { captureStates } from './capture';
import { chooseRadio, expect, getButton } from '../e2e/preview';

async function openComposer(page, title) {
  await getButton(page, new RegExp(`^${title}`))
    .first()
    .tap();
  await getButton(page, 'Share card').tap();
}

captureStates('share card', 'dataset=sample', async (page, capture) => {
  await openComposer(page, 'Texas brisket');
  for (const format of ['Story', 'Feed']) {
    await chooseRadio(page, format);
    for (const template of ['Ember', 'Charcoal', 'Smoke', 'Sage', 'Sunset']) {
      await chooseRadio(page, template);
      await capture(`share-card-${format}-${template}`.toLowerCase());
    }
  }
});

captureStates('share card without a photo', 'dataset=sample', async (page, capture) => {
  await openComposer(page, 'Smoked salmon');
  await capture('share-card-no-photo');

  // Holds the preview's capture at its last step, then fails it.
  await page.evaluate(() => {
    OffscreenCanvas.prototype.convertToBlob = () =>
      new Promise((_, reject) => window.addEventListener('failcapture', reject));
  });
  await getButton(page, 'Share').tap();
  await capture('share-card-busy');
  await expect(async () => {
    await page.evaluate(() => window.dispatchEvent(new Event('failcapture')));
    await page.getByText(/Couldn't make the card/).waitFor({ timeout: 500 });
  }).toPass();
  await capture('share-card-error');
});
