import { useIsLargeText } from '../use-window-layout';

/** 2, or 1 where large text gives a small card the full width. */
export function useColumnCount(): number {
  return useIsLargeText() ? 1 : 2;
}
