// Exact legal definitions, in SI base units.
export const INCH = 0.0254;
export const FOOT = 12 * INCH;
export const YARD = 36 * INCH;
export const MILE = 63_360 * INCH;
export const KILOMETER = 1000;
export const NAUTICAL_MILE = 1852;

export const GRAM = 0.001;
export const POUND = 0.45359237;

export const LITER = 0.001;
export const UK_GALLON = 4.54609 * LITER;
export const US_GALLON = 3.785411784 * LITER;
export const US_CUP = US_GALLON / 16;

export const MINUTE = 60;
export const HOUR = 60 * MINUTE;

/** In m/s². */
export const STANDARD_GRAVITY = 9.80665;
