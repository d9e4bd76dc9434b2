import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@presentation/components/art/icon';
import { Card } from '@presentation/components/layout/card';
import { Column, Row } from '@presentation/components/layout/stacks';
import { Text } from '@presentation/components/text/text';
import { useFontScale } from '@presentation/hooks/use-font-scale';
import { SPACING } from '@presentation/theme/metrics';

import { HorizontalBar } from './horizontal-bar';

const INLINE_LABEL_WIDTH = 80;
const INLINE_VALUE_WIDTH = 26;

interface BarChartRow {
  key: string;
  icon: IconName;
  label: string;
  value: number;
  valueText: string;
}

interface BarChartProps {
  title: string;
  rows: BarChartRow[];
  /** Puts each bar below its label, which suits long labels. */
  isStacked: boolean;
}

/** Horizontal bars. A screen reader gets one summary of `title` and every row. */
export function BarChart({ title, rows, isStacked }: BarChartProps): ReactElement {
  const fontScale = useFontScale();
  const maxValue = Math.max(...rows.map(({ value }) => value));
  const summary = rows.map(({ label, valueText }) => `${label} ${valueText}`).join(', ');

  return (
    <Card accessible role="img" aria-label={`${title}: ${summary}`} style={styles.card}>
      {rows.map(({ key, icon, label, value, valueText }) => {
        const bar = <HorizontalBar value={value} maxValue={maxValue} />;
        const labelStyle = isStacked ? styles.fill : { width: INLINE_LABEL_WIDTH * fontScale };
        return (
          <Column key={key} gap="sm">
            <Row>
              <Icon name={icon} size={18} color="primary" />
              <Text variant="label" weight={600} style={labelStyle}>
                {label}
              </Text>
              {!isStacked && <View style={styles.fill}>{bar}</View>}
              <Text
                variant="label"
                weight={800}
                align="right"
                style={[styles.value, { minWidth: INLINE_VALUE_WIDTH * fontScale }]}
              >
                {valueText}
              </Text>
            </Row>
            {isStacked && bar}
          </Column>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  fill: { flex: 1 },
  value: { maxWidth: '45%', fontVariant: ['tabular-nums'] },
});
