function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** The returned test passes when `texts` hold every word of `searchText`, ignoring letter case and accents. */
export function createTextMatcher(searchText: string): (...texts: (string | null)[]) => boolean {
  const words = normalizeText(searchText).match(/\S+/g);
  if (words === null) return () => true;
  return (...texts) => {
    const text = normalizeText(texts.join(' '));
    return words.every((word) => text.includes(word));
  };
}
