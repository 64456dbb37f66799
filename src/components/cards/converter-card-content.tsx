import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CardSize } from '@/domain/dashboards/card';
import type { CategoryId } from '@/domain/units/category-id';
import { getDisplayText, type FormattedQuantity } from '@/domain/units/formatted-quantity';
import { MAX_FIXED_LAYOUT_FONT_SCALE } from '@/theme/text-styles';
import type { ColorName } from '@/theme/themes';

import { DimensionLine } from '../dimension-line';
import { CategoryIllustration } from '../illustrations/category-illustration';
import { FittedText } from '../quantity/fitted-text';
import { QuantityText } from '../quantity/quantity-text';
import { Text } from '../text';
import { CardLabel } from './card-label';
import { useCardDimensions } from './use-card-dimensions';

export type CardQuantity = { quantity: FormattedQuantity; unitName: string };

type ValuesProps = { from: CardQuantity; to: CardQuantity; color: ColorName; width: number };

const ILLUSTRATION_SIZES: Record<CardSize, number> = { small: 46, wide: 46, large: 96 };
const MAX_ILLUSTRATION_WIDTH_RATIO = 0.33;
/** A drawing has its own margin, so it may extend this far into the card's padding. */
const ILLUSTRATION_OVERHANG = 4;
const EQUALS_COLUMN_WIDTH = 32;
/** Added to each side's text length, so that a short value keeps room for its unit name. */
const MIN_SHARE_LENGTH = 8;

function NamedQuantity({
  quantity,
  unitName,
  ...textProps
}: CardQuantity & { fontSize: number; maxWidth: number; color?: ColorName }): ReactElement {
  return (
    <View style={{ maxWidth: textProps.maxWidth }}>
      <QuantityText quantity={quantity} {...textProps} />
      <Text
        variant="caption"
        color="textMuted"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FIXED_LAYOUT_FONT_SCALE}
      >
        {unitName}
      </Text>
    </View>
  );
}

function EqualsSign(): ReactElement {
  return (
    <Text variant="button" color="accent" allowFontScaling={false}>
      =
    </Text>
  );
}

function SmallValues({ from, to, width }: ValuesProps): ReactElement {
  return (
    <View>
      <FittedText
        text={`${getDisplayText(from.quantity)}${to.quantity.isApproximate ? '' : ' ='}`}
        variant="body"
        maxWidth={width}
      />
      <QuantityText quantity={to.quantity} fontSize={32} maxWidth={width} />
    </View>
  );
}

/** The two values share the row in proportion to the length of their text. */
function WideValues({ from, to, color, width }: ValuesProps): ReactElement {
  const fromLength = getDisplayText(from.quantity).length + MIN_SHARE_LENGTH;
  const toLength = getDisplayText(to.quantity).length + MIN_SHARE_LENGTH;
  const widthPerCharacter = (width - EQUALS_COLUMN_WIDTH) / (fromLength + toLength);
  return (
    <View style={styles.wideRow}>
      <NamedQuantity {...from} fontSize={36} maxWidth={fromLength * widthPerCharacter} />
      <View style={styles.equalsColumn}>
        <EqualsSign />
      </View>
      <NamedQuantity {...to} fontSize={36} maxWidth={toLength * widthPerCharacter} color={color} />
    </View>
  );
}

function LargeValues({ from, to, color, width }: ValuesProps): ReactElement {
  return (
    <View>
      <NamedQuantity {...from} fontSize={42} maxWidth={width - ILLUSTRATION_SIZES.large} />
      <View style={styles.divider}>
        <DimensionLine>
          <EqualsSign />
        </DimensionLine>
      </View>
      <NamedQuantity {...to} fontSize={54} maxWidth={width} color={color} />
    </View>
  );
}

const VALUES_BY_SIZE = { small: SmallValues, wide: WideValues, large: LargeValues };

type ConverterCardContentProps = {
  size: CardSize;
  categoryId: CategoryId;
  label: string;
  from: CardQuantity;
  to: CardQuantity;
};

export function ConverterCardContent({
  size,
  categoryId,
  label,
  from,
  to,
}: ConverterCardContentProps): ReactElement {
  const { contentWidth } = useCardDimensions(size);
  const illustrationSize = Math.min(
    ILLUSTRATION_SIZES[size],
    contentWidth * MAX_ILLUSTRATION_WIDTH_RATIO,
  );
  const Values = VALUES_BY_SIZE[size];
  return (
    <View style={styles.content}>
      <View style={styles.illustration}>
        <CategoryIllustration categoryId={categoryId} size={illustrationSize} />
      </View>
      <CardLabel
        color={categoryId}
        maxWidth={contentWidth - illustrationSize + ILLUSTRATION_OVERHANG}
      >
        {label}
      </CardLabel>
      <Values from={from} to={to} color={categoryId} width={contentWidth} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'space-between' },
  illustration: { position: 'absolute', top: -2, right: -ILLUSTRATION_OVERHANG },
  wideRow: { flexDirection: 'row' },
  equalsColumn: {
    flex: 1,
    maxWidth: 2 * EQUALS_COLUMN_WIDTH,
    alignItems: 'center',
    paddingTop: 13,
  },
  divider: { marginTop: 6 },
});
