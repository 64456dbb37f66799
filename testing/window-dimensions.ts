import { Dimensions, type ScaledSize } from 'react-native';

// React Native's Jest preset reports 750 × 1334 points at 200% text.
const DEFAULT_DIMENSIONS: ScaledSize = { width: 390, height: 844, scale: 3, fontScale: 1 };

/** Sets what `useWindowDimensions` returns until the current test ends. Call it before rendering. */
export function setWindowDimensions(overrides: Partial<ScaledSize> = {}): void {
  const dimensions = { ...DEFAULT_DIMENSIONS, ...overrides };
  Dimensions.set({ window: dimensions, screen: dimensions });
}
