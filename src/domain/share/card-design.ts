import type { ImageSize } from '@domain/photos/photo';
import { normalizeSearchText } from '@domain/search/search-text';

export const CARD_FORMATS = ['story', 'feed'] as const;
export const CARD_TEMPLATES = ['ember', 'charcoal', 'smoke', 'sage', 'sunset'] as const;

export type CardFormat = (typeof CARD_FORMATS)[number];
export type CardTemplate = (typeof CARD_TEMPLATES)[number];

export interface CardDesign {
  format: CardFormat;
  template: CardTemplate;
}

export const CARD_SIZES_PX: Record<CardFormat, ImageSize> = {
  story: { width: 1080, height: 1920 },
  feed: { width: 1080, height: 1350 },
};

/** Returns an ASCII name such as "texas-brisket-sunset-story.png", which is safe in a URI. */
export function createCardFileName(title: string, { format, template }: CardDesign): string {
  const words = normalizeSearchText(title).match(/[a-z0-9]+/g) ?? ['emberlog'];
  return `${[...words, template, format].join('-')}.png`;
}
