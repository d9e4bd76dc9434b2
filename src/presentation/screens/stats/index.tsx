import { type ReactElement, useState } from 'react';

import { type CalendarMonth, getCalendarMonth } from '@domain/stats/calendar-month';
import { Button } from '@presentation/components/controls/button';
import { EmptyState } from '@presentation/components/feedback/empty-state';
import { Screen } from '@presentation/components/layout/screen';
import { ScrollContent } from '@presentation/components/layout/scroll-content';
import { useNow } from '@presentation/hooks/use-now';
import { texts } from '@presentation/i18n';
import { useAppNavigation } from '@presentation/navigation/routes';

import { GrillTimeChart } from './components/grill-time-chart';
import { MonthSelector } from './components/month-selector';
import { ProteinChart } from './components/protein-chart';
import { TotalTiles } from './components/total-tiles';
import { YearChart } from './components/year-chart';
import { useMonthReport } from './hooks/use-month-report';

const CLOCK_INTERVAL_MS = 60_000;

export function StatsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const currentMonth = getCalendarMonth(useNow(CLOCK_INTERVAL_MS));
  // null follows the clock into the next month.
  const [pastMonth, setPastMonth] = useState<CalendarMonth | null>(null);
  const month = pastMonth ?? currentMonth;
  const isCurrentMonth = month >= currentMonth;
  const { title, totals, proteinCounts, grillTimes, monthCounts } = useMonthReport(month);
  const hasCooks = totals.cookCount > 0;
  const { empty } = texts.stats;

  function selectMonth(nextMonth: CalendarMonth): void {
    setPastMonth(nextMonth < currentMonth ? nextMonth : null);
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
            onPress={() => setPastMonth(null)}
          />
        )
      }
    >
      <ScrollContent>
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
      </ScrollContent>
    </Screen>
  );
}
