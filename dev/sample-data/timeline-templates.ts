import type { EntryKind } from '@domain/timeline/timeline-entry';

/** `minute` counts from the start of the cook. */
export type EntryTemplate =
  | [minute: number, kind: 'reading', meatF: number, pitF: number]
  | [minute: number, kind: Exclude<EntryKind, 'reading'>, text?: string];

export const IN_PROGRESS_TIMELINE: EntryTemplate[] = [
  [2, 'reading', 42, 245],
  [60, 'reading', 96, 256],
  [125, 'reading', 138, 249],
  [180, 'reading', 157, 261],
  [184, 'spritz', 'Cider vinegar and water'],
  [240, 'reading', 161, 252],
  [262, 'note', 'Deep in the stall. The bark is nearly set.'],
  [295, 'reading', 162, 238],
  [300, 'fuel', 'Two handfuls of lump'],
  [312, 'wrap', 'Double foil'],
  [355, 'reading', 171, 253],
  [395, 'reading', 181, 248],
];

export const BRISKET_TIMELINE: EntryTemplate[] = [
  [0, 'reading', 40, 250],
  [75, 'reading', 98, 262],
  [120, 'fuel', 'Two splits of post oak'],
  [165, 'reading', 139, 255],
  [255, 'reading', 158, 268],
  [260, 'spritz', 'Edges only'],
  [345, 'reading', 163, 247],
  [380, 'fuel'],
  [430, 'reading', 165, 258],
  [440, 'wrap', 'Butcher paper with tallow'],
  [530, 'reading', 177, 272],
  [620, 'reading', 190, 266],
  [690, 'note', 'The point probes like butter. The flat needs a little longer.'],
  [755, 'reading', 201, 260],
  [760, 'rest', 'Into the cooler with towels'],
];

export const PULLED_PORK_TIMELINE: EntryTemplate[] = [
  [0, 'reading', 41, 250],
  [110, 'reading', 129, 254],
  [200, 'reading', 158, 247],
  [205, 'spritz'],
  [270, 'reading', 161, 251],
  [275, 'wrap', 'Foil'],
  [390, 'reading', 180, 256],
  [480, 'reading', 194, 249],
  [535, 'reading', 203, 252],
  [540, 'rest'],
];

export const RIBS_TIMELINE: EntryTemplate[] = [
  [0, 'reading', 45, 248],
  [90, 'reading', 142, 255],
  [95, 'spritz', 'Apple juice'],
  [175, 'reading', 168, 246],
  [180, 'wrap', 'Butter and brown sugar'],
  [270, 'reading', 197, 252],
  [275, 'note', 'Unwrapped and sauced.'],
];

export const SALMON_TIMELINE: EntryTemplate[] = [
  [0, 'reading', 44, 165],
  [45, 'reading', 92, 174],
  [70, 'spritz', 'Maple glaze'],
  [95, 'reading', 121, 181],
  [135, 'reading', 137, 186],
  [165, 'reading', 145, 184],
];

export const REVERSE_SEAR_TIMELINE: EntryTemplate[] = [
  [0, 'reading', 48, 235],
  [25, 'reading', 88, 244],
  [26, 'flip'],
  [45, 'reading', 118, 241],
  [48, 'note', 'Vents wide open for the sear.'],
  [55, 'rest'],
];
