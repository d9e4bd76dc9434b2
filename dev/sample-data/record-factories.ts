import { addMinutes } from 'date-fns/addMinutes';

import type { Cook } from '@domain/cooks/cook';
import type { Recipe } from '@domain/recipes/recipe';
import type { TimelineEntry } from '@domain/timeline/timeline-entry';
import { convertToCelsius } from '@domain/units/temperature';
import { convertToKilograms } from '@domain/units/weight';

import type { CookTemplate } from './cook-template';
import type { RecipeTemplate } from './recipe-templates';
import {
  convertOptionalFahrenheit,
  createMetadata,
  createRecordId,
  getAmbientTempC,
} from './record-helpers';
import type { EntryTemplate } from './timeline-templates';

export type CookSchedule =
  | { status: 'planned'; createdAt: Date; plannedAt: Date }
  | { status: 'in_progress'; startAt: Date }
  | { status: 'completed'; startAt: Date; endAt: Date };

export function createCook(id: string, template: CookTemplate, schedule: CookSchedule): Cook {
  const isPlanned = schedule.status === 'planned';
  const isCompleted = schedule.status === 'completed';
  const createdAt = isPlanned ? schedule.createdAt : schedule.startAt;
  return {
    ...createMetadata(id, createdAt, isCompleted ? schedule.endAt : createdAt),
    title: template.title,
    grillId: template.grillId,
    status: schedule.status,
    proteins: template.proteins,
    technique: template.technique,
    plannedAt: isPlanned ? schedule.plannedAt.toISOString() : null,
    startAt: isPlanned ? null : schedule.startAt.toISOString(),
    endAt: isCompleted ? schedule.endAt.toISOString() : null,
    targetTempC: convertOptionalFahrenheit(template.targetF),
    reachedTempC: isCompleted ? convertOptionalFahrenheit(template.reachedF) : null,
    ambientTempC: isPlanned ? null : getAmbientTempC(schedule.startAt),
    photoIds: [],
    notes: template.notes ?? null,
    recipeId: template.recipeId ?? null,
    sourceCookId: template.sourceCookId ?? null,
    weightKg: template.weightLb === undefined ? null : convertToKilograms(template.weightLb, 'lb'),
    wood: template.wood ?? null,
    rating: isCompleted ? (template.rating ?? null) : null,
    nextTimeNote: isCompleted ? (template.nextTimeNote ?? null) : null,
  };
}

export function createRecipe(template: RecipeTemplate, createdAt: Date): Recipe {
  return {
    ...createMetadata(template.id, createdAt),
    name: template.name,
    summary: template.summary,
    technique: template.technique,
    prepMin: template.prepMin,
    cookMin: template.cookMin,
    servings: template.servings,
    targetCoreTempC: convertToCelsius(template.targetF, 'F'),
    ingredients: template.ingredients.map(([qty, unit, name]) => ({ qty, unit, name })),
    steps: template.steps.map((text, index) => ({ order: index + 1, text })),
    photoIds: [],
  };
}

/** Numbers the entry ids from `firstIndex`. A cook without `startAt` has no entries. */
export function createEntries(
  cook: Cook,
  timeline: EntryTemplate[],
  firstIndex: number,
): TimelineEntry[] {
  if (cook.startAt === null) return [];
  const startAt = new Date(cook.startAt);
  return timeline.map((template, index) => {
    const [minute, kind] = template;
    const metadata = createMetadata(
      createRecordId('entries', firstIndex + index),
      addMinutes(startAt, minute),
    );
    return {
      ...metadata,
      cookId: cook.id,
      kind,
      occurredAt: metadata.createdAt,
      ...getEntryValues(template),
    };
  });
}

function getEntryValues(
  template: EntryTemplate,
): Pick<TimelineEntry, 'meatTempC' | 'pitTempC' | 'text'> {
  if (template[1] !== 'reading')
    return { meatTempC: null, pitTempC: null, text: template[2] ?? null };
  const [, , meatF, pitF] = template;
  return {
    meatTempC: convertToCelsius(meatF, 'F'),
    pitTempC: convertToCelsius(pitF, 'F'),
    text: null,
  };
}
