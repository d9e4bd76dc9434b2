import * as z from 'zod';

import {
  AREA_RANGE_CM2,
  BURNER_RANGE,
  type Fuel,
  FUELS,
  type Grill,
  GRILL_TYPES,
  type GrillType,
  MAX_GRILL_NAME_LENGTH,
} from '@domain/grills/grill';
import { MAX_NOTES_LENGTH, type RecordFields } from '@domain/records/record';
import {
  createNumberSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  getNumberText,
} from '@presentation/components/forms/field-schemas';
import { texts } from '@presentation/i18n';
import type { Formatters } from '@presentation/i18n/formatters';

export interface GrillFormValues {
  id: string;
  name: string;
  brandId: string | null;
  type: GrillType | null;
  fuel: Fuel | null;
  areaCm2: string;
  burners: string;
  portable: boolean | null;
  purchaseDate: string | null;
  notes: string;
}

export function getGrillFormValues(
  id: string,
  grill: Grill | undefined,
  formatters: Formatters,
): GrillFormValues {
  return {
    id,
    name: grill?.name ?? '',
    brandId: grill?.brandId ?? null,
    type: grill?.type ?? null,
    fuel: grill?.fuel ?? null,
    areaCm2: getNumberText(grill?.areaCm2, formatters),
    burners: getNumberText(grill?.burners, formatters),
    portable: grill?.portable ?? null,
    purchaseDate: grill?.purchaseDate ?? null,
    notes: grill?.notes ?? '',
  };
}

export function createGrillFormSchema(
  formatters: Formatters,
): z.ZodType<RecordFields<Grill> & { id: string }, GrillFormValues> {
  const { nameRequired, areaUnit } = texts.grills.form;
  return z.object({
    id: z.string(),
    name: createRequiredTextSchema(MAX_GRILL_NAME_LENGTH, nameRequired),
    brandId: z.string().nullable(),
    type: z.enum(GRILL_TYPES).nullable(),
    fuel: z.enum(FUELS).nullable(),
    areaCm2: createNumberSchema(formatters, { range: AREA_RANGE_CM2, unitLabel: areaUnit }),
    burners: createNumberSchema(formatters, { range: BURNER_RANGE, isInteger: true }),
    portable: z.boolean().nullable(),
    purchaseDate: z.string().nullable(),
    notes: createOptionalTextSchema(MAX_NOTES_LENGTH),
  });
}
