import type { CloudPhotoStore } from '@domain/sync/cloud-ports';

import type { FileContainer } from './file-container';
import { formatPhotoName, parsePhotoName, PHOTO_PREFIX } from './file-names';

export function createContainerPhotoStore(
  container: FileContainer,
  getWriterId: () => string,
): CloudPhotoStore {
  return {
    async listPhotos() {
      const files = await container.listFiles(PHOTO_PREFIX);
      const writerId = getWriterId();
      return files.flatMap(({ name, byteLength }) => {
        const expected = parsePhotoName(name);
        if (expected === null) return [];
        const isComplete = byteLength === null || byteLength === expected.byteLength;
        const isOwn = expected.writerId === writerId;
        return { photoId: expected.photoId, fileName: name, isComplete, isOwn };
      });
    },

    uploadPhoto: async (photoId, bytes) =>
      container.writeBytes(formatPhotoName(photoId, getWriterId(), bytes.length), bytes),

    async downloadPhoto({ fileName }) {
      const bytes = await container.readBytes(fileName);
      return bytes.length === parsePhotoName(fileName)?.byteLength ? bytes : null;
    },

    deletePhoto: ({ fileName }) => container.deleteFile(fileName),
  };
}
