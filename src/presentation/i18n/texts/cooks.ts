import type { CookStatus, Protein, Technique } from '@domain/cooks/cook';

import { formatCount } from '../format-count';

export const cooks = {
  statuses: {
    planned: 'Planned',
    in_progress: 'In progress',
    completed: 'Completed',
  } satisfies Record<CookStatus, string>,
  proteins: {
    beef: 'Beef',
    pork: 'Pork',
    chicken: 'Chicken',
    turkey: 'Turkey',
    fish: 'Fish',
    lamb: 'Lamb',
    seafood: 'Seafood',
    game: 'Game',
    vegetables: 'Vegetables',
    other: 'Other',
  } satisfies Record<Protein, string>,
  techniques: {
    direct: 'Direct',
    indirect: 'Indirect',
    low_and_slow: 'Low and slow',
    hot_smoke: 'Hot smoke',
    cold_smoke: 'Cold smoke',
    reverse_sear: 'Reverse sear',
    rotisserie: 'Rotisserie',
    plancha: 'Plancha',
    other: 'Other',
  } satisfies Record<Technique, string>,
  cookCount: (count: number) => formatCount(count, 'cook'),
  starCount: (count: number) => formatCount(count, 'star'),
  deletedGrill: 'Deleted grill',
  nowCooking: 'Now cooking',
  target: (temperature: string) => `Target ${temperature}`,
  complete: 'Complete',
  completedToast: (title: string) => `${title} completed`,
  undo: 'Undo',
  completeCurrent: {
    title: 'Complete the current cook?',
    message: (title: string) => `${title} is still on. It ends now, and this one starts.`,
    confirm: 'Complete and start',
  },
  newCook: 'New cook',
  empty: {
    title: 'No cooks yet',
    message: 'Light the fire and log it here. Every cook makes the next one better.',
    action: 'Log your first cook',
  },
  secondCook: {
    title: 'Two cooks are in progress',
    message: (title: string) => `${title} started earlier and is still running.`,
    action: 'Complete it',
  },
  damage: {
    title: "Part of your logbook couldn't be read",
    message: 'It was set aside, not erased. Sync or an import brings those records back.',
  },
  search: {
    open: 'Search cooks',
    close: 'Close search',
    placeholder: 'Title, notes or grill',
    filters: {
      protein: 'Protein',
      technique: 'Technique',
      grillId: 'Grill',
      status: 'Status',
      minRating: 'Rating',
    },
    anyOption: 'Any',
    minRating: (count: number) =>
      count === 5 ? '5 stars' : `${formatCount(count, 'star')} and up`,
    noMatch: {
      title: 'No matching cooks',
      message: 'Try fewer words, or drop a filter.',
      action: 'Show all cooks',
    },
  },
};
