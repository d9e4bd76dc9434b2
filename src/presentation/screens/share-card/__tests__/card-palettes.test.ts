import { CARD_PALETTES } from '../card-palettes';

function parseChannels(color) {
  return [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255);
}

function getLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map((channels) => getLuminance(channels) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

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
