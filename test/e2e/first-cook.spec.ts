import sharp from 'sharp';

import {
  addLibraryPhotos,
  chooseRadio,
  dragTouches,
  expect,
  getButton,
  getCenter,
  getField,
  getVisibleText,
  openPreview,
  openTab,
  pickDate,
  pickOption,
  test,
} from './preview';

/** A 4032×3024 camera image that its EXIF orientation turns upright, with a location. */
async function createCameraPhoto() {
  const buffer = await sharp({
    create: { width: 4032, height: 3024, channels: 3, background: '#B5380A' },
  })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '30/1 16/1 0/1' } })
    .jpeg()
    .toBuffer();
  return { name: 'camera.jpg', mimeType: 'image/jpeg', buffer };
}

async function addFirstGrill(page) {
  await openPreview(page, 'dataset=empty');
  await getButton(page, 'Skip').tap();
  await openTab(page, 'Grills');
  await getButton(page, 'Add your first grill').tap();
  await getField(page, 'Name').fill('Big red');
}

test('a cook goes from plan to plate and survives a reload', async ({ page }) => {
  await addFirstGrill(page);
  await getButton(page, 'Save').tap();
  await openTab(page, 'Cooks');
  await getButton(page, 'Log your first cook').tap();
  await getField(page, 'Title').fill('Baby backs');
  await pickOption(page, 'Grill', 'Big red');
  await chooseRadio(page, 'Planned');
  await pickDate(page, 'Planned time', '2035-07-04T13:00');
  await getButton(page, 'Save').tap();
  await getButton(page, 'Not now').tap();

  await getButton(page, /^Baby backs, Planned/).tap();
  await getButton(page, 'Start now').tap();
  await addLibraryPhotos(page, await createCameraPhoto());
  await expect(getButton(page, 'Photo 1 of 1')).toBeVisible();
  await getButton(page, 'Back').tap();

  const from = await getCenter(getButton(page, /^Baby backs, In progress/));
  await dragTouches(page, [{ from, to: { x: from.x - 150, y: from.y } }]);
  await getButton(page, 'Complete').tap();
  await expect(getVisibleText(page, 'Completed')).toBeVisible();
  await page.reload();

  await expect(getButton(page, /^Baby backs, Completed, Big red/).locator('img')).toBeVisible();
});

test('a sideways photo is stored upright at 1536×2048 without metadata', async ({ page }) => {
  await openPreview(page, 'dataset=sample');
  await getButton(page, 'New cook').tap();

  await addLibraryPhotos(page, await createCameraPhoto());

  const bytes = await getButton(page, 'Photo 1 of 1')
    .locator('img')
    .evaluate(async (image) => [...new Uint8Array(await (await fetch(image.src)).arrayBuffer())]);
  const { format, width, height, exif } = await sharp(Buffer.from(bytes)).metadata();
  expect({ format, width, height, exif }).toEqual({ format: 'jpeg', width: 1536, height: 2048 });
});

for (const timezoneId of ['Pacific/Pago_Pago', 'Pacific/Kiritimati']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('a purchase date keeps its day', async ({ page }) => {
      await addFirstGrill(page);
      await pickDate(page, 'Purchase date', '2025-07-17');
      await getButton(page, 'Save').tap();

      await getButton(page, /^Big red/).tap();

      await expect(getButton(page, 'Purchase date')).toContainText('Jul 17, 2025');
    });
  });
}
