import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Gradient } from '@presentation/theme/colors';

/** Fills its parent with a diagonal gradient. */
export function GradientFill({ gradient }: { gradient: Gradient }): ReactElement {
  return (
    <LinearGradient
      colors={gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
