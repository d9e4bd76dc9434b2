import { type Link, LINK_URLS, parseLink } from '@domain/links/link';
import { QUICK_ACTION_NAMES, type QuickActionName } from '@domain/links/quick-actions';
import type { Services } from '@domain/services';

export type QuickActionTitles = Record<QuickActionName, string>;

/** A failure is not reported: the user has no remedy, and the next launch registers them again. */
export function registerQuickActions(services: Services, titles: QuickActionTitles): Promise<void> {
  const actions = QUICK_ACTION_NAMES.map((name) => ({
    name,
    title: titles[name],
    url: LINK_URLS[name],
  }));
  return services.quickActions.setActions(actions).catch(() => undefined);
}

/**
 * Delivers each valid link from a URL, a quick action or a tapped notification, starting with the
 * one that launched the app. Returns the unsubscribe function.
 */
export function subscribeToLinks(
  { linkSource, quickActions, notifier }: Services,
  listener: (link: Link) => void,
): () => void {
  const unsubscribeFunctions = [linkSource, quickActions, notifier].map((source) =>
    source.subscribeToUrls((url) => {
      const link = parseLink(url);
      if (link !== null) listener(link);
    }),
  );
  return () => {
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
  };
}
