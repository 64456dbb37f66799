import type { KeypadKey } from '@/domain/keypad/keypad-state';

const KEYS_BY_CHARACTER: Record<string, { key: KeypadKey; label: string }> = {
  '.': { key: 'decimal', label: 'Decimal point' },
  '±': { key: 'sign', label: 'Plus or minus' },
  '⌫': { key: 'backspace', label: 'Backspace' },
  C: { key: 'clear', label: 'Clear' },
  '/': { key: 'fraction', label: 'Fraction' },
  '→': { key: 'next-field', label: 'Next field' },
  '½': { key: '1/2', label: '1/2' },
  '⅔': { key: '2/3', label: '2/3' },
  '⅜': { key: '3/8', label: '3/8' },
};

/** One character is one key: "5→11" is 5, Next field, 1, 1. */
export function parseKeySequence(keySequence: string): { key: KeypadKey; label: string }[] {
  return [...keySequence].map(
    (character) =>
      KEYS_BY_CHARACTER[character] ?? { key: character as KeypadKey, label: character },
  );
}
