import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { QuantityText } from '@/components/quantity/quantity-text';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { formatReading } from '@/domain/trackers/format-reading';
import type { Reading } from '@/domain/trackers/reading';
import type { TrackerDisplay } from '@/domain/trackers/tracker-display';
import { getTintColor } from '@/theme/get-tint-color';
import { CONTROL_RADIUS, MIN_TOUCH_SIZE } from '@/theme/metrics';
import { MAX_FIXED_LAYOUT_FONT_SCALE } from '@/theme/text-styles';
import { useTheme } from '@/theme/use-theme';

type SelectedReadingProps = {
  reading: Reading;
  display: TrackerDisplay;
  width: number;
  onOpen: (readingId: string) => void;
  onDismiss: () => void;
};

const VALUE_WIDTH_RATIO = 0.3;

/** The reading that is selected on the chart. Pressing it opens the reading with its full note. */
export function SelectedReading({
  reading,
  display,
  width,
  onOpen,
  onDismiss,
}: SelectedReadingProps): ReactElement {
  const { color } = display.tracker;
  const backgroundColor = getTintColor(useTheme(), color);
  const { quantity, timeText, notePreview, spokenText } = formatReading(reading, display);
  return (
    <View style={[styles.container, { backgroundColor }]}>
      <Touchable
        aria-label={`Selected reading: ${spokenText}`}
        onPress={() => onOpen(reading.id)}
        style={styles.reading}
      >
        <View style={styles.texts}>
          <Text variant="caption" maxFontSizeMultiplier={MAX_FIXED_LAYOUT_FONT_SCALE}>
            {timeText}
          </Text>
          {notePreview !== '' && (
            <Text
              variant="caption"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FIXED_LAYOUT_FONT_SCALE}
            >
              {notePreview}
            </Text>
          )}
        </View>
        <QuantityText
          quantity={quantity}
          fontSize={22}
          maxWidth={width * VALUE_WIDTH_RATIO}
          color={color}
        />
      </Touchable>
      <IconButton
        icon={X}
        label="Clear selection"
        variant="plain"
        color={color}
        onPress={onDismiss}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', borderRadius: CONTROL_RADIUS },
  reading: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: 12,
  },
  texts: { flex: 1 },
});
