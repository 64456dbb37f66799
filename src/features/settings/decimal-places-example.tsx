import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CategoryIllustration } from '@/components/illustrations/category-illustration';
import { FittedText } from '@/components/quantity/fitted-text';
import { QuantityText } from '@/components/quantity/quantity-text';
import { Surface } from '@/components/surface';
import { useContentWidth } from '@/components/use-window-layout';
import { createConversion } from '@/domain/converter/conversion';
import { formatInUnit } from '@/domain/converter/format-conversion';
import type { FormatOptions } from '@/domain/numbers/format-options';
import { getDisplayText, getSpokenText } from '@/domain/units/formatted-quantity';
import { CARD_PADDING } from '@/theme/metrics';

const CONVERSION = createConversion({ value: 1, fromUnitId: 'kilogram', toUnitId: 'pound' });
const ILLUSTRATION_SIZE = 56;

export function DecimalPlacesExample({
  formatOptions,
}: {
  formatOptions: FormatOptions;
}): ReactElement {
  const maxWidth = useContentWidth() - 3 * CARD_PADDING - ILLUSTRATION_SIZE;
  const fromQuantity = formatInUnit(CONVERSION, CONVERSION.fromUnitId, formatOptions);
  const toQuantity = formatInUnit(CONVERSION, CONVERSION.toUnitId, formatOptions);
  return (
    <Surface
      accessible
      aria-label={`Example: ${getSpokenText(fromQuantity)} is ${getSpokenText(toQuantity)}`}
      style={styles.example}
    >
      <View style={styles.texts}>
        <FittedText
          text={`For example, ${getDisplayText(fromQuantity)} =`}
          variant="body"
          maxWidth={maxWidth}
        />
        <QuantityText quantity={toQuantity} fontSize={32} maxWidth={maxWidth} />
      </View>
      <CategoryIllustration categoryId={CONVERSION.categoryId} size={ILLUSTRATION_SIZE} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  example: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 12,
  },
  texts: { flex: 1 },
});
