import type { Cook, Protein, Technique } from '@domain/cooks/cook';

import type { PictureName } from './picture-sizes';
import type { LocalTime } from './record-helpers';
import type { EntryTemplate } from './timeline-templates';

/** The fields of a cook that do not depend on the date, in °F and pounds. */
export interface CookTemplate extends Partial<
  Pick<Cook, 'recipeId' | 'sourceCookId' | 'wood' | 'rating' | 'notes' | 'nextTimeNote'>
> {
  title: string;
  grillId: string;
  proteins: Protein[];
  technique: Technique;
  targetF?: number;
  reachedF?: number;
  weightLb?: number;
  pictures?: PictureName[];
  timeline?: EntryTemplate[];
}

export interface CompletedCookTemplate extends CookTemplate {
  daysAgo: number;
  startTime: LocalTime;
  durationMinutes: number;
}
