export function createFakeLinkSource() {
  return {};
}
