import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@presentation/components/art/icon';
import { Text } from '@presentation/components/text/text';
import type { ColorName } from '@presentation/theme/colors';
import { CONTROL_SIZES, RADII, SPACING } from '@presentation/theme/metrics';
import { useColors } from '@presentation/theme/use-theme';

import { Pressable } from './pressable';

const VARIANTS = {
  primary: { background: 'primary', border: 'primary', content: 'onPrimary' },
  secondary: { background: 'primaryTint', border: 'primaryTint', content: 'primary' },
  outline: { background: 'surface', border: 'border', content: 'text' },
  danger: { background: 'dangerTint', border: 'dangerTint', content: 'danger' },
  plain: { background: null, border: null, content: 'primary' },
} satisfies Record<string, Record<string, ColorName | null>>;

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  icon?: IconName | undefined;
  variant?: keyof typeof VARIANTS;
  /** A compact, fully rounded button for headers and rows. */
  isPill?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isPill = false,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { background, border, content } = VARIANTS[variant];
  const colorStyle = {
    backgroundColor: background === null ? 'transparent' : colors[background],
    borderColor: border === null ? 'transparent' : colors[border],
  };

  return (
    <Pressable
      role="button"
      label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => void onPress()}
      style={[
        styles.button,
        isPill && styles.pill,
        isDisabled && styles.disabled,
        colorStyle,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isBusy && icon !== undefined && <Icon name={icon} color={content} />}
      <Text weight={700} color={content} align="center" maxScale={1.5} style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.button,
    borderWidth: 1,
  },
  pill: {
    minHeight: CONTROL_SIZES.touchTarget,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
  },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
