import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { PhotoPicker } from '@domain/photos/photo-picker';
import { createFailure, createSuccess } from '@domain/result';

function listUris(result: ImagePickerResult): string[] {
  return result.canceled ? [] : result.assets.map((asset) => asset.uri);
}

export function createExpoPhotoPicker(): PhotoPicker {
  return {
    async pickPhotos(source, maxCount) {
      try {
        // The system's library picker runs outside the app and needs no permission.
        if (source === 'library') {
          const result = await launchImageLibraryAsync({
            mediaTypes: 'images',
            allowsMultipleSelection: maxCount > 1,
            orderedSelection: true,
            selectionLimit: maxCount,
          });
          // Android's file chooser, the fallback on old phones, ignores selectionLimit.
          return createSuccess(listUris(result).slice(0, maxCount));
        }
        const { granted } = await requestCameraPermissionsAsync();
        if (!granted) return createFailure('permission_denied');
        return createSuccess(listUris(await launchCameraAsync({ mediaTypes: 'images' })));
      } catch {
        return createFailure('unavailable');
      }
    },

    async takePendingUris() {
      const result = await getPendingResultAsync();
      return result !== null && 'canceled' in result ? listUris(result) : [];
    },
  };
}
