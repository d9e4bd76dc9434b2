import { lightFormat } from 'date-fns/lightFormat';

import type { Grill } from '@domain/grills/grill';
import type { RecordFields } from '@domain/records/record';

import { createMetadata, createRecordId, getLocalDate } from './record-helpers';

export const GRILL_IDS = {
  kamado: createRecordId('grills', 0),
  kettle: createRecordId('grills', 1),
  offset: createRecordId('grills', 2),
  gas: createRecordId('grills', 3),
};

type GrillTemplate = Omit<RecordFields<Grill>, 'purchaseDate'> & { id: string; ageDays: number };

const GRILL_TEMPLATES: GrillTemplate[] = [
  {
    id: GRILL_IDS.kamado,
    name: 'Big red',
    brandId: 'kamado-joe',
    type: 'kamado',
    fuel: 'charcoal',
    areaCm2: 1640,
    burners: 0,
    portable: false,
    ageDays: 1130,
    notes: 'Holds 250 °F with the bottom vent one finger open. New gasket last year.',
  },
  {
    id: GRILL_IDS.kettle,
    name: 'Backyard kettle',
    brandId: 'weber',
    type: 'kettle',
    fuel: 'charcoal',
    areaCm2: 2340,
    burners: 0,
    portable: true,
    ageDays: 3010,
    notes: 'Dad’s old one. The lid thermometer reads about 25 °F high.',
  },
  {
    id: GRILL_IDS.offset,
    name: 'The offset',
    brandId: 'oklahoma-joes',
    type: 'offset',
    fuel: 'wood',
    areaCm2: 3990,
    burners: 0,
    portable: false,
    ageDays: 640,
    notes: 'One split every 45 minutes. Runs hotter at the firebox end, so point goes there.',
  },
  {
    id: GRILL_IDS.gas,
    name: 'Weeknight gas',
    brandId: 'napoleon',
    type: 'grill',
    fuel: 'gas',
    areaCm2: 2750,
    burners: 3,
    portable: false,
    ageDays: 1580,
    notes: 'Back left is the hot spot. The spare tank is in the shed.',
  },
];

export function createSampleGrills(now: Date): Grill[] {
  return GRILL_TEMPLATES.map(({ id, ageDays, ...fields }, index) => ({
    ...fields,
    ...createMetadata(id, getLocalDate(now, -370, [20, index])),
    purchaseDate: lightFormat(getLocalDate(now, -ageDays, [12, 0]), 'yyyy-MM-dd'),
  }));
}
