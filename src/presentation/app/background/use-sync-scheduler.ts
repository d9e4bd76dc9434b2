export function useSyncScheduler(): void {
  return undefined;
}
