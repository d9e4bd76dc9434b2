import { addEventListener } from 'expo-linking';

import type { LinkSource } from '@domain/links/link-source';
import { getLauncherModule } from '@modules/emberlog-launcher';

export function createExpoLinkSource(): LinkSource {
  return {
    subscribeToUrls(listener) {
      const launcher = getLauncherModule();
      const subscription = addEventListener('url', ({ url }) => {
        // The module has recorded this URL too; a later subscriber must not receive it again.
        launcher.takePendingUrl();
        listener(url);
      });
      const pendingUrl = launcher.takePendingUrl();
      if (pendingUrl !== null) listener(pendingUrl);
      return () => subscription.remove();
    },
  };
}
