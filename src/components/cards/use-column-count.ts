import { useCardDimensions } from './use-card-dimensions';

/** 2, or 1 where large text gives a small card the full width. */
export function useColumnCount(): number {
  return useCardDimensions('small').width < useCardDimensions('wide').width ? 2 : 1;
}
