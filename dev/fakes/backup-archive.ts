import type { BackupArchive } from '@domain/backup/backup-archive';
import { getDocumentAsync } from 'expo-document-picker';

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
      const { assets } = await getDocumentAsync({ type: 'application/zip', base64: false });
      const file = assets?.[0]?.file;
      if (file === undefined) return null;
      return createMemoryZipReader(new Uint8Array(await file.arrayBuffer()));
    },

    getAvailableByteCount: () => Infinity,
  };
}
