import * as z from 'zod';

import type { RecordSet } from '@domain/records/record-set';
import type { Settings } from '@domain/settings/settings';
import { TEMPERATURE_UNITS, type TemperatureUnit } from '@domain/units/temperature';

import type { ProgressListener } from './backup-archive';
import { BackupError } from './backup-problem';
import { parseRecordLists } from './parse-record-lists';
import { yieldToEventLoop } from './yield-to-event-loop';

const SCHEMA_VERSION = 1;

/** The number of records that are serialized between two frames. */
const ENCODED_CHUNK_LENGTH = 1000;

const versionSchema = z.looseObject({ schemaVersion: z.int() });
const importedSettingsSchema = z.object({ unit: z.enum(TEMPERATURE_UNITS).nullish() }).nullish();

export interface BackupData {
  records: RecordSet;
  unit: TemperatureUnit | null;
}

function encodeText(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

function concatBytes(parts: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(parts.reduce((byteCount, part) => byteCount + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

/** Returns the JSON array of `records` in parts, and yields between them. */
async function encodeList(records: object[]): Promise<Uint8Array[]> {
  const parts = [encodeText('[')];
  for (let start = 0; start < records.length; start += ENCODED_CHUNK_LENGTH) {
    const chunk = records.slice(start, start + ENCODED_CHUNK_LENGTH);
    const text = chunk.map((record) => JSON.stringify(record)).join(',');
    parts.push(encodeText(start === 0 ? text : `,${text}`));
    if (chunk.length === ENCODED_CHUNK_LENGTH) await yieldToEventLoop();
  }
  return [...parts, encodeText(']')];
}

/** Returns the bytes of `data.json`. One `JSON.stringify` of a large logbook would block taps. */
export async function encodeBackupData(
  records: RecordSet,
  settings: Settings,
  now: Date,
): Promise<Uint8Array> {
  const parts = [
    encodeText(`{"schemaVersion":${SCHEMA_VERSION},"exportedAt":"${now.toISOString()}"`),
  ];
  for (const [recordType, list] of Object.entries(records)) {
    parts.push(encodeText(`,"${recordType}":`), ...(await encodeList(list)));
  }
  const { tourSeen, unit, remindersOn, ideasOn, iconId, lastSyncAt } = settings;
  const exportedSettings = { tourSeen, unit, remindersOn, ideasOn, iconId, lastSyncAt };
  parts.push(encodeText(`,"settings":${JSON.stringify(exportedSettings)}}`));
  return concatBytes(parts);
}

function decodeJson(bytes: Uint8Array): unknown {
  try {
    // Without `fatal`, text in another encoding would import with its accents replaced.
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    throw new BackupError({ code: 'data_unreadable' });
  }
}

/** Validates the bytes of `data.json`. Rejects with `BackupError`. */
export async function decodeBackupData(
  bytes: Uint8Array,
  onProgress: ProgressListener,
): Promise<BackupData> {
  const { data } = versionSchema.safeParse(decodeJson(bytes));
  if (data?.schemaVersion !== SCHEMA_VERSION) {
    const isNewer = data !== undefined && data.schemaVersion > SCHEMA_VERSION;
    throw new BackupError({ code: isNewer ? 'newer_version' : 'unknown_version' });
  }
  const settings = importedSettingsSchema.safeParse(data['settings']);
  if (!settings.success) throw new BackupError({ code: 'invalid_settings' });

  return { records: await parseRecordLists(data, onProgress), unit: settings.data?.unit ?? null };
}
