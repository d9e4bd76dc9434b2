import { idSchema } from '@domain/records/record';
import type {
  DestinationKind,
  DeviceStateStore,
  SyncDestination,
  TaskScheduler,
} from '@domain/sync/cloud-ports';
import { createDeviceValue } from '@domain/sync/device-value';
import type { IdGenerator } from '@domain/system/system-ports';

import { createContainerPhotoStore } from './container-photo-store';
import { addCallTimeout, type FileContainer } from './file-container';
import { createSnapshotCloudSync } from './snapshot-cloud-sync';

interface DestinationPorts {
  deviceState: DeviceStateStore;
  idGenerator: IdGenerator;
  taskScheduler: TaskScheduler;
}

/** Runs the snapshot and photo protocol over `fileContainer`. */
export function createDestination(
  kind: DestinationKind,
  fileContainer: FileContainer,
  { deviceState, idGenerator, taskScheduler }: DestinationPorts,
): SyncDestination {
  const container = addCallTimeout(fileContainer, taskScheduler);
  const storedWriterId = createDeviceValue(deviceState, 'writer-id', idSchema);
  const isShared = kind !== 'device_backup';

  function getWriterId(): string {
    const writerId = storedWriterId.readValue() ?? idGenerator.createId();
    storedWriterId.writeValue(writerId);
    return writerId;
  }

  const options = { container, isShared, getWriterId, idGenerator, taskScheduler };
  return {
    kind,
    cloudSync: createSnapshotCloudSync(options),
    // Photos would take the device backup past its 25 MB limit, which stops it altogether.
    photoStore: isShared ? createContainerPhotoStore(container, getWriterId) : null,
  };
}
