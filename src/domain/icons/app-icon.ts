/** Each id names a directory of `assets/icons/`. */
export const APP_ICON_IDS = [
  'ember',
  'charcoal',
  'smoke',
  'sage',
  'sunset',
  'paper',
  'midnight',
  'pride',
  'italy',
  'usa',
] as const;

export type AppIconId = (typeof APP_ICON_IDS)[number];

export const DEFAULT_APP_ICON_ID: AppIconId = 'ember';

/**
 * Returns the name of the icon's iOS icon set and Android activity alias. Android stores the
 * enabled alias by name, so a released name must never change.
 */
export function getNativeIconName(iconId: AppIconId): string {
  return `AppIcon${iconId.charAt(0).toUpperCase()}${iconId.slice(1)}`;
}
