import { useRef } from 'react';

/** Calls `callback` at most once while mounted, so that a double tap submits a form once. */
export function useSingleCall(callback: () => void): () => void {
  const hasBeenCalled = useRef(false);
  return () => {
    if (!hasBeenCalled.current) {
      hasBeenCalled.current = true;
      callback();
    }
  };
}
