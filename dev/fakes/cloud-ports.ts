import type { Services } from '@domain/services';
import type { CloudPorts } from '@domain/sync/cloud-ports';
import { createTimerTaskScheduler } from '@infrastructure/sync/timer-task-scheduler';

import {
  CLOUD_CONDITIONS,
  createMemoryCloudPorts,
  createMemoryContainer,
  createMemoryDeviceState,
} from './memory-cloud';

interface PreviewContext extends Pick<Services, 'clock' | 'idGenerator'> {
  query: URLSearchParams;
}

/**
 * The cloud is empty at each page load. `cloud` is one of `CLOUD_CONDITIONS` or `newer_format`.
 * With `phone=android` it applies to the sync folder, once that is chosen.
 */
export function createPreviewCloudPorts({ idGenerator, query }: PreviewContext): CloudPorts {
  const container = createMemoryContainer();
  container.condition = CLOUD_CONDITIONS.find((value) => value === query.get('cloud')) ?? 'ok';
  if (query.get('cloud') === 'newer_format') {
    container.files.set('snapshot_v2_preview.jsonl', new Uint8Array());
  }
  return createMemoryCloudPorts({
    container,
    backupContainer: query.get('phone') === 'android' ? createMemoryContainer() : null,
    deviceState: createMemoryDeviceState(),
    idGenerator,
    taskScheduler: createTimerTaskScheduler(),
  });
}
