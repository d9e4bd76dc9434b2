export type Gradient = readonly [string, string, ...string[]];

export const LIGHT_COLORS = {
  background: '#F7EFE7',
  surface: '#FFFCF9',
  border: '#E9DDD1',
  inputBorder: '#93806F',
  text: '#221712',
  textMuted: '#6E5A4F',
  primary: '#B5380A',
  onPrimary: '#FFFFFF',
  primaryTint: '#FDE4D2',
  success: '#2C6A3A',
  successTint: '#E0F0DF',
  info: '#27598F',
  infoTint: '#E0EBF8',
  danger: '#B3261E',
  dangerTint: '#FBE3E0',
  rating: '#A86400',
  /** Behind grill illustrations, which are drawn in dark colors. */
  illustrationTint: '#FDE4D2',
  /** Text and icons over photos and gradients. */
  onMedia: '#FFFFFF',
  mediaScrim: 'rgba(21, 16, 13, 0.62)',
  backdrop: 'rgba(21, 16, 13, 0.5)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#15100D',
  surface: '#261E19',
  border: '#3A2F27',
  inputBorder: '#85725F',
  text: '#FBF3EC',
  textMuted: '#BBA799',
  primary: '#FF8F52',
  onPrimary: '#24100A',
  primaryTint: '#45230F',
  success: '#8FD39B',
  successTint: '#1D3322',
  info: '#9CC3F2',
  infoTint: '#1B2C42',
  danger: '#F6A39C',
  dangerTint: '#451A16',
  rating: '#F5B94A',
  illustrationTint: '#E9C9B1',
  backdrop: 'rgba(0, 0, 0, 0.66)',
};

export const LIVE_GRADIENT: Gradient = ['#C9440C', '#7E1D0B'];
