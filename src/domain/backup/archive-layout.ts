import { getPhotoPath } from '@domain/photos/photo';

import type { ArchiveFile } from './backup-archive';
import { assertWithinLimit } from './backup-limits';
import { BackupError } from './backup-problem';

export const DATA_FILE_NAME = 'data.json';

export interface ArchiveLayout {
  dataFile: ArchiveFile;
  /** Returns `undefined` when the photo's file is missing or empty. */
  findPhotoFile: (photoId: string) => ArchiveFile | undefined;
}

/** Windows tools write backslashes, and paths on Windows and macOS are case-insensitive. */
function splitPath(path: string): string[] {
  return path
    .toLowerCase()
    .split(/[\\/]/)
    .filter((segment) => segment !== '' && segment !== '.');
}

function isUnsafePath(path: string): boolean {
  return /^([\\/]|[a-z]:[\\/])/i.test(path) || splitPath(path).includes('..');
}

export function sumByteCounts(files: Iterable<ArchiveFile>): number {
  return [...files].reduce((sum, file) => sum + file.byteCount, 0);
}

export function getDirectoryPath({ path }: ArchiveFile): string {
  return path.replace(/[\\/][^\\/]*$/, '');
}

/** A zip that was packed again holds the backup in a directory of any name and depth. */
function findDataFile(files: ArchiveFile[]): ArchiveFile {
  const [dataFile, ...otherDataFiles] = files.filter(({ path }) => {
    const segments = splitPath(path);
    return segments.at(-1) === DATA_FILE_NAME && !segments.includes('__macosx');
  });
  if (dataFile === undefined) throw new BackupError({ code: 'data_missing' });
  if (otherDataFiles.length > 0) throw new BackupError({ code: 'several_backups' });
  return dataFile;
}

/** Checks what a zip's directory tells, before anything is extracted. Throws `BackupError`. */
export function readArchiveLayout(files: ArchiveFile[]): ArchiveLayout {
  assertWithinLimit('fileCount', files.length);
  assertWithinLimit('totalByteCount', sumByteCounts(files));
  if (files.some((file) => file.isEncrypted)) throw new BackupError({ code: 'encrypted' });
  if (files.some((file) => isUnsafePath(file.path))) throw new BackupError({ code: 'unsafe_path' });

  const dataFile = findDataFile(files);
  assertWithinLimit('dataByteCount', dataFile.byteCount);

  const rootSegments = splitPath(dataFile.path).slice(0, -1);
  const filesByPath = new Map(
    files
      .filter((file) => file.byteCount > 0)
      .map((file) => [splitPath(file.path).join('/'), file]),
  );
  return {
    dataFile,
    findPhotoFile: (photoId) => filesByPath.get([...rootSegments, getPhotoPath(photoId)].join('/')),
  };
}
