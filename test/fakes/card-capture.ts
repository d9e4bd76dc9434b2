export function createFakeCardCapture() {
  return {};
}
