/** "a", "a and b" or "a, b and c". */
export function joinPhrases(phrases: readonly string[]): string {
  const leadingText = phrases.slice(0, -1).join(', ');
  return leadingText === '' ? phrases.join('') : `${leadingText} and ${phrases.at(-1)}`;
}
