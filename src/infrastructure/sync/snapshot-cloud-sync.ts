import * as z from 'zod';

import { createEmptyRecordSet, type RecordSet } from '@domain/records/record-set';
import type { CloudSync, PullResult, SyncCursor, TaskScheduler } from '@domain/sync/cloud-ports';
import { getSyncProblem, SyncError, type SyncProblem } from '@domain/sync/sync-error';
import { parseJson } from '@domain/system/parse-json';
import type { IdGenerator } from '@domain/system/system-ports';

import type { ContainerFile, FileContainer } from './file-container';
import {
  formatSnapshotName,
  isNewerFormatName,
  selectSnapshotFiles,
  SNAPSHOT_PREFIX,
  type SnapshotFile,
} from './file-names';
import { collectSnapshotRecords, formatRecordLines, formatSnapshot } from './snapshot-format';

const cursorSchema = z.object({
  id: z.string(),
  mergedNames: z.array(z.string()),
  pushedName: z.string().nullable(),
});

type Cursor = z.infer<typeof cursorSchema>;

interface SnapshotCloudSyncOptions {
  container: FileContainer;
  /** False when no other phone can reach `container`, so every snapshot in it is this phone's. */
  isShared: boolean;
  getWriterId: () => string;
  idGenerator: IdGenerator;
  taskScheduler: TaskScheduler;
}

/** A snapshot that was pushed with this cursor holds nothing that the phone lacks. */
function isMerged(file: SnapshotFile, cursor: Cursor): boolean {
  return file.cursorId === cursor.id || cursor.mergedNames.includes(file.name);
}

function isOverQuota(file: ContainerFile): boolean {
  return file.uploadState === 'over_quota';
}

export function createSnapshotCloudSync(options: SnapshotCloudSyncOptions): CloudSync {
  const { container, isShared, getWriterId, idGenerator, taskScheduler } = options;

  function parseCursor(cursor: SyncCursor | null): Cursor {
    const storedCursor = cursorSchema.safeParse(parseJson(cursor)).data;
    return storedCursor ?? { id: idGenerator.createId(), mergedNames: [], pushedName: null };
  }

  async function listSnapshots(): Promise<SnapshotFile[]> {
    return selectSnapshotFiles(await container.listFiles(SNAPSHOT_PREFIX));
  }

  async function readSnapshots(
    files: SnapshotFile[],
    loadHeldRecords: () => Promise<RecordSet>,
  ): Promise<Pick<PullResult, 'records' | 'readProblem'> & { completeNames: string[] }> {
    const heldRecords = files.length === 0 ? createEmptyRecordSet() : await loadHeldRecords();
    const knownLines = new Set(await formatRecordLines(heldRecords, taskScheduler));
    const collector = { records: createEmptyRecordSet(), knownLines };
    const completeNames: string[] = [];
    let readProblem: SyncProblem | null = null;
    for (const { name } of files) {
      try {
        const text = await container.readText(name);
        if (await collectSnapshotRecords(text, collector, taskScheduler)) completeNames.push(name);
      } catch (error) {
        readProblem = getSyncProblem(error);
      }
    }
    return { records: collector.records, readProblem, completeNames };
  }

  return {
    async getStatus() {
      try {
        const allFiles = await container.listFiles('');
        const writerId = getWriterId();
        const files = allFiles.filter(({ name }) => name.includes(writerId));
        if (files.some(isOverQuota)) return { state: 'unavailable', reason: 'full' };
        const isUploading = files.some((file) => file.uploadState === 'pending');
        return { state: 'available', isUploading };
      } catch (error) {
        return { state: 'unavailable', reason: getSyncProblem(error) };
      }
    },

    async pullRecords(since, loadHeldRecords) {
      const cursor = parseCursor(since);
      const files = await container.listFiles(SNAPSHOT_PREFIX);
      const names = files.map((file) => file.name);
      const newFiles = selectSnapshotFiles(files).filter((file) => !isMerged(file, cursor));
      const { completeNames, ...result } = await readSnapshots(newFiles, loadHeldRecords);
      const mergedNames = cursor.mergedNames.filter((name) => names.includes(name));
      const hasNewerFormat = names.some(isNewerFormatName);
      return {
        ...result,
        cursor: JSON.stringify({ ...cursor, mergedNames: [...mergedNames, ...completeNames] }),
        isComplete: !hasNewerFormat && completeNames.length === newFiles.length,
        hasNewerFormat,
        isOwnSnapshotMissing: cursor.pushedName !== null && !names.includes(cursor.pushedName),
      };
    },

    async pushRecords(records, cursorText) {
      // Each further snapshot would stay in the upload queue and use local disk space.
      if ((await listSnapshots()).some(isOverQuota)) {
        throw new SyncError('full', 'An earlier snapshot has uploadState "over_quota"');
      }
      const cursor = parseCursor(cursorText);
      const origin = { writerId: getWriterId(), cursorId: cursor.id };
      const pushedName = formatSnapshotName(origin, idGenerator.createId());
      await container.writeText(pushedName, await formatSnapshot(records, taskScheduler));
      return JSON.stringify({ ...cursor, pushedName });
    },

    async removeOlderSnapshots(cursorText) {
      const cursor = parseCursor(cursorText);
      const files = await listSnapshots();
      const pushedFile = files.find((file) => file.name === cursor.pushedName);
      if (pushedFile?.uploadState !== 'uploaded') return;
      const ownFiles = files.filter((file) => !isShared || file.writerId === pushedFile.writerId);
      for (const file of ownFiles) {
        if (file !== pushedFile && isMerged(file, cursor)) await container.deleteFile(file.name);
      }
    },
  };
}
