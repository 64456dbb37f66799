import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CardSize } from '@/domain/dashboards/card';
import type { CategoryId } from '@/domain/units/category-id';

import { CategoryIllustration } from '../illustrations/category-illustration';
import { CardLabel } from './card-label';
import {
  LargeCardValues,
  SmallCardValues,
  WideCardValues,
  type CardQuantity,
} from './converter-card-values';
import { useCardDimensions } from './use-card-dimensions';

const ILLUSTRATION_SIZES: Record<CardSize, number> = { small: 46, wide: 46, large: 96 };
const MAX_ILLUSTRATION_WIDTH_RATIO = 0.33;
/** A drawing has its own margin, so it may extend this far into the card's padding. */
const ILLUSTRATION_OVERFLOW = 4;

const VALUES_BY_SIZE = { small: SmallCardValues, wide: WideCardValues, large: LargeCardValues };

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
  const topWidth = contentWidth - illustrationSize + ILLUSTRATION_OVERFLOW;
  const Values = VALUES_BY_SIZE[size];
  return (
    <View style={styles.content}>
      <View style={styles.illustration}>
        <CategoryIllustration categoryId={categoryId} size={illustrationSize} />
      </View>
      <CardLabel color={categoryId} maxWidth={topWidth}>
        {label}
      </CardLabel>
      <Values from={from} to={to} color={categoryId} width={contentWidth} topWidth={topWidth} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'space-between' },
  illustration: { position: 'absolute', top: -2, right: -ILLUSTRATION_OVERFLOW },
});
