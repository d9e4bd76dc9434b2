import type { ContainerFile } from './file-container';

const SNAPSHOT_FORMAT_VERSION = 1;
export const SNAPSHOT_PREFIX = 'snapshot_';
export const PHOTO_PREFIX = 'photo_';

// A later format may rename everything after the version.
const SNAPSHOT_VERSION_PATTERN = /^snapshot_v(\d+)_/;
const SNAPSHOT_PATTERN = /^snapshot_v1_([\da-f-]{36})_([\da-f-]{36})_[\da-f-]{36}\.jsonl$/i;
const PHOTO_PATTERN = /^photo_([\da-f-]{36})_([\da-f-]{36})_(\d+)\.jpg$/i;

interface SnapshotOrigin {
  writerId: string;
  /** Identifies the cursor that the snapshot was pushed with. A reset cursor has a new id. */
  cursorId: string;
}

export type SnapshotFile = ContainerFile & SnapshotOrigin;

export function formatSnapshotName({ writerId, cursorId }: SnapshotOrigin, fileId: string): string {
  return `${SNAPSHOT_PREFIX}v${SNAPSHOT_FORMAT_VERSION}_${writerId}_${cursorId}_${fileId}.jsonl`;
}

/** Leaves out other formats and foreign files, such as a drive app's conflict copies. */
export function selectSnapshotFiles(files: ContainerFile[]): SnapshotFile[] {
  return files.flatMap((file) => {
    const [, writerId, cursorId] = SNAPSHOT_PATTERN.exec(file.name) ?? [];
    return writerId === undefined || cursorId === undefined ? [] : { ...file, writerId, cursorId };
  });
}

export function isNewerFormatName(name: string): boolean {
  return Number(SNAPSHOT_VERSION_PATTERN.exec(name)?.[1]) > SNAPSHOT_FORMAT_VERSION;
}

/** `writerId` keeps two phones off one name, and `byteLength` reveals a truncated file. */
export function formatPhotoName(photoId: string, writerId: string, byteLength: number): string {
  return `${PHOTO_PREFIX}${photoId}_${writerId}_${byteLength}.jpg`;
}

export function parsePhotoName(
  name: string,
): { photoId: string; writerId: string; byteLength: number } | null {
  const [, photoId, writerId, byteLength] = PHOTO_PATTERN.exec(name) ?? [];
  if (photoId === undefined || writerId === undefined) return null;
  return { photoId, writerId, byteLength: Number(byteLength) };
}
