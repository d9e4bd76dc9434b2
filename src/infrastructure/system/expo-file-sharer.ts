import { shareAsync } from 'expo-sharing';

import type { FileSharer, SharedFile } from '@domain/system/system-ports';

const UNIFORM_TYPE_IDENTIFIERS: Record<SharedFile['mimeType'], string> = {
  'image/png': 'public.png',
  'application/zip': 'public.zip-archive',
};

/** The receiving app sees the last segment of `uri` as the file's name. */
export function createExpoFileSharer(): FileSharer {
  return {
    shareFile: ({ uri, fileName, mimeType }) =>
      shareAsync(uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType], dialogTitle: fileName }),
  };
}
