import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApplicationCore } from '@application/application-core';
import { createFailure, createSuccess, type Result } from '@domain/result';
import type { DestinationKind, SyncDestination, SyncFolder } from '@domain/sync/cloud-ports';
import { createDeviceValue } from '@domain/sync/device-value';
import { createTaskQueue } from '@domain/system/task-queue';

import { purgeExpiredData } from './purge-expired-data';
import { syncDestination, type SyncOutcome } from './sync-destination';

const folderSchema = z.object({ uri: z.string(), name: z.string() });

type FolderResult = Result<void, 'folder_failed'>;

export interface SyncState {
  /** The folder that an Android user chose, in addition to the device backup. */
  folder: SyncFolder | null;
  isSyncing: boolean;
  /** The outcome of each destination's last sync since launch. */
  outcomes: Partial<Record<DestinationKind, SyncOutcome>>;
  /** Never rejects. Calls during a sync share one further sync, which starts after it. */
  syncNow: () => Promise<void>;
  /** A cancelled picker is a success that changes nothing. */
  chooseFolder: () => Promise<FolderResult>;
  /** Stops syncing with the folder and leaves its files. */
  disconnectFolder: () => Promise<FolderResult>;
}

export type SyncStore = StoreApi<SyncState>;

export function createSyncStore(core: ApplicationCore): SyncStore {
  const { clock, cloud } = core.services;
  const storedFolder = createDeviceValue(cloud.deviceState, 'folder', folderSchema);
  const enqueueTask = createTaskQueue();
  let queuedSync: Promise<void> | null = null;

  return createStore<SyncState>((set, get) => {
    async function runSync(): Promise<void> {
      set({ isSyncing: true });
      await purgeExpiredData(core);
      const { folder } = get();
      const outcomes: SyncState['outcomes'] = {};
      let isLastSynced = false;
      for (const destination of listDestinations(folder)) {
        outcomes[destination.kind] = await syncDestination(core, destination);
        isLastSynced = outcomes[destination.kind] === 'synced';
      }
      // The outcomes say nothing about a folder that was chosen during this sync.
      if (get().folder === folder) {
        const lastSyncAt = clock.getNow().toISOString();
        if (isLastSynced) await core.settings.getState().updateSettings({ lastSyncAt });
        set({ outcomes });
      }
      set({ isSyncing: false });
    }

    /** `lastSyncAt` describes the last destination. A folder does not replace the device backup. */
    function listDestinations(folder: SyncFolder | null): SyncDestination[] {
      if (folder === null || cloud.folderAccess === null) return [cloud.defaultDestination];
      return [cloud.defaultDestination, cloud.folderAccess.createDestination(folder)];
    }

    async function changeFolder(folder: SyncFolder | null): Promise<FolderResult> {
      storedFolder.writeValue(folder);
      set({ folder, outcomes: {} });
      await core.settings.getState().updateSettings({ lastSyncAt: null });
      void get().syncNow();
      return createSuccess(undefined);
    }

    async function chooseFolder(): Promise<FolderResult> {
      const folder = (await cloud.folderAccess?.pickFolder()) ?? null;
      return folder === null ? createSuccess(undefined) : changeFolder(folder);
    }

    return {
      folder: cloud.folderAccess === null ? null : storedFolder.readValue(),
      isSyncing: false,
      outcomes: {},

      syncNow() {
        queuedSync ??= enqueueTask(() => {
          queuedSync = null;
          return runSync();
        });
        return queuedSync;
      },

      chooseFolder: () => chooseFolder().catch(() => createFailure('folder_failed')),
      disconnectFolder: () => changeFolder(null).catch(() => createFailure('folder_failed')),
    };
  });
}
