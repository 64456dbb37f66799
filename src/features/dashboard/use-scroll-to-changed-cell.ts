import { useEffect, useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import {
  clamp,
  useReducedMotion,
  useScrollOffset,
  type AnimatedRef,
} from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '@/theme/metrics';

import { hasSameIdAndSize, type GridCell } from './use-grid-cells';

/**
 * Scrolls just far enough to show a card that was added, restored or resized. `verticalPadding`
 * is that of the scroll view's content. Returns the scroll view's `onLayout`.
 */
export function useScrollToChangedCell(
  scrollViewRef: AnimatedRef<ScrollView>,
  cells: GridCell[],
  verticalPadding: number,
): (event: LayoutChangeEvent) => void {
  const isMotionReduced = useReducedMotion();
  const previousCells = useRef(cells);
  const viewportHeight = useRef(0);
  const scrollOffset = useScrollOffset(scrollViewRef);

  useEffect(() => {
    const changedCell = cells.find(
      (cell) => !previousCells.current.some((previousCell) => hasSameIdAndSize(cell, previousCell)),
    );
    previousCells.current = cells;
    if (changedCell === undefined) {
      return undefined;
    }
    // A scroll view clamps the offset to its content, which has to grow first.
    const timeoutId = setTimeout(() => {
      const minOffsetY = changedCell.bottom + 2 * verticalPadding - viewportHeight.current;
      const y = clamp(scrollOffset.get(), minOffsetY, changedCell.top);
      scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
    }, ANIMATION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [cells, isMotionReduced, scrollOffset, scrollViewRef, verticalPadding]);

  return ({ nativeEvent }) => {
    viewportHeight.current = nativeEvent.layout.height;
  };
}
