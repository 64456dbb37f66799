import type { TextStyle } from 'react-native';

import { FONT_FAMILIES } from './fonts';

export const TEXT_STYLES = {
  largeTitle: {
    fontFamily: FONT_FAMILIES.serif,
    fontSize: 30,
    lineHeight: 39,
    letterSpacing: -0.6,
  },
  title: { fontFamily: FONT_FAMILIES.serif, fontSize: 22, lineHeight: 29, letterSpacing: -0.3 },
  heading: { fontFamily: FONT_FAMILIES.serif, fontSize: 19, lineHeight: 25, letterSpacing: -0.2 },
  body: { fontFamily: FONT_FAMILIES.sans, fontSize: 16, lineHeight: 22 },
  bodyMedium: { fontFamily: FONT_FAMILIES.sansMedium, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: FONT_FAMILIES.sansSemiBold, fontSize: 17, lineHeight: 22 },
  control: { fontFamily: FONT_FAMILIES.sansMedium, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONT_FAMILIES.sans, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: FONT_FAMILIES.mono,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.3,
    textTransform: 'uppercase',
  },
  scale: { fontFamily: FONT_FAMILIES.mono, fontSize: 11, lineHeight: 15 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** The advance width of IBM Plex Mono, in em. */
export const MONO_CHARACTER_WIDTH_EM = 0.6;

export const MAX_FONT_SCALE = 2;
/** For text in a box that cannot grow: headers, keys, segments and scales. */
export const MAX_FIXED_LAYOUT_FONT_SCALE = 1.3;
/** A title or value of this size is larger than body text at 200%, and grows no further. */
export const MAX_SCALED_FONT_SIZE = 40;
