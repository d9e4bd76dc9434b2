export function IdeaScreen(): null {
  return null;
}
