import { common } from './texts/common';

function splitMinutes(duration: number): { hours: number; minutes: number } {
  const wholeMinutes = Math.round(duration);
  return { hours: Math.floor(wholeMinutes / 60), minutes: wholeMinutes % 60 };
}

/** Formats one cook's minutes: "2 h 0 min", "55 min". Hours never roll over into days. */
export function formatCookDuration(duration: number): string {
  const { hours, minutes } = splitMinutes(duration);
  const minutesText = `${minutes} ${common.units.minutes}`;
  return hours === 0 ? minutesText : `${hours} ${common.units.hours} ${minutesText}`;
}

/** Formats like `formatCookDuration`, without zero minutes: "6 h". */
export function formatTotalDuration(duration: number): string {
  const { hours, minutes } = splitMinutes(duration);
  return hours > 0 && minutes === 0
    ? `${hours} ${common.units.hours}`
    : formatCookDuration(duration);
}

/** Formats a running timer: "6:42:18". A negative value shows as zero. */
export function formatTimer(milliseconds: number): string {
  const seconds = Math.max(0, Math.floor(milliseconds / 1000));
  const [minutesText, secondsText] = [Math.floor(seconds / 60) % 60, seconds % 60].map((value) =>
    String(value).padStart(2, '0'),
  );
  return `${Math.floor(seconds / 3600)}:${minutesText}:${secondsText}`;
}
