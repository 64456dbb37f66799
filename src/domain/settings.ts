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

export function hasDefaultSettings(settings: Settings): boolean {
  const names = Object.keys(DEFAULT_SETTINGS) as (keyof Settings)[];
  return names.every((name) => settings[name] === DEFAULT_SETTINGS[name]);
}
