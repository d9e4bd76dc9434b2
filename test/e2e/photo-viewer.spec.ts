import { dragTouches, expect, getButton, getVisibleText, openPreview, test } from './preview';

const CENTER = { x: 195, y: 422 };

function getOffsetPoint(x, y) {
  return { x: CENTER.x + x, y: CENTER.y + y };
}

async function getPhotoWidth(page) {
  return (await page.getByAltText('Photo 1 of 3').boundingBox()).width;
}

test.beforeEach(async ({ page }) => {
  await openPreview(page, 'dataset=sample');
  await getButton(page, /^Texas brisket/).tap();
  await getButton(page, 'Photo 1 of 3').tap();
  await expect(page.getByAltText('Photo 1 of 3')).toBeVisible();
});

test('a swipe to the left shows the next photo', async ({ page }) => {
  await dragTouches(page, [{ from: getOffsetPoint(150, 0), to: getOffsetPoint(-150, 0) }]);

  await expect(getVisibleText(page, 'Photo 2 of 3')).toBeVisible();
});

test('the next button shows the next photo', async ({ page }) => {
  await getButton(page, 'Next photo').tap();

  await expect(page.getByAltText('Photo 2 of 3')).toBeInViewport();
});

test('a pinch zooms in', async ({ page }) => {
  await dragTouches(page, [
    { from: getOffsetPoint(-30, 0), to: getOffsetPoint(-130, 0) },
    { from: getOffsetPoint(30, 0), to: getOffsetPoint(130, 0) },
  ]);

  await expect.poll(() => getPhotoWidth(page)).toBeGreaterThan(600);
});

test('a double tap zooms in', async ({ page }) => {
  const session = await page.context().newCDPSession(page);

  await session.send('Input.synthesizeTapGesture', {
    ...CENTER,
    tapCount: 2,
    gestureSourceType: 'touch',
  });

  await expect.poll(() => getPhotoWidth(page)).toBeGreaterThan(600);
});

for (const reducedMotion of ['reduce', 'no-preference']) {
  test.describe(`with reducedMotion "${reducedMotion}"`, () => {
    test.use({ contextOptions: { reducedMotion } });

    test('a swipe down returns to the cook', async ({ page }) => {
      await dragTouches(page, [{ from: CENTER, to: getOffsetPoint(0, 250) }]);

      await expect(page.getByAltText('Photo 1 of 3')).toBeHidden();
      await expect(getButton(page, 'Cook again')).toBeVisible();
    });
  });
}
