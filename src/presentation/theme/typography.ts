import type { TextStyle } from 'react-native';

/** Android ignores `fontWeight` on a bundled font, so each weight is its own family. */
export const FONT_FAMILIES = {
  500: 'Figtree_500Medium',
  600: 'Figtree_600SemiBold',
  700: 'Figtree_700Bold',
  800: 'Figtree_800ExtraBold',
};

export type FontWeight = keyof typeof FONT_FAMILIES;

export const MAX_FONT_SCALE = 2;

interface TextVariantStyle {
  size: number;
  lineHeight: number;
  weight: FontWeight;
  /** Large type grows less, as it does in the platforms' own text styles. */
  maxScale?: number;
  style?: TextStyle;
}

const TABULAR_FIGURES: TextStyle = { fontVariant: ['tabular-nums'] };

const TEXT_VARIANTS = {
  timerLarge: { size: 52, lineHeight: 60, weight: 800, maxScale: 1.1, style: TABULAR_FIGURES },
  timer: { size: 38, lineHeight: 44, weight: 800, maxScale: 1.3, style: TABULAR_FIGURES },
  screenTitle: { size: 30, lineHeight: 36, weight: 800, maxScale: 1.3 },
  title: { size: 24, lineHeight: 30, weight: 800, maxScale: 1.5 },
  heading: { size: 20, lineHeight: 26, weight: 700, maxScale: 1.6 },
  figure: { size: 18, lineHeight: 24, weight: 800, maxScale: 1.6, style: TABULAR_FIGURES },
  cardTitle: { size: 17, lineHeight: 22, weight: 700 },
  body: { size: 16, lineHeight: 23, weight: 500 },
  label: { size: 14, lineHeight: 19, weight: 700 },
  caption: { size: 13, lineHeight: 18, weight: 500 },
  overline: {
    size: 12,
    lineHeight: 16,
    weight: 700,
    style: { letterSpacing: 0.8, textTransform: 'uppercase' },
  },
} satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export function getTextVariantStyle(variant: TextVariant): TextVariantStyle {
  return TEXT_VARIANTS[variant];
}
