import { createSuccess } from '@domain/result';
import { createEventEmitter } from '@domain/system/event-emitter';

/** Returns bytes that start like a JPEG and differ for each `seedText`. */
export function createPhotoBytes(seedText) {
  return Uint8Array.from([0xff, 0xd8, 0xff, ...Buffer.from(seedText), 0xff, 0xd9]);
}

export function createFakePhotoStore() {
  const writeEvents = createEventEmitter();
  const store = {
    files: new Map(),
    /** The number of files that can still be written. 0 is a full disk. */
    remainingWriteCount: Infinity,

    async addPhoto(photoId, sourceUri) {
      writeFile(photoId, createPhotoBytes(sourceUri));
      return { width: 2048, height: 1536 };
    },
    getPhotoUri: async (photoId, variant) =>
      store.files.has(photoId) ? `file:///${variant}/${photoId}.jpg` : null,
    listPhotoIds: async () => [...store.files.keys()],
    async readPhotoBytes(photoId) {
      if (!store.files.has(photoId)) throw new Error(`No file has photoId ${photoId}`);
      return store.files.get(photoId);
    },
    async writePhotoBytes(photoId, bytes) {
      writeFile(photoId, bytes);
      writeEvents.emit(photoId);
    },
    async deletePhoto(photoId) {
      store.files.delete(photoId);
    },
    subscribeToWrites: writeEvents.subscribe,
  };

  function writeFile(photoId, bytes) {
    if (store.remainingWriteCount <= 0) throw new Error(`Cannot write photoId ${photoId}`);
    store.remainingWriteCount -= 1;
    store.files.set(photoId, bytes);
  }

  return store;
}

export function createFakePhotoPicker() {
  const picker = {
    nextResult: createSuccess(['file:///picked.jpg']),
    pendingUris: [],
    pickPhotos: async () => picker.nextResult,
    takePendingUris: async () => picker.pendingUris.splice(0),
  };
  return picker;
}
