import type { Result } from '@domain/result';

export type PhotoSource = 'camera' | 'library';

export interface PhotoPicker {
  /** Resolves to at most `maxCount` temporary URIs; to none when the user cancels. */
  pickPhotos: (
    source: PhotoSource,
    maxCount: number,
  ) => Promise<Result<string[], 'permission_denied' | 'unavailable'>>;
  /** Returns the URIs that were picked while Android had killed the app, once. */
  takePendingUris: () => Promise<string[]>;
}
