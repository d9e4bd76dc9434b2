export function createFakeBackupArchive() {
  return {};
}
