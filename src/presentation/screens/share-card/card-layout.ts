import { PixelRatio } from 'react-native';

import type { CardFormat } from '@domain/share/card-design';

// Every length of the card is in pixels of the PNG.

export const SIDE_PADDING_PX = 66;

/**
 * Story apps cover the top 250 and the bottom 340 pixels with their own bars. Only the photo
 * reaches into the top bar, and only the flames into the bottom one.
 */
export const VERTICAL_PADDING_PX: Record<CardFormat, { top: number; bottom: number }> = {
  story: { top: 132, bottom: 348 },
  feed: { top: SIDE_PADDING_PX, bottom: 60 },
};

/** Lays the card out at its size in pixels, so that the capture is not resampled at any density. */
export function convertToPoints(pixels: number): number {
  return pixels / PixelRatio.get();
}

/** Returns a smaller size for a longer `title`, with a line to spare for wide characters. */
export function getTitleLayout(title: string): { sizePx: number; numberOfLines: number } {
  if (title.length <= 16) return { sizePx: 108, numberOfLines: 2 };
  if (title.length <= 32) return { sizePx: 88, numberOfLines: 3 };
  if (title.length <= 52) return { sizePx: 72, numberOfLines: 4 };
  return { sizePx: 60, numberOfLines: 5 };
}
