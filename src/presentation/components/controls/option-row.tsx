import type { ReactElement } from 'react';

import { Icon, type IconName } from '@presentation/components/art/icon';
import { Text } from '@presentation/components/text/text';
import { CONTROL_SIZES, RADII, SPACING } from '@presentation/theme/metrics';
import { createStylesHook } from '@presentation/theme/use-theme';

import { Pressable } from './pressable';

interface OptionRowProps {
  label: string;
  onPress: () => void;
  icon?: IconName | undefined;
  /** Leave it out for an action, which has no selected state. */
  isSelected?: boolean | undefined;
  isDestructive?: boolean | undefined;
}

/** One row of a menu or of a picker's list. */
export function OptionRow({
  label,
  onPress,
  icon,
  isSelected,
  isDestructive = false,
}: OptionRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}
    >
      {icon !== undefined && (
        <Icon name={icon} size={22} color={isDestructive ? 'danger' : 'primary'} />
      )}
      <Text weight={600} color={isDestructive ? 'danger' : 'text'} style={styles.label}>
        {label}
      </Text>
      {isSelected && <Icon name="checkmark" color="primary" />}
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    minHeight: CONTROL_SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.field,
  },
  selected: { backgroundColor: colors.primaryTint },
  label: { flex: 1 },
}));
