import type { ReactElement } from 'react';

import { Icon, type IconName } from '@presentation/components/art/icon';
import { Text } from '@presentation/components/text/text';
import { CONTROL_SIZES, RADII, SPACING } from '@presentation/theme/metrics';
import { createStylesHook } from '@presentation/theme/use-theme';

import { Pressable } from './pressable';

interface ChipProps {
  label: string;
  onPress: () => unknown;
  role?: 'button' | 'checkbox' | 'radio';
  icon?: IconName | undefined;
  trailingIcon?: IconName;
  isSelected?: boolean;
}

/** A pill that can be pressed. `Tag` is the one that cannot. */
export function Chip({
  label,
  onPress,
  role = 'button',
  icon,
  trailingIcon,
  isSelected = false,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const restingIconColor = role === 'button' ? 'primary' : 'textMuted';
  const iconColor = isSelected ? 'onPrimary' : restingIconColor;

  return (
    <Pressable
      role={role}
      label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => void onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon !== undefined && <Icon name={icon} size={17} color={iconColor} />}
      <Text
        variant="label"
        weight={600}
        color={isSelected ? 'onPrimary' : 'text'}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon !== undefined && <Icon name={trailingIcon} size={15} color={iconColor} />}
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    minHeight: CONTROL_SIZES.touchTarget,
    maxWidth: 280,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
