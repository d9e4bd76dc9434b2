import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import { listContents, subscribe, unzip, zip } from 'react-native-zip-archive';

import { createZipBackupArchive } from '../zip-backup-archive';

/** The bytes of each file, by URI. A directory exists when it holds a file. */
const mockFiles = new Map();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('react-native-zip-archive', () => ({
  BEST_SPEED: 1,
  listContents: jest.fn(),
  subscribe: jest.fn(),
  unzip: jest.fn(),
  zip: jest.fn(),
}));
jest.mock('expo-file-system', () => {
  class File {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri?.replace(/\/$/, '') ?? part).join('/');
    }
    listUris = () => [...mockFiles.keys()].filter((uri) => uri.startsWith(this.uri));
    get exists() {
      return this.listUris().length > 0;
    }
    get size() {
      return mockFiles.get(this.uri)?.length ?? 0;
    }
    delete = () => this.listUris().forEach((uri) => mockFiles.delete(uri));
    bytes = async () => mockFiles.get(this.uri);
    write = async (bytes) => mockFiles.set(this.uri, bytes);
    copy = async (destination) => mockFiles.set(destination.uri, mockFiles.get(this.uri));
  }
  class Directory extends File {
    constructor(...parts) {
      super(...parts, '');
    }
    create() {}
  }
  return { File, Directory, Paths: { cache: { uri: 'file:///My%20Cache/' } } };
});

const BYTES = Uint8Array.of(1, 2, 3);
const CONTENT_URI = 'file:///My%20Cache/backup/content';
const ZIP_URI = 'file:///My%20Cache/backup/emberlog.zip';
const PICKED_URI = Platform.select({
  ios: 'file:///tmp/Inbox/my%20backup.zip',
  android: 'content://downloads/document/7',
});
const PICKED_PATH = Platform.select({
  ios: '/tmp/Inbox/my backup.zip',
  android: '/My Cache/backup/picked.zip',
});

const archive = createZipBackupArchive();
const removeSubscription = jest.fn();

beforeEach(() => {
  jest.resetAllMocks();
  mockFiles.clear();
  subscribe.mockReturnValue({ remove: removeSubscription });
  zip.mockImplementation(async () => mockFiles.set(ZIP_URI, BYTES));
  listContents.mockResolvedValue([]);
});

function pickArchive() {
  mockFiles.set(PICKED_URI, BYTES);
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: PICKED_URI, size: BYTES.length }] });
  return archive.pickArchive();
}

describe('the writer', () => {
  test('passes decoded paths to the zip library and returns a URI', async () => {
    const uri = await archive.createWriter().writeZip('emberlog.zip', jest.fn());

    expect(zip).toHaveBeenCalledWith(
      '/My Cache/backup/content',
      '/My Cache/backup/emberlog.zip',
      1,
    );
    expect(uri).toBe(ZIP_URI);
  });

  test('keeps only the zip once it is closed', async () => {
    const writer = archive.createWriter();
    await writer.addFile('data.json', BYTES);
    await writer.writeZip('emberlog.zip', jest.fn());

    writer.close();

    expect([...mockFiles.keys()]).toEqual([ZIP_URI]);
  });

  test('removes the previous export', () => {
    mockFiles.set(ZIP_URI, BYTES);

    archive.createWriter();

    expect(mockFiles.size).toBe(0);
  });

  test('removes a partial zip', async () => {
    zip.mockImplementation(async () => {
      mockFiles.set(ZIP_URI, BYTES);
      throw new Error('ENOSPC');
    });

    await expect(archive.createWriter().writeZip('emberlog.zip', jest.fn())).rejects.toThrow();

    expect(mockFiles.size).toBe(0);
  });

  test('reports progress until the zip is written', async () => {
    const onProgress = jest.fn();
    zip.mockImplementation(async () => subscribe.mock.lastCall[0]({ progress: 0.5 }));

    await archive.createWriter().writeZip('emberlog.zip', onProgress);

    expect(onProgress).toHaveBeenCalledWith(0.5);
    expect(removeSubscription).toHaveBeenCalled();
  });
});

describe('the reader', () => {
  test('is null when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await archive.pickArchive()).toBeNull();
  });

  test('lists files without directories', async () => {
    listContents.mockResolvedValue([
      { path: 'photos/', size: 0, isDirectory: true, isEncrypted: false },
      { path: 'data.json', size: 3, isDirectory: false, isEncrypted: true },
    ]);

    const files = await (await pickArchive()).listFiles();

    expect(files).toEqual([{ path: 'data.json', byteCount: 3, isEncrypted: true }]);
  });

  test('lists null for a file that is not a zip', async () => {
    listContents.mockRejectedValue(new Error('failed to open zip file'));

    expect(await (await pickArchive()).listFiles()).toBeNull();
  });

  test('extracts the given paths from a local file', async () => {
    await (await pickArchive()).extractPaths(['photos'], jest.fn());

    expect(unzip).toHaveBeenCalledWith(PICKED_PATH, '/My Cache/backup/content', {
      entries: ['photos'],
    });
  });

  test('reads a path with a backslash where this platform extracts it', async () => {
    const reader = await pickArchive();
    const separator = Platform.select({ ios: '%5C', android: '/' });
    mockFiles.set(`${CONTENT_URI}/old%20%5B1%5D${separator}data.json`, BYTES);

    expect(await reader.readFile({ path: 'old [1]\\data.json', byteCount: 3 })).toBe(BYTES);
  });

  test('rejects a file that is larger than the zip declared', async () => {
    const reader = await pickArchive();
    mockFiles.set(`${CONTENT_URI}/data.json`, BYTES);

    await expect(reader.readFile({ path: 'data.json', byteCount: 1 })).rejects.toThrow('size 3');
  });

  test("removes every copy on close, and never the user's own file", async () => {
    const reader = await pickArchive();
    await reader.listFiles();
    mockFiles.set(`${CONTENT_URI}/data.json`, BYTES);

    reader.close();

    expect([...mockFiles.keys()]).toEqual(Platform.select({ ios: [], android: [PICKED_URI] }));
  });
});
