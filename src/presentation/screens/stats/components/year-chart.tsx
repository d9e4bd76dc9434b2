import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type CalendarMonth, getCalendarYear } from '@domain/stats/calendar-month';
import { Pressable } from '@presentation/components/controls/pressable';
import { Card } from '@presentation/components/layout/card';
import { SectionHeader } from '@presentation/components/text/section-header';
import { Text } from '@presentation/components/text/text';
import { texts } from '@presentation/i18n';
import { SPACING } from '@presentation/theme/metrics';
import { createStylesHook } from '@presentation/theme/use-theme';

import type { LabeledMonthCount } from '../hooks/use-month-report';

const MIN_BAR_HEIGHT = 4;
const BAR_HEIGHT_RANGE = 72;

interface YearChartProps {
  monthCounts: LabeledMonthCount[];
  selectedMonth: CalendarMonth;
  /** Later months cannot be selected. */
  currentMonth: CalendarMonth;
  onSelect: (month: CalendarMonth) => void;
}

/** Renders nothing for a year without cooks. */
export function YearChart({
  monthCounts,
  selectedMonth,
  currentMonth,
  onSelect,
}: YearChartProps): ReactElement | null {
  const styles = useStyles();
  const cookCounts = monthCounts.map(({ cookCount }) => cookCount);
  const maxCount = Math.max(...cookCounts);
  if (maxCount === 0) return null;
  const title = texts.stats.yearByMonth(getCalendarYear(selectedMonth));
  const yearCount = cookCounts.reduce((total, cookCount) => total + cookCount);

  return (
    <>
      <SectionHeader title={title} detail={texts.cooks.cookCount(yearCount)} />
      <Card role="radiogroup" aria-label={title} style={styles.card}>
        {monthCounts.map(({ month, cookCount, name, initial }, monthIndex) => {
          const isSelected = month === selectedMonth;
          const color = isSelected ? 'primary' : 'textMuted';
          const height = MIN_BAR_HEIGHT + (BAR_HEIGHT_RANGE * cookCount) / maxCount;
          const idleStyle = cookCount === 0 ? styles.emptyBar : styles.idleBar;
          return (
            <Pressable
              key={monthIndex}
              role="radio"
              label={`${name}, ${texts.cooks.cookCount(cookCount)}`}
              aria-checked={isSelected}
              disabled={month > currentMonth}
              onPress={() => onSelect(month)}
              style={styles.column}
            >
              {cookCount > 0 && (
                <Text variant="caption" weight={700} color={color} maxScale={1} numberOfLines={1}>
                  {cookCount}
                </Text>
              )}
              <View style={[styles.bar, !isSelected && idleStyle, { height }]} />
              <Text variant="caption" weight={isSelected ? 800 : 600} color={color} maxScale={1.4}>
                {initial}
              </Text>
            </Pressable>
          );
        })}
      </Card>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { flexDirection: 'row', paddingHorizontal: SPACING.sm, paddingVertical: SPACING.md },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: SPACING.xs },
  bar: { width: '74%', borderRadius: 6, backgroundColor: colors.primary },
  idleBar: { opacity: 0.36 },
  emptyBar: { backgroundColor: colors.border },
}));
