import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** Returns local noon of a `YYYY-MM-DD` date. `new Date(text)` would read it as UTC. */
export function parseCalendarDate(text: string): Date {
  return parseISO(`${text}T12:00`);
}

/** Returns the local day of `date` as `YYYY-MM-DD`. */
export function formatCalendarDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}
