import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';

import type { RecordMetadata } from '@domain/records/record';
import type { RecordSet } from '@domain/records/record-set';
import { convertToCelsius } from '@domain/units/temperature';

export type LocalTime = [hours: number, minutes: number];

const ID_PREFIXES: Record<keyof RecordSet, string> = {
  grills: 'a0000000',
  cooks: 'b0000000',
  recipes: 'c0000000',
  photos: 'd0000000',
  entries: 'e0000000',
};

/** Average daytime temperature of a temperate northern city, January first. */
const AMBIENT_F_BY_MONTH = [41, 45, 54, 64, 73, 81, 86, 84, 77, 66, 55, 45] as const;

/** Returns the same UUID for the same `collection` and `index` on every run. */
export function createRecordId(collection: keyof RecordSet, index: number): string {
  return `${ID_PREFIXES[collection]}-0000-4000-8000-${index.toString(16).padStart(12, '0')}`;
}

export function createMetadata(id: string, createdAt: Date, updatedAt = createdAt): RecordMetadata {
  return {
    id,
    createdAt: createdAt.toISOString(),
    updatedAt: updatedAt.toISOString(),
    deleted: false,
  };
}

export function getLocalDate(now: Date, dayOffset: number, [hours, minutes]: LocalTime): Date {
  return set(addDays(now, dayOffset), { hours, minutes, seconds: 0, milliseconds: 0 });
}

export function convertOptionalFahrenheit(fahrenheit: number | undefined): number | null {
  return fahrenheit === undefined ? null : convertToCelsius(fahrenheit, 'F');
}

export function getAmbientTempC(date: Date): number {
  const dayVariationF = (date.getDate() % 9) - 4;
  return convertToCelsius(getCyclicItem(AMBIENT_F_BY_MONTH, date.getMonth()) + dayVariationF, 'F');
}

/** Returns the item at `index` modulo the length of `items`. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new RangeError(`items has no element at index ${index}`);
  return item;
}
