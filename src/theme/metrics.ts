// All lengths are in density-independent points.
export const SCREEN_MARGIN = 16;
export const GRID_GAP = 12;
export const GRID_ROW_HEIGHT = 148;
export const CARD_PADDING = 16;
export const CARD_RADIUS = 20;
export const CONTROL_RADIUS = 14;
export const SHEET_RADIUS = 28;
export const PILL_RADIUS = 999;
export const MIN_TOUCH_SIZE = 44;
export const ICON_STROKE_WIDTH = 1.75;

export const ANIMATION_DURATION_MS = 200;
