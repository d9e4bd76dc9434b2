export const MONTHS_PER_YEAR = 12;

/**
 * `year * 12 + monthIndex`. Unlike a `Date`, it names the same month after a change of time zone.
 */
export type CalendarMonth = number;

export function getCalendarMonth(date: Date): CalendarMonth {
  return date.getFullYear() * MONTHS_PER_YEAR + date.getMonth();
}

export function getCalendarYear(month: CalendarMonth): number {
  return Math.floor(month / MONTHS_PER_YEAR);
}

/** Returns the first instant of `month` in local time. */
export function getMonthStart(month: CalendarMonth): Date {
  return new Date(getCalendarYear(month), month % MONTHS_PER_YEAR);
}
