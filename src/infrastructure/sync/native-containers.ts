import { Directory } from 'expo-file-system';

import type { SyncFolder } from '@domain/sync/cloud-ports';
import { SyncError, type SyncProblem } from '@domain/sync/sync-error';
import type { FolderModule, ICloudModule } from '@modules/emberlog-cloud';

import { type FileContainer, wrapContainerCalls } from './file-container';

const PROBLEMS_BY_ERROR_CODE = new Map<unknown, SyncProblem>([
  ['ERR_CLOUD_FOLDER_MISSING', 'folder_missing'],
  ['ERR_CLOUD_FULL', 'full'],
  ['ERR_CLOUD_OFFLINE', 'offline'],
  ['ERR_CLOUD_SIGNED_OUT', 'signed_out'],
  ['ERR_DEVICE_FULL', 'storage_failed'],
]);

function getErrorCode(error: unknown): unknown {
  return typeof error === 'object' && error !== null && 'code' in error ? error.code : undefined;
}

async function translateErrors<Value>(startCall: () => Promise<Value>): Promise<Value> {
  try {
    return await startCall();
  } catch (error) {
    const problem = PROBLEMS_BY_ERROR_CODE.get(getErrorCode(error)) ?? 'unknown';
    throw new SyncError(problem, String(error));
  }
}

export function createICloudContainer(iCloudModule: ICloudModule): FileContainer {
  return wrapContainerCalls(iCloudModule, translateErrors);
}

/** A drive app does not report uploads, so a file counts as uploaded once the app has it. */
export function createFolderContainer(folderModule: FolderModule, uri: string): FileContainer {
  const container: FileContainer = {
    async listFiles(namePrefix) {
      const files = await folderModule.listFiles(uri, namePrefix);
      return files.map((file) => ({ ...file, uploadState: 'uploaded' }));
    },
    readText: (name) => folderModule.readText(uri, name),
    readBytes: (name) => folderModule.readBytes(uri, name),
    writeText: (name, text) => folderModule.writeText(uri, name, text),
    writeBytes: (name, bytes) => folderModule.writeBytes(uri, name, bytes),
    deleteFile: (name) => folderModule.deleteFile(uri, name),
  };
  return wrapContainerCalls(container, translateErrors);
}

/** `pickDirectoryAsync` also makes the permission to the directory persistent. */
export async function pickFolder(folderModule: FolderModule): Promise<SyncFolder | null> {
  try {
    const { uri } = await Directory.pickDirectoryAsync();
    return { uri, name: await folderModule.getFolderName(uri) };
  } catch (error) {
    if (getErrorCode(error) === 'ERR_PICKER_CANCELLED') return null;
    throw error;
  }
}
