import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import {
  getPhotoPath,
  type ImageSize,
  limitImageSize,
  PHOTO_JPEG_QUALITY,
  PHOTO_LONG_SIDE_PX,
  THUMBNAIL_LONG_SIDE_PX,
} from '@domain/photos/photo';
import type { PhotoStore } from '@domain/photos/photo-store';
import { createEventEmitter } from '@domain/system/event-emitter';
import { createTaskQueue } from '@domain/system/task-queue';

function getPhotoFile(photoId: string): File {
  return new File(Paths.document, getPhotoPath(photoId));
}

/** Thumbnails are derived, so they stay in the cache directory and out of backups. */
function getThumbnailFile(photoId: string): File {
  return new File(Paths.cache, 'thumbnails', `${photoId}.jpg`);
}

/** A move is atomic, so `destination` never holds part of a file. */
async function moveFile(source: File, destination: File): Promise<void> {
  destination.parentDirectory.create({ idempotent: true, intermediates: true });
  await source.move(destination, { overwrite: true });
}

/** Decoding applies the EXIF orientation, and encoding writes no metadata such as location. */
async function writeResizedJpeg(
  sourceUri: string,
  longSide: number,
  destination: File,
): Promise<ImageSize> {
  // Without these bounds a 48-megapixel photo is decoded whole, into about 200 MB.
  const bounds = { maxWidth: longSide, maxHeight: longSide };
  const context = ImageManipulator.manipulate(sourceUri, bounds);
  const original = await context.renderAsync();
  const resized = await context.resize(limitImageSize(original, longSide)).renderAsync();
  try {
    const { uri, width, height } = await resized.saveAsync({
      format: SaveFormat.JPEG,
      compress: PHOTO_JPEG_QUALITY,
    });
    await moveFile(new File(uri), destination);
    return { width, height };
  } finally {
    // The garbage collector does not see the size of native bitmaps.
    for (const sharedObject of [resized, original, context]) sharedObject.release();
  }
}

/** The picker leaves a full-size copy, with its location metadata, in the cache directory. */
function deletePickerCopy(sourceUri: string): void {
  if (!sourceUri.startsWith(Paths.cache.uri)) return;
  try {
    new File(sourceUri).delete();
  } catch {
    // The system evicts the file when storage runs low.
  }
}

export function createFilePhotoStore(): PhotoStore {
  const writeEvents = createEventEmitter<string>();
  const enqueueThumbnailTask = createTaskQueue();

  async function getThumbnailUri(photoId: string, photoFile: File): Promise<string> {
    const thumbnailFile = getThumbnailFile(photoId);
    if (thumbnailFile.exists) return thumbnailFile.uri;
    try {
      await enqueueThumbnailTask(async () => {
        if (thumbnailFile.exists) return;
        await writeResizedJpeg(photoFile.uri, THUMBNAIL_LONG_SIDE_PX, thumbnailFile);
      });
      return thumbnailFile.uri;
    } catch {
      // A full disk has no room for the thumbnail.
      return photoFile.uri;
    }
  }

  return {
    addPhoto: (photoId, sourceUri) =>
      writeResizedJpeg(sourceUri, PHOTO_LONG_SIDE_PX, getPhotoFile(photoId)).finally(() =>
        deletePickerCopy(sourceUri),
      ),

    async getPhotoUri(photoId, variant) {
      const photoFile = getPhotoFile(photoId);
      if (!photoFile.exists) return null;
      return variant === 'full' ? photoFile.uri : getThumbnailUri(photoId, photoFile);
    },

    async listPhotoIds() {
      const directory = new Directory(Paths.document, 'photos');
      const fileNames = directory.exists ? directory.list().map((file) => file.name) : [];
      return fileNames.filter((name) => name.endsWith('.jpg')).map((name) => name.slice(0, -4));
    },

    readPhotoBytes: (photoId) => getPhotoFile(photoId).bytes(),

    async writePhotoBytes(photoId, bytes) {
      const temporaryFile = new File(Paths.cache, `${photoId}.partial`);
      await temporaryFile.write(bytes);
      await moveFile(temporaryFile, getPhotoFile(photoId));
      writeEvents.emit(photoId);
    },

    async deletePhoto(photoId) {
      for (const file of [getThumbnailFile(photoId), getPhotoFile(photoId)]) {
        if (file.exists) file.delete();
      }
    },

    subscribeToWrites: writeEvents.subscribe,
  };
}
