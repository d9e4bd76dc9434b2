/* eslint-disable no-restricted-imports -- This file defines the themed replacement. */
import type { ReactElement, ReactNode } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

interface PressableProps extends Omit<NativePressableProps, 'style' | 'children' | 'role'> {
  /** Roles that both platforms know: an unknown one blanks the screen on Android. */
  role: 'button' | 'checkbox' | 'combobox' | 'link' | 'radio' | 'switch' | 'tab';
  /** The accessible name. */
  label: string;
  feedback?: 'opacity' | 'scale';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const PRESSED_STYLES = { opacity: { opacity: 0.65 }, scale: { transform: [{ scale: 0.97 }] } };

export function Pressable({
  label,
  feedback = 'opacity',
  style,
  ...props
}: PressableProps): ReactElement {
  const pressedStyle = PRESSED_STYLES[useReducedMotion() ? 'opacity' : feedback];
  return (
    <NativePressable
      {...props}
      aria-label={label}
      style={({ pressed }) => [style, pressed && pressedStyle]}
    />
  );
}
