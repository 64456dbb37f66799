import { Fragment, type ReactElement } from 'react';
import { Text as NativeText, useWindowDimensions } from 'react-native';

import {
  APPROXIMATION_SIGN,
  getSpokenText,
  isAttachedSymbol,
  type FormattedQuantity,
} from '@/domain/units/formatted-quantity';
import type { ColorName } from '@/theme/themes';
import { useTheme } from '@/theme/use-theme';

import { NumberText } from './number-text';
import { getQuantityTypography } from './quantity-typography';

type QuantityTextProps = {
  quantity: FormattedQuantity;
  /** The size of the number, which shrinks from here to fit `maxWidth`. */
  fontSize: number;
  maxWidth: number;
  color?: ColorName;
};

export function QuantityText({
  quantity,
  fontSize,
  maxWidth,
  color = 'text',
}: QuantityTextProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { numberStyle, fractionStyle, symbolStyle } = getQuantityTypography({
    ...quantity,
    fontSize,
    fontScale,
    maxWidth,
  });
  const mutedStyle = { color: colors.textMuted };
  return (
    <NativeText
      aria-label={getSpokenText(quantity)}
      allowFontScaling={false}
      style={[numberStyle, { color: colors[color] }]}
    >
      {quantity.isApproximate && (
        <NativeText style={[fractionStyle, mutedStyle]}>{APPROXIMATION_SIGN} </NativeText>
      )}
      {quantity.parts.map((part, partIndex) => (
        <Fragment key={partIndex}>
          {partIndex > 0 && ' '}
          <NumberText numberText={part.numberText} fractionStyle={fractionStyle} />
          {part.symbol !== '' && (
            <NativeText
              style={[isAttachedSymbol(part.symbol) ? fractionStyle : symbolStyle, mutedStyle]}
            >
              {isAttachedSymbol(part.symbol) ? '' : ' '}
              {part.displaySymbol}
            </NativeText>
          )}
        </Fragment>
      ))}
    </NativeText>
  );
}
