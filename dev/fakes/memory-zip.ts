import { unzipSync, zipSync } from 'fflate';

import type { ArchiveFile, ArchiveReader, ArchiveWriter } from '@domain/backup/backup-archive';

/** Builds a real zip in memory. `storeZip` returns the URI at which it keeps the bytes. */
export function createMemoryZipWriter(
  storeZip: (zipBytes: Uint8Array<ArrayBuffer>, fileName: string) => string,
): ArchiveWriter {
  const bytesByPath = new Map<string, Uint8Array>();
  return {
    async addFile(path, bytes) {
      bytesByPath.set(path, bytes);
    },
    async writeZip(fileName, onProgress) {
      const zipBytes = zipSync(Object.fromEntries(bytesByPath), { level: 0 });
      onProgress(1);
      return storeZip(zipBytes, fileName);
    },
    close: () => bytesByPath.clear(),
  };
}

function listZipFiles(zipBytes: Uint8Array): ArchiveFile[] {
  const files: ArchiveFile[] = [];
  unzipSync(zipBytes, {
    filter({ name, originalSize }) {
      // fflate does not expose the encryption flag.
      files.push({ path: name, byteCount: originalSize, isEncrypted: false });
      return false;
    },
  });
  return files.filter(({ path }) => !/[\\/]$/.test(path));
}

function isWithinPath(filePath: string, path: string): boolean {
  return (
    filePath === path || ['/', '\\'].some((separator) => filePath.startsWith(path + separator))
  );
}

/** Reads a real zip from memory. Unlike the phone's library, fflate verifies no checksum. */
export function createMemoryZipReader(zipBytes: Uint8Array): ArchiveReader {
  const bytesByPath = new Map<string, Uint8Array>();
  return {
    byteCount: zipBytes.length,
    async listFiles() {
      try {
        return listZipFiles(zipBytes);
      } catch {
        return null;
      }
    },
    async extractPaths(paths, onProgress) {
      const files = unzipSync(zipBytes, {
        filter: ({ name }) => paths.some((path) => isWithinPath(name, path)),
      });
      for (const [path, bytes] of Object.entries(files)) bytesByPath.set(path, bytes);
      onProgress(1);
    },
    async readFile({ path, byteCount }) {
      const bytes = bytesByPath.get(path);
      if (bytes?.length !== byteCount) {
        throw new Error(`path ${path} was not extracted with byteCount ${byteCount}`);
      }
      return bytes;
    },
    close: () => bytesByPath.clear(),
  };
}
