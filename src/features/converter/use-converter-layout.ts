import { useWindowDimensions } from 'react-native';
import { interpolate } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '@/components/use-window-layout';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';

type ConverterLayout = {
  keyHeight: number;
  valueFontSize: number;
  sectionGap: number;
  panelPadding: number;
  swapDiameter: number;
};

/** Between the system bars: 320 × 568 with the failed-save banner, 320 × 568, and 390 × 844. */
const SAFE_HEIGHTS = [490, 536, 763];

/** Sizes that let the whole converter fit the window, with no scrolling. */
export function useConverterLayout(): ConverterLayout {
  const safeHeight = useWindowDimensions().height - useSafeAreaInsets().top - useBottomInset();

  function interpolateSize(...sizes: [number, number, number]): number {
    return Math.floor(interpolate(safeHeight, SAFE_HEIGHTS, sizes, 'clamp'));
  }

  return {
    keyHeight: interpolateSize(MIN_TOUCH_SIZE, MIN_TOUCH_SIZE, 66),
    valueFontSize: interpolateSize(28, 38, 56),
    sectionGap: interpolateSize(4, 8, 18),
    panelPadding: interpolateSize(0, 5, 12),
    swapDiameter: interpolateSize(28, 32, 42),
  };
}
