/** Appends an alpha channel to a 6-digit `hexColor`. `opacity` is from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alphaHex = Math.round(opacity * 255).toString(16);
  return `${hexColor}${alphaHex.padStart(2, '0')}`;
}
