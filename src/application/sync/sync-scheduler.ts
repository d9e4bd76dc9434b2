import type { ApplicationCore } from '@application/application-core';
import { isSameRevision } from '@domain/records/logbook-repository';

import type { SyncStore } from './sync-store';

/** Leaves the first seconds after launch to the first screen. */
const LAUNCH_DELAY_MS = 2000;
const CHANGE_DEBOUNCE_MS = 5000;
const FIRST_RETRY_DELAY_MS = 5000;
const POLL_INTERVAL_MS = 5 * 60_000;

/**
 * Syncs after launch, on foreground, shortly after changes, and periodically while the app is open.
 * Returns the stop function.
 */
export function startSyncScheduler(
  { logbook, services }: ApplicationCore,
  sync: SyncStore,
): () => void {
  let cancelTimer: (() => void) | null = null;
  let hasUnsyncedChange = false;
  let retryCount = 0;

  function startSync(): void {
    cancelTimer?.();
    hasUnsyncedChange = false;
    void sync.getState().syncNow();
  }

  function scheduleSync(delayMs: number): void {
    cancelTimer?.();
    cancelTimer = services.cloud.taskScheduler.scheduleTask(delayMs, startSync);
  }

  function scheduleNextSync(): void {
    const isSynced = Object.values(sync.getState().outcomes).every((value) => value === 'synced');
    const retryDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryCount, POLL_INTERVAL_MS);
    retryCount = isSynced ? 0 : retryCount + 1;
    if (!hasUnsyncedChange) scheduleSync(isSynced ? POLL_INTERVAL_MS : retryDelayMs);
  }

  const unsubscribeFunctions = [
    logbook.subscribe(({ storageStatus }, { storageStatus: previous }) => {
      if (isSameRevision(storageStatus, previous)) return;
      hasUnsyncedChange = true;
      retryCount = 0;
      scheduleSync(CHANGE_DEBOUNCE_MS);
    }),
    sync.subscribe((state, previous) => {
      if (previous.isSyncing && !state.isSyncing) scheduleNextSync();
    }),
    services.appLifecycle.subscribeToForeground(() => {
      retryCount = 0;
      scheduleSync(0);
    }),
    // Timers stop in the background, so a pending change is pushed at once.
    services.appLifecycle.subscribeToBackground(() => {
      if (hasUnsyncedChange) startSync();
    }),
  ];
  scheduleSync(LAUNCH_DELAY_MS);

  return () => {
    cancelTimer?.();
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
  };
}
