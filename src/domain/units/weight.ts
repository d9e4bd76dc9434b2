import { roundToDecimals } from './round-to-decimals';
import type { TemperatureUnit } from './temperature';

export type WeightUnit = 'kg' | 'lb';

const KILOGRAMS_PER_UNIT = { kg: 1, lb: 0.45359237 };

export function getWeightUnit(temperatureUnit: TemperatureUnit): WeightUnit {
  return temperatureUnit === 'C' ? 'kg' : 'lb';
}

/** Converts a typed weight to the stored value: kg at a precision of 1 g. */
export function convertToKilograms(weight: number, unit: WeightUnit): number {
  return roundToDecimals(weight * KILOGRAMS_PER_UNIT[unit], 3);
}

export function convertFromKilograms(kilograms: number, unit: WeightUnit): number {
  return roundToDecimals(kilograms / KILOGRAMS_PER_UNIT[unit], 2);
}
