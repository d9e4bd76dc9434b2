import { createHash } from 'node:crypto';

import { strToU8, unzipSync, zipSync } from 'fflate';

import { readBackupData } from '../backup-files';
import { exportZip, importZip } from './backup-actions';
import { expect, getButton, getVisibleText, openPreview, openTab, test } from './preview';

function readRecords(zipBytes) {
  const { grills, cooks, recipes, photos, entries } = readBackupData(zipBytes);
  return [grills, cooks, recipes, photos, entries].map((list) =>
    list.sort((first, second) => first.id.localeCompare(second.id)),
  );
}

function hashPhotoFiles(zipBytes) {
  const files = unzipSync(zipBytes, { filter: ({ name }) => name.startsWith('photos/') });
  return Object.fromEntries(
    Object.entries(files).map(([path, bytes]) => [
      path,
      createHash('sha256').update(bytes).digest('hex'),
    ]),
  );
}

test('a zip from one phone gives an empty phone the same records and photo bytes', async ({
  page,
  browser,
}) => {
  await openPreview(page, 'dataset=sample');
  await openTab(page, 'Settings');
  const firstZip = await exportZip(page);
  const secondContext = await browser.newContext();
  const secondPage = await secondContext.newPage();
  await openPreview(secondPage, 'dataset=empty');
  await getButton(secondPage, 'Skip').tap();
  await openTab(secondPage, 'Settings');

  await importZip(secondPage, firstZip.bytes);
  await expect(getVisibleText(secondPage, 'Import complete')).toBeVisible();
  await openPreview(secondPage, '');
  await openTab(secondPage, 'Settings');
  const secondZip = await exportZip(secondPage);

  expect(firstZip.fileName).toMatch(/^emberlog-\d{4}-\d\d-\d\d\.zip$/);
  expect(Object.keys(hashPhotoFiles(firstZip.bytes))).not.toHaveLength(0);
  expect(hashPhotoFiles(secondZip.bytes)).toEqual(hashPhotoFiles(firstZip.bytes));
  expect(readRecords(secondZip.bytes)).toEqual(readRecords(firstZip.bytes));
  await secondContext.close();
});

test('a truncated data.json is refused with its cause', async ({ page }) => {
  await openPreview(page, 'dataset=sample');
  await openTab(page, 'Settings');

  await importZip(page, zipSync({ 'data.json': strToU8('{"schemaVersion": 1, "gri') }));

  await expect(page.getByRole('dialog', { name: "This file can't be imported" })).toContainText(
    'damaged or cut short',
  );
});
