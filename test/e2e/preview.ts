import { expect, test as baseTest } from '@playwright/test';

const FRAME_MS = 16;
const RELEASE_DELAY_MS = 150;

/** Fails a test when the page throws or logs an error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(message.text());
    });
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

export { expect };

/** Opens the preview with `query`, such as "dataset=sample", and waits for the first screen. */
export async function openPreview(page, query) {
  await page.goto(`/?${query}`);
  await page.locator('body[data-ready]').waitFor({ timeout: 90_000 });
}

/** `name` is the whole accessible name, or a regular expression. */
export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Screens below the top one stay in the page, so text is matched among visible elements. */
export function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).tap();
}

export function chooseRadio(page, name) {
  return page.getByRole('radio', { name, exact: true }).tap();
}

export async function pickOption(page, fieldLabel, optionLabel) {
  await getButton(page, fieldLabel).tap();
  await chooseRadio(page, optionLabel);
}

/** `localValue` is "2027-07-17T13:00", or "2027-07-17" for a date field. */
export async function pickDate(page, fieldLabel, localValue) {
  await getButton(page, fieldLabel).tap();
  await page.getByLabel(/^Date( and time)?$/).fill(localValue);
  await getButton(page, 'Done').tap();
}

/** `files` is what Playwright's `setFiles` takes. */
export async function addLibraryPhotos(page, files) {
  await getButton(page, 'Add photo').tap();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Library').tap();
  await (await fileChooser).setFiles(files);
}

/** Drags one finger along each of `paths`, which are `{ from: {x, y}, to: {x, y} }`. */
export async function dragTouches(page, paths, { holdMs = 0, stepCount = 24 } = {}) {
  const session = await page.context().newCDPSession(page);
  const startTime = Date.now();
  // Explicit timestamps give the drag the same velocity on a slow machine.
  const dispatchTouches = (type, progress, elapsedMs) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      timestamp: (startTime + elapsedMs) / 1000,
      touchPoints: (type === 'touchEnd' ? [] : paths).map(({ from, to }, id) => ({
        id,
        x: from.x + (to.x - from.x) * progress,
        y: from.y + (to.y - from.y) * progress,
      })),
    });

  await dispatchTouches('touchStart', 0, 0);
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= stepCount; step += 1) {
    // A finger accelerates from rest, and a pan reads its direction from those first moves.
    await dispatchTouches('touchMove', (step / stepCount) ** 2, holdMs + step * FRAME_MS);
  }
  // A release at speed starts a fling, and Chromium spends the next tap on stopping it.
  await page.waitForTimeout(RELEASE_DELAY_MS);
  await dispatchTouches('touchEnd', 1, holdMs + stepCount * FRAME_MS + RELEASE_DELAY_MS);
  await session.detach();
}

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}
