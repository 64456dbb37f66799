const NON_ASCII_PATTERN = /[^ -~]/;
const DIACRITICS_PATTERN = /[\u0300-\u036f]/g;

/** Lower case, without diacritics, and with full-width characters and no-break spaces as ASCII. */
export function normalizeText(text: string): string {
  if (!NON_ASCII_PATTERN.test(text)) {
    return text.toLowerCase();
  }
  return text.normalize('NFKD').replace(DIACRITICS_PATTERN, '').normalize('NFC').toLowerCase();
}

/** Builds a set of normalized terms from comma-separated `termLists`. */
export function createTermSet(...termLists: string[]): ReadonlySet<string> {
  return new Set(termLists.flatMap((termList) => normalizeText(termList).split(', ')));
}
