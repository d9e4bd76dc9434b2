import type { TaskScheduler } from '@domain/sync/cloud-ports';
import { SyncError } from '@domain/sync/sync-error';

const CALL_TIMEOUT_MS = 10_000;

export interface ContainerFile {
  name: string;
  /** `null` when the container does not know it. */
  byteLength: number | null;
  uploadState: 'uploaded' | 'pending' | 'over_quota';
}

/** One flat directory of immutable files. A failure with a known cause is a `SyncError`. */
export interface FileContainer {
  listFiles: (namePrefix: string) => Promise<ContainerFile[]>;
  readText: (name: string) => Promise<string>;
  readBytes: (name: string) => Promise<Uint8Array>;
  /** `name` must be new. An interrupted write can leave a truncated file. */
  writeText: (name: string, text: string) => Promise<void>;
  writeBytes: (name: string, bytes: Uint8Array) => Promise<void>;
  deleteFile: (name: string) => Promise<void>;
}

/** Returns a container that passes the promise of each call through `wrapCall`. */
export function wrapContainerCalls(
  container: FileContainer,
  wrapCall: <Value>(startCall: () => Promise<Value>) => Promise<Value>,
): FileContainer {
  return {
    listFiles: (namePrefix) => wrapCall(() => container.listFiles(namePrefix)),
    readText: (name) => wrapCall(() => container.readText(name)),
    readBytes: (name) => wrapCall(() => container.readBytes(name)),
    writeText: (name, text) => wrapCall(() => container.writeText(name, text)),
    writeBytes: (name, bytes) => wrapCall(() => container.writeBytes(name, bytes)),
    deleteFile: (name) => wrapCall(() => container.deleteFile(name)),
  };
}

/** A call that timed out can still finish later, which is harmless because files are immutable. */
export function addCallTimeout(
  container: FileContainer,
  taskScheduler: TaskScheduler,
): FileContainer {
  return wrapContainerCalls(
    container,
    (startCall) =>
      new Promise((resolve, reject) => {
        const call = startCall();
        const cancelTimeout = taskScheduler.scheduleTask(CALL_TIMEOUT_MS, () =>
          reject(new SyncError('timeout', `A container call exceeded ${CALL_TIMEOUT_MS} ms`)),
        );
        call.finally(cancelTimeout).then(resolve, reject);
      }),
  );
}
