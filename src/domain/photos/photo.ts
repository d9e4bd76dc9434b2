import * as z from 'zod';

import { idSchema, instantSchema } from '@domain/records/record';

export const MAX_PHOTO_COUNT = 3;
export const PHOTO_LONG_SIDE_PX = 2048;
export const THUMBNAIL_LONG_SIDE_PX = 480;
export const PHOTO_JPEG_QUALITY = 0.8;

export const photoIdsSchema = z
  .array(idSchema)
  .max(MAX_PHOTO_COUNT)
  .transform((ids) => [...new Set(ids)])
  .default([]);

export const photoSchema = z
  .object({
    id: idSchema,
    ownerType: z.enum(['cook', 'recipe']),
    ownerId: idSchema,
    localUri: z.string(),
    width: z.int().positive(),
    height: z.int().positive(),
    createdAt: instantSchema,
  })
  // A path that arrives in a file is never trusted: the id alone names the file.
  .transform((photo) => ({ ...photo, localUri: getPhotoPath(photo.id) }));

export type Photo = z.infer<typeof photoSchema>;

export interface ImageSize {
  width: number;
  height: number;
}

/** A photo whose file is stored and whose record is written when its owner is saved. */
export interface NewPhoto extends ImageSize {
  id: string;
}

/** Returns a path relative to the document directory, whose absolute path changes on iOS. */
export function getPhotoPath(photoId: string): string {
  return `photos/${photoId}.jpg`;
}

/** Scales `size` down, never up, so that neither side exceeds `longSide`. */
export function limitImageSize(size: ImageSize, longSide: number): ImageSize {
  const scale = Math.min(1, longSide / Math.max(size.width, size.height));
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}
