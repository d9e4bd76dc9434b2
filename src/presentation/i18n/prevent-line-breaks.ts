/** Replaces each space in `text` with a no-break space, so that a figure stays with its unit. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}
