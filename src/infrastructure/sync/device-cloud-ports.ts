import type { CloudPorts } from '@domain/sync/cloud-ports';

export function createDeviceCloudPorts(_ports: object): CloudPorts {
  return {};
}
