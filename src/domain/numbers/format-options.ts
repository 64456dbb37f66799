export type Separators = {
  decimalSeparator: string;
  groupingSeparator: string;
};

export type FormatOptions = Separators & { decimalPlaces: 'auto' | number };
