import type { PhotoPicker } from '@domain/photos/photo-picker';
import { createFailure, createSuccess } from '@domain/result';

import { chooseFiles } from './choose-files';

export function createPreviewPhotoPicker(query: URLSearchParams): PhotoPicker {
  return {
    async pickPhotos(source, maxCount) {
      if (query.get('permissions') === 'denied') return createFailure('permission_denied');
      const files = await chooseFiles('image/*', source === 'library' && maxCount > 1);
      return createSuccess(files.slice(0, maxCount).map((file) => URL.createObjectURL(file)));
    },
    takePendingUris: () => Promise.resolve([]),
  };
}
