import type {
  CloudPorts,
  DeviceStateStore,
  SyncFolder,
  TaskScheduler,
} from '@domain/sync/cloud-ports';
import { SyncError } from '@domain/sync/sync-error';
import type { IdGenerator } from '@domain/system/system-ports';
import { createDestination } from '@infrastructure/sync/create-destination';
import {
  type ContainerFile,
  type FileContainer,
  wrapContainerCalls,
} from '@infrastructure/sync/file-container';

export const CLOUD_CONDITIONS = [
  'ok',
  'slow',
  'offline',
  'full',
  'signed_out',
  'folder_missing',
] as const;

export interface MemoryContainer extends FileContainer {
  files: Map<string, Uint8Array>;
  /** `slow` never answers. */
  condition: (typeof CLOUD_CONDITIONS)[number];
  /** The state of each file that is not uploaded. */
  uploadStates: Map<string, ContainerFile['uploadState']>;
}

/** Containers that share `files` act as several phones on one cloud. */
export function createMemoryContainer(files = new Map<string, Uint8Array>()): MemoryContainer {
  async function readBytes(name: string): Promise<Uint8Array> {
    const bytes = files.get(name);
    if (bytes === undefined) throw new Error(`No file has name ${name}`);
    return bytes;
  }

  async function writeBytes(name: string, bytes: Uint8Array): Promise<void> {
    if (container.condition === 'full') throw new SyncError('full', 'condition is "full"');
    if (files.has(name)) throw new Error(`A file already has name ${name}`);
    files.set(name, bytes);
  }

  async function applyCondition<Value>(startCall: () => Promise<Value>): Promise<Value> {
    const { condition } = container;
    if (condition === 'ok' || condition === 'full') return startCall();
    if (condition === 'slow') return new Promise(() => undefined);
    throw new SyncError(condition, `condition is "${condition}"`);
  }

  const operations: FileContainer = {
    listFiles: async (namePrefix) =>
      [...files]
        .filter(([name]) => name.startsWith(namePrefix))
        .map(([name, bytes]) => ({
          name,
          byteLength: bytes.length,
          uploadState: container.uploadStates.get(name) ?? 'uploaded',
        })),
    readText: async (name) => new TextDecoder().decode(await readBytes(name)),
    readBytes,
    writeText: (name, text) => writeBytes(name, new TextEncoder().encode(text)),
    writeBytes,
    deleteFile: async (name) => void files.delete(name),
  };
  const container: MemoryContainer = {
    ...wrapContainerCalls(operations, applyCondition),
    files,
    condition: 'ok',
    uploadStates: new Map(),
  };
  return container;
}

export function createMemoryDeviceState(): DeviceStateStore {
  const textsByKey = new Map<string, string>();
  return {
    readText: (key) => textsByKey.get(key) ?? null,
    writeText: (key, text) => void textsByKey.set(key, text),
  };
}

const MEMORY_FOLDER: SyncFolder = { uri: 'memory://folder', name: 'Barbecue' };

interface MemoryCloudOptions {
  /** iCloud, or on Android the folder. */
  container: FileContainer;
  /** Android's device backup store; `null` for iOS. */
  backupContainer: FileContainer | null;
  deviceState: DeviceStateStore;
  idGenerator: IdGenerator;
  taskScheduler: TaskScheduler;
}

/** Runs the real sync engine over the given containers. */
export function createMemoryCloudPorts(options: MemoryCloudOptions): CloudPorts {
  const { container, backupContainer, deviceState, taskScheduler } = options;
  if (backupContainer === null) {
    const defaultDestination = createDestination('icloud', container, options);
    return { defaultDestination, folderAccess: null, deviceState, taskScheduler };
  }
  return {
    defaultDestination: createDestination('device_backup', backupContainer, options),
    folderAccess: {
      pickFolder: async () => MEMORY_FOLDER,
      createDestination: () => createDestination('folder', container, options),
    },
    deviceState,
    taskScheduler,
  };
}
