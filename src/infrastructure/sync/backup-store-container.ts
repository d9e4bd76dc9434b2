import { Directory, File, Paths } from 'expo-file-system';

import { SyncError } from '@domain/sync/sync-error';

import type { FileContainer } from './file-container';

/** The backup rules in plugins/with-private-cloud.ts name this directory. */
const DIRECTORY_NAME = 'backup-store';

/** Android backs up nothing once an app passes 25 MB, so the last snapshot that fits is kept. */
const MAX_FILE_BYTE_LENGTH = 24_000_000;

function getFile(name: string): File {
  return new File(Paths.document, DIRECTORY_NAME, name);
}

async function writeFile(name: string, content: string | Uint8Array): Promise<void> {
  const temporaryFile = new File(Paths.cache, `${DIRECTORY_NAME}.partial`);
  await temporaryFile.write(content).catch(() => {
    throw new SyncError('storage_failed', `Cannot write file ${name}`);
  });
  if (temporaryFile.size > MAX_FILE_BYTE_LENGTH) {
    temporaryFile.delete();
    throw new SyncError('full', `File ${name} exceeds ${MAX_FILE_BYTE_LENGTH} bytes`);
  }
  const file = getFile(name);
  file.parentDirectory.create({ idempotent: true });
  await temporaryFile.move(file);
}

/** The directory that Android's Auto Backup uploads, at a time that the app is not told. */
export function createBackupStoreContainer(): FileContainer {
  return {
    async listFiles(namePrefix) {
      const directory = new Directory(Paths.document, DIRECTORY_NAME);
      return (directory.exists ? directory.list() : [])
        .filter(({ name }) => name.startsWith(namePrefix))
        .map(({ name, size }) => ({ name, byteLength: size, uploadState: 'uploaded' }));
    },
    readText: async (name) => getFile(name).text(),
    readBytes: async (name) => getFile(name).bytes(),
    writeText: writeFile,
    writeBytes: writeFile,
    deleteFile: async (name) => getFile(name).delete(),
  };
}
