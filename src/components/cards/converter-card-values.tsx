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

type NamedQuantityProps = CardQuantity & { fontSize: number; maxWidth: number; color?: ColorName };

const SIGN_COLUMN_WIDTH = 32;
/** A character of a unit's name is about half as wide as one of its value. */
const NAME_WIDTH_RATIO = 0.5;

/** `RelationSign` shows an approximation, so the value does not repeat it. */
function NamedQuantity({ quantity, unitName, ...textProps }: NamedQuantityProps): ReactElement {
  return (
    <View style={{ maxWidth: textProps.maxWidth }}>
      <QuantityText quantity={{ ...quantity, isApproximate: false }} {...textProps} />
      <Text
        variant="caption"
        color="textMuted"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FIXED_LAYOUT_FONT_SCALE}
      >
        {unitName}
      </Text>
    </View>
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

function getWidthShare({ quantity, unitName }: CardQuantity): number {
  return Math.max(getDisplayText(quantity).length, unitName.length * NAME_WIDTH_RATIO);
}

/** The two values share the row in proportion to the length of their text. */
export function WideCardValues({ from, to, color, width }: CardValuesProps): ReactElement {
  const shareWidth = (width - SIGN_COLUMN_WIDTH) / (getWidthShare(from) + getWidthShare(to));
  return (
    <View style={styles.wideRow}>
      <NamedQuantity {...from} fontSize={40} maxWidth={getWidthShare(from) * shareWidth} />
      <View style={styles.signColumn}>
        <RelationSign from={from} to={to} />
      </View>
      <NamedQuantity
        {...to}
        fontSize={40}
        maxWidth={getWidthShare(to) * shareWidth}
        color={color}
      />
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
      <NamedQuantity {...from} fontSize={42} maxWidth={topWidth} />
      <View style={styles.divider}>
        <DimensionLine>
          <RelationSign from={from} to={to} />
        </DimensionLine>
      </View>
      <NamedQuantity {...to} fontSize={54} maxWidth={width} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  wideRow: { flexDirection: 'row' },
  signColumn: { flex: 1, maxWidth: 2 * SIGN_COLUMN_WIDTH, alignItems: 'center', paddingTop: 15 },
  sign: { fontSize: 20 },
  divider: { marginTop: 6 },
});
