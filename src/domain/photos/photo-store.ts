import type { ImageSize } from './photo';

export type PhotoVariant = 'full' | 'thumbnail';

/** This phone's photo files. A file never changes once it is written. */
export interface PhotoStore {
  /** Stores the image at `sourceUri` as an upright, resized JPEG without metadata. */
  addPhoto: (photoId: string, sourceUri: string) => Promise<ImageSize>;
  /** Resolves to `null` when the file is missing. */
  getPhotoUri: (photoId: string, variant: PhotoVariant) => Promise<string | null>;
  listPhotoIds: () => Promise<string[]>;
  readPhotoBytes: (photoId: string) => Promise<Uint8Array>;
  /** Stores `bytes` unchanged. An interrupted write leaves no file. */
  writePhotoBytes: (photoId: string, bytes: Uint8Array) => Promise<void>;
  /** Does nothing when the file is missing. */
  deletePhoto: (photoId: string) => Promise<void>;
  /** Calls `listener` after each `writePhotoBytes`. Returns the unsubscribe function. */
  subscribeToWrites: (listener: (photoId: string) => void) => () => void;
}
