const TRAILING_HIGH_SURROGATE_PATTERN = /[\ud800-\udbff]$/;

/** `maxLength` is in UTF-16 code units, as that of a text input is. No surrogate pair is split. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(TRAILING_HIGH_SURROGATE_PATTERN, '');
}
