import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@presentation/theme/metrics';

interface TiltedCardProps {
  /** Clockwise rotation. */
  degrees: number;
  children: ReactNode;
}

export function TiltedCard({ degrees, children }: TiltedCardProps): ReactElement {
  return (
    <View style={[styles.card, { transform: [{ rotate: `${degrees}deg` }] }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.banner, boxShadow: '0 10px 24px rgba(40, 16, 4, 0.22)' },
});
