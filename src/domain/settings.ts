export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const MAX_DECIMAL_PLACES = 6;

export type Settings = {
  appearance: (typeof APPEARANCES)[number];
  isHapticsEnabled: boolean;
  decimalPlaces: 'auto' | number;
};

export const DEFAULT_SETTINGS: Settings = {
  appearance: 'system',
  isHapticsEnabled: true,
  decimalPlaces: 'auto',
};
