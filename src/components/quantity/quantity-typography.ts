import type { TextStyle } from 'react-native';

import type { QuantityPart } from '@/domain/units/formatted-quantity';
import { FONT_FAMILIES } from '@/theme/fonts';
import { MAX_SCALED_FONT_SIZE } from '@/theme/text-styles';

import { estimateWidthInEm } from './estimate-text-width';

type QuantityTypography = {
  numberStyle: TextStyle;
  fractionStyle: TextStyle;
  symbolStyle: TextStyle;
};

type QuantityContent = {
  parts: readonly Pick<QuantityPart, 'numberText' | 'displaySymbol'>[];
  isApproximate: boolean;
};

type QuantityLayout = QuantityContent & {
  fontSize: number;
  /** The user's text size setting. */
  fontScale: number;
  maxWidth: number;
};

export const LINE_HEIGHT_RATIO = 1.2;
const LETTER_SPACING_RATIO = -0.035;
const FRACTION_SIZE_RATIO = 0.68;
const SYMBOL_SIZE_RATIO = 0.4;
const MIN_SYMBOL_FONT_SIZE = 13;

function estimateWidthsInEm({ parts, isApproximate }: QuantityContent): {
  numberWidth: number;
  symbolWidth: number;
} {
  const numberText = parts.map((part) => part.numberText).join(' ');
  const symbolText = parts.map((part) => ` ${part.displaySymbol}`).join('');
  return {
    numberWidth: estimateWidthInEm(
      isApproximate ? `≈${numberText}` : numberText,
      LETTER_SPACING_RATIO,
    ),
    symbolWidth: estimateWidthInEm(symbolText, 0),
  };
}

/** The width of the numbers and their symbols, as a multiple of the numbers' font size. */
export function estimateQuantityWidthInEm(content: QuantityContent): number {
  const { numberWidth, symbolWidth } = estimateWidthsInEm(content);
  return numberWidth + symbolWidth * SYMBOL_SIZE_RATIO;
}

/**
 * Shrinks a quantity to fit `maxWidth`. Computing the size from glyph widths takes one render,
 * and scales the number and its symbol separately, which `adjustsFontSizeToFit` cannot.
 */
export function getQuantityTypography({
  fontSize,
  fontScale,
  maxWidth,
  ...content
}: QuantityLayout): QuantityTypography {
  const preferredSize = Math.max(fontSize, Math.min(fontSize * fontScale, MAX_SCALED_FONT_SIZE));
  const { numberWidth, symbolWidth } = estimateWidthsInEm(content);

  const proportionalSize = Math.min(
    preferredSize,
    maxWidth / (numberWidth + symbolWidth * SYMBOL_SIZE_RATIO),
  );
  const uniformSize = maxWidth / (numberWidth + symbolWidth);
  const symbolSize = Math.max(
    proportionalSize * SYMBOL_SIZE_RATIO,
    Math.min(MIN_SYMBOL_FONT_SIZE * Math.sqrt(fontScale), uniformSize),
  );
  const numberSize = Math.max(
    1,
    Math.min(preferredSize, (maxWidth - symbolWidth * symbolSize) / numberWidth),
  );

  return {
    numberStyle: {
      fontFamily: FONT_FAMILIES.serif,
      fontSize: numberSize,
      lineHeight: Math.ceil(preferredSize * LINE_HEIGHT_RATIO),
      letterSpacing: numberSize * LETTER_SPACING_RATIO,
    },
    fractionStyle: { fontSize: numberSize * FRACTION_SIZE_RATIO, letterSpacing: 0 },
    symbolStyle: { fontFamily: FONT_FAMILIES.sansMedium, fontSize: symbolSize, letterSpacing: 0 },
  };
}
