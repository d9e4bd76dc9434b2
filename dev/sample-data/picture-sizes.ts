import type { ImageSize } from '@domain/photos/photo';

const LANDSCAPE: ImageSize = { width: 1200, height: 900 };
const PORTRAIT: ImageSize = { width: 900, height: 1200 };

export const PICTURE_SIZES = {
  brisket: LANDSCAPE,
  buns: LANDSCAPE,
  chicken: LANDSCAPE,
  ribs: LANDSCAPE,
  salmon: LANDSCAPE,
  sausages: LANDSCAPE,
  skewers: PORTRAIT,
  steak: LANDSCAPE,
  vegetables: PORTRAIT,
  wings: LANDSCAPE,
};

export type PictureName = keyof typeof PICTURE_SIZES;
