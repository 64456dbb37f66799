export const CATEGORY_IDS = [
  'length',
  'weight',
  'volume',
  'temperature',
  'speed',
  'area',
  'time',
  'data',
  'energy',
  'pressure',
  'fuel-economy',
  'angle',
] as const;

export type CategoryId = (typeof CATEGORY_IDS)[number];
