import { act, screen } from '@testing-library/react-native';

import { createMemoryContainer } from '@dev/fakes/memory-cloud';
import { buildCook, getInstantFromNow } from '@test/builders';
import { createFakeCloudPorts } from '@test/fakes/cloud-ports';
import { createFakeIdGenerator } from '@test/fakes/system-fakes';
import { openTab, pressButton, renderApp } from '@test/render-app';

async function openSettings({ backupContainer, condition = 'ok', lastSyncAt = null } = {}) {
  const cloud = createFakeCloudPorts({ idGenerator: createFakeIdGenerator(), backupContainer });
  cloud.container.condition = condition;
  const records = { cooks: [buildCook()] };
  await renderApp({ records, settings: { lastSyncAt }, overrides: { cloud } });
  await openTab('Settings');
  return cloud;
}

function advanceTime(cloud, durationMs) {
  return act(async () => cloud.taskScheduler.advanceTime(durationMs));
}

describe('iCloud', () => {
  test('the app syncs by itself after launch', async () => {
    const cloud = await openSettings();
    expect(screen.getByText('Not synced yet')).toBeOnTheScreen();

    await advanceTime(cloud, 2000);

    expect(await screen.findByText('Synced just now')).toBeOnTheScreen();
  });

  test.each([
    [2, 'Synced 2 minutes ago'],
    [61, 'Synced 1 hour ago'],
    [48 * 60, 'Synced Jul 12, 2027'],
  ])('a sync %i minutes ago reads "%s"', async (minuteCount, expectedText) => {
    await openSettings({ lastSyncAt: getInstantFromNow(-minuteCount) });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    ['offline', "You're offline"],
    ['full', 'Your iCloud storage is full'],
    ['signed_out', "You're signed out of iCloud"],
  ])('%s shows its warning and the earlier sync time', async (condition, expectedTitle) => {
    await openSettings({ condition, lastSyncAt: getInstantFromNow(-5) });

    await pressButton('Sync now');

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByText('Last synced 5 minutes ago')).toBeOnTheScreen();
  });

  test('a slow cloud shows a warning after 10 s', async () => {
    const cloud = await openSettings({ condition: 'slow' });
    await advanceTime(cloud, 2000);
    await screen.findByText('Syncing…');

    await advanceTime(cloud, 10_000);

    expect(await screen.findByText('Sync is taking too long')).toBeOnTheScreen();
  });

  test('a successful sync clears the warning', async () => {
    const cloud = await openSettings({ condition: 'offline' });
    await pressButton('Sync now');
    await screen.findByText("You're offline");
    cloud.container.condition = 'ok';

    await pressButton('Sync now');

    await screen.findByText('Synced just now');
    expect(screen.queryByText("You're offline")).not.toBeOnTheScreen();
  });
});

describe('Android', () => {
  function openAndroidSettings(options) {
    return openSettings({ ...options, backupContainer: createMemoryContainer() });
  }

  async function chooseFolder() {
    await pressButton('Choose a sync folder');
    await pressButton('Choose folder');
  }

  test('the backup row says what it does not cover', async () => {
    await openAndroidSettings();

    await pressButton('Android backup');

    expect(screen.getByText(/can't hold photos or keep two phones in step/)).toBeOnTheScreen();
  });

  test('a chosen folder is named and synced', async () => {
    const cloud = await openAndroidSettings();

    await chooseFolder();

    await screen.findByText('Synced just now');
    expect(screen.getByRole('button', { name: 'Sync folder: Barbecue' })).toBeOnTheScreen();
    expect(cloud.container.files.size).toBe(1);
  });

  test('a failing picker shows an error', async () => {
    const cloud = await openAndroidSettings();
    cloud.folderAccess.pickFolder = () => Promise.reject(new Error('No picker is installed'));

    await chooseFolder();

    expect(await screen.findByText(/Couldn't change the folder/)).toBeOnTheScreen();
  });

  test('a missing folder can be chosen again', async () => {
    const cloud = await openAndroidSettings({ condition: 'folder_missing' });
    await chooseFolder();
    await screen.findByText("Can't open your sync folder");
    cloud.container.condition = 'ok';

    await pressButton('Choose again');

    expect(await screen.findByText('Synced just now')).toBeOnTheScreen();
  });

  test('folder sync can be stopped', async () => {
    await openAndroidSettings();
    await chooseFolder();
    await pressButton('Sync folder: Barbecue');

    await pressButton('Stop using this folder');

    expect(await screen.findByRole('button', { name: 'Choose a sync folder' })).toBeOnTheScreen();
  });
});
