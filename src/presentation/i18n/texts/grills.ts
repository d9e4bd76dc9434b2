import type { Fuel, GrillType } from '@domain/grills/grill';

import { formatCount } from '../format-count';

export const grills = {
  types: {
    grill: 'Grill',
    smoker: 'Smoker',
    kamado: 'Kamado',
    plancha: 'Plancha',
    kettle: 'Kettle',
    pellet: 'Pellet',
    offset: 'Offset',
    griddle: 'Griddle',
    rotisserie: 'Rotisserie',
    other: 'Other',
  } satisfies Record<GrillType, string>,
  fuels: {
    charcoal: 'Charcoal',
    gas: 'Gas',
    wood: 'Wood',
    pellet: 'Pellets',
    electric: 'Electric',
    hybrid: 'Hybrid',
  } satisfies Record<Fuel, string>,
  otherBrand: 'Other',
  unused: 'Not fired up yet',
  empty: {
    title: 'No grills yet',
    message: 'Kettle, kamado or a home-built smoker: every cook starts with one.',
    action: 'Add your first grill',
  },
  notFound: { title: 'Grill not found', message: 'It may have been deleted on another phone.' },
  form: {
    newTitle: 'New grill',
    editTitle: 'Edit grill',
    name: 'Name',
    namePlaceholder: 'What do you call it?',
    nameRequired: 'Give your grill a name',
    brand: 'Brand',
    brandPlaceholder: 'Choose a brand',
    type: 'Type',
    typePlaceholder: 'Choose a type',
    fuel: 'Fuel',
    fuelPlaceholder: 'Choose a fuel',
    details: 'Details',
    area: 'Grilling area',
    areaUnit: 'cm²',
    burners: 'Burners',
    portable: 'Portable',
    portableOptions: { yes: 'Yes', no: 'No' },
    purchaseDate: 'Purchase date',
    notes: 'Notes',
    notesPlaceholder: 'Hot spots, vent settings, mods',
  },
  deletion: {
    action: 'Delete grill',
    title: (name: string) => `Delete ${name}?`,
    message: "This can't be undone.",
    reassignedMessage: "Its cooks have moved, so it's free to go. This can't be undone.",
    blockedTitle: "This grill can't be deleted yet",
    blockedMessage: (count: number) =>
      `Used by ${formatCount(count, 'cook')}; reassign or delete them first`,
  },
  reassignment: {
    action: 'Reassign cooks',
    targetTitle: 'Move them to which grill?',
    title: (count: number) => `Move ${formatCount(count, 'cook')}?`,
    message: (fromName: string, toName: string) =>
      `Every cook on ${fromName} will count for ${toName} instead. This can't be undone.`,
    confirm: 'Move cooks',
  },
};
