import AxeBuilder from '@axe-core/playwright';

import { expect } from './preview';

const MIN_TARGET_SIZE = 44;
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const CONTROL_SELECTOR = [
  'input',
  'textarea',
  ...['button', 'checkbox', 'combobox', 'link', 'radio', 'slider', 'switch', 'tab'].map(
    (role) => `[role="${role}"]`,
  ),
].join(', ');

/** Runs in the page. Layout sizes ignore the transform of a pressed or entering control. */
function listSmallTargets(controls, minSize) {
  return controls
    .filter((control) => control.closest('[aria-hidden="true"]') === null)
    .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
    .map((control) => `${control.ariaLabel}: ${control.offsetWidth}×${control.offsetHeight}`);
}

async function listViolations(page, runOnly) {
  // Legacy mode runs in the page itself, without a second page for each analysis.
  const { violations } = await new AxeBuilder({ page })
    .options({ runOnly, resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 160)} ${failureSummary}`),
  );
}

async function setColorScheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  // The theme reaches the screen a few frames after the media query changes.
  await page.waitForTimeout(200);
}

/** Checks the current screen: target sizes, WCAG AA in light mode, and contrast in dark mode. */
export async function checkAccessibility(page, stateName) {
  await setColorScheme(page, 'light');
  const lightViolations = await listViolations(page, WCAG_TAGS);
  const smallTargets = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(listSmallTargets, MIN_TARGET_SIZE);
  await setColorScheme(page, 'dark');
  const darkViolations = await listViolations(page, ['color-contrast']);

  expect
    .soft({ lightViolations, darkViolations, smallTargets }, stateName)
    .toEqual({ lightViolations: [], darkViolations: [], smallTargets: [] });
}
