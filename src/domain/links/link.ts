const LINK_PREFIX = 'emberlog://';

export const LINK_URLS = {
  cooks: `${LINK_PREFIX}cooks`,
  currentCook: `${LINK_PREFIX}cooks/current`,
  newCook: `${LINK_PREFIX}cooks/new`,
  newRecipe: `${LINK_PREFIX}recipes/new`,
  stats: `${LINK_PREFIX}stats`,
};

export type Link =
  | { kind: 'cooks' | 'current_cook' | 'new_cook' | 'new_recipe' | 'stats' }
  | { kind: 'cook'; cookId: string }
  | { kind: 'idea'; ideaId: string };

const LINKS_BY_URL = new Map<string, Link>([
  [LINK_URLS.cooks, { kind: 'cooks' }],
  [LINK_URLS.currentCook, { kind: 'current_cook' }],
  [LINK_URLS.newCook, { kind: 'new_cook' }],
  [LINK_URLS.newRecipe, { kind: 'new_recipe' }],
  [LINK_URLS.stats, { kind: 'stats' }],
]);

export function getCookUrl(cookId: string): string {
  return `${LINK_PREFIX}cooks/${cookId}`;
}

export function getIdeaUrl(ideaId: string): string {
  return `${LINK_PREFIX}ideas/${ideaId}`;
}

/** Returns `null` for a `url` that names no screen. A query and a fragment are ignored. */
export function parseLink(url: string): Link | null {
  const path = /^emberlog:\/+([^?#]*)/i.exec(url)?.[1] ?? '';
  const segments = path.split('/').filter((segment) => segment !== '');
  const fixedLink = LINKS_BY_URL.get(LINK_PREFIX + segments.join('/').toLowerCase());
  if (fixedLink !== undefined) return fixedLink;

  const [collection, id] = segments;
  if (id === undefined || segments.length > 2) return null;
  if (collection?.toLowerCase() === 'cooks') return { kind: 'cook', cookId: id };
  if (collection?.toLowerCase() === 'ideas') return { kind: 'idea', ideaId: id };
  return null;
}
