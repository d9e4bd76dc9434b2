export function useWidgetUpdates(): void {
  return undefined;
}
