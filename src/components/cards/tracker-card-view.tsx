import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CardSize } from '@/domain/dashboards/card';
import { summarizeReadings } from '@/domain/trackers/summarize-readings';
import type { TrackerDisplay } from '@/domain/trackers/tracker-display';

import { ADD_BUTTON_CLEARANCE, AddReadingButton } from './add-reading-button';
import { CardFrame, type CardInteraction } from './card-frame';
import { CardLabel } from './card-label';
import { EmptyTrackerContent } from './empty-tracker-content';
import { TrackerCardContent } from './tracker-card-content';
import { useCardDimensions } from './use-card-dimensions';

type TrackerCardViewProps = CardInteraction &
  TrackerDisplay & {
    size: CardSize;
    /** Without it the "+" is inactive. */
    onAddReading?: () => void;
  };

export function TrackerCardView({
  size,
  tracker,
  readings,
  formatOptions,
  dateOptions,
  onAddReading,
  ...interaction
}: TrackerCardViewProps): ReactElement {
  const { contentWidth } = useCardDimensions(size);
  const display = useMemo(
    () => ({ tracker, readings, formatOptions, dateOptions }),
    [tracker, readings, formatOptions, dateOptions],
  );
  const summary = useMemo(() => summarizeReadings(display), [display]);
  return (
    <CardFrame
      {...interaction}
      size={size}
      spokenText={`${tracker.name}: ${summary?.spokenText ?? 'no readings yet'}`}
      controls={<AddReadingButton tracker={tracker} onPress={onAddReading} />}
    >
      <View style={styles.content}>
        <CardLabel color={tracker.color} maxWidth={contentWidth - ADD_BUTTON_CLEARANCE}>
          {tracker.name}
        </CardLabel>
        {summary === null ? (
          <EmptyTrackerContent size={size} tracker={tracker} />
        ) : (
          <TrackerCardContent size={size} display={display} summary={summary} />
        )}
      </View>
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
