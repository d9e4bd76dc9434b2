import type { RecordSet } from '@domain/records/record-set';

import type { SyncProblem } from './sync-error';

/** Opaque JSON text that says which snapshots this phone has merged and written. */
export type SyncCursor = string;

type CloudStatus =
  { state: 'available'; isUploading: boolean } | { state: 'unavailable'; reason: SyncProblem };

export interface PullResult {
  /** May hold several versions of one record. */
  records: RecordSet;
  /** Valid only once `records` are stored. */
  cursor: SyncCursor;
  /** False while any snapshot is unread, truncated or in a newer format. */
  isComplete: boolean;
  /** The cause of a failed read. The next pull reads that snapshot again. */
  readProblem: SyncProblem | null;
  hasNewerFormat: boolean;
  /** Whether the last pushed snapshot is gone, as after a change of account or folder. */
  isOwnSnapshotMissing: boolean;
}

/** The records in one cloud. Every method but `getStatus` rejects when the cloud fails. */
export interface CloudSync {
  getStatus: () => Promise<CloudStatus>;
  /**
   * Reads the snapshots that `since` has not seen; `null` reads all, this phone's included.
   * Leaves out the versions in `loadHeldRecords`, which is called only when a snapshot is read.
   */
  pullRecords: (
    since: SyncCursor | null,
    loadHeldRecords: () => Promise<RecordSet>,
  ) => Promise<PullResult>;
  /** Writes the whole logbook as a new snapshot. */
  pushRecords: (records: RecordSet, cursor: SyncCursor) => Promise<SyncCursor>;
  /** The last pushed snapshot must hold everything that was pulled up to `cursor`. */
  removeOlderSnapshots: (cursor: SyncCursor) => Promise<void>;
}

export interface CloudPhoto {
  photoId: string;
  fileName: string;
  /** False while an upload is running, and after one was interrupted. */
  isComplete: boolean;
  /** Whether this phone uploaded the file. */
  isOwn: boolean;
}

export interface CloudPhotoStore {
  listPhotos: () => Promise<CloudPhoto[]>;
  uploadPhoto: (photoId: string, bytes: Uint8Array) => Promise<void>;
  /** Resolves to `null` when only part of the file has arrived. */
  downloadPhoto: (photo: CloudPhoto) => Promise<Uint8Array | null>;
  deletePhoto: (photo: CloudPhoto) => Promise<void>;
}

export type DestinationKind = 'icloud' | 'device_backup' | 'folder';

export interface SyncDestination {
  kind: DestinationKind;
  cloudSync: CloudSync;
  /** `null` when the destination cannot hold photos. */
  photoStore: CloudPhotoStore | null;
}

export interface SyncFolder {
  uri: string;
  name: string;
}

interface FolderAccess {
  /** Opens the system picker. Resolves to `null` when the user cancels. */
  pickFolder: () => Promise<SyncFolder | null>;
  createDestination: (folder: SyncFolder) => SyncDestination;
}

/** Small values that stay out of device backups, so that a restored phone starts without them. */
export interface DeviceStateStore {
  readText: (key: string) => string | null;
  writeText: (key: string, text: string) => void;
}

export interface TaskScheduler {
  /** Returns the cancel function. */
  scheduleTask: (delayMs: number, task: () => void) => () => void;
  /** Resolves once pending touches and renders have had a turn. */
  yieldToEventLoop: () => Promise<void>;
}

export interface CloudPorts {
  /** iCloud on iOS, the device backup store on Android. */
  defaultDestination: SyncDestination;
  /** `null` on iOS. */
  folderAccess: FolderAccess | null;
  deviceState: DeviceStateStore;
  taskScheduler: TaskScheduler;
}
