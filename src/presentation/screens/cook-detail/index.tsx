export function CookDetailScreen(): null {
  return null;
}
