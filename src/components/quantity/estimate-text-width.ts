// Upper bounds on the advance widths of IBM Plex, in em.
const DIGIT_WIDTH = 0.6;
const NARROW_WIDTH = 0.3;
const WIDE_LETTER_WIDTH = 0.95;

const NARROW_PATTERN = /[\s.,:’il]/;
/** Characters that are no wider than a digit. */
const DIGIT_WIDTH_PATTERN = /[\da-ln-vx-z/°²³−+≈]/;

function getCharacterWidth(character: string): number {
  if (NARROW_PATTERN.test(character)) {
    return NARROW_WIDTH;
  }
  return DIGIT_WIDTH_PATTERN.test(character) ? DIGIT_WIDTH : WIDE_LETTER_WIDTH;
}

export function estimateWidthInEm(text: string, letterSpacingRatio: number): number {
  let width = 0;
  for (const character of text) {
    width += getCharacterWidth(character);
  }
  return width + text.length * letterSpacingRatio;
}
