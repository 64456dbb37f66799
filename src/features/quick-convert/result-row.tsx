import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCardDimensions } from '@/components/cards/use-card-dimensions';
import { IconButton } from '@/components/icon-button';
import { QuantityText } from '@/components/quantity/quantity-text';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import type { QueryMatch } from '@/domain/query/match-query';
import { getSpokenText } from '@/domain/units/formatted-quantity';
import { getUnit } from '@/domain/units/units';
import { CARD_PADDING, MIN_TOUCH_SIZE } from '@/theme/metrics';

import { useMatchResult } from './use-match-result';

type ResultRowProps = {
  match: QueryMatch;
  /** The side that differs from the primary result, which the row names. */
  caption: 'source' | 'target';
};

const BUTTONS_WIDTH = 2 * MIN_TOUCH_SIZE;

export function ResultRow({ match, caption }: ResultRowProps): ReactElement {
  const result = useMatchResult(match);
  const { contentWidth } = useCardDimensions('wide');
  const spokenValue = getSpokenText(result.to);
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={result.spokenText}
        accessibilityHint="Opens the converter"
        onPress={result.openInConverter}
        style={styles.summary}
      >
        <Text variant="caption" color="textMuted">
          {caption === 'source' ? getSpokenText(result.from) : getUnit(match.toUnitId).name}
        </Text>
        <QuantityText quantity={result.to} fontSize={22} maxWidth={contentWidth - BUTTONS_WIDTH} />
      </Touchable>
      <IconButton
        icon={Copy}
        label={`Copy ${spokenValue}`}
        variant="plain"
        color="textMuted"
        isDisabled={!result.canCopy}
        onPress={result.copyValue}
      />
      <IconButton
        icon={Plus}
        label={`Add ${spokenValue} as a card`}
        variant="plain"
        color="textMuted"
        onPress={result.addAsCard}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  summary: { flex: 1, paddingLeft: CARD_PADDING, paddingVertical: 9 },
});
