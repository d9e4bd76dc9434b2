import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';

import { registerQuickActions, subscribeToLinks } from '@application/links/link-operations';
import { selectCurrentCook } from '@application/logbook/logbook-selectors';
import type { Link } from '@domain/links/link';
import { createTaskQueue } from '@domain/system/task-queue';
import type { OverlayStore } from '@presentation/components/overlays/overlay-store';
import { useOverlays, useOverlayStore } from '@presentation/components/overlays/use-overlays';
import { useApplication } from '@presentation/hooks/use-application';
import { texts } from '@presentation/i18n';

import { getLinkAction } from './link-navigation';

/** Resolves once no sheet shows work in progress, such as an import. */
function waitUntilSheetsAreDismissible(overlayStore: OverlayStore): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = overlayStore.subscribe(checkSheets);
    function checkSheets(): void {
      if (overlayStore.getState().sheets.some((sheet) => !sheet.isDismissible)) return;
      unsubscribe();
      resolve();
    }
    checkSheets();
  });
}

/** Registers the quick actions, and opens each link, quick action and tapped notification. */
export function useExternalLinks(): void {
  const { services, logbook } = useApplication();
  const navigation = use(NavigationContainerRefContext);
  const overlayStore = useOverlayStore();
  const { confirmDiscard } = useOverlays();

  /** Resolves to whether no sheet remains open. */
  async function closeSheets(): Promise<boolean> {
    const hasChanges = overlayStore.getState().changedSheetIds.length > 0;
    if (hasChanges && !(await confirmDiscard())) return false;
    for (const sheet of overlayStore.getState().sheets) sheet.closeSheet();
    return true;
  }

  const openLink = useEffectEvent(async (link: Link) => {
    await waitUntilSheetsAreDismissible(overlayStore);
    const topRoute = navigation?.getRootState()?.routes.at(-1);
    if (topRoute === undefined) return;
    const action = getLinkAction(link, selectCurrentCook(logbook.getState())?.id, topRoute);
    if (action === null || !(await closeSheets())) return;
    Keyboard.dismiss();
    navigation?.dispatch(action);
  });

  useEffect(() => {
    void registerQuickActions(services, texts.launcher.quickActions);
    const enqueueTask = createTaskQueue();
    return subscribeToLinks(services, (link) => void enqueueTask(() => openLink(link)));
  }, [services]);
}
