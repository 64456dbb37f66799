const VULGAR_FRACTION_PATTERN = /[¼-¾⅐-⅞]/g;
const FULL_WIDTH_PATTERN = /[！-～]/g;
/** "× 10^6", "x10^-3" or "×10⁶" after a digit. */
const POWER_OF_TEN_PATTERN = /(\d) ?[x×*] ?10(?:\^([-−]?\d+)|(⁻?[⁰¹²³⁴-⁹]+))/g;

const REPLACEMENTS: readonly [pattern: RegExp, replacement: string][] = [
  // Zero-width and text direction marks, which come with pasted text.
  [/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, ''],
  [/[‘’´`]/g, "'"],
  [/[“”″]|''|′′/g, '"'],
  [/[−‐‑‒–—]/g, '-'],
  [/[⁄∕]/g, '/'],
  [/[º˚]/g, '°'],
  [/℃/g, '°C'],
  [/℉/g, '°F'],
  [/ℓ/g, 'L'],
  [/\s+/g, ' '],
];

/**
 * Replaces typographic characters with those of a plain keyboard: "1½″" becomes '1 1/2"'.
 * NFKC cannot be applied to all of `text`, since it turns "1½" into "11⁄2" and "10²" into "102".
 */
export function normalizeCharacters(text: string): string {
  const expandedText = text
    .replace(VULGAR_FRACTION_PATTERN, (fraction) => ` ${fraction.normalize('NFKC')}`)
    .replace(FULL_WIDTH_PATTERN, (character) => character.normalize('NFKC'))
    .replace(
      POWER_OF_TEN_PATTERN,
      (_, digit: string, exponent: string | undefined, superscript: string) =>
        `${digit}e${exponent ?? superscript.normalize('NFKC')}`,
    );
  return REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    expandedText,
  ).trim();
}
