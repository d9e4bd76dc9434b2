import { type ReactElement, type ReactNode, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';

import { GradientFill } from '@presentation/components/art/gradient-fill';
import { GrateLines } from '@presentation/components/art/grate-lines';
import { useFontScale } from '@presentation/hooks/use-font-scale';
import type { texts } from '@presentation/i18n';
import type { Gradient } from '@presentation/theme/colors';
import { RADII, SPACING } from '@presentation/theme/metrics';
import { useIsDark } from '@presentation/theme/use-theme';

export type TourSubject = keyof typeof texts.tour.pages;

const GRADIENTS: Record<TourSubject, { light: Gradient; dark: Gradient }> = {
  cooks: { light: ['#FDE4D2', '#F8C39C'], dark: ['#7A4420', '#4A2812'] },
  grills: { light: ['#E6EEDA', '#BFD3AE'], dark: ['#4A6844', '#2C4029'] },
  recipes: { light: ['#FCEDC8', '#F3CD85'], dark: ['#7A6020', '#4C3A13'] },
  widgets: { light: ['#55697F', '#222E3E'], dark: ['#55697F', '#2C394B'] },
};

const ART_WIDTH = 320;
const MAX_ART_SCALE = 1.5;

function getArtScale(panel: LayoutRectangle, art: LayoutRectangle): number {
  const padding = 2 * SPACING.xl;
  return Math.min(
    (panel.width - padding) / art.width,
    (panel.height - padding) / art.height,
    MAX_ART_SCALE,
  );
}

interface ArtPanelProps {
  subject: TourSubject;
  children: ReactNode;
}

/** A decorative panel. It lays `children` out at their natural size, then scales them to fit. */
export function ArtPanel({ subject, children }: ArtPanelProps): ReactElement {
  const isDark = useIsDark();
  // The components inside follow the user's text size, so their width grows with it.
  const width = ART_WIDTH * Math.max(1, 0.8 * useFontScale());
  const [panelLayout, setPanelLayout] = useState<LayoutRectangle>();
  const [artLayout, setArtLayout] = useState<LayoutRectangle>();
  const fitStyle =
    panelLayout === undefined || artLayout === undefined
      ? styles.unmeasured
      : { transform: [{ scale: getArtScale(panelLayout, artLayout) }] };

  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setPanelLayout(nativeEvent.layout)}
      style={styles.panel}
    >
      <GradientFill gradient={GRADIENTS[subject][isDark ? 'dark' : 'light']} />
      {subject !== 'widgets' && <GrateLines opacity={isDark ? 0.04 : 0.2} />}
      <View
        onLayout={({ nativeEvent }) => setArtLayout(nativeEvent.layout)}
        style={[styles.art, { width, gap: width / 16 }, fitStyle]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    minHeight: 180,
    maxHeight: 620,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.art,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  art: { position: 'absolute' },
  unmeasured: { opacity: 0 },
});
