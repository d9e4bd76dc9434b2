export function CookFormScreen(): null {
  return null;
}
