import type { Grill } from '@domain/grills/grill';
import { normalizeSearchText, splitSearchWords } from '@domain/search/search-text';

import type { Cook, CookStatus, Protein, Technique } from './cook';

/** `null` matches every cook. */
export interface CookFilters {
  protein: Protein | null;
  technique: Technique | null;
  grillId: string | null;
  status: CookStatus | null;
  minRating: number | null;
}

export interface CookSearch extends CookFilters {
  query: string;
}

export const EMPTY_COOK_SEARCH: CookSearch = {
  query: '',
  protein: null,
  technique: null,
  grillId: null,
  status: null,
  minRating: null,
};

export type CookSearchIndex = readonly { cook: Cook; text: string }[];

/** Normalizes each cook's searchable text once, so that a keystroke only compares. */
export function buildCookSearchIndex(
  cooks: readonly Cook[],
  grills: ReadonlyMap<string, Grill>,
): CookSearchIndex {
  return cooks.map((cook) => {
    const grillName = grills.get(cook.grillId)?.name;
    const parts = [cook.title, cook.notes, cook.nextTimeNote, cook.wood, grillName];
    return { cook, text: normalizeSearchText(parts.join('\n')) };
  });
}

function matchesFilters(cook: Cook, filters: CookFilters): boolean {
  return (
    (filters.protein === null || cook.proteins.includes(filters.protein)) &&
    (filters.technique === null || cook.technique === filters.technique) &&
    (filters.grillId === null || cook.grillId === filters.grillId) &&
    (filters.status === null || cook.status === filters.status) &&
    (filters.minRating === null || (cook.rating ?? 0) >= filters.minRating)
  );
}

/** Returns the cooks that contain every word of the query and pass every filter, in index order. */
export function searchCooks(index: CookSearchIndex, search: CookSearch): Cook[] {
  let matches = index;
  for (const word of splitSearchWords(search.query)) {
    matches = matches.filter(({ text }) => text.includes(word));
  }
  return matches.map(({ cook }) => cook).filter((cook) => matchesFilters(cook, search));
}
