import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChartLayout } from '@domain/timeline/chart-layout';
import { Row } from '@presentation/components/layout/stacks';
import { Text } from '@presentation/components/text/text';
import { texts } from '@presentation/i18n';
import { RADII } from '@presentation/theme/metrics';
import { useColors } from '@presentation/theme/use-theme';

export function ChartLegend({ layout }: { layout: ChartLayout }): ReactElement {
  const colors = useColors();
  const { meat, pit, target } = texts.cookDetail.figures;
  const items = [
    { label: meat, color: 'primary', isVisible: layout.meatPoints.length > 0 },
    { label: pit, color: 'info', isVisible: layout.pitPoints.length > 0 },
    { label: target, color: 'textMuted', isVisible: layout.targetY !== null },
  ] as const;

  return (
    <Row gap="md">
      {items
        .filter(({ isVisible }) => isVisible)
        .map(({ label, color }) => (
          <Row key={label} gap="xs">
            <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
            <Text variant="label" color={color} maxScale={1.2}>
              {label}
            </Text>
          </Row>
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({ swatch: { width: 10, height: 3, borderRadius: RADII.pill } });
