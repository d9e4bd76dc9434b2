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

async function listViolations(page) {
  // Legacy mode runs in the page itself, without a second page for each analysis.
  const { violations } = await new AxeBuilder({ page })
    .options({ runOnly: WCAG_TAGS, resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 160)} ${failureSummary}`),
  );
}

/** Checks the current screen against WCAG AA and the minimum target size. */
export async function checkAccessibility(page, stateName) {
  // Images and list rows appear a few frames after their screen.
  await page.waitForTimeout(200);
  const violations = await listViolations(page);
  const smallTargets = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(listSmallTargets, MIN_TARGET_SIZE);

  expect
    .soft({ violations, smallTargets }, stateName)
    .toEqual({ violations: [], smallTargets: [] });
}
