import * as z from 'zod';

import { idSchema, instantSchema } from '@domain/records/record';

export const TIMER_PRESET_MINUTES = [15, 30, 45, 60];
export const TIMER_RANGE_MINUTES = { min: 1, max: 1440 };

/** A "Remind me" countdown. A cook has at most one, and it stays on the phone that set it. */
export const cookTimerSchema = z.object({ cookId: idSchema, fireAt: instantSchema });

export type CookTimer = z.infer<typeof cookTimerSchema>;
