/** Keeps a URL that arrives before the first subscriber, as a cold start does. */
export function createFakeLinkSource() {
  let listener = null;
  let pendingUrl = null;
  return {
    subscribeToUrls(nextListener) {
      listener = nextListener;
      if (pendingUrl !== null) listener(pendingUrl);
      pendingUrl = null;
      return () => {
        listener = null;
      };
    },
    openUrl(url) {
      if (listener === null) pendingUrl = url;
      else listener(url);
    },
  };
}
