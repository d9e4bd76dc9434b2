import type { Locale } from '@domain/system/system-ports';
import { type DecimalSeparator, formatDecimal } from '@domain/units/parse-decimal';
import { convertFromCelsius, type TemperatureUnit } from '@domain/units/temperature';
import { convertFromKilograms, getWeightUnit, type WeightUnit } from '@domain/units/weight';

import { formatCookDuration, formatTotalDuration } from './format-duration';

type FormatDate = (instant: Date | string) => string;

/** Formats values in the phone's locale and the user's unit. The examples are en-US. */
export interface Formatters {
  decimalSeparator: DecimalSeparator;
  timeZone: string | null;
  temperatureUnit: TemperatureUnit;
  /** "°F" */
  temperatureSymbol: string;
  weightUnit: WeightUnit;
  /** "93.5", without grouping, so that it can also fill a field. */
  formatNumber: (value: number) => string;
  /** "203 °F" */
  formatTemperature: (celsius: number) => string;
  /** "13.2 lb" */
  formatWeight: (kilograms: number) => string;
  formatCookDuration: (minutes: number) => string;
  formatTotalDuration: (minutes: number) => string;
  /** "1:00 PM" */
  formatTime: FormatDate;
  /** "Sat" */
  formatWeekday: FormatDate;
  /** "Sat, Jul 17" */
  formatDay: FormatDate;
  /** "Jul 17, 2027" */
  formatDate: FormatDate;
  /** "Sat, Jul 17, 1:00 PM" */
  formatDateTime: FormatDate;
  /** "Sat, Jul 17, 2027, 1:00 PM" */
  formatFullDateTime: FormatDate;
  /** "July 2027" */
  formatMonth: FormatDate;
  /** "July" */
  formatMonthName: FormatDate;
  /** "Jul" */
  formatShortMonthName: FormatDate;
}

/** Creates the Intl formatter once, on first use: creating one is slow on Hermes. */
function createDateFormatter(locale: Locale, options: Intl.DateTimeFormatOptions): FormatDate {
  let formatter: Intl.DateTimeFormat | undefined;
  return (instant) => {
    formatter ??= new Intl.DateTimeFormat(locale.languageTag, options);
    return formatter.format(new Date(instant));
  };
}

function getTimeOptions({ uses24HourClock }: Locale): Intl.DateTimeFormatOptions {
  if (uses24HourClock === null) return { hour: 'numeric', minute: '2-digit' };
  return { hour: 'numeric', minute: '2-digit', hourCycle: uses24HourClock ? 'h23' : 'h12' };
}

export function createFormatters(locale: Locale, temperatureUnit: TemperatureUnit): Formatters {
  const { decimalSeparator } = locale;
  const temperatureSymbol = `°${temperatureUnit}`;
  const weightUnit = getWeightUnit(temperatureUnit);
  const time = getTimeOptions(locale);
  const day: Intl.DateTimeFormatOptions = { weekday: 'short', month: 'short', day: 'numeric' };

  function formatNumber(value: number): string {
    return formatDecimal(value, decimalSeparator);
  }

  return {
    decimalSeparator,
    timeZone: locale.timeZone,
    temperatureUnit,
    temperatureSymbol,
    weightUnit,
    formatNumber,
    formatTemperature: (celsius) =>
      `${formatNumber(convertFromCelsius(celsius, temperatureUnit))} ${temperatureSymbol}`,
    formatWeight: (kilograms) =>
      `${formatNumber(convertFromKilograms(kilograms, weightUnit))} ${weightUnit}`,
    formatCookDuration,
    formatTotalDuration,
    formatTime: createDateFormatter(locale, time),
    formatWeekday: createDateFormatter(locale, { weekday: 'short' }),
    formatDay: createDateFormatter(locale, day),
    formatDate: createDateFormatter(locale, { year: 'numeric', month: 'short', day: 'numeric' }),
    formatDateTime: createDateFormatter(locale, { ...day, ...time }),
    formatFullDateTime: createDateFormatter(locale, { ...day, ...time, year: 'numeric' }),
    formatMonth: createDateFormatter(locale, { year: 'numeric', month: 'long' }),
    formatMonthName: createDateFormatter(locale, { month: 'long' }),
    formatShortMonthName: createDateFormatter(locale, { month: 'short' }),
  };
}
