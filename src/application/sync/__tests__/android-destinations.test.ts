import { createMemoryContainer } from '@dev/fakes/memory-cloud';
import { buildCook, createTestId } from '@test/builders';
import { launchApplication } from '@test/test-services';

import {
  createPhone,
  editRecord,
  getCook,
  getOutcome,
  listFileNames,
  syncPhones,
} from './test-phones';

const cook = buildCook({ photoIds: [createTestId()] });

let folderFiles;
let backupFiles;
let phone;

function createAndroidPhone(files, records = {}) {
  return createPhone(folderFiles, { records, backupContainer: createMemoryContainer(files) });
}

async function connectFolder(androidPhone) {
  await androidPhone.sync.getState().chooseFolder();
  await syncPhones(androidPhone);
}

beforeEach(async () => {
  folderFiles = new Map();
  backupFiles = new Map();
  phone = await createAndroidPhone(backupFiles, { cooks: [cook] });
  await syncPhones(phone);
});

test('records return on a new install', async () => {
  const newInstall = await createAndroidPhone(backupFiles);

  await syncPhones(newInstall);

  expect(getCook(newInstall, cook)).toEqual(cook);
});

test('the backup store holds no photo', () => {
  expect(listFileNames(backupFiles, 'photo_')).toEqual([]);
});

test('the backup store holds one snapshot after a restore', async () => {
  await syncPhones(await createAndroidPhone(backupFiles));

  expect(backupFiles.size).toBe(1);
});

test('a folder carries photos to a second phone', async () => {
  const secondPhone = await createAndroidPhone(new Map());

  await connectFolder(phone);
  await connectFolder(secondPhone);

  expect(secondPhone.services.photoStore.files).toEqual(phone.services.photoStore.files);
});

test('the chosen folder survives a relaunch', async () => {
  await connectFolder(phone);

  expect((await launchApplication(phone.services)).sync.getState().folder?.name).toBe('Barbecue');
});

test('the backup store stays current while the folder fails', async () => {
  phone.services.cloud.container.condition = 'folder_missing';
  await connectFolder(phone);
  await editRecord(phone, 'cooks', cook, { title: 'Burnt ends' });
  const newInstall = await createAndroidPhone(backupFiles);

  await syncPhones(phone, newInstall);

  expect(getCook(newInstall, cook).title).toBe('Burnt ends');
});

test('the backup store does not set lastSyncAt for a failing folder', async () => {
  phone.services.cloud.container.condition = 'folder_missing';

  await connectFolder(phone);

  expect(getOutcome(phone, 'folder')).toBe('folder_missing');
  expect(phone.settings.getState().lastSyncAt).toBeNull();
});

test('a cancelled picker keeps the folder', async () => {
  await connectFolder(phone);
  phone.services.cloud.folderAccess.pickFolder = async () => null;

  await phone.sync.getState().chooseFolder();

  expect(phone.sync.getState().folder).not.toBeNull();
});

test('a disconnected folder keeps its files unchanged', async () => {
  await connectFolder(phone);
  const expectedFiles = new Map(folderFiles);

  await phone.sync.getState().disconnectFolder();
  await editRecord(phone, 'cooks', cook);
  await syncPhones(phone);

  expect(folderFiles).toEqual(expectedFiles);
});
