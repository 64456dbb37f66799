import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { QuantityText } from '@/components/quantity/quantity-text';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useContentWidth, useIsShortWindow } from '@/components/use-window-layout';
import { formatClockTime, formatInlineDate } from '@/domain/trackers/format-date';
import { getReadingDay } from '@/domain/trackers/local-time';
import { summarizeReadings, type ReadingsSummary } from '@/domain/trackers/summarize-readings';
import type { TrackerDisplay } from '@/domain/trackers/tracker-display';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';

import { DisplayUnitChip } from './display-unit-chip';
import { useTrackerNavigation } from './use-tracker-navigation';

const VALUE_WIDTH_RATIO = 0.58;

/** "↓ 0.4 kg since yesterday" for a reading of today. An older reading gives its own date. */
function getCaption(summary: ReadingsSummary, { readings, dateOptions }: TrackerDisplay): string {
  const [previous, latest] = readings.slice(-2);
  if (previous === undefined || latest === undefined || summary.changeText === null) {
    return summary.dateText;
  }
  if (getReadingDay(latest) !== dateOptions.today) {
    return `${summary.changeText} · ${summary.dateText}`;
  }
  const previousDay = getReadingDay(previous);
  const previousText =
    previousDay < dateOptions.today
      ? formatInlineDate(previousDay, dateOptions)
      : formatClockTime(previous, dateOptions);
  return `${summary.changeText} since ${previousText}`;
}

export function LatestReadingHeader({ display }: { display: TrackerDisplay }): ReactElement | null {
  const contentWidth = useContentWidth();
  const fontSize = useIsShortWindow() ? 44 : 56;
  const { openReading } = useTrackerNavigation(display.tracker.id);
  const summary = summarizeReadings(display);
  const latestReading = display.readings.at(-1);
  if (summary === null || latestReading === undefined) {
    return null;
  }
  const hasUnitChip = display.tracker.categoryId !== null;
  return (
    <View>
      <View style={styles.row}>
        <Touchable
          aria-label={`Latest reading: ${summary.spokenText}`}
          accessibilityHint="Edits this reading"
          onPress={() => openReading(latestReading.id)}
          style={styles.value}
        >
          <QuantityText
            quantity={summary.latestQuantity}
            fontSize={fontSize}
            maxWidth={hasUnitChip ? contentWidth * VALUE_WIDTH_RATIO : contentWidth}
          />
        </Touchable>
        <DisplayUnitChip display={display} />
      </View>
      <Text aria-hidden variant="control" color="textMuted">
        {getCaption(summary, display)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 4 },
  value: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
