import type { Separators } from './format-options';
import { localizeNumberText } from './localize-number-text';

/** "1 card" or "1,826 readings". The plural of `noun` must be regular. */
export function formatCount(count: number, noun: string, separators: Separators): string {
  const countText = localizeNumberText(String(count), separators);
  return count === 1 ? `${countText} ${noun}` : `${countText} ${noun}s`;
}
