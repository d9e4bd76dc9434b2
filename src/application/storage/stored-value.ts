import type * as z from 'zod';

import { parseJson } from '@domain/system/parse-json';
import type { KeyValueStore } from '@domain/system/system-ports';
import { createTaskQueue } from '@domain/system/task-queue';

/** One JSON value that stays on this phone, such as settings or a draft. Calls run in order. */
export interface StoredValue<Value> {
  /** Resolves to `null` when the value is missing or fails its schema. */
  readValue: () => Promise<Value | null>;
  writeValue: (value: Value) => Promise<void>;
}

export function createStoredValue<Value>(
  keyValueStore: KeyValueStore,
  key: string,
  schema: z.ZodType<Value>,
): StoredValue<Value> {
  const enqueueTask = createTaskQueue();
  return {
    async readValue() {
      const [text] = await enqueueTask(() => keyValueStore.getItems([key]));
      return schema.safeParse(parseJson(text)).data ?? null;
    },
    writeValue: (value) =>
      enqueueTask(() => keyValueStore.setItems([[key, JSON.stringify(value)]])),
  };
}
