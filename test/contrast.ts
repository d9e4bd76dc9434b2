export function parseChannels(hexColor) {
  return [...Buffer.from(hexColor.slice(1), 'hex')];
}

/** Returns the WCAG relative luminance of `[red, green, blue]`, each from 0 to 255. */
function getLuminance(channels) {
  const [red, green, blue] = channels.map((channel) => {
    const value = channel / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Each color is "#RRGGBB" or `[red, green, blue]`. */
export function getContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map((color) =>
    getLuminance(typeof color === 'string' ? parseChannels(color) : color),
  );
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
