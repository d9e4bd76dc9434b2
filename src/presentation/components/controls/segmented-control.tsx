import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@presentation/components/text/text';
import { useIsLargeText } from '@presentation/hooks/use-font-scale';
import { CONTROL_SIZES, RADII, SPACING } from '@presentation/theme/metrics';
import { createStylesHook } from '@presentation/theme/use-theme';

import type { Option } from './option';
import { Pressable } from './pressable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  /** Also called for the selected option, so that an optional value can be cleared. */
  onChange: (value: Value) => unknown;
  hasError?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  hasError = false,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const isStacked = useIsLargeText() && options.length > 2;

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, !isStacked && styles.row, hasError && styles.error]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => void onChange(option.value)}
            style={[styles.segment, !isStacked && styles.equalWidth, isSelected && styles.selected]}
          >
            <Text variant="label" color={isSelected ? 'onPrimary' : 'text'} align="center">
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  group: {
    padding: 2,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row' },
  error: { borderColor: colors.danger },
  segment: {
    minHeight: CONTROL_SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.field - 3,
  },
  equalWidth: { flex: 1 },
  selected: { backgroundColor: colors.primary },
}));
