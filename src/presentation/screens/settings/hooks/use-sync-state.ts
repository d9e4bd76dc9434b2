import { useStore } from 'zustand';

import type { SyncState } from '@application/sync/sync-store';
import type { DestinationKind } from '@domain/sync/cloud-ports';
import type { SyncProblem } from '@domain/sync/sync-error';
import { useApplication } from '@presentation/hooks/use-application';

export function useSyncState<Value>(selector: (state: SyncState) => Value): Value {
  return useStore(useApplication().sync, selector);
}

export function useSyncProblem(kind: DestinationKind): SyncProblem | null {
  const outcome = useSyncState((state) => state.outcomes[kind]);
  return outcome === undefined || outcome === 'synced' || outcome === 'transferring'
    ? null
    : outcome;
}
