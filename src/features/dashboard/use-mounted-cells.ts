import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { GridCell } from './use-grid-cells';

/** Long enough for the frame with the previous batch to be drawn. */
const BATCH_DELAY_MS = 32;

/** Returns the cells of the first screen at once, then one more screen of them at a time. */
export function useMountedCells(cells: GridCell[]): GridCell[] {
  const windowHeight = useWindowDimensions().height;
  const [mountedHeight, setMountedHeight] = useState(windowHeight);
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
    const nextHeight = mountedHeight + windowHeight;
    const timeoutId = setTimeout(() => setMountedHeight(nextHeight), BATCH_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isComplete, mountedHeight, windowHeight]);

  return mountedCells;
}
