import { NewerFormatError } from '@domain/records/logbook-repository';

const FORMAT_VERSION = 1;

export interface StorageMetadata {
  formatVersion: number;
  epoch: string;
  revision: number;
}

export function createMetadata(epoch: string): StorageMetadata {
  return { formatVersion: FORMAT_VERSION, epoch, revision: 0 };
}

/** Returns `null` when `value` is not metadata. Throws `NewerFormatError` for a later format. */
export function readMetadata(value: unknown): StorageMetadata | null {
  const { formatVersion, epoch, revision }: Record<string, unknown> = Object(value);
  if (typeof formatVersion !== 'number') return null;
  if (formatVersion > FORMAT_VERSION) {
    throw new NewerFormatError(`formatVersion ${formatVersion} is later than ${FORMAT_VERSION}`);
  }
  const isValid = typeof epoch === 'string' && typeof revision === 'number';
  return isValid ? { formatVersion, epoch, revision } : null;
}
