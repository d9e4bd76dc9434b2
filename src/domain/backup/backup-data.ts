import * as z from 'zod';

import type { RecordSet } from '@domain/records/record-set';
import type { Settings } from '@domain/settings/settings';
import { TEMPERATURE_UNITS, type TemperatureUnit } from '@domain/units/temperature';

import type { ProgressListener } from './backup-archive';
import { BackupError } from './backup-problem';
import { parseRecordLists } from './parse-record-lists';

const SCHEMA_VERSION = 1;

const versionSchema = z.looseObject({ schemaVersion: z.int() });
const importedSettingsSchema = z.object({ unit: z.enum(TEMPERATURE_UNITS).nullish() }).nullish();

export interface BackupData {
  records: RecordSet;
  unit: TemperatureUnit | null;
}

/** Returns the bytes of `data.json`. */
export function encodeBackupData(records: RecordSet, settings: Settings, now: Date): Uint8Array {
  const { tourSeen, unit, remindersOn, ideasOn, iconId, lastSyncAt } = settings;
  const data = {
    schemaVersion: SCHEMA_VERSION,
    exportedAt: now.toISOString(),
    ...records,
    settings: { tourSeen, unit, remindersOn, ideasOn, iconId, lastSyncAt },
  };
  return new TextEncoder().encode(JSON.stringify(data));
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
