import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RECORD_KINDS, type RecordCounts, type RecordKind } from '@/domain/backup/record-counts';
import { formatCount } from '@/domain/numbers/format-count';
import type { Separators } from '@/domain/numbers/format-options';
import { localizeNumberText } from '@/domain/numbers/localize-number-text';
import { CARD_PADDING } from '@/theme/metrics';

import { Text } from './text';

const LABELS: Record<RecordKind, string> = {
  dashboard: 'Dashboards',
  card: 'Cards',
  tracker: 'Trackers',
  reading: 'Readings',
};

/** The longest label then fits half of the narrowest screen. */
const MAX_LABEL_FONT_SCALE = 1.6;

type RecordCountGridProps = { counts: RecordCounts; separators: Separators };

/** A row of a `ListSection` that shows how much data there is. */
export function RecordCountGrid({ counts, separators }: RecordCountGridProps): ReactElement {
  const hasLargeText = useWindowDimensions().fontScale > 1;
  return (
    <View style={styles.grid}>
      {RECORD_KINDS.map((kind) => (
        <View
          key={kind}
          style={hasLargeText && styles.halfWidth}
          accessible
          aria-label={formatCount(counts[kind], kind, separators)}
        >
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
            {LABELS[kind]}
          </Text>
          <Text variant="title">{localizeNumberText(String(counts[kind]), separators)}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: 8,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 12,
  },
  halfWidth: { minWidth: '47%' },
});
