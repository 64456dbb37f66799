import { startTransition, useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { GridCell } from './use-grid-cells';

/** Long enough for the frame with the previous batch to be drawn. */
const BATCH_DELAY_MS = 32;
/** An estimate, since the first render comes before any layout event. */
const HEADER_AND_TOOLBAR_HEIGHT = 128;

/** Returns the cells of the first screen at once, then one more screen of them at a time. */
export function useMountedCells(cells: GridCell[]): GridCell[] {
  const { top, bottom } = useSafeAreaInsets();
  const viewportHeight = useWindowDimensions().height - top - bottom - HEADER_AND_TOOLBAR_HEIGHT;
  const [mountedHeight, setMountedHeight] = useState(viewportHeight);
  const mountedCells = cells.filter((cell) => cell.top < mountedHeight);
  const isComplete = mountedCells.length === cells.length;

  // From here on no limit applies, so that a new card cannot push another out of the tree.
  if (isComplete && mountedHeight !== Infinity) {
    setMountedHeight(Infinity);
  }

  useEffect(() => {
    if (isComplete) {
      return undefined;
    }
    const nextHeight = mountedHeight + viewportHeight;
    const timeoutId = setTimeout(() => {
      // A transition yields to input, so the mounted cards respond while the others render.
      startTransition(() => setMountedHeight(nextHeight));
    }, BATCH_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isComplete, mountedHeight, viewportHeight]);

  return mountedCells;
}
