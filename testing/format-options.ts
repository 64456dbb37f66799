export const AUTO_FORMAT = {
  decimalPlaces: 'auto',
  decimalSeparator: '.',
  groupingSeparator: ',',
} as const;
export const GERMAN_FORMAT = {
  decimalPlaces: 'auto',
  decimalSeparator: ',',
  groupingSeparator: '.',
} as const;
