import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCardDimensions } from '@/components/cards/use-card-dimensions';
import { CategoryIllustration } from '@/components/illustrations/category-illustration';
import { QuantityText } from '@/components/quantity/quantity-text';
import { Surface } from '@/components/surface';
import { Text } from '@/components/text';
import { useIsShortWindow } from '@/components/use-window-layout';
import type { QueryMatch } from '@/domain/query/match-query';
import { lowercaseUnitName } from '@/domain/units/formatted-quantity';
import { getUnit } from '@/domain/units/units';
import { useDelayedAnnouncement } from '@/hooks/use-delayed-announcement';
import { CARD_PADDING } from '@/theme/metrics';

import { ResultButton } from './result-button';
import { useMatchResult } from './use-match-result';

type PrimaryResultProps = { match: QueryMatch; assumedName: string | null };

const REGULAR_LAYOUT = { valueFontSize: 56, illustrationSize: 64, paddingVertical: 14, gap: 12 };
/** Keeps the whole result above the keyboard of a 320 × 568 phone. */
const COMPACT_LAYOUT = { valueFontSize: 40, illustrationSize: 46, paddingVertical: 10, gap: 6 };

export function PrimaryResult({ match, assumedName }: PrimaryResultProps): ReactElement {
  const result = useMatchResult(match);
  const { contentWidth } = useCardDimensions('wide');
  const { valueFontSize, illustrationSize, ...spacing } = useIsShortWindow()
    ? COMPACT_LAYOUT
    : REGULAR_LAYOUT;
  const { categoryId, name } = getUnit(match.source.unitId);
  const assumption = assumedName === null ? null : `Assuming you mean “${assumedName}”`;
  const spokenText =
    assumption === null ? result.spokenText : `${assumption}: ${result.spokenText}`;
  useDelayedAnnouncement(spokenText);

  return (
    <Surface style={[styles.card, spacing]}>
      <View accessible role="summary" aria-label={spokenText}>
        <View style={styles.summary}>
          <View style={styles.texts}>
            <Text color="textMuted">
              {result.sourceText}
              {result.to.isApproximate ? '' : ' ='}
            </Text>
            <QuantityText
              quantity={result.to}
              fontSize={valueFontSize}
              maxWidth={contentWidth - illustrationSize}
              color={categoryId}
            />
          </View>
          <CategoryIllustration categoryId={categoryId} size={illustrationSize} />
        </View>
        <Text variant="caption" color={assumption === null ? 'textMuted' : 'accent'}>
          {assumption ?? `${name} to ${lowercaseUnitName(getUnit(match.toUnitId).name)}`}
        </Text>
      </View>
      <View style={styles.actions}>
        <ResultButton
          label="Copy"
          icon={Copy}
          isDisabled={!result.canCopy}
          onPress={result.copyValue}
        />
        <ResultButton label="Add card" icon={Plus} onPress={result.addAsCard} />
        <ResultButton label="Open" icon={ArrowRight} isPrimary onPress={result.openInConverter} />
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: CARD_PADDING },
  summary: { flexDirection: 'row', alignItems: 'flex-start' },
  texts: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginHorizontal: -4 },
});
