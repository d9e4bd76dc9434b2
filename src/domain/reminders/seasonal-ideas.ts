import seasonalIdeas from '@assets/data/seasonal-ideas.json';

export interface SeasonalIdea {
  id: string;
  /** 1 is January. */
  months: readonly number[];
  title: string;
  body: string;
}

const RELATED_IDEA_COUNT = 3;

export const SEASONAL_IDEAS: readonly SeasonalIdea[] = seasonalIdeas;

export function findSeasonalIdea(ideaId: string): SeasonalIdea | undefined {
  return SEASONAL_IDEAS.find((idea) => idea.id === ideaId);
}

/** Returns the ideas of `month` that follow `idea` in the list, wrapping round at its end. */
export function listRelatedIdeas(idea: SeasonalIdea, month: number): SeasonalIdea[] {
  const index = SEASONAL_IDEAS.indexOf(idea);
  return [...SEASONAL_IDEAS.slice(index + 1), ...SEASONAL_IDEAS.slice(0, index)]
    .filter(({ months }) => months.includes(month))
    .slice(0, RELATED_IDEA_COUNT);
}
