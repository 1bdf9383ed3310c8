type SearchedText = string | null;

/** Joins `texts` in lower case and without accents. */
export function normalizeTexts(...texts: SearchedText[]): string {
  return texts
    .join(' ')
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** The returned test passes when a result of `normalizeTexts` holds every word of `searchText`. */
export function createNormalizedTextMatcher(searchText: string): (normalizedText: string) => boolean {
  const words = normalizeTexts(searchText).match(/\S+/g) ?? [];
  return (normalizedText) => words.every((word) => normalizedText.includes(word));
}

/** The returned test passes when `texts` hold every word of `searchText`, ignoring letter case and accents. */
export function createTextMatcher(searchText: string): (...texts: SearchedText[]) => boolean {
  if (searchText === '') return () => true;
  const matchesText = createNormalizedTextMatcher(searchText);
  return (...texts) => matchesText(normalizeTexts(...texts));
}
