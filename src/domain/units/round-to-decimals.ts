export function roundToDecimals(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  // Adding 0 turns -0 into 0.
  return Math.round(value * factor) / factor + 0;
}
