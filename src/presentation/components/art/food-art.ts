import type { Protein, Technique } from '@domain/cooks/cook';
import type { Gradient } from '@presentation/theme/colors';

import type { IconName } from './icon';

export interface FoodArt {
  icon: IconName;
  gradient: Gradient;
}

export const PROTEIN_ART: Record<Protein, FoodArt> = {
  beef: { icon: { material: 'cow' }, gradient: ['#B8431A', '#66170A'] },
  pork: { icon: { material: 'pig-variant' }, gradient: ['#D0605A', '#86283A'] },
  chicken: { icon: { material: 'food-drumstick' }, gradient: ['#D68A22', '#9A4A0C'] },
  turkey: { icon: { material: 'food-turkey' }, gradient: ['#B5703A', '#673516'] },
  fish: { icon: { material: 'fish' }, gradient: ['#3F87B0', '#1C436B'] },
  lamb: { icon: { material: 'sheep' }, gradient: ['#9A5A86', '#50254E'] },
  seafood: { icon: { material: 'waves' }, gradient: ['#2E9690', '#12505A'] },
  game: { icon: { material: 'rabbit' }, gradient: ['#80763A', '#42391A'] },
  vegetables: { icon: { material: 'carrot' }, gradient: ['#649A48', '#285A2E'] },
  other: { icon: { material: 'silverware-fork-knife' }, gradient: ['#8A7768', '#45372E'] },
};

export const TECHNIQUE_ART: Record<Technique, FoodArt> = {
  direct: { icon: { material: 'fire' }, gradient: ['#E0641A', '#96260A'] },
  indirect: { icon: { material: 'grill' }, gradient: ['#CB7F26', '#7F3E10'] },
  low_and_slow: { icon: { material: 'timer-sand' }, gradient: ['#9E4428', '#4A1A10'] },
  hot_smoke: { icon: { material: 'smoke' }, gradient: ['#8A6A5A', '#41302A'] },
  cold_smoke: { icon: { material: 'snowflake' }, gradient: ['#6588A6', '#2E465E'] },
  reverse_sear: { icon: { material: 'food-steak' }, gradient: ['#BC3A38', '#621424'] },
  rotisserie: { icon: { material: 'rotate-360' }, gradient: ['#B98A24', '#6E4410'] },
  plancha: { icon: { material: 'square-rounded' }, gradient: ['#66706E', '#2C3434'] },
  other: PROTEIN_ART.other,
};

const DEFAULT_ART: FoodArt = { icon: { material: 'grill' }, gradient: ['#C9541C', '#6E220E'] };

/** Returns the art of the first protein, else of the technique. */
export function getFoodArt(dish: { proteins?: Protein[]; technique: Technique | null }): FoodArt {
  const protein = dish.proteins?.[0];
  if (protein !== undefined) return PROTEIN_ART[protein];
  return dish.technique === null ? DEFAULT_ART : TECHNIQUE_ART[dish.technique];
}
