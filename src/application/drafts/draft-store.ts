import type { ApplicationCore } from '@application/application-core';

export type DraftStore = object;

export function createDraftStore(_core: ApplicationCore): DraftStore {
  return {};
}
