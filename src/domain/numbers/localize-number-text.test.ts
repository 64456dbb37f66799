import { localizeNumberText } from './localize-number-text';

const FRENCH_SEPARATORS = { decimalSeparator: ',', groupingSeparator: ' ' };

test.each([
  ['-1234.5678', '−1 234,5678'],
  ['1250 1/3', '1 250 1/3'],
  ['1250/3', '1250/3'],
])('writes %s as %s where a space groups digits', (numberText, expectedText) => {
  expect(localizeNumberText(numberText, FRENCH_SEPARATORS)).toBe(expectedText);
});
