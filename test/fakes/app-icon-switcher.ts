export function createFakeAppIconSwitcher() {
  return {};
}
