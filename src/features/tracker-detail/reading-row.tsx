import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListSeparator } from '@/components/list/list-separator';
import { QuantityText } from '@/components/quantity/quantity-text';
import { SectionLabel } from '@/components/section-label';
import { SURFACE_BORDER_WIDTH } from '@/components/surface';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useContentWidth } from '@/components/use-window-layout';
import { formatMonth } from '@/domain/trackers/format-date';
import { formatReading } from '@/domain/trackers/format-reading';
import { getReadingDay } from '@/domain/trackers/local-time';
import type { ReadingListItem } from '@/domain/trackers/reading-list-items';
import type { TrackerDisplay } from '@/domain/trackers/tracker-display';
import { CARD_PADDING, CARD_RADIUS } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

type ReadingRowProps = ReadingListItem & {
  display: TrackerDisplay;
  onOpen: (readingId: string) => void;
};

const VALUE_WIDTH_RATIO = 0.36;

/** The rows of a month together draw one surface, under the month's name. */
export const ReadingRow = memo(function ReadingRow({
  reading,
  isFirstInGroup,
  isLastInGroup,
  display,
  onOpen,
}: ReadingRowProps): ReactElement {
  const { colors } = useTheme();
  const valueWidth = useContentWidth() * VALUE_WIDTH_RATIO;
  const { quantity, timeText, notePreview, spokenText } = formatReading(reading, display);
  return (
    <View style={isFirstInGroup && styles.group}>
      {isFirstInGroup && <SectionLabel>{formatMonth(getReadingDay(reading))}</SectionLabel>}
      <Touchable
        aria-label={spokenText}
        onPress={() => onOpen(reading.id)}
        style={[
          styles.surface,
          isFirstInGroup && styles.firstSurface,
          isLastInGroup && styles.lastSurface,
          { backgroundColor: colors.surface, borderColor: colors.border },
        ]}
        pressedStyle={{ backgroundColor: colors.surfaceSunken }}
      >
        {!isFirstInGroup && <ListSeparator />}
        <View style={styles.row}>
          <View style={styles.texts}>
            <Text>{timeText}</Text>
            {notePreview !== '' && (
              <Text variant="caption" color="textMuted" numberOfLines={1}>
                {notePreview}
              </Text>
            )}
          </View>
          <QuantityText quantity={quantity} fontSize={21} maxWidth={valueWidth} />
        </View>
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  group: { paddingTop: 20 },
  surface: { borderLeftWidth: SURFACE_BORDER_WIDTH, borderRightWidth: SURFACE_BORDER_WIDTH },
  firstSurface: {
    borderTopWidth: SURFACE_BORDER_WIDTH,
    borderTopLeftRadius: CARD_RADIUS,
    borderTopRightRadius: CARD_RADIUS,
  },
  lastSurface: {
    borderBottomWidth: SURFACE_BORDER_WIDTH,
    borderBottomLeftRadius: CARD_RADIUS,
    borderBottomRightRadius: CARD_RADIUS,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 53,
    paddingHorizontal: CARD_PADDING,
  },
  texts: { flex: 1, paddingVertical: 7 },
});
