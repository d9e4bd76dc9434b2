import * as z from 'zod';

import { DEFAULT_APP_ICON_ID } from '@domain/icons/app-icon';
import { TEMPERATURE_UNITS, type TemperatureUnit } from '@domain/units/temperature';

export const settingsSchema = z.object({
  tourSeen: z.boolean(),
  unit: z.enum(TEMPERATURE_UNITS),
  remindersOn: z.boolean(),
  ideasOn: z.boolean(),
  iconId: z.string(),
  lastSyncAt: z.string().nullable(),
  /** Whether reminders were offered after saving a planned cook. They are offered once. */
  remindersOffered: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

export function createDefaultSettings(unit: TemperatureUnit): Settings {
  return {
    tourSeen: false,
    unit,
    remindersOn: false,
    ideasOn: false,
    iconId: DEFAULT_APP_ICON_ID,
    lastSyncAt: null,
    remindersOffered: false,
  };
}
