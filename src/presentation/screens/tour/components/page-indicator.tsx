import type { ReactElement } from 'react';
import { View } from 'react-native';

import { texts } from '@presentation/i18n';
import { RADII } from '@presentation/theme/metrics';
import { createStylesHook } from '@presentation/theme/use-theme';

interface PageIndicatorProps {
  pageIndex: number;
  pageCount: number;
}

export function PageIndicator({ pageIndex, pageCount }: PageIndicatorProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={texts.tour.progress(pageIndex + 1, pageCount)}
      style={styles.row}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View key={index} style={[styles.dot, index === pageIndex && styles.currentDot]} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', justifyContent: 'center', gap: 6 },
  dot: { width: 7, height: 7, borderRadius: RADII.pill, backgroundColor: colors.inputBorder },
  currentDot: { width: 28, backgroundColor: colors.primary },
}));
