import type { ReactElement } from 'react';

import { Icon, type IconName } from '@presentation/components/art/icon';
import { CONTROL_SIZES, RADII } from '@presentation/theme/metrics';
import { createStylesHook } from '@presentation/theme/use-theme';

import { Pressable } from './pressable';

const ICON_COLORS = {
  surface: 'text',
  primary: 'onPrimary',
  media: 'onMedia',
  plain: 'textMuted',
  accent: 'primary',
} as const;

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof ICON_COLORS;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      label={label}
      disabled={isDisabled}
      onPress={() => void onPress()}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={22} color={ICON_COLORS[variant]} />
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    width: CONTROL_SIZES.touchTarget,
    height: CONTROL_SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  surface: { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 },
  primary: { backgroundColor: colors.primary },
  media: { backgroundColor: colors.mediaScrim },
  plain: {},
  accent: {},
  disabled: { opacity: 0.35 },
}));
