import { SEASONAL_IDEAS, type SeasonalIdea } from './seasonal-ideas';

export interface IdeaSlot {
  fireAt: Date;
  idea: SeasonalIdea;
}

/** The rotation starts on Tuesday 6 January 2026. */
const EPOCH = { year: 2026, monthIndex: 0, day: 6 };

/** Tuesday 18:00 and Saturday 10:00, local time. */
const WEEKLY_SLOTS = [
  { dayOffset: 0, hour: 18 },
  { dayOffset: 4, hour: 10 },
];

/**
 * Returns the next `slotCount` slots after `now`. Each slot takes the least recently used idea of
 * its month, so with 17 ideas in every month none returns within 16 slots (8 weeks). Replaying the
 * rotation from `EPOCH` makes a slot's idea depend on its date only, with no stored history.
 */
export function getIdeaSlots(now: Date, slotCount: number): IdeaSlot[] {
  const ideasByLastUse = [...SEASONAL_IDEAS];
  const slots: IdeaSlot[] = [];
  for (let weekIndex = 0; slots.length < slotCount; weekIndex += 1) {
    for (const { dayOffset, hour } of WEEKLY_SLOTS) {
      const day = EPOCH.day + weekIndex * 7 + dayOffset;
      const fireAt = new Date(EPOCH.year, EPOCH.monthIndex, day, hour);
      const idea = rotateIdeas(ideasByLastUse, fireAt.getMonth() + 1);
      if (fireAt > now) slots.push({ fireAt, idea });
    }
  }
  return slots.slice(0, slotCount);
}

/** Moves the first idea of `month` to the end of `ideas` and returns it. */
function rotateIdeas(ideas: SeasonalIdea[], month: number): SeasonalIdea {
  const index = ideas.findIndex(({ months }) => months.includes(month));
  const idea = ideas[index];
  if (idea === undefined) throw new Error(`No seasonal idea lists month ${month}`);
  ideas.splice(index, 1);
  ideas.push(idea);
  return idea;
}
