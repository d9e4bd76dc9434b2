export function createFakeCloudPorts() {
  return {};
}
