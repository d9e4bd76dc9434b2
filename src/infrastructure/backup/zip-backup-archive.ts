import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { BEST_SPEED, listContents, subscribe, unzip, zip } from 'react-native-zip-archive';

import type {
  ArchiveReader,
  ArchiveWriter,
  BackupArchive,
  ProgressListener,
} from '@domain/backup/backup-archive';

/** Android's file providers disagree on a zip's type, and hide a file of any other. */
const ZIP_MIME_TYPES = [
  'application/zip',
  'application/x-zip',
  'application/x-zip-compressed',
  'application/octet-stream',
];

/** The zip library strips `file://` but does not decode percent escapes. */
function getNativePath({ uri }: File | Directory): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, '')).replace(/\/$/, '');
}

function removeTemporaryFiles(target: File | Directory): void {
  try {
    if (target.exists) target.delete();
  } catch {
    // The next export or import empties the working directory.
  }
}

/** Also removes the last export's zip and whatever an interrupted run left. */
function resetWorkingDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'backup');
  if (directory.exists) directory.delete();
  directory.create({ intermediates: true });
  return directory;
}

async function trackProgress(
  task: () => Promise<unknown>,
  onProgress: ProgressListener,
): Promise<void> {
  const subscription = subscribe(({ progress }) => onProgress(progress));
  try {
    await task();
  } finally {
    subscription.remove();
  }
}

function createWriter(): ArchiveWriter {
  const workingDirectory = resetWorkingDirectory();
  const contentDirectory = new Directory(workingDirectory, 'content');
  new Directory(contentDirectory, 'photos').create({ intermediates: true });

  return {
    addFile: (path, bytes) => new File(contentDirectory, path).write(bytes),

    async writeZip(fileName, onProgress) {
      // It outlives `close`: on Android the receiving app reads it after the share sheet is gone.
      const zipFile = new File(workingDirectory, fileName);
      try {
        await trackProgress(
          () => zip(getNativePath(contentDirectory), getNativePath(zipFile), BEST_SPEED),
          onProgress,
        );
      } catch (error) {
        removeTemporaryFiles(zipFile);
        throw error;
      }
      return zipFile.uri;
    },

    close: () => removeTemporaryFiles(contentDirectory),
  };
}

/** Android's extractor reads a backslash as a separator, and iOS's as part of the name. */
function getExtractedFile(contentDirectory: Directory, path: string): File {
  const segments = path.split(Platform.OS === 'android' ? /[\\/]/ : '/');
  // `File` leaves characters such as brackets unescaped, which Android's URI parser refuses.
  const escapedPath = segments.map(encodeURIComponent).join('/');
  return new File(`${contentDirectory.uri.replace(/\/$/, '')}/${escapedPath}`);
}

function createReader(asset: DocumentPickerAsset): ArchiveReader {
  const workingDirectory = resetWorkingDirectory();
  const contentDirectory = new Directory(workingDirectory, 'content');
  const pickedFile = new File(asset.uri);
  // iOS hands over a temporary copy. Android hands over the user's own file, as a content URI
  // that the zip library cannot open.
  const isTemporaryCopy = Platform.OS === 'ios';
  const zipFile = isTemporaryCopy ? pickedFile : new File(workingDirectory, 'picked.zip');

  return {
    byteCount: asset.size ?? 0,

    async listFiles() {
      if (!isTemporaryCopy) await pickedFile.copy(zipFile);
      const entries = await listContents(getNativePath(zipFile)).catch(() => null);
      if (entries === null) return null;
      return entries
        .filter((entry) => !entry.isDirectory)
        .map(({ path, size, isEncrypted }) => ({ path, byteCount: size, isEncrypted }));
    },

    extractPaths: (paths, onProgress) =>
      trackProgress(
        () => unzip(getNativePath(zipFile), getNativePath(contentDirectory), { entries: paths }),
        onProgress,
      ),

    async readFile({ path, byteCount }) {
      const file = getExtractedFile(contentDirectory, path);
      if (file.size !== byteCount) {
        throw new Error(`path ${path} has size ${file.size}, expected byteCount ${byteCount}`);
      }
      return file.bytes();
    },

    close() {
      removeTemporaryFiles(zipFile);
      removeTemporaryFiles(workingDirectory);
    },
  };
}

export function createZipBackupArchive(): BackupArchive {
  return {
    createWriter,

    async pickArchive() {
      // The picker's own copy runs on the main thread, which a large backup would block.
      const { assets } = await getDocumentAsync({
        type: ZIP_MIME_TYPES,
        copyToCacheDirectory: false,
      });
      const asset = assets?.[0];
      return asset === undefined ? null : createReader(asset);
    },

    getAvailableByteCount: () => Paths.availableDiskSpace,
  };
}
