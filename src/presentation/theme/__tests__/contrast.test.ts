import { getContrastRatio } from '@test/contrast';

import { DARK_COLORS, LIGHT_COLORS, LIVE_GRADIENT } from '../colors';

const TEXT_PAIRS = [
  ...['text', 'textMuted', 'primary', 'success', 'info', 'danger'].flatMap((color) => [
    [color, 'background'],
    [color, 'surface'],
  ]),
  ...['primary', 'success', 'info', 'danger'].flatMap((color) => [
    [color, `${color}Tint`],
    ['text', `${color}Tint`],
  ]),
  ['onPrimary', 'primary'],
  ['primaryTint', 'text'],
];

const GRAPHIC_PAIRS = ['inputBorder', 'rating'].flatMap((color) => [
  [color, 'background'],
  [color, 'surface'],
]);

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('in the %s scheme', (_scheme, colors) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of at least 4.5', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(GRAPHIC_PAIRS)('%s on %s has a contrast of at least 3', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(3);
  });
});

test.each(LIVE_GRADIENT)(
  'text on the live gradient stop %s has a contrast of at least 4.5',
  (stop) => {
    expect(getContrastRatio(LIGHT_COLORS.onMedia, stop)).toBeGreaterThanOrEqual(4.5);
  },
);
