import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  APPROXIMATION_SIGN,
  getDisplayText,
  type FormattedQuantity,
} from '@/domain/units/formatted-quantity';
import { MAX_FIXED_LAYOUT_FONT_SCALE } from '@/theme/text-styles';
import type { ColorName } from '@/theme/themes';

import { DimensionLine } from '../dimension-line';
import { FittedText } from '../quantity/fitted-text';
import { QuantityText } from '../quantity/quantity-text';
import { estimateQuantityWidthInEm } from '../quantity/quantity-typography';
import { Text } from '../text';

export type CardQuantity = { quantity: FormattedQuantity; unitName: string };

type CardValuesProps = {
  from: CardQuantity;
  to: CardQuantity;
  color: ColorName;
  width: number;
  /** The width that the illustration leaves in the card's top part. */
  topWidth: number;
};

type CardValueProps = {
  quantity: FormattedQuantity;
  fontSize: number;
  maxWidth: number;
  color?: ColorName;
};

const WIDE_VALUE_FONT_SIZE = 40;
const SIGN_COLUMN_WIDTH = 32;
const MIN_DIMENSION_LINE_WIDTH = 96;

/** `RelationSign` shows an approximation, so the value does not repeat it. */
function CardValue({ quantity, ...textProps }: CardValueProps): ReactElement {
  return <QuantityText quantity={{ ...quantity, isApproximate: false }} {...textProps} />;
}

function UnitName({ children }: { children: string }): ReactElement {
  return (
    <Text
      variant="caption"
      color="textMuted"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FIXED_LAYOUT_FONT_SCALE}
      style={styles.unitName}
    >
      {children}
    </Text>
  );
}

function RelationSign({ from, to }: Pick<CardValuesProps, 'from' | 'to'>): ReactElement {
  const isApproximate = from.quantity.isApproximate || to.quantity.isApproximate;
  return (
    <Text variant="button" color="accent" allowFontScaling={false} style={styles.sign}>
      {isApproximate ? APPROXIMATION_SIGN : '='}
    </Text>
  );
}

export function SmallCardValues({ from, to, width }: CardValuesProps): ReactElement {
  const fromText = `${getDisplayText(from.quantity)}${to.quantity.isApproximate ? '' : ' ='}`;
  return (
    <View>
      <FittedText text={fromText} variant="body" maxWidth={width} />
      <QuantityText quantity={to.quantity} fontSize={32} maxWidth={width} />
    </View>
  );
}

/** The two values share the row in proportion to their widths, and so have the same size. */
export function WideCardValues({ from, to, color, width }: CardValuesProps): ReactElement {
  const fromWidth = estimateQuantityWidthInEm(from.quantity);
  const toWidth = estimateQuantityWidthInEm(to.quantity);
  const pointsPerEm = (width - SIGN_COLUMN_WIDTH) / (fromWidth + toWidth);
  const gapWidth = width - (fromWidth + toWidth) * WIDE_VALUE_FONT_SIZE;
  const sign = <RelationSign from={from} to={to} />;
  return (
    <View>
      <View style={styles.row}>
        <CardValue
          quantity={from.quantity}
          fontSize={WIDE_VALUE_FONT_SIZE}
          maxWidth={fromWidth * pointsPerEm}
        />
        {gapWidth < MIN_DIMENSION_LINE_WIDTH ? (
          sign
        ) : (
          <View style={styles.gap}>
            <DimensionLine>{sign}</DimensionLine>
          </View>
        )}
        <CardValue
          quantity={to.quantity}
          fontSize={WIDE_VALUE_FONT_SIZE}
          maxWidth={toWidth * pointsPerEm}
          color={color}
        />
      </View>
      <View style={styles.row}>
        <UnitName>{from.unitName}</UnitName>
        <UnitName>{to.unitName}</UnitName>
      </View>
    </View>
  );
}

export function LargeCardValues({
  from,
  to,
  color,
  width,
  topWidth,
}: CardValuesProps): ReactElement {
  return (
    <View>
      <CardValue quantity={from.quantity} fontSize={42} maxWidth={topWidth} />
      <UnitName>{from.unitName}</UnitName>
      <View style={styles.divider}>
        <DimensionLine>
          <RelationSign from={from} to={to} />
        </DimensionLine>
      </View>
      <CardValue quantity={to.quantity} fontSize={54} maxWidth={width} color={color} />
      <UnitName>{to.unitName}</UnitName>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 8 },
  gap: { flex: 1, marginHorizontal: 6 },
  unitName: { flexShrink: 1 },
  sign: { fontSize: 20 },
  divider: { marginTop: 6 },
});
