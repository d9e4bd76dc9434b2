import type { CardTemplate } from '@domain/share/card-design';

/** The fraction of the card's height above which there is no text. */
export const TEXT_AREA_START = 0.4;

export interface CardPalette {
  /** The colors at the top, at `TEXT_AREA_START` and at the bottom. */
  gradient: readonly [string, string, string];
  text: string;
  /** Small text. */
  accent: string;
  flames: string;
}

/** A card looks the same in light and dark mode. */
export const CARD_PALETTES: Record<CardTemplate, CardPalette> = {
  ember: {
    gradient: ['#F2771F', '#B5380A', '#5A1208'],
    text: '#FFFFFF',
    accent: '#FFE3C2',
    flames: '#FF7A24',
  },
  charcoal: {
    gradient: ['#3B332E', '#221C19', '#0E0B09'],
    text: '#FBF3EC',
    accent: '#FF9A5E',
    flames: '#F2621A',
  },
  smoke: {
    gradient: ['#8E98A1', '#D3D8DC', '#F1F0EE'],
    text: '#1C2126',
    accent: '#47515B',
    flames: '#77828C',
  },
  sage: {
    gradient: ['#9DB88C', '#476B48', '#1F3826'],
    text: '#FFFFFF',
    accent: '#EAF2CF',
    flames: '#9DB88C',
  },
  sunset: {
    gradient: ['#FFB347', '#BC2857', '#43206B'],
    text: '#FFFFFF',
    accent: '#FFE9BD',
    flames: '#FF6F61',
  },
};
