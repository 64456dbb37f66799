import { ANIMATION_DURATION_MS } from '@/theme/metrics';

/** How a dragged item lifts and drops, in the card grid and in the dashboard list. */
export const SORTABLE_PROPS = {
  activationAnimationDuration: ANIMATION_DURATION_MS,
  dropAnimationDuration: ANIMATION_DURATION_MS,
  activeItemScale: 1.03,
  inactiveItemOpacity: 1,
  // The default moves the item's center under the finger, which makes a large item jump.
  enableActiveItemSnap: false,
} as const;
