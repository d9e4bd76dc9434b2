import seasonalIdeas from '@assets/data/seasonal-ideas.json';

export interface SeasonalIdea {
  id: string;
  /** 1 is January. */
  months: readonly number[];
  title: string;
  body: string;
}

export const SEASONAL_IDEAS: readonly SeasonalIdea[] = seasonalIdeas;

export function findSeasonalIdea(ideaId: string): SeasonalIdea | undefined {
  return SEASONAL_IDEAS.find((idea) => idea.id === ideaId);
}
