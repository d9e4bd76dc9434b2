export function useReminderOffer(): () => Promise<void> {
  return () => Promise.resolve();
}
