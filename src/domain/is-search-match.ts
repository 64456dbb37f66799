/** NFKD turns "²" into "2", which a phone's keyboard has. */
function normalizeSearchText(text: string): string {
  return text.normalize('NFKD').toLowerCase();
}

/** True if each word of `query`, less a plural "s", occurs in one of `searchTexts`. */
export function isSearchMatch(query: string, searchTexts: readonly string[]): boolean {
  const searchText = normalizeSearchText(searchTexts.join(' '));
  return normalizeSearchText(query)
    .split(/\s+/)
    .every((term) => searchText.includes(term.length > 2 ? term.replace(/s$/, '') : term));
}
