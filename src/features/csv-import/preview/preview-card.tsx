import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardLabel } from '@/components/cards/card-label';
import { Sparkline } from '@/components/chart/sparkline';
import { TrackerIllustration } from '@/components/illustrations/tracker-illustration';
import { QuantityText } from '@/components/quantity/quantity-text';
import { Surface, SURFACE_BORDER_WIDTH } from '@/components/surface';
import { Text } from '@/components/text';
import { useContentWidth, useIsShortWindow } from '@/components/use-window-layout';
import { formatCount } from '@/domain/numbers/format-count';
import { localizeNumberText } from '@/domain/numbers/localize-number-text';
import type { Measurement } from '@/domain/trackers/reading';
import type { Tracker } from '@/domain/trackers/tracker';
import { formatFieldTexts } from '@/domain/units/formatted-quantity';
import type { DisplayUnit } from '@/domain/units/unit-definition';
import { useLocale } from '@/hooks/use-locale';
import { CARD_PADDING } from '@/theme/metrics';

import { BoundaryReading } from './boundary-reading';

type PreviewCardProps = {
  tracker: Tracker;
  fileName: string;
  /** The new readings, oldest first. */
  readings: readonly Measurement[];
  duplicateCount: number;
  skippedRowCount: number;
  truncatedNoteCount: number;
};

const ILLUSTRATION_SIZE = 52;
const COUNT_UNIT: DisplayUnit = {
  symbol: 'new reading',
  pluralSymbol: 'new readings',
  name: 'New readings',
  singularName: 'New reading',
  rulerStep: 1,
};

export function PreviewCard({
  tracker,
  fileName,
  readings,
  duplicateCount,
  skippedRowCount,
  truncatedNoteCount,
}: PreviewCardProps): ReactElement {
  const locale = useLocale();
  const isShortWindow = useIsShortWindow();
  const width = useContentWidth() - 2 * (CARD_PADDING + SURFACE_BORDER_WIDTH);
  const headingWidth = width - ILLUSTRATION_SIZE;
  const [firstReading] = readings;
  const lastReading = readings.length > 1 ? readings.at(-1) : undefined;
  const omissionTexts = [
    ...(duplicateCount > 0
      ? [`${localizeNumberText(String(duplicateCount), locale)} already added`]
      : []),
    ...(skippedRowCount > 0 ? [`${formatCount(skippedRowCount, 'row', locale)} skipped`] : []),
    ...(truncatedNoteCount > 0
      ? [`${formatCount(truncatedNoteCount, 'note', locale)} shortened`]
      : []),
  ];
  return (
    <Surface style={styles.card}>
      <View style={styles.illustration}>
        <TrackerIllustration
          trackerType={tracker.type}
          color={tracker.color}
          size={ILLUSTRATION_SIZE}
        />
      </View>
      <View accessible>
        <CardLabel color={tracker.color} maxWidth={headingWidth}>
          {tracker.name}
        </CardLabel>
        <QuantityText
          quantity={formatFieldTexts([String(readings.length)], COUNT_UNIT, locale)}
          fontSize={isShortWindow ? 38 : 48}
          maxWidth={headingWidth}
        />
        <Text variant="caption" color="textMuted" numberOfLines={1} ellipsizeMode="middle">
          From {fileName}
        </Text>
        {omissionTexts.length > 0 && (
          <Text variant="caption" color="textMuted">
            {omissionTexts.join(' · ')}
          </Text>
        )}
      </View>
      {lastReading && (
        <Sparkline
          readings={readings}
          trackerUnit={tracker}
          color={tracker.color}
          width={width}
          height={isShortWindow ? 64 : 104}
        />
      )}
      <View style={styles.boundaries}>
        {firstReading && (
          <BoundaryReading
            label={lastReading ? 'First' : 'New'}
            reading={firstReading}
            tracker={tracker}
            maxWidth={width / 2}
          />
        )}
        {lastReading && (
          <BoundaryReading
            label="Last"
            reading={lastReading}
            tracker={tracker}
            maxWidth={width / 2}
          />
        )}
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: CARD_PADDING },
  illustration: { position: 'absolute', top: 10, right: 12 },
  boundaries: { flexDirection: 'row', justifyContent: 'space-between' },
});
