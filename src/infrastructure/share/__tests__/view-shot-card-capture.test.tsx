import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { createViewShotCardCapture } from '../view-shot-card-capture';

/** The pixel size of each PNG, by URI. */
const mockFiles = new Map();

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    listUris = () => [...mockFiles.keys()].filter((uri) => uri.startsWith(this.uri));
    get exists() {
      return this.listUris().length > 0;
    }
    create() {}
    delete = () => this.listUris().forEach((uri) => mockFiles.delete(uri));
    async move(destination) {
      mockFiles.set(destination.uri, mockFiles.get(this.uri));
      mockFiles.delete(this.uri);
    }
  }
  return { File: Entry, Directory: Entry, Paths: { cache: 'file:///cache' } };
});

const DENSITIES = Platform.select({ ios: [2, 3], android: [1.5, 2, 2.625, 2.75, 3.5] });

function captureCard(request = {}) {
  const fullRequest = { width: 1080, height: 1920, fileName: 'card.png', ...request };
  return createViewShotCardCapture().captureView({ nodeType: 1 }, fullRequest);
}

beforeEach(() => {
  mockFiles.clear();
  // Follows RNViewShot.mm and RNViewShotModule.java.
  captureRef.mockImplementation(async (_, { width, height }) => {
    const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    mockFiles.set('file:///tmp/capture.png', { width: width * scale, height: height * scale });
    return Platform.OS === 'ios' ? '/tmp/capture.png' : 'file:///tmp/capture.png';
  });
});

afterEach(() => jest.restoreAllMocks());

describe.each([1920, 1350])('a height of %i', (height) => {
  test.each(DENSITIES)('is exact at density %d', async (density) => {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(density);

    const uri = await captureCard({ height });

    expect(mockFiles.get(uri)).toEqual({ width: 1080, height });
  });
});

test('the URI ends with fileName', async () => {
  expect(await captureCard({ fileName: 'ribs.png' })).toBe('file:///cache/share-card/ribs.png');
});

test('only the latest card remains on disk', async () => {
  await captureCard({ fileName: 'first.png' });

  const uri = await captureCard({ fileName: 'second.png' });

  expect([...mockFiles.keys()]).toEqual([uri]);
});
