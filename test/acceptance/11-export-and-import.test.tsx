import { act, screen } from '@testing-library/react-native';

import {
  buildBackupRecords,
  buildBackupZip,
  getLastSharedZip,
  readAllVersions,
} from '../backup-files';
import { getInstantFromNow } from '../builders';
import { launchApp, openTab, pressButton, readStoredRecords, renderApp } from '../render-app';

const records = buildBackupRecords();
const [cook] = records.cooks;
const tombstone = { id: cook.id, updatedAt: getInstantFromNow(-5), deleted: true };

async function openSettings(options) {
  const services = await renderApp(options);
  await openTab('Settings');
  return services;
}

async function importFile(services, zipBytes) {
  services.backupArchive.pickedBytes = zipBytes;
  await pressButton('Import');
}

test('Export and import: the grills, cooks, recipes and photos match on an empty phone', async () => {
  const phoneA = await openSettings({ records });
  await pressButton('Export');
  const phoneB = await openSettings();

  await importFile(phoneB, getLastSharedZip(phoneA));
  await screen.findByText('Import complete');
  await launchApp(phoneB);

  expect(await readAllVersions(phoneB)).toEqual(await readAllVersions(phoneA));
  expect(phoneB.photoStore.files.size).toBe(3);
  expect(phoneB.photoStore.files).toEqual(phoneA.photoStore.files);
});

describe('Export', () => {
  /** Holds the export at 85% until the returned function is called. */
  function pauseExport({ backupArchive }) {
    let resolveZip;
    backupArchive.overrides.writeZip = (_fileName, onProgress) => {
      onProgress(0.5);
      return new Promise((resolve) => (resolveZip = resolve));
    };
    return () => act(async () => resolveZip('file:///cache/emberlog.zip'));
  }

  test('shows progress until the zip is written', async () => {
    const resumeExport = pauseExport(await openSettings({ records }));

    await pressButton('Export');
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 85 });
    await resumeExport();

    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  test('shares nothing after Cancel', async () => {
    const services = await openSettings({ records });
    const resumeExport = pauseExport(services);
    await pressButton('Export');

    await pressButton('Cancel');
    await resumeExport();

    expect(services.fileSharer.sharedFiles).toEqual([]);
    expect(screen.queryByText("Couldn't export")).toBeNull();
  });

  test('counts the photos that this phone does not have', async () => {
    const services = await openSettings({ records });
    services.photoStore.files.delete(cook.photoIds[0]);

    await pressButton('Export');

    expect(await screen.findByText('1 photo left out')).toBeOnTheScreen();
  });

  test('tells when the share sheet does not open', async () => {
    const services = await openSettings({ records });
    services.fileSharer.isFailing = true;

    await pressButton('Export');

    expect(await screen.findByText(/The share sheet didn't open/)).toBeOnTheScreen();
  });
});

describe('Import', () => {
  test('reports what was added and skipped', async () => {
    const services = await openSettings({ records: { grills: records.grills } });

    await importFile(services, buildBackupZip(records));

    expect(await screen.findByText('3 added')).toBeOnTheScreen();
    expect(screen.getByText('1 skipped')).toBeOnTheScreen();
  });

  test('returns to Settings when the picker is cancelled', async () => {
    await importFile(await openSettings(), null);

    expect(screen.getByRole('button', { name: 'Import' })).toBeOnTheScreen();
  });

  test('names the record and the field of a refused file', async () => {
    const zipBytes = buildBackupZip({ cooks: [{ ...cook, targetTempC: 9000 }] });

    await importFile(await openSettings(), zipBytes);

    expect(await screen.findByText("This file can't be imported")).toBeOnTheScreen();
    expect(
      screen.getByText(/The target temperature of the cook “Texas brisket”/),
    ).toBeOnTheScreen();
  });

  test('completes on a second try after a full disk', async () => {
    const services = await openSettings();
    services.photoStore.remainingWriteCount = 1;
    await importFile(services, buildBackupZip(records));
    services.photoStore.remainingWriteCount = Infinity;

    await pressButton('Import again to finish');

    expect(await screen.findByText('Import complete')).toBeOnTheScreen();
  });

  test('restores a cook that was deleted later', async () => {
    const services = await openSettings({ records: { cooks: [tombstone] } });
    await importFile(services, buildBackupZip(records));
    await screen.findByText(/Bring back “Texas brisket”/);

    await pressButton('Restore');

    expect(
      await screen.findByText('Restored 1 cook, 2 photos and 2 timeline entries'),
    ).toBeOnTheScreen();
  });

  test('keeps a cook deleted when the offer is declined', async () => {
    const services = await openSettings({ records: { cooks: [tombstone] } });
    await importFile(services, buildBackupZip(records));

    await pressButton('Keep deleted');

    expect((await readStoredRecords(services)).cooks).toEqual([]);
  });
});
