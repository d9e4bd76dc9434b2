import * as z from 'zod';

import { allowEmpty, MAX_NOTES_LENGTH, recordShape } from '@domain/records/record';

export const GRILL_TYPES = [
  'grill',
  'smoker',
  'kamado',
  'plancha',
  'kettle',
  'pellet',
  'offset',
  'griddle',
  'rotisserie',
  'other',
] as const;

export const FUELS = ['charcoal', 'gas', 'wood', 'pellet', 'electric', 'hybrid'] as const;

export const MAX_GRILL_NAME_LENGTH = 60;
export const AREA_RANGE_CM2 = { min: 0, max: 1_000_000 };
export const BURNER_RANGE = { min: 0, max: 99 };

export const grillSchema = z.object({
  ...recordShape,
  name: z.string().min(1).max(MAX_GRILL_NAME_LENGTH),
  brandId: allowEmpty(z.string().max(100)),
  type: allowEmpty(z.enum(GRILL_TYPES)),
  fuel: allowEmpty(z.enum(FUELS)),
  areaCm2: allowEmpty(z.number().min(AREA_RANGE_CM2.min).max(AREA_RANGE_CM2.max)),
  burners: allowEmpty(z.int().min(BURNER_RANGE.min).max(BURNER_RANGE.max)),
  portable: allowEmpty(z.boolean()),
  purchaseDate: allowEmpty(z.iso.date()),
  notes: allowEmpty(z.string().max(MAX_NOTES_LENGTH)),
});

export type Grill = z.infer<typeof grillSchema>;
export type GrillType = (typeof GRILL_TYPES)[number];
export type Fuel = (typeof FUELS)[number];
