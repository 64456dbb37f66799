const BLANK_PATTERN = /^(?:[-–—]*|#?n\/?a|null|nan)$/i;

/** True for an empty cell, and for the placeholders that apps write where nothing was measured. */
export function isBlankCell(cellText: string): boolean {
  return BLANK_PATTERN.test(cellText);
}
