import { Platform, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '@/theme/metrics';

const SHORT_WINDOW_HEIGHT = 740;
const LARGE_FONT_SCALE = 1.4;
const MIN_BOTTOM_INSET = 12;

/** True on phones where a screen with a keypad needs its compact layout. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}

/** True when the user's text size calls for one column. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}

/** The width between the screen margins. */
export function useContentWidth(): number {
  return useWindowDimensions().width - 2 * SCREEN_MARGIN;
}

/** The space to leave below the last control of a screen. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  // The iOS inset includes a margin around the home indicator; Android's is the bar itself.
  return Platform.OS === 'android' ? bottom + MIN_BOTTOM_INSET : Math.max(bottom, MIN_BOTTOM_INSET);
}
