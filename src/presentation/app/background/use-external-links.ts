export function useExternalLinks(): void {
  return undefined;
}
