import { createMemoryZipReader, createMemoryZipWriter } from '@dev/fakes/memory-zip';

/** Writes and reads real zips in memory. */
export function createFakeBackupArchive() {
  const archive = {
    /** The bytes of each written zip. */
    zipsByUri: new Map(),
    /** The file that the picker returns. `null` cancels. */
    pickedBytes: null,
    /** Methods that replace those of the next readers and writers, to inject a failure. */
    overrides: {},
    availableByteCount: Infinity,
    /** The readers and writers whose temporary files still exist. */
    openHandles: new Set(),

    createWriter: () => trackHandle(createMemoryZipWriter(storeZip)),
    pickArchive: async () =>
      archive.pickedBytes === null ? null : trackHandle(createMemoryZipReader(archive.pickedBytes)),
    getAvailableByteCount: () => archive.availableByteCount,
  };

  function storeZip(zipBytes, fileName) {
    const uri = `file:///cache/${fileName}`;
    archive.zipsByUri.set(uri, zipBytes);
    return uri;
  }

  function trackHandle(handle) {
    archive.openHandles.add(handle);
    return {
      ...handle,
      ...archive.overrides,
      close() {
        handle.close();
        archive.openHandles.delete(handle);
      },
    };
  }

  return archive;
}
