import { roundToDecimals } from '@domain/units/round-to-decimals';
import { convertFromKilograms, type WeightUnit } from '@domain/units/weight';

import type { Cook } from './cook';
import { getDurationMinutes } from './cook-times';

/** Returns minutes per `unit`, or `null` without a weight or a positive duration. */
export function getMinutesPerWeight(cook: Cook, unit: WeightUnit): number | null {
  const minutes = getDurationMinutes(cook);
  if (minutes === null || minutes <= 0 || cook.weightKg === null) return null;
  const pace = minutes / convertFromKilograms(cook.weightKg, unit);
  return roundToDecimals(pace, pace < 10 ? 1 : 0);
}
