import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '@presentation/theme/typography';

/** Scales text on top of the system's own setting. */
export const FontScaleContext = createContext(1);

export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale * use(FontScaleContext), MAX_FONT_SCALE);
}

/** Tells whether text is so large that a row should become a column. */
export function useIsLargeText(): boolean {
  return useFontScale() >= 1.4;
}
