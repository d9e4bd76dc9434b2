export function CooksScreen(): null {
  return null;
}
