import type { ApplicationCore } from '@application/application-core';

export type SyncStore = object;

export function createSyncStore(_core: ApplicationCore): SyncStore {
  return {};
}
