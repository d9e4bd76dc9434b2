import { isSameDay } from 'date-fns/isSameDay';

import type { EntryKind, TimelineEntry } from '@domain/timeline/timeline-entry';
import type { IconName } from '@presentation/components/art/icon';
import { texts } from '@presentation/i18n';
import type { Formatters } from '@presentation/i18n/formatters';
import { preventLineBreaks } from '@presentation/i18n/prevent-line-breaks';

export const ENTRY_ICONS: Record<EntryKind, IconName> = {
  reading: { material: 'thermometer' },
  spritz: { material: 'spray-bottle' },
  wrap: { material: 'package-variant-closed' },
  fuel: { material: 'fire' },
  flip: { material: 'autorenew' },
  rest: { material: 'timer-sand' },
  note: { material: 'note-text-outline' },
};

/** Returns "Meat 181 °F · Pit 248 °F", or the kind of an entry without temperatures. */
export function getEntryTitle(
  entry: TimelineEntry,
  { formatTemperature }: Formatters,
  separator = ' · ',
): string {
  const { figures, timeline } = texts.cookDetail;
  const parts: string[] = [];
  if (entry.meatTempC !== null) parts.push(`${figures.meat} ${formatTemperature(entry.meatTempC)}`);
  if (entry.pitTempC !== null) parts.push(`${figures.pit} ${formatTemperature(entry.pitTempC)}`);
  return parts.length === 0
    ? timeline.kinds[entry.kind]
    : parts.map(preventLineBreaks).join(separator);
}

/** Returns the time of day, after the weekday when the entry is not on the day of `startAt`. */
export function getEntryTimeText(
  { occurredAt }: TimelineEntry,
  startAt: string,
  { formatTime, formatWeekday }: Formatters,
): string {
  const timeText = formatTime(occurredAt);
  return isSameDay(occurredAt, startAt) ? timeText : `${formatWeekday(occurredAt)} ${timeText}`;
}
