import { getContrastRatio, parseChannels } from '@test/contrast';

import { CARD_PALETTES } from '../card-palettes';

function sampleGradient(startColor, endColor) {
  const [start, end] = [startColor, endColor].map(parseChannels);
  return Array.from({ length: 21 }, (_, step) =>
    start.map((value, index) => value + ((end[index] - value) * step) / 20),
  );
}

describe.each(Object.entries(CARD_PALETTES))('the %s template', (_, palette) => {
  test.each(['text', 'accent'])('keeps %s at 4.5:1 across the text area', (colorName) => {
    const ratios = sampleGradient(palette.gradient[1], palette.gradient[2]).map((background) =>
      getContrastRatio(parseChannels(palette[colorName]), background),
    );

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  });
});
