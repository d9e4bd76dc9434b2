import type { SubscribeToUrls } from './link-source';

/** Keys of `LINK_URLS`, in menu order. */
export const QUICK_ACTION_NAMES = ['currentCook', 'newCook', 'newRecipe', 'stats'] as const;

export type QuickActionName = (typeof QUICK_ACTION_NAMES)[number];

interface QuickAction {
  name: QuickActionName;
  title: string;
  url: string;
}

export interface QuickActions {
  /** Replaces the actions in the app icon's menu. */
  setActions: (actions: readonly QuickAction[]) => Promise<void>;
  /** Delivers the `url` of each action that is chosen while subscribed. */
  subscribeToUrls: SubscribeToUrls;
}
