import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { type CalendarMonth, getCalendarYear } from '@domain/stats/calendar-month';
import { Card } from '@presentation/components/layout/card';
import { SectionHeader } from '@presentation/components/text/section-header';
import { texts } from '@presentation/i18n';
import { SPACING } from '@presentation/theme/metrics';
import { createStylesHook } from '@presentation/theme/use-theme';

import { MonthBar } from './month-bar';
import type { LabeledMonthCount } from '../hooks/use-month-report';

/** The screen width, in points, from which twelve bars in one row are each a full touch target. */
const SINGLE_ROW_MIN_WIDTH = 580;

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
  const isSingleRow = useSafeAreaFrame().width >= SINGLE_ROW_MIN_WIDTH;
  const cookCounts = monthCounts.map(({ cookCount }) => cookCount);
  const maxCount = Math.max(...cookCounts);
  if (maxCount === 0) return null;

  const title = texts.stats.yearByMonth(getCalendarYear(selectedMonth));
  const yearCount = cookCounts.reduce((total, cookCount) => total + cookCount);
  const rows = isSingleRow ? [monthCounts] : [monthCounts.slice(0, 6), monthCounts.slice(6)];

  return (
    <>
      <SectionHeader title={title} detail={texts.cooks.cookCount(yearCount)} />
      <Card role="radiogroup" aria-label={title} style={styles.card}>
        {rows.map((row, rowIndex) => (
          <View key={rowIndex} style={[styles.row, rowIndex > 0 && styles.secondRow]}>
            {row.map((monthCount) => (
              <MonthBar
                key={monthCount.name}
                monthCount={monthCount}
                maxCount={maxCount}
                isSelected={monthCount.month === selectedMonth}
                isDisabled={monthCount.month > currentMonth}
                onPress={() => onSelect(monthCount.month)}
              />
            ))}
          </View>
        ))}
      </Card>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: SPACING.sm, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.md },
  row: { flexDirection: 'row' },
  secondRow: { paddingTop: SPACING.sm, borderTopWidth: 1, borderTopColor: colors.border },
}));
