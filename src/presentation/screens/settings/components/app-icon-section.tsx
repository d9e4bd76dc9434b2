export function AppIconSection(): null {
  return null;
}
