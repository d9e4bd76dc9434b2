import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PlottedEntry } from '@domain/timeline/chart-layout';
import { RADII } from '@presentation/theme/metrics';
import { createStylesHook } from '@presentation/theme/use-theme';

import { PLOT_INSETS } from './chart-plot';

const DOT_SIZE = 14;

/** Marks the selected entry. It is not part of the SVG, which a drag therefore never redraws. */
export function ChartCursor({ selection }: { selection: PlottedEntry }): ReactElement {
  const styles = useStyles();
  const { x, meatY, pitY } = selection;
  return (
    <View style={[styles.line, { left: PLOT_INSETS.left + x }]}>
      {pitY !== null && <View style={[styles.dot, styles.pitDot, { top: pitY }]} />}
      {meatY !== null && <View style={[styles.dot, styles.meatDot, { top: meatY }]} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  line: {
    position: 'absolute',
    top: PLOT_INSETS.top,
    bottom: PLOT_INSETS.bottom,
    width: 1,
    backgroundColor: colors.text,
  },
  dot: {
    position: 'absolute',
    left: 0.5,
    width: DOT_SIZE,
    height: DOT_SIZE,
    margin: -DOT_SIZE / 2,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  meatDot: { backgroundColor: colors.primary },
  pitDot: { backgroundColor: colors.info },
}));
