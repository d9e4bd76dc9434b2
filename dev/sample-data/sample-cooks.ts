import { addMinutes } from 'date-fns/addMinutes';

import { EARLIER_COOKS } from './completed-cooks/earlier-cooks';
import { OLDEST_COOKS } from './completed-cooks/oldest-cooks';
import { RECENT_COOKS } from './completed-cooks/recent-cooks';
import type { CookTemplate } from './cook-template';
import { RECIPE_IDS } from './recipe-templates';
import type { CookSchedule } from './record-factories';
import { createRecordId, getLocalDate } from './record-helpers';
import { GRILL_IDS } from './sample-grills';
import { IN_PROGRESS_TIMELINE } from './timeline-templates';

interface ScheduledCook {
  id: string;
  template: CookTemplate;
  schedule: CookSchedule;
}

export const COMPLETED_COOKS = [...RECENT_COOKS, ...EARLIER_COOKS, ...OLDEST_COOKS];

export const IN_PROGRESS_ELAPSED_MINUTES = 6 * 60 + 42;

export const IN_PROGRESS_COOK: CookTemplate = {
  title: 'Pulled pork for Sunday',
  grillId: GRILL_IDS.kamado,
  proteins: ['pork'],
  technique: 'low_and_slow',
  targetF: 203,
  weightLb: 8.3,
  wood: 'Hickory',
  notes: 'Rubbed last night. The slaw is made, and the buns still need picking up.',
  timeline: IN_PROGRESS_TIMELINE,
};

const BEER_CAN_CHICKEN: CookTemplate = {
  title: 'Beer-can chicken',
  grillId: GRILL_IDS.kettle,
  proteins: ['chicken'],
  technique: 'indirect',
  targetF: 165,
  weightLb: 4.5,
  wood: 'Apple',
  notes: 'Salt the bird the night before.',
};

const LAMB_KOFTA: CookTemplate = {
  title: 'Lamb kofta',
  grillId: GRILL_IDS.kettle,
  proteins: ['lamb'],
  technique: 'direct',
  targetF: 160,
  recipeId: RECIPE_IDS.kofta,
  pictures: ['skewers'],
};

export function scheduleSampleCooks(now: Date): ScheduledCook[] {
  const completedCooks = COMPLETED_COOKS.map((template, index): ScheduledCook => {
    const startAt = getLocalDate(now, -template.daysAgo, template.startTime);
    const endAt = addMinutes(startAt, template.durationMinutes);
    return {
      id: createRecordId('cooks', index),
      template,
      schedule: { status: 'completed', startAt, endAt },
    };
  });
  const recipeId = RECIPE_IDS.pulledPork;
  const sourceCook = completedCooks.find(({ template }) => template.recipeId === recipeId);
  const createdAt = getLocalDate(now, -1, [20, 15]);
  return [
    ...completedCooks,
    {
      id: createRecordId('cooks', completedCooks.length),
      template: { ...IN_PROGRESS_COOK, recipeId, sourceCookId: sourceCook?.id ?? null },
      schedule: { status: 'in_progress', startAt: addMinutes(now, -IN_PROGRESS_ELAPSED_MINUTES) },
    },
    {
      id: createRecordId('cooks', completedCooks.length + 1),
      template: LAMB_KOFTA,
      schedule: { status: 'planned', createdAt, plannedAt: getLocalDate(now, 1, [18, 30]) },
    },
    {
      id: createRecordId('cooks', completedCooks.length + 2),
      template: BEER_CAN_CHICKEN,
      schedule: { status: 'planned', createdAt, plannedAt: getLocalDate(now, 3, [13, 0]) },
    },
  ];
}
