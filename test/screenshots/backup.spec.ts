import { buildBackupRecords, buildBackupZip } from '../backup-files';
import { buildCook, buildRecordSet } from '../builders';
import { captureStates } from './capture';
import { exportZip, importZip } from '../e2e/backup-actions';
import { getButton, getVisibleText, openTab } from '../e2e/preview';

const records = buildBackupRecords();
const [cook] = records.cooks;
const tombstone = { id: cook.id, updatedAt: '2027-06-01T00:00:00.000Z', deleted: true };

captureStates('import', 'dataset=sample', async (page, capture) => {
  async function captureImport(stateName, data, buttonName, closeButtonName = buttonName) {
    await importZip(page, buildBackupZip(data));
    await getButton(page, buttonName).waitFor();
    await capture(stateName);
    await getButton(page, closeButtonName).tap();
  }

  await openTab(page, 'Settings');
  await captureImport(
    'import-refused',
    { cooks: [{ ...cook, endAt: cook.createdAt }] },
    'Choose another file',
    'Cancel',
  );
  await captureImport('import-report', records, 'Done');
  await captureImport('import-nothing-new', records, 'Done');
  await captureImport('import-deletion', { cooks: [tombstone] }, 'Done');
  await captureImport('import-restore-offer', records, 'Restore');
  await page.getByText(/^Restored/).waitFor();
  await capture('import-restored');
});

captureStates('export', 'dataset=sample', async (page, capture) => {
  const cooks = [cook, ...Array.from({ length: 300 }, () => buildCook())];
  await openTab(page, 'Settings');
  await importZip(page, buildBackupZip(buildRecordSet({ cooks })));
  await getButton(page, 'Done').tap();
  await exportZip(page);
  await getVisibleText(page, '2 photos left out').waitFor();
  await capture('export-missing-photos');
  await getButton(page, 'OK').tap();

  // With the timers stopped, the export waits after its first chunk of records.
  await page.clock.pauseAt(new Date('2027-07-17T17:42:00.000Z'));
  await getButton(page, 'Export').tap();
  await capture('export-progress');
});
