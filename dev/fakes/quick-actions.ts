import type { QuickActions } from '@domain/links/quick-actions';

/** A browser tab has no icon menu. The preview's link source opens the same URLs. */
export function createPreviewQuickActions(): QuickActions {
  return {
    setActions: () => Promise.resolve(),
    subscribeToUrls: () => () => undefined,
  };
}
