import { buildBackupRecords, buildBackupZip } from '../backup-files';
import { checkAccessibility } from './accessibility-checks';
import { importZip } from './backup-actions';
import { chooseRadio, getButton, openPreview, openTab, test } from './preview';

/** Taps a button, then checks the screen or sheet that it opens. */
async function checkAfterTap(page, buttonName) {
  await getButton(page, buttonName).first().tap();
  await checkAccessibility(page, `After a tap on ${buttonName}`);
}

async function checkTab(page, tabName) {
  await openTab(page, tabName);
  await checkAccessibility(page, tabName);
}

function closeSheet(page) {
  return page.getByRole('dialog').getByRole('button', { name: 'Close', exact: true }).tap();
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(`in ${colorScheme} mode`, () => {
    test.use({ colorScheme });

    test('the tour and the empty tabs are accessible', async ({ page }) => {
      await openPreview(page, 'dataset=empty');
      await checkAccessibility(page, 'Tour');
      await checkAfterTap(page, 'Skip');
      for (const tabName of ['Grills', 'Recipes', 'Stats']) await checkTab(page, tabName);
    });

    test('the cooks list and the cook form are accessible', async ({ page }) => {
      await openPreview(page, 'dataset=sample');
      await checkAccessibility(page, 'Cooks');
      await checkAfterTap(page, 'Search cooks');
      await getButton(page, 'New cook').tap();
      await chooseRadio(page, 'Completed');
      await checkAfterTap(page, 'Save');
      await checkAfterTap(page, 'Start');
      await closeSheet(page);
      await checkAfterTap(page, 'Close');
    });

    test('a cook in progress and a planned cook are accessible', async ({ page }) => {
      await openPreview(page, 'dataset=sample&link=emberlog://cooks/current');
      await page.getByRole('img', { name: /^Temperature chart/ }).waitFor();
      await checkAccessibility(page, 'Cook in progress');
      await checkAfterTap(page, 'Log temps');
      await closeSheet(page);
      await getButton(page, 'Back').tap();
      await checkAfterTap(page, /^Beer-can chicken, Planned/);
    });

    test('a completed cook, its photos and its share card are accessible', async ({ page }) => {
      await openPreview(page, 'dataset=sample');
      await checkAfterTap(page, /^Texas brisket/);
      await checkAfterTap(page, 'More actions');
      await closeSheet(page);
      await checkAfterTap(page, 'Photo 2 of 3');
      await getButton(page, 'Close').tap();
      await checkAfterTap(page, 'Share card');
    });

    test('the grill screens are accessible', async ({ page }) => {
      await openPreview(page, 'dataset=sample');
      await checkTab(page, 'Grills');
      await checkAfterTap(page, /^Big red/);
      await checkAfterTap(page, 'Delete grill');
      await closeSheet(page);
      await checkAfterTap(page, 'Brand');
    });

    test('the recipe screens are accessible', async ({ page }) => {
      await openPreview(page, 'dataset=sample');
      await checkTab(page, 'Recipes');
      await page.getByRole('searchbox').fill('jerk');
      await checkAfterTap(page, /^Jerk wings/);
      await checkAfterTap(page, 'Edit');
      await checkAfterTap(page, 'Paste ingredients');
    });

    test('a seasonal idea, Stats and Settings are accessible', async ({ page }) => {
      await openPreview(
        page,
        'dataset=sample&permissions=denied&cloud=offline&link=emberlog://ideas/picanha-with-chimichurri',
      );
      await getButton(page, 'Plan a cook').waitFor();
      await checkAccessibility(page, 'Seasonal idea');
      await getButton(page, 'Back').tap();
      await checkTab(page, 'Stats');
      await checkTab(page, 'Settings');
      await checkAfterTap(page, 'About');
      await closeSheet(page);
      await importZip(page, buildBackupZip(buildBackupRecords()));
      await getButton(page, 'Done').waitFor();
      await checkAccessibility(page, 'Import report');
    });
  });
}
