import type { EnqueueTask } from '@domain/system/task-queue';

import type { RecordChanges, RecordSet } from './record-set';

export type StartupRecords = Pick<RecordSet, 'grills' | 'cooks' | 'recipes'>;

export interface StorageStatus {
  /** Changes when stored records may have been lost: the store was empty or a shard was corrupt. */
  epoch: string;
  /** Increases with every write within an `epoch`. */
  revision: number;
  /** The number of shards that failed to load since launch. */
  damagedShardCount: number;
}

/** Whether no write and no quarantine happened between `first` and `second`. */
export function isSameRevision(first: StorageStatus, second: StorageStatus): boolean {
  return first.epoch === second.epoch && first.revision === second.revision;
}

export class NewerFormatError extends Error {}

/** Durable record storage. Callers must not overlap calls. */
export interface LogbookRepository {
  /** Must be the first call. Throws `NewerFormatError` for data written by a later release. */
  loadStartupRecords: () => Promise<StartupRecords>;
  loadTimeline: (cookId: string) => Promise<RecordSet['entries']>;
  /**
   * Throws when a shard is still in place but unreadable, because the result would be partial.
   * Each batch of reads goes through `runBatch`, and other calls may run between two batches.
   */
  loadAllRecords: (runBatch?: EnqueueTask) => Promise<RecordSet>;
  /** Each shard is replaced atomically, but a failure can leave only some of them replaced. */
  saveChanges: (changes: RecordChanges) => Promise<void>;
  getStatus: () => StorageStatus;
}
