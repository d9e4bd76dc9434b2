export function useNotificationScheduler(): void {
  return undefined;
}
