import { openPreview, test } from '../e2e/preview';

const VARIANTS = {
  light: { colorScheme: 'light', viewport: { width: 390, height: 844 }, query: 'insets=phone' },
  dark: { colorScheme: 'dark', viewport: { width: 390, height: 844 }, query: 'insets=phone' },
  narrow: { colorScheme: 'light', viewport: { width: 320, height: 568 }, query: '' },
  'large-text': {
    colorScheme: 'dark',
    viewport: { width: 390, height: 844 },
    query: 'insets=phone&fontScale=2',
  },
  tablet: { colorScheme: 'light', viewport: { width: 834, height: 1112 }, query: '' },
};

/** Saturday 17 July 2027, 12:42 in New York. */
const SCREENSHOT_TIME = new Date('2027-07-17T16:42:00.000Z');

/**
 * Runs `visitStates(page, capture)` once for each variant. `capture(stateName)` writes
 * `dist/screenshots/<variant>/<stateName>.png`. Select variants with `--grep "@light|@dark"`.
 */
export function captureStates(title, query, visitStates) {
  for (const [variantName, variant] of Object.entries(VARIANTS)) {
    test(`${title} @${variantName}`, async ({ page }) => {
      await page.emulateMedia({ colorScheme: variant.colorScheme });
      await page.setViewportSize(variant.viewport);
      await page.clock.setSystemTime(SCREENSHOT_TIME);
      await openPreview(page, `${query}&${variant.query}`);
      await visitStates(page, async (stateName) => {
        // Images and list rows appear a few frames after their screen.
        await page.waitForTimeout(500);
        await page.screenshot({ path: `dist/screenshots/${variantName}/${stateName}.png` });
      });
    });
  }
}
