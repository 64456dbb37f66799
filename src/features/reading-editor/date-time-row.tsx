import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorText } from '@/components/error-text';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useIsShortWindow } from '@/components/use-window-layout';
import type { ReadingTimePart } from '@/domain/trackers/edit-reading-time';
import { formatClockTime, formatRelativeDate } from '@/domain/trackers/format-date';
import { getReadingDay } from '@/domain/trackers/local-time';
import type { ReadingTime } from '@/domain/trackers/reading';
import type { TrackerDisplay } from '@/domain/trackers/tracker-display';
import { getTintColor } from '@/theme/get-tint-color';
import { CARD_PADDING, MIN_TOUCH_SIZE } from '@/theme/metrics';
import { MAX_FIXED_LAYOUT_FONT_SCALE } from '@/theme/text-styles';
import type { ColorName } from '@/theme/themes';
import { useTheme } from '@/theme/use-theme';

type DateTimeRowProps = {
  readingTime: ReadingTime;
  display: TrackerDisplay;
  openPart: ReadingTimePart | null;
  errorMessage: string | null;
  onPress: (part: ReadingTimePart) => void;
};

export const DateTimeRow = memo(function DateTimeRow({
  readingTime,
  display: { tracker, dateOptions },
  openPart,
  errorMessage,
  onPress,
}: DateTimeRowProps): ReactElement {
  const theme = useTheme();
  const isShortWindow = useIsShortWindow();
  const buttons = [
    {
      part: 'date',
      label: 'Date',
      text: formatRelativeDate(getReadingDay(readingTime), dateOptions),
    },
    { part: 'time', label: 'Time', text: formatClockTime(readingTime, dateOptions) },
  ] as const;

  function getHighlightColor(part: ReadingTimePart): ColorName | undefined {
    if (errorMessage !== null) {
      return 'danger';
    }
    return part === openPart ? tracker.color : undefined;
  }

  return (
    <View style={[styles.container, !isShortWindow && styles.tallContainer]}>
      <View style={styles.row}>
        <Text aria-hidden maxFontSizeMultiplier={MAX_FIXED_LAYOUT_FONT_SCALE} style={styles.label}>
          Date
        </Text>
        {buttons.map(({ part, label, text }) => {
          const color = getHighlightColor(part);
          const backgroundColor = color ? getTintColor(theme, color) : theme.colors.surfaceSunken;
          return (
            <Touchable
              key={part}
              aria-label={`${label}: ${text}`}
              aria-expanded={part === openPart}
              onPress={() => onPress(part)}
              style={styles.target}
            >
              <View style={[styles.chip, { backgroundColor }]}>
                <Text color={color} maxFontSizeMultiplier={MAX_FIXED_LAYOUT_FONT_SCALE}>
                  {text}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
      {errorMessage !== null && <ErrorText message={errorMessage} style={styles.error} />}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { paddingLeft: CARD_PADDING, paddingRight: 12 },
  tallContainer: { paddingVertical: 4 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 6,
  },
  label: { flexGrow: 1 },
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingVertical: 3 },
  chip: { paddingHorizontal: 12, paddingVertical: 5, borderRadius: 10 },
  error: { paddingBottom: 4, textAlign: 'right' },
});
