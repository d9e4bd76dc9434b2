/** Letters that Unicode normalization does not decompose into a base letter and a mark. */
const BASE_LETTERS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
};

/** Removes the differences that a search ignores: case, accents and apostrophes. */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[øłđıßæœ]/g, (letter) => BASE_LETTERS[letter] ?? letter);
}

export function splitSearchWords(query: string): string[] {
  return normalizeSearchText(query)
    .split(/\s+/)
    .filter((word) => word !== '');
}

/** Tells whether `text` contains every word of `query`, in any order. */
export function matchesQuery(text: string, query: string): boolean {
  const normalizedText = normalizeSearchText(text);
  return splitSearchWords(query).every((word) => normalizedText.includes(word));
}
