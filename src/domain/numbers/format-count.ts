import type { Separators } from './format-options';
import { localizeNumberText } from './localize-number-text';

const NO_BREAK_SPACE = '\u00A0';

/** "1 card" or "1,826 readings". The plural of `noun` must be regular. */
export function formatCount(count: number, noun: string, separators: Separators): string {
  return `${localizeNumberText(String(count), separators)}${NO_BREAK_SPACE}${noun}${count === 1 ? '' : 's'}`;
}
