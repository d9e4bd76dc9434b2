import type { Cook } from '@domain/cooks/cook';
import { EMPTY_COOK_TEMPLATE } from '@domain/cooks/cook-setup';
import type { Grill } from '@domain/grills/grill';
import type { Recipe } from '@domain/recipes/recipe';
import { texts } from '@presentation/i18n';

// These records only fill the tour's art. They are never stored.

const { examples } = texts.tour;

const START_AT = '2027-07-04T06:00:00.000Z';
const METADATA = { id: 'example', createdAt: START_AT, updatedAt: START_AT, deleted: false };

/** 6:42:18 */
export const EXAMPLE_ELAPSED_MS = 24_138_000;
/** 203 °F */
export const EXAMPLE_TARGET_C = 95;

export const EXAMPLE_COOK: Cook = {
  ...EMPTY_COOK_TEMPLATE,
  ...METADATA,
  title: examples.completedCook,
  grillId: METADATA.id,
  status: 'completed',
  proteins: ['beef'],
  technique: 'low_and_slow',
  startAt: START_AT,
  endAt: '2027-07-04T18:40:00.000Z',
  rating: 5,
};

export const EXAMPLE_KAMADO: Grill = {
  ...METADATA,
  name: examples.kamado,
  brandId: null,
  type: 'kamado',
  fuel: 'charcoal',
  areaCm2: null,
  burners: null,
  portable: null,
  purchaseDate: null,
  notes: null,
};

export const EXAMPLE_OFFSET: Grill = {
  ...EXAMPLE_KAMADO,
  name: examples.offset,
  type: 'offset',
  fuel: 'wood',
};

export const EXAMPLE_RECIPE = {
  ...METADATA,
  name: examples.recipe,
  summary: null,
  technique: 'indirect',
  prepMin: 20,
  cookMin: 45,
  servings: 4,
  targetCoreTempC: 80,
  ingredients: [],
  steps: [],
  photoIds: [],
} satisfies Recipe;
