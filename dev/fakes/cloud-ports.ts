import type { CloudPorts } from '@domain/sync/cloud-ports';

export function createPreviewCloudPorts(_context: object): CloudPorts {
  return {};
}
