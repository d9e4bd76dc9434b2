import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';

import type { Cook } from '@domain/cooks/cook';
import { getCookInstant } from '@domain/cooks/cook-times';
import type { Grill } from '@domain/grills/grill';
import { getCookUrl, LINK_URLS } from '@domain/links/link';
import { getCookTotals, listCooksEndedInMonth } from '@domain/stats/month-stats';

import type {
  CookingContent,
  GrillStatsContent,
  MessageContent,
  NowCookingContent,
  PlannedContent,
  WidgetSnapshot,
  WidgetTimeline,
} from './widget-snapshot';

/** iOS renders every entry in advance, in an extension that is limited to 30 MB of memory. */
export const MAX_PLANNED_ENTRIES = 20;

export interface WidgetRecords {
  cooks: readonly Cook[];
  grills: ReadonlyMap<string, Grill>;
  /** Planned and in-progress cooks, newest first. */
  openCooks: readonly Cook[];
  currentCook: Cook | undefined;
  /** The latest meat reading of `currentCook`. */
  meatTempC: number | null;
}

export interface WidgetLocalization {
  texts: {
    nowCooking: string;
    nextCook: string;
    meat: string;
    target: string;
    noCook: Pick<MessageContent, 'title' | 'detail'>;
    moreCooks: Pick<MessageContent, 'title' | 'detail'>;
    thisMonth: string;
    getCookCountLabel: (cookCount: number) => string;
    grillTime: string;
  };
  formatters: {
    formatTemperature: (celsius: number) => string;
    formatTotalDuration: (minutes: number) => string;
    formatMonthName: (date: Date) => string;
    // Neither may be relative to today, because the text is shown on later days too.
    formatDay: (instant: string) => string;
    formatDateTime: (instant: string) => string;
  };
}

/** Builds timelines that stay correct while the app is closed. */
export function buildWidgetSnapshot(
  records: WidgetRecords,
  now: Date,
  localization: WidgetLocalization,
): WidgetSnapshot {
  const { currentCook, meatTempC } = records;
  return {
    nowCooking:
      currentCook === undefined
        ? buildPlannedTimeline(records, now, localization)
        : [{ startTime: 0, content: buildCookingContent(currentCook, meatTempC, localization) }],
    grillStats: buildStatsTimeline(records.cooks, now, localization),
  };
}

function buildCookingContent(
  cook: Cook,
  meatTempC: number | null,
  { texts, formatters }: WidgetLocalization,
): CookingContent {
  const temperatures = [
    { label: texts.meat, celsius: meatTempC },
    { label: texts.target, celsius: cook.targetTempC },
  ].flatMap(({ label, celsius }) =>
    celsius === null ? [] : [{ label, value: formatters.formatTemperature(celsius) }],
  );
  return {
    state: 'cooking',
    url: getCookUrl(cook.id),
    label: texts.nowCooking,
    title: cook.title,
    timerStartTime: Date.parse(getCookInstant(cook)),
    temperatures,
    detail: temperatures.map(({ label, value }) => `${label} ${value}`).join(' · '),
  };
}

function buildPlannedContent(
  cook: Cook,
  grill: Grill | undefined,
  { texts, formatters }: WidgetLocalization,
): PlannedContent {
  const plannedAt = getCookInstant(cook);
  return {
    state: 'planned',
    url: getCookUrl(cook.id),
    label: texts.nextCook,
    title: cook.title,
    plannedTime: Date.parse(plannedAt),
    day: formatters.formatDay(plannedAt),
    detail: formatters.formatDateTime(plannedAt),
    grillName: grill?.name ?? '',
  };
}

/** Returns one cook for each future `plannedAt`, soonest first. */
function listUpcomingCooks(openCooks: readonly Cook[], now: Date): Cook[] {
  const nowInstant = now.toISOString();
  return openCooks
    .filter((cook) => cook.status === 'planned' && getCookInstant(cook) > nowInstant)
    .reverse()
    .filter((cook, index, cooks) => cook.plannedAt !== cooks[index - 1]?.plannedAt);
}

/** Each planned cook is shown until its `plannedAt`. */
function buildPlannedTimeline(
  { openCooks, grills }: WidgetRecords,
  now: Date,
  localization: WidgetLocalization,
): WidgetTimeline<NowCookingContent> {
  const upcomingCooks = listUpcomingCooks(openCooks, now);
  const plannedContents = upcomingCooks
    .slice(0, MAX_PLANNED_ENTRIES)
    .map((cook) => buildPlannedContent(cook, grills.get(cook.grillId), localization));
  const lastContent: MessageContent =
    upcomingCooks.length > MAX_PLANNED_ENTRIES
      ? { state: 'message', url: LINK_URLS.cooks, ...localization.texts.moreCooks }
      : { state: 'message', url: LINK_URLS.newCook, ...localization.texts.noCook };

  return [
    { startTime: 0, content: plannedContents[0] ?? lastContent },
    ...plannedContents.map(({ plannedTime }, index) => ({
      startTime: plannedTime,
      content: plannedContents[index + 1] ?? lastContent,
    })),
  ];
}

function buildStatsContent(
  month: string,
  monthCooks: readonly Cook[],
  { texts, formatters }: WidgetLocalization,
): GrillStatsContent {
  const { cookCount, totalMinutes } = getCookTotals(monthCooks);
  return {
    url: LINK_URLS.stats,
    month,
    cookCount: String(cookCount),
    cookCountLabel: texts.getCookCountLabel(cookCount),
    grillTime: formatters.formatTotalDuration(totalMinutes),
    grillTimeLabel: texts.grillTime,
  };
}

function buildStatsTimeline(
  cooks: readonly Cook[],
  now: Date,
  localization: WidgetLocalization,
): WidgetTimeline<GrillStatsContent> {
  const monthStart = startOfMonth(now);
  const nextMonthStart = addMonths(monthStart, 1);
  // One pass over the logbook serves both months.
  const firstInstant = monthStart.toISOString();
  const recentCooks = cooks.filter(({ endAt }) => endAt !== null && endAt >= firstInstant);

  function buildMonthContent(date: Date): GrillStatsContent {
    const month = localization.formatters.formatMonthName(date);
    return buildStatsContent(month, listCooksEndedInMonth(recentCooks, date), localization);
  }

  return [
    { startTime: 0, content: buildMonthContent(monthStart) },
    { startTime: nextMonthStart.getTime(), content: buildMonthContent(nextMonthStart) },
    // The last entry stays until the app is opened, so it names no month.
    {
      startTime: addMonths(monthStart, 2).getTime(),
      content: buildStatsContent(localization.texts.thisMonth, [], localization),
    },
  ];
}
