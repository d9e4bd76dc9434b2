import type { LogbookRecords } from '@application/logbook/logbook-records';
import { type CalendarMonth, getMonthStart } from '@domain/stats/calendar-month';
import { createMonthReport, type MonthCount, type MonthReport } from '@domain/stats/month-report';
import { useLogbook } from '@presentation/hooks/use-application';
import { useFormatters } from '@presentation/hooks/use-formatters';
import type { Formatters } from '@presentation/i18n/formatters';

export interface LabeledMonthCount extends MonthCount {
  name: string;
  shortName: string;
}

interface LabeledMonthReport extends MonthReport {
  title: string;
  monthCounts: LabeledMonthCount[];
}

function createLabeledReport(
  cooks: LogbookRecords['cooks'],
  month: CalendarMonth,
  formatters: Formatters,
): LabeledMonthReport {
  const report = createMonthReport(cooks.values(), month);
  return {
    ...report,
    title: formatters.formatMonth(getMonthStart(month)),
    monthCounts: report.monthCounts.map((monthCount) => {
      const monthStart = getMonthStart(monthCount.month);
      return {
        ...monthCount,
        name: formatters.formatMonthName(monthStart),
        shortName: formatters.formatShortMonthName(monthStart),
      };
    }),
  };
}

/**
 * Everything that depends on the time zone is computed in one call that takes the formatters. They
 * change with the zone, which makes React Compiler discard the memoized result.
 */
export function useMonthReport(month: CalendarMonth): LabeledMonthReport {
  const cooks = useLogbook((state) => state.cooks);
  const formatters = useFormatters();
  return createLabeledReport(cooks, month, formatters);
}
