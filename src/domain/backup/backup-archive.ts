/** Receives the completed part of a task, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export interface ArchiveFile {
  /** As the zip spells it, so it can hold backslashes. */
  path: string;
  /** The uncompressed size that the zip declares. */
  byteCount: number;
  isEncrypted: boolean;
}

export interface ArchiveWriter {
  addFile: (path: string, bytes: Uint8Array) => Promise<void>;
  /** Resolves to the zip's URI, which is valid until the next export or import. */
  writeZip: (fileName: string, onProgress: ProgressListener) => Promise<string>;
  /** Removes the temporary files other than the zip. Never throws. */
  close: () => void;
}

export interface ArchiveReader {
  /** The size of the picked file. */
  byteCount: number;
  /** Must be the first call. Resolves to `null` when the file is not a zip. Omits directories. */
  listFiles: () => Promise<ArchiveFile[] | null>;
  /** Extracts each of `paths`, a file or a whole directory. Rejects when a checksum is wrong. */
  extractPaths: (paths: string[], onProgress: ProgressListener) => Promise<void>;
  /** Reads an extracted file. Rejects when its size differs from `file.byteCount`. */
  readFile: (file: ArchiveFile) => Promise<Uint8Array>;
  /** Removes the temporary files. Never throws. */
  close: () => void;
}

/** Zip files. At most one writer or reader is open at a time. */
export interface BackupArchive {
  createWriter: () => ArchiveWriter;
  /** Opens the system's file picker. Resolves to `null` when the user cancels. */
  pickArchive: () => Promise<ArchiveReader | null>;
  getAvailableByteCount: () => number;
}
