import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@presentation/components/art/icon';
import { Pressable } from '@presentation/components/controls/pressable';
import { Text } from '@presentation/components/text/text';
import {
  COLUMN_STYLE,
  CONTROL_SIZES,
  DURATIONS_MS,
  GUTTER,
  RADII,
  SPACING,
} from '@presentation/theme/metrics';
import { createStylesHook } from '@presentation/theme/use-theme';

import type { ToastOptions } from './overlay-store';

const ICONS = {
  success: 'checkmark-circle',
  info: 'information-circle',
  error: 'alert-circle',
} as const;

/** Clears both the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 88;

interface ToastProps extends ToastOptions {
  /** Keeps the toast clear of an open sheet. */
  isAtTop: boolean;
  onHide: () => void;
}

export function Toast({
  message,
  tone = 'success',
  action,
  isAtTop,
  onHide,
}: ToastProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const keyboard = useReanimatedKeyboardAnimation();
  const keyboardStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: isAtTop ? 0 : keyboard.height.value }],
  }));

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timeoutId = setTimeout(onHide, DURATIONS_MS.toast);
    return () => clearTimeout(timeoutId);
  }, [message, onHide]);

  return (
    <Animated.View
      entering={FadeIn}
      exiting={FadeOut}
      pointerEvents={action === undefined ? 'none' : 'box-none'}
      style={[
        styles.frame,
        isAtTop ? { top: top + SPACING.md } : { bottom: bottom + BOTTOM_OFFSET },
      ]}
    >
      <Animated.View style={[styles.toast, keyboardStyle]}>
        <Icon name={ICONS[tone]} color="background" />
        <View role="alert" style={styles.message}>
          <Text variant="label" weight={600} color="background">
            {message}
          </Text>
        </View>
        {action !== undefined && (
          <Pressable
            role="button"
            label={action.label}
            onPress={() => {
              onHide();
              action.onPress();
            }}
            style={styles.action}
          >
            <Text variant="label" weight={800} color="primaryTint">
              {action.label}
            </Text>
          </Pressable>
        )}
      </Animated.View>
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { position: 'absolute', left: GUTTER, right: GUTTER },
  toast: {
    ...COLUMN_STYLE,
    minHeight: CONTROL_SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.button,
    backgroundColor: colors.text,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
  action: {
    minWidth: CONTROL_SIZES.touchTarget,
    minHeight: CONTROL_SIZES.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
