import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { createExpoPhotoPicker } from '../expo-photo-picker';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const picker = createExpoPhotoPicker();

function buildPickerResult(...uris) {
  return { canceled: false, assets: uris.map((uri) => ({ uri })) };
}

beforeEach(() => jest.resetAllMocks());

test('the library returns at most maxCount photos', async () => {
  launchImageLibraryAsync.mockResolvedValue(buildPickerResult('a', 'b', 'c'));

  expect(await picker.pickPhotos('library', 2)).toEqual({ ok: true, value: ['a', 'b'] });
});

test('a cancelled picker returns no photos', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await picker.pickPhotos('library', 3)).toEqual({ ok: true, value: [] });
});

test('a denied camera permission is reported', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await picker.pickPhotos('camera', 3)).toEqual({ ok: false, error: 'permission_denied' });
});

test('a camera that fails to open is reported', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockRejectedValue(new Error('No camera'));

  expect(await picker.pickPhotos('camera', 3)).toEqual({ ok: false, error: 'unavailable' });
});

test.each([
  [buildPickerResult('a'), ['a']],
  [{ code: 'E_CAMERA', message: 'No file' }, []],
  [null, []],
])('takePendingUris turns the pending result %j into %j', async (pendingResult, expectedUris) => {
  getPendingResultAsync.mockResolvedValue(pendingResult);

  expect(await picker.takePendingUris()).toEqual(expectedUris);
});
