import type { Cook } from '@domain/cooks/cook';
import { getCookUrl, getIdeaUrl } from '@domain/links/link';

import type { CookTimer } from './cook-timer';
import { getIdeaSlots } from './idea-schedule';
import type { NotificationKind, NotificationText, ScheduledNotification } from './notifier';

/** iOS keeps 64 pending notifications, and not necessarily the soonest. */
const MAX_PENDING_COUNT = 60;

/** Eight weeks of ideas. Each foreground extends the schedule. */
const IDEA_SLOT_COUNT = 16;

const REMINDER_TIMES = [
  { kind: 'eve', dayOffset: -1, hour: 19 },
  { kind: 'morning', dayOffset: 0, hour: 8 },
] as const;

export interface NotificationTexts {
  channelNames: Record<NotificationKind, string>;
  getReminderText: (kind: 'eve' | 'morning', title: string, plannedAt: string) => NotificationText;
  getTimerText: (title: string) => NotificationText;
}

export interface PlanInput {
  openCooks: readonly Cook[];
  timers: readonly CookTimer[];
  remindersOn: boolean;
  ideasOn: boolean;
}

/** `getText` is deferred because formatting a time is slow, and most candidates may be dropped. */
interface Candidate extends Pick<ScheduledNotification, 'id' | 'cookId' | 'kind' | 'url'> {
  fireAt: Date;
  getText: () => NotificationText;
}

function getReminderCandidates(cook: Cook, texts: NotificationTexts): Candidate[] {
  const { id: cookId, title, status, plannedAt } = cook;
  if (status !== 'planned' || plannedAt === null) return [];
  const date = new Date(plannedAt);
  return REMINDER_TIMES.map(({ kind, dayOffset, hour }) => ({
    id: `${kind}:${cookId}`,
    cookId,
    kind,
    url: getCookUrl(cookId),
    fireAt: new Date(date.getFullYear(), date.getMonth(), date.getDate() + dayOffset, hour),
    getText: () => texts.getReminderText(kind, title, plannedAt),
  }));
}

function getTimerCandidates(input: PlanInput, texts: NotificationTexts): Candidate[] {
  return input.timers.flatMap(({ cookId, fireAt }): Candidate[] => {
    const cook = input.openCooks.find(({ id }) => id === cookId);
    if (cook?.status !== 'in_progress') return [];
    const getText = (): NotificationText => texts.getTimerText(cook.title);
    const url = getCookUrl(cookId);
    return [
      { id: `timer:${cookId}`, cookId, kind: 'timer', url, fireAt: new Date(fireAt), getText },
    ];
  });
}

function getIdeaCandidates(now: Date): Candidate[] {
  return getIdeaSlots(now, IDEA_SLOT_COUNT).map(({ fireAt, idea }) => ({
    id: `idea:${idea.id}`,
    cookId: null,
    kind: 'idea',
    url: getIdeaUrl(idea.id),
    fireAt,
    getText: () => ({ title: idea.title, body: idea.body }),
  }));
}

/** Returns every notification that should be pending at `now`, soonest first. */
export function planNotifications(
  input: PlanInput,
  texts: NotificationTexts,
  now: Date,
): ScheduledNotification[] {
  const remindedCooks = input.remindersOn ? input.openCooks : [];
  return [
    ...getTimerCandidates(input, texts),
    ...remindedCooks.flatMap((cook) => getReminderCandidates(cook, texts)),
    ...(input.ideasOn ? getIdeaCandidates(now) : []),
  ]
    .filter(({ fireAt }) => fireAt > now)
    .sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime())
    .slice(0, MAX_PENDING_COUNT)
    .map(({ fireAt, getText, ...fields }) => ({
      ...fields,
      ...getText(),
      fireAt: fireAt.toISOString(),
      channelName: texts.channelNames[fields.kind],
    }));
}
