import * as z from 'zod';

import type { ApplicationCore } from '@application/application-core';
import { addCookPhotos } from '@application/cooks/add-cook-photos';
import { selectCurrentCook } from '@application/logbook/logbook-selectors';
import { addPhotoFiles } from '@application/photos/photo-files';
import { createStoredValue } from '@application/storage/stored-value';
import type { NewPhoto } from '@domain/photos/photo';

const draftSchema = z.object({
  route: z.object({ key: z.string(), name: z.string(), params: z.looseObject({}).optional() }),
  changedValues: z.looseObject({}),
});

interface Draft {
  route: { key: string; name: string; params?: object | undefined };
  changedValues: object;
}

/** The open forms, stored on each change so that they survive the app being killed. */
export interface DraftStore {
  /** Call it after the logbook has loaded. */
  loadDrafts: () => Promise<void>;
  /** In the order in which their forms were opened. */
  listDrafts: () => Draft[];
  getDraft: (routeKey: string) => Draft | undefined;
  saveDraft: (draft: Draft) => void;
  /** Removes the drafts of forms that are no longer open. */
  retainDrafts: (openRouteKeys: readonly string[]) => void;
  /** Returns, once, the photos that were taken for a form while Android had killed the app. */
  takeRecoveredPhotos: () => NewPhoto[];
}

export function createDraftStore(core: ApplicationCore): DraftStore {
  const { services } = core;
  const storedDrafts = createStoredValue<Draft[]>(
    services.keyValueStore,
    'drafts',
    z.array(draftSchema),
  );
  const draftsByKey = new Map<string, Draft>();
  let recoveredPhotos: NewPhoto[] = [];

  function storeDrafts(): void {
    // The form still holds its values, and Save reports a full disk.
    storedDrafts.writeValue([...draftsByKey.values()]).catch(() => undefined);
  }

  return {
    async loadDrafts() {
      const drafts = (await storedDrafts.readValue().catch(() => null)) ?? [];
      const pendingUris = await services.photoPicker.takePendingUris().catch(() => []);
      const pendingPhotos = await addPhotoFiles(services, pendingUris);
      const hasChanges = drafts.some((draft) => Object.keys(draft.changedValues).length > 0);
      const currentCook = selectCurrentCook(core.logbook.getState());

      if (drafts.length > 0 && (hasChanges || pendingPhotos.length > 0)) {
        for (const draft of drafts) draftsByKey.set(draft.route.key, draft);
        recoveredPhotos = pendingPhotos;
      } else if (pendingPhotos.length > 0 && currentCook !== undefined) {
        // Outside a form, only the cook in progress opens the camera.
        await addCookPhotos(core, currentCook.id, pendingPhotos);
      }
    },

    listDrafts: () => [...draftsByKey.values()],

    getDraft: (routeKey) => draftsByKey.get(routeKey),

    saveDraft({ route: { key, name, params }, changedValues }) {
      draftsByKey.set(key, { route: { key, name, params }, changedValues });
      storeDrafts();
    },

    retainDrafts(openRouteKeys) {
      const closedKeys = [...draftsByKey.keys()].filter((key) => !openRouteKeys.includes(key));
      for (const key of closedKeys) draftsByKey.delete(key);
      if (closedKeys.length > 0) storeDrafts();
    },

    takeRecoveredPhotos: () => recoveredPhotos.splice(0),
  };
}
