import { addMinutes } from 'date-fns/addMinutes';

import type { Cook } from '@domain/cooks/cook';
import { type Grill, grillSchema } from '@domain/grills/grill';
import type { Recipe } from '@domain/recipes/recipe';
import type { RecordSet } from '@domain/records/record-set';
import type { TimelineEntry } from '@domain/timeline/timeline-entry';

import type { CookTemplate } from './cook-template';
import { RECIPE_TEMPLATES } from './recipe-templates';
import { type CookSchedule, createCook, createEntries, createRecipe } from './record-factories';
import { createMetadata, createRecordId, getCyclicItem, getLocalDate } from './record-helpers';
import { COMPLETED_COOKS, IN_PROGRESS_COOK, IN_PROGRESS_ELAPSED_MINUTES } from './sample-cooks';
import { createSampleGrills } from './sample-grills';
import { createRandom, type Random } from './seeded-random';
import type { EntryTemplate } from './timeline-templates';

interface GeneratorOptions {
  cookCount: number;
  seed: number;
  now: Date;
}

const HISTORY_DAYS = 3650;
const MAX_DAYS_BETWEEN_COOKS = 7;
const COOKS_PER_RECIPE = 25;
const COOKS_PER_TIMELINE = 5;
const ENTRIES_PER_TIMELINE = 20;
const PLANNED_COOK_COUNT = 3;

const EXTRA_GRILLS = [
  { name: 'Pellet smoker', brandId: 'traeger', type: 'pellet', fuel: 'pellet' },
  { name: 'Camp griddle', brandId: 'blackstone', type: 'griddle', fuel: 'gas', portable: true },
];

const TITLE_SUFFIXES = [
  '',
  '',
  ', take two',
  ' at the lake',
  ' for the neighbors',
  ' in the rain',
  ' with the new rub',
  ' for a crowd',
];
const RECIPE_STYLES = [
  'Carolina',
  'Memphis',
  'Kansas City',
  'Dad’s',
  'Competition',
  'Camping',
  'Extra hot',
];
const NOTE_SENTENCES = [
  'Windy, so the fire needed watching.',
  'Salted the night before and it showed.',
  'Clean blue smoke the whole way.',
  'The new butcher is worth the drive.',
  'Ran hot for the first stretch, then settled once I closed the top vent halfway.',
  'Served with slaw, pickles and white bread.',
  'No leftovers.',
];

/**
 * Returns the same records for the same options. Cook 0 is in progress, the next three are planned
 * and the rest are completed, newest first.
 */
export function generateLogbook({ cookCount, seed, now }: GeneratorOptions): RecordSet {
  const random = createRandom(seed);
  const createdAt = getLocalDate(now, -HISTORY_DAYS - 7, [20, 0]);
  const grills = generateGrills(createdAt);
  const recipes = generateRecipes(Math.ceil(cookCount / COOKS_PER_RECIPE), createdAt);
  const daysBetweenCooks = Math.min(MAX_DAYS_BETWEEN_COOKS, HISTORY_DAYS / cookCount);
  const cooks: Cook[] = [];
  const entries: TimelineEntry[] = [];

  for (let index = 0; index < cookCount; index += 1) {
    const base = random.pickItem(COMPLETED_COOKS);
    const startAt = getLocalDate(now, -2 - Math.floor(index * daysBetweenCooks), base.startTime);
    const durationMinutes =
      index === 0
        ? IN_PROGRESS_ELAPSED_MINUTES
        : Math.round(base.durationMinutes * random.getNumber(0.85, 1.15));
    const template = index === 0 ? IN_PROGRESS_COOK : varyTemplate(base, grills, recipes, random);

    let schedule: CookSchedule;
    if (index === 0) {
      schedule = { status: 'in_progress', startAt: addMinutes(now, -durationMinutes) };
    } else if (index <= PLANNED_COOK_COUNT) {
      schedule = {
        status: 'planned',
        createdAt: now,
        plannedAt: getLocalDate(now, index * 2, base.startTime),
      };
    } else {
      schedule = { status: 'completed', startAt, endAt: addMinutes(startAt, durationMinutes) };
    }

    const cook = createCook(createRecordId('cooks', index), template, schedule);
    cooks.push(cook);
    if (index % COOKS_PER_TIMELINE === 0) {
      const timeline = generateTimeline(template, durationMinutes, random);
      entries.push(...createEntries(cook, timeline, entries.length));
    }
  }
  return { grills, cooks, recipes, photos: [], entries };
}

function generateGrills(createdAt: Date): Grill[] {
  return [...createSampleGrills(createdAt), ...EXTRA_GRILLS].map((fields, index) =>
    grillSchema.parse({ ...fields, ...createMetadata(createRecordId('grills', index), createdAt) }),
  );
}

function generateRecipes(recipeCount: number, createdAt: Date): Recipe[] {
  return Array.from({ length: recipeCount }, (_, index) => {
    const template = getCyclicItem(RECIPE_TEMPLATES, index);
    const version = Math.floor(index / (RECIPE_TEMPLATES.length * RECIPE_STYLES.length)) + 1;
    const name = `${template.name}, ${getCyclicItem(RECIPE_STYLES, index)} style no. ${version}`;
    return createRecipe({ ...template, id: createRecordId('recipes', index), name }, createdAt);
  });
}

function varyTemplate(
  base: CookTemplate,
  grills: Grill[],
  recipes: Recipe[],
  random: Random,
): CookTemplate {
  const sentenceCount = random.pickItem([0, 0, 0, 1, 1, 2, 3, 7]);
  const firstSentenceIndex = random.getInteger(0, NOTE_SENTENCES.length - 1);
  const sentences = Array.from({ length: sentenceCount }, (_, index) =>
    getCyclicItem(NOTE_SENTENCES, firstSentenceIndex + index),
  );
  const matchingRecipes = listRecipeVariants(base, recipes);
  return {
    ...base,
    ...(base.weightLb !== undefined && {
      weightLb: Math.round(base.weightLb * random.getNumber(8, 12)) / 10,
    }),
    title: base.title + random.pickItem(TITLE_SUFFIXES),
    grillId: random.getNumber(0, 1) < 0.7 ? base.grillId : random.pickItem(grills).id,
    recipeId: matchingRecipes.length === 0 ? null : random.pickItem(matchingRecipes).id,
    rating: random.pickItem([null, null, 2, 3, 3, 4, 4, 4, 5, 5]),
    notes: sentenceCount === 0 ? null : sentences.join(' '),
  };
}

/** Returns the generated recipes that derive from the recipe of `template`. */
function listRecipeVariants(template: CookTemplate, recipes: Recipe[]): Recipe[] {
  const baseRecipe = RECIPE_TEMPLATES.find(({ id }) => id === template.recipeId);
  if (baseRecipe === undefined) return [];
  return recipes.filter(({ name }) => name.startsWith(baseRecipe.name));
}

function generateTimeline(
  { targetF = 160, technique }: CookTemplate,
  durationMinutes: number,
  random: Random,
): EntryTemplate[] {
  const isColdSmoke = technique === 'cold_smoke';
  const isSlow = technique === 'low_and_slow' || technique === 'hot_smoke';
  const hotPitF = isSlow ? 250 : 400;
  const pitF = isColdSmoke ? 70 : hotPitF;
  const initialF = 40;
  const finalF = isColdSmoke ? 60 : targetF;
  return Array.from({ length: ENTRIES_PER_TIMELINE }, (_, index) => {
    const progress = index / ENTRIES_PER_TIMELINE;
    const minute = progress * durationMinutes;
    if (index % 4 === 3) return [minute, random.pickItem(['spritz', 'fuel', 'flip'] as const)];
    const meatF = Math.round(initialF + (finalF - initialF) * Math.sqrt(progress));
    return [minute, 'reading', meatF, pitF + random.getInteger(-12, 12)];
  });
}
