import { dragTouches, expect, getButton, getCenter, getField, openPreview, test } from './preview';

const PLANNED_CARD = /^Beer-can chicken, Planned/;

async function dragCard(page, { x = 0, y = 0 }) {
  const from = await getCenter(getButton(page, PLANNED_CARD));
  await dragTouches(page, [{ from, to: { x: from.x + x, y: from.y + y } }]);
  return from;
}

test('a vertical drag that starts on a swipeable card scrolls the list', async ({ page }) => {
  await openPreview(page, 'dataset=sample');

  const from = await dragCard(page, { y: -120 });

  expect((await getCenter(getButton(page, PLANNED_CARD))).y).toBeLessThan(from.y - 60);
});

test('a tap closes a swiped card without opening its cook', async ({ page }) => {
  await openPreview(page, 'dataset=sample');
  const from = await dragCard(page, { x: -150 });
  await getButton(page, 'Complete').waitFor();

  await page.touchscreen.tap(from.x - 60, from.y);

  await expect(getButton(page, 'Complete')).toBeHidden();
  await expect(getButton(page, PLANNED_CARD)).toBeVisible();
});

test('a mouse swipes a card without opening its cook', async ({ page }) => {
  await openPreview(page, 'dataset=sample');
  const { x, y } = await getCenter(getButton(page, PLANNED_CARD));

  await page.mouse.move(x + 80, y);
  await page.mouse.down();
  await page.mouse.move(x - 80, y, { steps: 12 });
  await page.mouse.up();

  await expect(getButton(page, 'Complete')).toBeVisible();
  await expect(getButton(page, 'Back')).toBeHidden();
});

test('a result opens when it is tapped right after a keystroke', async ({ page }) => {
  await openPreview(page, 'dataset=sample');
  await getButton(page, 'Search cooks').tap();
  await getButton(page, /^Texas brisket/)
    .first()
    .waitFor();

  // Both events are dispatched in the page, so that no frame is rendered between them.
  await page.getByRole('searchbox').evaluate(async (input) => {
    input.focus();
    document.execCommand('insertText', false, 'texas');
    await new Promise((resolve) => setTimeout(resolve));
    document.querySelector('[aria-label^="Texas brisket"]').click();
  });

  await expect(getButton(page, 'Cook again')).toBeVisible();
});

test('a long list keeps its scroll offset while a cook is open', async ({ page }) => {
  await openPreview(page, 'dataset=large');
  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, 4000);
  await expect(getButton(page, /^Now cooking/)).not.toBeInViewport();

  await getButton(page, /, Completed, /)
    .last()
    .tap();
  await getButton(page, 'Back').tap();

  await expect(getButton(page, /^Now cooking/)).not.toBeInViewport();
});

test.describe('without Reduce Motion', () => {
  test.use({ contextOptions: { reducedMotion: 'no-preference' } });

  test('"Log temps" opens with the meat field focused', async ({ page }) => {
    await openPreview(page, 'dataset=sample&link=emberlog://cooks/current');

    await getButton(page, 'Log temps').tap();

    await expect(getField(page, 'Meat')).toBeFocused();
  });
});
