import type { LinkSource } from '@domain/links/link-source';

/**
 * `?link=emberlog://stats` is a cold start with that link. Changing the address to
 * `#emberlog://stats` opens it in the running preview.
 */
export function createPreviewLinkSource(): LinkSource {
  let pendingUrl = new URLSearchParams(window.location.search).get('link');
  return {
    subscribeToUrls(listener) {
      const handleHashChange = (): void => listener(window.location.hash.slice(1));
      window.addEventListener('hashchange', handleHashChange);
      if (pendingUrl !== null) listener(pendingUrl);
      pendingUrl = null;
      return () => window.removeEventListener('hashchange', handleHashChange);
    },
  };
}
