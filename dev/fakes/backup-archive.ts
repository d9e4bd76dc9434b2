import type { BackupArchive } from '@domain/backup/backup-archive';

import { chooseFiles } from './choose-files';
import { createMemoryZipReader, createMemoryZipWriter } from './memory-zip';

export function createPreviewBackupArchive(): BackupArchive {
  let lastZipUrl: string | null = null;

  function storeZip(zipBytes: Uint8Array<ArrayBuffer>): string {
    if (lastZipUrl !== null) URL.revokeObjectURL(lastZipUrl);
    lastZipUrl = URL.createObjectURL(new Blob([zipBytes], { type: 'application/zip' }));
    return lastZipUrl;
  }

  return {
    createWriter: () => createMemoryZipWriter(storeZip),

    async pickArchive() {
      const [file] = await chooseFiles('.zip', false);
      if (file === undefined) return null;
      return createMemoryZipReader(new Uint8Array(await file.arrayBuffer()));
    },

    getAvailableByteCount: () => Infinity,
  };
}
