import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { Cook } from '@domain/cooks/cook';
import { getCookInstant } from '@domain/cooks/cook-times';
import { createChartLayout } from '@domain/timeline/chart-layout';
import type { TimelineEntry } from '@domain/timeline/timeline-entry';
import { Icon } from '@presentation/components/art/icon';
import { Card, getCardStyle } from '@presentation/components/layout/card';
import { Text } from '@presentation/components/text/text';
import { useFormatters } from '@presentation/hooks/use-formatters';
import { texts } from '@presentation/i18n';
import { COLUMN_STYLE, GUTTER, SPACING } from '@presentation/theme/metrics';
import { createStylesHook } from '@presentation/theme/use-theme';

import { PLOT_INSETS } from './chart-plot';
import { getChartSummary } from './chart-summary';
import { InteractiveChart } from './interactive-chart';

const PLOT_HEIGHT = 140;
const CARD_BORDER_WIDTH = 1;

interface TemperatureChartProps {
  cook: Cook;
  /** Oldest first. */
  entries: readonly TimelineEntry[];
}

/** Without a reading, it renders a prompt while the cook is in progress, and otherwise nothing. */
export function TemperatureChart({ cook, entries }: TemperatureChartProps): ReactElement | null {
  const styles = useStyles();
  const formatters = useFormatters();
  // The width comes from the frame and not from onLayout, so the first render has the chart.
  const columnWidth = Math.min(useSafeAreaFrame().width, COLUMN_STYLE.maxWidth);
  const cardWidth = columnWidth - 2 * (GUTTER + CARD_BORDER_WIDTH);
  const startAt = getCookInstant(cook);
  const layout = createChartLayout({
    entries,
    startAt,
    targetTempC: cook.targetTempC,
    unit: formatters.temperatureUnit,
    width: cardWidth - PLOT_INSETS.left - PLOT_INSETS.right,
    height: PLOT_HEIGHT,
  });

  if (layout !== null) {
    const summary = getChartSummary(entries, cook.targetTempC, formatters);
    return (
      <View style={styles.card}>
        <InteractiveChart layout={layout} startAt={startAt} summary={summary} />
      </View>
    );
  }
  if (cook.status !== 'in_progress') return null;

  const { title, message } = texts.cookDetail.chart.empty;
  return (
    <Card style={styles.emptyCard}>
      <Icon name={{ material: 'chart-bell-curve-cumulative' }} size={36} color="primary" />
      <Text variant="cardTitle" align="center">
        {title}
      </Text>
      <Text variant="caption" color="textMuted" align="center">
        {message}
      </Text>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { ...getCardStyle(colors), paddingVertical: SPACING.sm },
  emptyCard: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.xxl },
}));
