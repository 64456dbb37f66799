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

/** The height between the system bars of a 320 × 568 phone and of a 390 × 844 phone. */
const SAFE_HEIGHT_RANGE = [536, 763];

/** Sizes that let the whole converter fit the window, with no scrolling. */
export function useConverterLayout(): ConverterLayout {
  const safeHeight = useWindowDimensions().height - useSafeAreaInsets().top - useBottomInset();

  function scaleWithHeight(smallest: number, largest: number): number {
    return Math.floor(interpolate(safeHeight, SAFE_HEIGHT_RANGE, [smallest, largest], 'clamp'));
  }

  return {
    keyHeight: scaleWithHeight(MIN_TOUCH_SIZE, 66),
    valueFontSize: scaleWithHeight(38, 56),
    sectionGap: scaleWithHeight(8, 18),
    panelPadding: scaleWithHeight(5, 12),
    swapDiameter: scaleWithHeight(32, 42),
  };
}
