import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import type { Colors } from '@presentation/theme/colors';
import { RADII, SPACING } from '@presentation/theme/metrics';
import { createStylesHook } from '@presentation/theme/use-theme';

/** The surface of a card, for a pressable or a list row that looks like one. */
export function getCardStyle(colors: Colors): ViewStyle {
  return {
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  };
}

export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[useStyles().card, style]} />;
}

const useStyles = createStylesHook((colors) => ({
  card: { ...getCardStyle(colors), padding: SPACING.lg },
}));
