import type * as z from 'zod';

import { parseJson } from '@domain/system/parse-json';

import type { DeviceStateStore } from './cloud-ports';
import { SyncError } from './sync-error';

export interface DeviceValue<Value> {
  /** Returns `null` when the value is missing or fails its schema. */
  readValue: () => Value | null;
  /** Throws a `SyncError` when the value cannot be stored. */
  writeValue: (value: Value | null) => void;
}

export function createDeviceValue<Value>(
  deviceState: DeviceStateStore,
  key: string,
  schema: z.ZodType<Value>,
): DeviceValue<Value> {
  return {
    readValue: () => schema.safeParse(parseJson(deviceState.readText(key))).data ?? null,
    writeValue(value) {
      const text = JSON.stringify(value);
      try {
        if (text !== deviceState.readText(key)) deviceState.writeText(key, text);
      } catch {
        throw new SyncError('storage_failed', `Cannot write device state key ${key}`);
      }
    },
  };
}
