export function GrillsScreen(): null {
  return null;
}
