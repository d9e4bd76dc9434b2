export function ShareCardScreen(): null {
  return null;
}
