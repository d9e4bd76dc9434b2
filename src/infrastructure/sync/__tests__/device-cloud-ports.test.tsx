import { requireNativeModule } from 'expo';
import { Directory } from 'expo-file-system';
import { Platform } from 'react-native';

import { buildCook, buildRecordSet } from '@test/builders';
import { createFakeIdGenerator } from '@test/fakes/system-fakes';

import { createDeviceCloudPorts } from '../device-cloud-ports';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), requireNativeModule: jest.fn() }));
jest.mock('expo-file-system', () => ({ Directory: { pickDirectoryAsync: jest.fn() } }));

const FOLDER = { uri: 'content://drive/tree/abc', name: 'Barbecue' };
const isIos = Platform.OS === 'ios';

let nativeModule;
let ports;
let cloudSync;

function createCodedError(code) {
  return Object.assign(new Error('Native call failed'), { code });
}

beforeEach(() => {
  const deviceValues = new Map();
  nativeModule = {
    readDeviceValue: (key) => deviceValues.get(key),
    writeDeviceValue: (key, text) => deviceValues.set(key, text),
    getFolderName: async () => FOLDER.name,
    listFiles: jest.fn(async () => []),
    writeText: jest.fn(async () => undefined),
  };
  requireNativeModule.mockReturnValue(nativeModule);
  ports = createDeviceCloudPorts({ idGenerator: createFakeIdGenerator() });
  ({ cloudSync } = ports.folderAccess?.createDestination(FOLDER) ?? ports.defaultDestination);
});

test("the default destination is the platform's own", () => {
  expect(ports.defaultDestination.kind).toBe(isIos ? 'icloud' : 'device_backup');
});

test('a missing device value reads as null', () => {
  expect(ports.deviceState.readText('folder')).toBeNull();
});

test('a push writes one snapshot through the native module', async () => {
  const { cursor } = await cloudSync.pullRecords(null, jest.fn());

  await cloudSync.pushRecords(buildRecordSet({ cooks: [buildCook()] }), cursor);

  const parameters = [expect.stringMatching(/^snapshot_v1_/), expect.stringContaining('brisket')];
  expect(nativeModule.writeText.mock.calls).toEqual([
    isIos ? parameters : [FOLDER.uri, ...parameters],
  ]);
});

test.each([
  ['ERR_CLOUD_SIGNED_OUT', 'signed_out'],
  ['ERR_CLOUD_OFFLINE', 'offline'],
  ['ERR_CLOUD_FULL', 'full'],
  ['ERR_CLOUD_FOLDER_MISSING', 'folder_missing'],
  ['ERR_DEVICE_FULL', 'storage_failed'],
  ['ERR_UNEXPECTED', 'unknown'],
])('the native code %s makes the status unavailable with reason %s', async (code, reason) => {
  nativeModule.listFiles.mockRejectedValue(createCodedError(code));

  expect(await cloudSync.getStatus()).toEqual({ state: 'unavailable', reason });
});

if (!isIos) {
  test('a picked folder has its display name', async () => {
    Directory.pickDirectoryAsync.mockResolvedValue({ uri: FOLDER.uri });

    expect(await ports.folderAccess.pickFolder()).toEqual(FOLDER);
  });

  test('a cancelled picker resolves to null', async () => {
    Directory.pickDirectoryAsync.mockRejectedValue(createCodedError('ERR_PICKER_CANCELLED'));

    expect(await ports.folderAccess.pickFolder()).toBeNull();
  });
}
