export function GrillFormScreen(): null {
  return null;
}
