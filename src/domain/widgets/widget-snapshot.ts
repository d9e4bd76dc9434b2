/**
 * What the widgets show, as finished text. iOS stores it in a property list, which cannot hold
 * `null`. The Kotlin code in `modules/emberlog-widgets` reads the same keys from JSON.
 */
export interface WidgetSnapshot {
  nowCooking: WidgetTimeline<NowCookingContent>;
  grillStats: WidgetTimeline<GrillStatsContent>;
}

/** Ascending by `startTime`. The first entry is the current one, and its `startTime` is 0. */
export type WidgetTimeline<Content> = [WidgetEntry<Content>, ...WidgetEntry<Content>[]];

interface WidgetEntry<Content> {
  /** The epoch milliseconds at which `content` replaces that of the previous entry. */
  startTime: number;
  content: Content;
}

export type NowCookingContent = CookingContent | PlannedContent | MessageContent;

export interface CookingContent {
  state: 'cooking';
  url: string;
  label: string;
  title: string;
  /** The epoch milliseconds from which the native timer counts up. */
  timerStartTime: number;
  /** The latest meat reading, then the target. Either can be missing. */
  temperatures: { label: string; value: string }[];
  /** `temperatures` on one line. */
  detail: string;
}

export interface PlannedContent {
  state: 'planned';
  url: string;
  label: string;
  title: string;
  plannedTime: number;
  /** The planned date, short enough for the circular lock-screen widget. */
  day: string;
  /** The planned date and time. */
  detail: string;
  /** Empty when the grill was deleted. */
  grillName: string;
}

export interface MessageContent {
  state: 'message';
  url: string;
  title: string;
  detail: string;
}

export interface GrillStatsContent {
  url: string;
  month: string;
  cookCount: string;
  cookCountLabel: string;
  grillTime: string;
  grillTimeLabel: string;
}
