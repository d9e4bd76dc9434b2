import { roundToDecimals } from './round-to-decimals';

export const TEMPERATURE_UNITS = ['C', 'F'] as const;
export type TemperatureUnit = (typeof TEMPERATURE_UNITS)[number];

export const COOK_TEMPERATURE_RANGE_C = { min: -40, max: 600 };
export const CORE_TEMPERATURE_RANGE_C = { min: 0, max: 120 };

/** Converts a typed temperature to the stored value: °C at a precision of 0.1. */
export function convertToCelsius(temperature: number, unit: TemperatureUnit): number {
  return roundToDecimals(unit === 'C' ? temperature : ((temperature - 32) * 5) / 9, 1);
}

/** Converts a stored temperature for display. A typed whole °F value comes back whole. */
export function convertFromCelsius(celsius: number, unit: TemperatureUnit): number {
  if (unit === 'C') return roundToDecimals(celsius, 1);
  const fahrenheit = (celsius * 9) / 5 + 32;
  const wholeFahrenheit = roundToDecimals(fahrenheit, 0);
  const isWhole = convertToCelsius(wholeFahrenheit, 'F') === celsius;
  return isWhole ? wholeFahrenheit : roundToDecimals(fahrenheit, 1);
}
