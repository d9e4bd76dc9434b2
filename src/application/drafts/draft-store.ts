import * as z from 'zod';

import type { ApplicationCore } from '@application/application-core';
import { deleteUnlistedPhotoFiles } from '@application/photos/photo-files';
import { createStoredValue, type StoredValue } from '@application/storage/stored-value';
import type { NewPhoto } from '@domain/photos/photo';

import { createPhotoRecovery, type PhotoRecovery } from './photo-recovery';

const draftSchema = z.object({
  route: z.object({ key: z.string(), name: z.string(), params: z.looseObject({}).optional() }),
  recordId: z.string(),
  changedValues: z.looseObject({}),
});

const photoValuesSchema = z.object({
  photos: z.object({ newPhotos: z.array(z.object({ id: z.string() })) }),
});

interface Draft {
  route: { key: string; name: string; params?: object | undefined };
  recordId: string;
  changedValues: object;
}

/** The open forms, stored on each change so that they survive the app being killed. */
export interface DraftStore extends Pick<PhotoRecovery, 'savePhotoRequest'> {
  /** Call it after the logbook has loaded. */
  loadDrafts: () => Promise<void>;
  /** In the order in which their forms were opened. */
  listDrafts: () => Draft[];
  getDraft: (routeKey: string) => Draft | undefined;
  saveDraft: (draft: Draft) => void;
  /** Removes the drafts of forms that are no longer open, and the photo files they did not save. */
  retainDrafts: (openRouteKeys: readonly string[]) => void;
  /** Returns, once, the photos that were taken for a form while Android had killed the app. */
  takeRecoveredPhotos: (routeKey: string) => NewPhoto[];
}

function listNewPhotoIds({ changedValues }: Draft): string[] {
  const newPhotos = photoValuesSchema.safeParse(changedValues).data?.photos.newPhotos ?? [];
  return newPhotos.map(({ id }) => id);
}

function createStoredDrafts({ services }: ApplicationCore): StoredValue<Draft[]> {
  return createStoredValue<Draft[]>(services.keyValueStore, 'drafts', z.array(draftSchema));
}

/** Resolves to the ids of the photos that open forms have added and not saved yet. */
export async function readDraftPhotoIds(core: ApplicationCore): Promise<string[]> {
  const drafts = await createStoredDrafts(core).readValue();
  return drafts?.flatMap(listNewPhotoIds) ?? [];
}

export function createDraftStore(core: ApplicationCore): DraftStore {
  const storedDrafts = createStoredDrafts(core);
  const { savePhotoRequest, recoverPhotos } = createPhotoRecovery(core);
  const draftsByKey = new Map<string, Draft>();
  let recoveredPhotosByKey = new Map<string, NewPhoto[]>();

  function storeDrafts(): void {
    // The form still holds its values, and Save reports a full disk.
    storedDrafts.writeValue([...draftsByKey.values()]).catch(() => undefined);
  }

  return {
    savePhotoRequest,

    async loadDrafts() {
      const drafts = (await storedDrafts.readValue().catch(() => null)) ?? [];
      recoveredPhotosByKey = await recoverPhotos(drafts.map(({ route }) => route.key));
      const hasChanges = drafts.some((draft) => Object.keys(draft.changedValues).length > 0);
      // An unchanged form reopens only with a changed one, such as the cook form under "Add grill".
      if (hasChanges || recoveredPhotosByKey.size > 0) {
        for (const draft of drafts) draftsByKey.set(draft.route.key, draft);
      }
    },

    listDrafts: () => [...draftsByKey.values()],

    getDraft: (routeKey) => draftsByKey.get(routeKey),

    saveDraft({ route: { key, name, params }, recordId, changedValues }) {
      draftsByKey.set(key, { route: { key, name, params }, recordId, changedValues });
      storeDrafts();
    },

    retainDrafts(openRouteKeys) {
      for (const [routeKey, draft] of draftsByKey) {
        if (openRouteKeys.includes(routeKey)) continue;
        draftsByKey.delete(routeKey);
        storeDrafts();
        void deleteUnlistedPhotoFiles(core, listNewPhotoIds(draft));
      }
    },

    takeRecoveredPhotos: (routeKey) => recoveredPhotosByKey.get(routeKey)?.splice(0) ?? [],
  };
}
