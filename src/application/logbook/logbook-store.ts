import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  isSameRevision,
  type LogbookRepository,
  type StorageStatus,
} from '@domain/records/logbook-repository';
import { isLiveRecord } from '@domain/records/record';
import type { RecordChanges, RecordSet } from '@domain/records/record-set';
import { createFailure, createSuccess, type Result } from '@domain/result';
import { createTaskQueue } from '@domain/system/task-queue';
import { sortEntriesOldestFirst, type TimelineEntry } from '@domain/timeline/timeline-entry';

import { applyChanges, EMPTY_RECORDS, type LogbookRecords } from './logbook-records';

/** The number of times that writes can interrupt one `readAllRecords`. */
const MAX_INTERRUPTION_COUNT = 3;

export type WriteResult = Result<void, 'write_failed'>;

interface StoredRecords {
  records: RecordSet;
  storageStatus: StorageStatus;
}

/**
 * Computes a write from the latest records. No other write runs between this call and the write,
 * so it must not await a logbook action; `loadAllRecords` reads storage from inside it.
 */
type BuildChanges = (
  records: LogbookRecords,
  loadAllRecords: () => Promise<RecordSet>,
) => RecordChanges | Promise<RecordChanges>;

export interface LogbookState extends LogbookRecords {
  storageStatus: StorageStatus;
  /** Rejects when storage cannot be opened. */
  loadLogbook: () => Promise<void>;
  /** Adds the cook's entries to `timelines`, where writes then keep them current. */
  loadTimeline: (cookId: string) => Promise<Result<void, 'read_failed'>>;
  /** Reads every stored record with the status of that moment. Rejects rather than omit any. */
  readAllRecords: () => Promise<StoredRecords>;
  /** The one write path of edits, sync and import. State changes only after storage has. */
  writeRecords: (buildChanges: BuildChanges) => Promise<WriteResult>;
}

export type LogbookStore = StoreApi<LogbookState>;

export function createLogbookStore(repository: LogbookRepository): LogbookStore {
  const enqueueTask = createTaskQueue();

  return createStore<LogbookState>((set, get) => {
    function publishRecords(records: Partial<LogbookRecords>): void {
      set({ ...records, storageStatus: repository.getStatus() });
    }

    async function readTimeline(cookId: string): Promise<TimelineEntry[]> {
      return sortEntriesOldestFirst((await repository.loadTimeline(cookId)).filter(isLiveRecord));
    }

    async function loadLogbook(): Promise<void> {
      const records = applyChanges(EMPTY_RECORDS, await repository.loadStartupRecords());
      const timelines = new Map<string, TimelineEntry[]>();
      for (const cookId of get().timelines.keys()) {
        timelines.set(cookId, await readTimeline(cookId));
      }
      publishRecords({ ...records, timelines });
    }

    async function loadTimeline(cookId: string): Promise<void> {
      if (get().timelines.has(cookId)) return;
      const entries = await readTimeline(cookId);
      publishRecords({ timelines: new Map(get().timelines).set(cookId, entries) });
    }

    async function publishStatus(): Promise<StorageStatus> {
      publishRecords({});
      return get().storageStatus;
    }

    /**
     * A write runs between two batches of this long read, which then restarts. The last attempt is
     * one task that writes wait for, so that frequent writes cannot starve the read.
     */
    async function readAllRecords(): Promise<StoredRecords> {
      for (let attemptCount = 0; attemptCount < MAX_INTERRUPTION_COUNT; attemptCount += 1) {
        const initialStatus = await enqueueTask(publishStatus);
        const records = await repository.loadAllRecords(enqueueTask);
        const storageStatus = await enqueueTask(publishStatus);
        if (isSameRevision(initialStatus, storageStatus)) return { records, storageStatus };
      }
      return enqueueTask(async () => {
        const records = await repository.loadAllRecords();
        return { records, storageStatus: await publishStatus() };
      });
    }

    async function writeRecords(buildChanges: BuildChanges): Promise<WriteResult> {
      const initialStatus = repository.getStatus();
      let changes: RecordChanges;
      try {
        changes = await buildChanges(get(), repository.loadAllRecords);
        await repository.saveChanges(changes);
      } catch {
        if (!isSameRevision(initialStatus, repository.getStatus())) {
          // Storage may hold part of the write.
          await loadLogbook().catch(() => undefined);
        }
        return createFailure('write_failed');
      }
      publishRecords(applyChanges(get(), changes));
      return createSuccess(undefined);
    }

    return {
      ...EMPTY_RECORDS,
      storageStatus: repository.getStatus(),

      loadLogbook: () => enqueueTask(loadLogbook),

      loadTimeline: (cookId) =>
        enqueueTask(() => loadTimeline(cookId)).then(createSuccess, () =>
          createFailure('read_failed'),
        ),

      readAllRecords,

      writeRecords: (buildChanges) => enqueueTask(() => writeRecords(buildChanges)),
    };
  });
}
