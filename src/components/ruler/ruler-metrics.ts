export const RULER_HEIGHT = 58;
/** The distance between two ticks, and so the drag distance of one step. */
export const TICK_SPACING = 12;
