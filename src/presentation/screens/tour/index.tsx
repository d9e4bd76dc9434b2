export function TourScreen(): null {
  return null;
}
