import { createFilePhotoStore } from '../file-photo-store';

/** Each file is its content by URI. An image file's content is its size. */
const mockFiles = new Map();
const mockPaths = {};
const mockDecodeImage = jest.fn();

jest.mock('expo-file-system', () => {
  class Directory {
    constructor(...segments) {
      this.uri = segments.join('/');
    }
    exists = true;
    create() {}
    list() {
      const uris = [...mockFiles.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
      return uris.map((uri) => ({ name: uri.split('/').at(-1) }));
    }
  }
  class File {
    constructor(...segments) {
      this.uri = segments.join('/');
    }
    parentDirectory = new Directory();
    get exists() {
      return mockFiles.has(this.uri);
    }
    bytes = async () => mockFiles.get(this.uri);
    write = async (content) => mockFiles.set(this.uri, content);
    delete = () => mockFiles.delete(this.uri);
    async move(destination) {
      mockFiles.set(destination.uri, mockFiles.get(this.uri));
      this.delete();
    }
  }
  return {
    Directory,
    File,
    get Paths() {
      return mockPaths;
    },
  };
});

jest.mock('expo-image-manipulator', () => {
  function manipulate(sourceUri, bounds) {
    mockDecodeImage(sourceUri, bounds);
    let size = mockFiles.get(sourceUri);
    const context = {
      resize(nextSize) {
        size = nextSize;
        return context;
      },
      renderAsync: async () => ({
        ...size,
        async saveAsync(options) {
          mockFiles.set('cache/rendered.jpg', { ...size, ...options });
          return { uri: 'cache/rendered.jpg', ...size };
        },
        release() {},
      }),
      release() {},
    };
    return context;
  }
  return { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };
});

const store = createFilePhotoStore();

function addPhoto(size, sourceUri = 'picked.heic') {
  mockFiles.set(sourceUri, size);
  return store.addPhoto('a1', sourceUri);
}

beforeEach(() => {
  mockFiles.clear();
  Object.assign(mockPaths, {
    document: 'documents',
    cache: { uri: 'cache/', toString: () => 'cache' },
  });
});

test('addPhoto stores a JPEG at quality 0.8 with a long side of 2048 px', async () => {
  await addPhoto({ width: 3024, height: 4032 });

  expect(mockFiles.get('documents/photos/a1.jpg')).toEqual({
    width: 1536,
    height: 2048,
    format: 'jpeg',
    compress: 0.8,
  });
});

test('addPhoto re-encodes a small image without enlarging it', async () => {
  await addPhoto({ width: 640, height: 480 });

  expect(mockFiles.get('documents/photos/a1.jpg')).toMatchObject({ width: 640, format: 'jpeg' });
});

test('addPhoto decodes within 2048 px', async () => {
  await addPhoto({ width: 8064, height: 6048 });

  expect(mockDecodeImage).toHaveBeenLastCalledWith('picked.heic', {
    maxWidth: 2048,
    maxHeight: 2048,
  });
});

test("addPhoto deletes the picker's copy from the cache directory", async () => {
  await addPhoto({ width: 640, height: 480 }, 'cache/ImagePicker/copy.heic');

  expect([...mockFiles.keys()]).toEqual(['documents/photos/a1.jpg']);
});

test('addPhoto keeps a source file outside the cache directory', async () => {
  await addPhoto({ width: 640, height: 480 }, 'gallery/original.heic');

  expect(mockFiles.has('gallery/original.heic')).toBe(true);
});

test('a photo still loads after the document directory moves', async () => {
  await addPhoto({ width: 640, height: 480 });
  mockFiles.set('updated/photos/a1.jpg', mockFiles.get('documents/photos/a1.jpg'));
  mockPaths.document = 'updated';

  expect(await store.getPhotoUri('a1', 'full')).toBe('updated/photos/a1.jpg');
});

test('a thumbnail is derived on first use', async () => {
  await addPhoto({ width: 4032, height: 3024 });

  const uri = await store.getPhotoUri('a1', 'thumbnail');

  expect(mockFiles.get(uri)).toMatchObject({ width: 480, height: 360 });
});

test('getPhotoUri is null for a missing file', async () => {
  expect(await store.getPhotoUri('a1', 'thumbnail')).toBeNull();
});

test('deletePhoto removes the file and its thumbnail', async () => {
  await addPhoto({ width: 640, height: 480 });
  await store.getPhotoUri('a1', 'thumbnail');

  await store.deletePhoto('a1');

  expect([...mockFiles.keys()]).toEqual(['picked.heic']);
});

test('writePhotoBytes stores the bytes unchanged', async () => {
  await store.writePhotoBytes('a1', Uint8Array.of(1, 2));

  expect(await store.readPhotoBytes('a1')).toEqual(Uint8Array.of(1, 2));
});

test('listPhotoIds returns the ids of the stored files', async () => {
  await addPhoto({ width: 640, height: 480 });

  expect(await store.listPhotoIds()).toEqual(['a1']);
});
