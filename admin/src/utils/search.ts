/** Returns a case-insensitive test for texts that contain every word of `searchText`, in any order. */
export function createTextMatcher(searchText: string): (...texts: (string | null)[]) => boolean {
  const words = searchText.toLowerCase().match(/\S+/g);
  if (words === null) return () => true;
  return (...texts) => {
    const joinedText = texts.join(' ').toLowerCase();
    return words.every((word) => joinedText.includes(word));
  };
}
