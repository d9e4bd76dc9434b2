import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@presentation/components/text/text';
import { SPACING } from '@presentation/theme/metrics';
import { createStylesHook } from '@presentation/theme/use-theme';

import { getCardStyle } from './card';

export interface Figure {
  label: string;
  /** `null` leaves the figure out. */
  value: string | null;
}

/** A card of headline figures, which wrap when they do not fit. Renders nothing without any. */
export function FigureRow({ figures }: { figures: Figure[] }): ReactElement | null {
  const styles = useStyles();
  const visibleFigures = figures.filter(({ value }) => value !== null);
  if (visibleFigures.length === 0) return null;

  return (
    <View style={styles.card}>
      {visibleFigures.map(({ label, value }) => (
        <View key={label} accessible style={styles.figure}>
          <Text variant="figure">{value}</Text>
          <Text variant="overline" weight={600} color="textMuted" maxScale={1.5}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    ...getCardStyle(colors),
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.md,
    paddingVertical: SPACING.md,
    overflow: 'hidden',
  },
  // The negative margin moves the divider of each line's first figure outside the card.
  figure: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    marginLeft: -1,
    paddingHorizontal: 6,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
}));
