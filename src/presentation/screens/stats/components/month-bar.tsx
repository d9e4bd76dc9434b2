import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Pressable } from '@presentation/components/controls/pressable';
import { Text } from '@presentation/components/text/text';
import { texts } from '@presentation/i18n';
import { CONTROL_SIZES, SPACING } from '@presentation/theme/metrics';
import { createStylesHook } from '@presentation/theme/use-theme';

import { BAR_START_COLOR } from './horizontal-bar';
import type { LabeledMonthCount } from '../hooks/use-month-report';

const MIN_BAR_HEIGHT = 4;
const BAR_HEIGHT_RANGE = 52;

interface MonthBarProps {
  monthCount: LabeledMonthCount;
  /** The count of the tallest bar. It is at least 1. */
  maxCount: number;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function MonthBar({
  monthCount: { cookCount, name, shortName },
  maxCount,
  isSelected,
  isDisabled,
  onPress,
}: MonthBarProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'textMuted';
  const height = MIN_BAR_HEIGHT + (BAR_HEIGHT_RANGE * cookCount) / maxCount;
  const unselectedStyle = cookCount === 0 ? styles.emptyBar : styles.unselectedBar;

  return (
    <Pressable
      role="radio"
      label={`${name}, ${texts.cooks.cookCount(cookCount)}`}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.column}
    >
      {cookCount > 0 && (
        <Text variant="caption" weight={700} color={color} maxScale={1.4}>
          {cookCount}
        </Text>
      )}
      <View style={[styles.bar, !isSelected && unselectedStyle, { height }]} />
      <Text variant="caption" weight={isSelected ? 800 : 600} color={color} maxScale={1.4}>
        {shortName}
      </Text>
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  column: {
    flex: 1,
    minHeight: CONTROL_SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
  },
  bar: { width: '70%', borderRadius: 6, backgroundColor: colors.primary },
  unselectedBar: { opacity: 0.5, backgroundColor: BAR_START_COLOR },
  emptyBar: { backgroundColor: colors.border },
}));
