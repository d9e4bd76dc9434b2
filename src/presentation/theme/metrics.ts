export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, section: 32, page: 48 };

export const GUTTER = SPACING.lg;

export const RADII = { field: 12, button: 14, card: 16, banner: 20, sheet: 24, art: 32, pill: 999 };

/** Minimum heights. */
export const CONTROL_SIZES = { touchTarget: 44, field: 50, button: 52 };

export const DURATIONS_MS = { sheetEnter: 260, sheetExit: 220, imageFade: 180, toast: 4000 };

/** Centers content in one column on a tablet. */
export const COLUMN_STYLE = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;
