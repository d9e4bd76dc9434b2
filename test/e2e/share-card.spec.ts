import sharp from 'sharp';

import { chooseRadio, expect, getButton, openPreview, test } from './preview';

async function openComposer(page) {
  await openPreview(page, 'dataset=sample');
  await getButton(page, /^Texas brisket/)
    .first()
    .tap();
  await getButton(page, 'Share card').tap();
}

async function downloadCard(page) {
  const download = page.waitForEvent('download');
  await getButton(page, 'Share').tap();
  return sharp(await (await download).path());
}

for (const deviceScaleFactor of [1, 2.625, 3]) {
  test.describe(`at a device scale factor of ${deviceScaleFactor}`, () => {
    test.use({ deviceScaleFactor });

    test('Share downloads an opaque PNG of the exact size of each format', async ({ page }) => {
      await openComposer(page);
      await chooseRadio(page, 'Sunset');

      for (const [format, height] of Object.entries({ Story: 1920, Feed: 1350 })) {
        await chooseRadio(page, format);
        const image = await downloadCard(page);

        expect(await image.metadata()).toMatchObject({ format: 'png', width: 1080, height });
        expect((await image.stats()).isOpaque).toBe(true);
      }
    });
  });
}

test('the PNG contains the photo', async ({ page }) => {
  await openComposer(page);

  const image = await downloadCard(page);

  // An empty frame is a smooth gradient, with a sharpness near 0.
  const frame = await image.extract({ left: 200, top: 300, width: 680, height: 600 }).toBuffer();
  expect((await sharp(frame).stats()).sharpness).toBeGreaterThan(0.5);
});
