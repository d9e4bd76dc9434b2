export interface ChartPoint {
  x: number;
  y: number;
}

/**
 * Reduces `points`, which are sorted by `x`, to the lowest and highest point of each bucket of
 * `bucketWidth`, so that no peak or dip is lost. The first and last points always remain.
 */
export function downsamplePoints(points: readonly ChartPoint[], bucketWidth: number): ChartPoint[] {
  const buckets = new Map<number, { min: ChartPoint; max: ChartPoint }>();
  for (const point of points) {
    const bucketIndex = Math.floor(point.x / bucketWidth);
    const bucket = buckets.get(bucketIndex);
    if (bucket === undefined) buckets.set(bucketIndex, { min: point, max: point });
    else if (point.y < bucket.min.y) bucket.min = point;
    else if (point.y > bucket.max.y) bucket.max = point;
  }
  const keptPoints = new Set([points[0], points.at(-1)]);
  for (const { min, max } of buckets.values()) keptPoints.add(min).add(max);
  return points.filter((point) => keptPoints.has(point));
}

/** Returns the `y` of the line through `points` at `x`, or `null` outside its ends. */
export function interpolateY(points: readonly ChartPoint[], x: number): number | null {
  const nextIndex = points.findIndex((point) => point.x >= x);
  const next = points[nextIndex];
  const previous = points[nextIndex - 1];
  if (next?.x === x) return next.y;
  if (next === undefined || previous === undefined) return null;
  return previous.y + ((next.y - previous.y) * (x - previous.x)) / (next.x - previous.x);
}

/** Returns the index of the item closest to `x`, the last one in a tie, or -1 without items. */
export function findNearestIndex(items: readonly { x: number }[], x: number): number {
  let nearestIndex = -1;
  let nearestDistance = Infinity;
  items.forEach((item, index) => {
    const distance = Math.abs(item.x - x);
    if (distance > nearestDistance) return;
    nearestIndex = index;
    nearestDistance = distance;
  });
  return nearestIndex;
}
