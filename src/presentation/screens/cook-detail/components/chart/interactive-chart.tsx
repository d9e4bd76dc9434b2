import { type ReactElement, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import type { ChartLayout } from '@domain/timeline/chart-layout';
import { findNearestIndex } from '@domain/timeline/chart-series';
import { Row } from '@presentation/components/layout/stacks';
import { Text } from '@presentation/components/text/text';
import { useFormatters } from '@presentation/hooks/use-formatters';
import { texts } from '@presentation/i18n';
import { SPACING } from '@presentation/theme/metrics';

import { ChartCursor } from './chart-cursor';
import { ChartLegend } from './chart-legend';
import { ChartPlot, PLOT_INSETS } from './chart-plot';
import { getEntryTimeText, getEntryTitle } from '../timeline/entry-display';

interface InteractiveChartProps {
  layout: ChartLayout;
  startAt: string;
  summary: string;
}

const STEP_ACTIONS = [
  { name: 'next', label: texts.cookDetail.chart.nextEntry },
  { name: 'previous', label: texts.cookDetail.chart.previousEntry },
];

const TOUCH_SLOP: [number, number] = [-8, 8];

/** A horizontal drag replaces the legend with the values of the nearest entry. */
export function InteractiveChart({
  layout,
  startAt,
  summary,
}: InteractiveChartProps): ReactElement {
  const formatters = useFormatters();
  const [selectedIndex, setSelectedIndex] = useState(-1);
  const { plottedEntries } = layout;
  const selection = plottedEntries[selectedIndex];

  const dragGesture = usePanGesture({
    // The callbacks set React state, and must not copy plottedEntries to the UI runtime.
    disableReanimated: true,
    // A vertical movement fails the gesture, and leaves the touch to the scroll view.
    activeOffsetX: TOUCH_SLOP,
    failOffsetY: TOUCH_SLOP,
    onUpdate: ({ x }) => setSelectedIndex(findNearestIndex(plottedEntries, x - PLOT_INSETS.left)),
    onFinalize: () => setSelectedIndex(-1),
  });

  function stepSelection(step: number): void {
    const previousIndex = selection === undefined && step < 0 ? 0 : selectedIndex;
    const index = (previousIndex + step + plottedEntries.length) % plottedEntries.length;
    const entry = plottedEntries[index]?.entry;
    if (entry === undefined) return;
    setSelectedIndex(index);
    AccessibilityInfo.announceForAccessibility(
      `${getEntryTitle(entry, formatters)}, ${getEntryTimeText(entry, startAt, formatters)}`,
    );
  }

  return (
    <GestureDetector gesture={dragGesture}>
      <View
        accessible
        role="img"
        testID="temperature-chart"
        aria-label={summary}
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          stepSelection(nativeEvent.actionName === 'next' ? 1 : -1)
        }
        collapsable={false}
      >
        <Row style={styles.header}>
          {selection === undefined ? (
            <ChartLegend layout={layout} />
          ) : (
            <>
              <Text variant="label" maxScale={1.2} numberOfLines={1} style={styles.readout}>
                {getEntryTitle(selection.entry, formatters)}
              </Text>
              <Text variant="caption" color="textMuted" maxScale={1.2}>
                {getEntryTimeText(selection.entry, startAt, formatters)}
              </Text>
            </>
          )}
        </Row>
        <View pointerEvents="none">
          <ChartPlot layout={layout} />
          {selection !== undefined && <ChartCursor selection={selection} />}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  header: { height: 24, paddingHorizontal: SPACING.md },
  readout: { flex: 1 },
});
