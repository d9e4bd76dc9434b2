export function createFakeNotifier() {
  return {};
}
