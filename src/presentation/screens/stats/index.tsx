import { millisecondsInMinute } from 'date-fns/constants';
import { type ComponentRef, type ReactElement, useRef, useState } from 'react';
import { AccessibilityInfo, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { type CalendarMonth, getCalendarMonth, getMonthStart } from '@domain/stats/calendar-month';
import { Button } from '@presentation/components/controls/button';
import { EmptyState } from '@presentation/components/feedback/empty-state';
import { Screen } from '@presentation/components/layout/screen';
import { CONTENT_STYLE } from '@presentation/components/layout/scroll-content';
import { useFormatters } from '@presentation/hooks/use-formatters';
import { useNow } from '@presentation/hooks/use-now';
import { texts } from '@presentation/i18n';
import { useAppNavigation } from '@presentation/navigation/routes';

import { GrillTimeChart } from './components/grill-time-chart';
import { MonthSelector } from './components/month-selector';
import { ProteinChart } from './components/protein-chart';
import { TotalTiles } from './components/total-tiles';
import { YearChart } from './components/year-chart';
import { useMonthReport } from './hooks/use-month-report';

export function StatsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { formatMonth } = useFormatters();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const isMotionReduced = useReducedMotion();
  const currentMonth = getCalendarMonth(useNow(millisecondsInMinute));
  // null follows the clock into the next month.
  const [pastMonth, setPastMonth] = useState<CalendarMonth | null>(null);
  const month = pastMonth ?? currentMonth;
  const isCurrentMonth = month >= currentMonth;
  const { title, totals, proteinCounts, grillTimes, monthCounts } = useMonthReport(month);
  const hasCooks = totals.cookCount > 0;
  const { empty } = texts.stats;

  function selectMonth(nextMonth: CalendarMonth): void {
    setPastMonth(nextMonth < currentMonth ? nextMonth : null);
    AccessibilityInfo.announceForAccessibility(formatMonth(getMonthStart(nextMonth)));
    // The year chart and the header's button are in reach while the month's totals are out of view.
    scrollRef.current?.scrollTo({ y: 0, animated: !isMotionReduced });
  }

  return (
    <Screen
      title={texts.common.tabs.Stats}
      actions={
        !isCurrentMonth && (
          <Button
            label={texts.stats.thisMonth}
            variant="secondary"
            isPill
            onPress={() => selectMonth(currentMonth)}
          />
        )
      }
    >
      <ScrollView ref={scrollRef} contentContainerStyle={CONTENT_STYLE}>
        <MonthSelector
          title={title}
          hasNextMonth={!isCurrentMonth}
          onStep={(offset) => selectMonth(month + offset)}
        />
        {hasCooks ? (
          <>
            <TotalTiles totals={totals} />
            <ProteinChart proteinCounts={proteinCounts} />
          </>
        ) : (
          <EmptyState
            icon="stats-chart"
            title={empty.title}
            message={isCurrentMonth ? empty.message : empty.pastMessage}
            action={
              isCurrentMonth
                ? {
                    label: empty.action,
                    icon: 'add',
                    onPress: () => navigation.navigate('CookForm', {}),
                  }
                : undefined
            }
          />
        )}
        <YearChart
          monthCounts={monthCounts}
          selectedMonth={month}
          currentMonth={currentMonth}
          onSelect={selectMonth}
        />
        {hasCooks && <GrillTimeChart grillTimes={grillTimes} monthTitle={title} />}
      </ScrollView>
    </Screen>
  );
}
