import { createStore, del, get, keys, set } from 'idb-keyval';

import { limitImageSize, PHOTO_JPEG_QUALITY, PHOTO_LONG_SIDE_PX } from '@domain/photos/photo';
import type { PhotoStore } from '@domain/photos/photo-store';
import { createEventEmitter } from '@domain/system/event-emitter';

const MIME_TYPE = 'image/jpeg';

/** Keeps JPEG blobs in IndexedDB, so that photos survive a reload. */
export function createPreviewPhotoStore(): PhotoStore {
  const store = createStore('emberlog-photos', 'files');
  const objectUrls = new Map<string, string>();
  const writeEvents = createEventEmitter<string>();

  return {
    async addPhoto(photoId, sourceUri) {
      // createImageBitmap applies the EXIF orientation, and a canvas writes no metadata.
      const bitmap = await createImageBitmap(await (await fetch(sourceUri)).blob());
      const size = limitImageSize(bitmap, PHOTO_LONG_SIDE_PX);
      const canvas = new OffscreenCanvas(size.width, size.height);
      canvas.getContext('2d')?.drawImage(bitmap, 0, 0, size.width, size.height);
      const blob = await canvas.convertToBlob({ type: MIME_TYPE, quality: PHOTO_JPEG_QUALITY });
      await set(photoId, blob, store);
      return size;
    },

    async getPhotoUri(photoId) {
      const blob = await get<Blob>(photoId, store);
      if (blob === undefined) return null;
      const objectUrl = objectUrls.get(photoId) ?? URL.createObjectURL(blob);
      objectUrls.set(photoId, objectUrl);
      return objectUrl;
    },

    listPhotoIds: () => keys<string>(store),

    async readPhotoBytes(photoId) {
      const blob = await get<Blob>(photoId, store);
      if (blob === undefined) throw new Error(`No file has photoId ${photoId}`);
      return new Uint8Array(await blob.arrayBuffer());
    },

    async writePhotoBytes(photoId, bytes) {
      await set(photoId, new Blob([Uint8Array.from(bytes)], { type: MIME_TYPE }), store);
      writeEvents.emit(photoId);
    },

    deletePhoto: (photoId) => del(photoId, store),

    subscribeToWrites: writeEvents.subscribe,
  };
}
