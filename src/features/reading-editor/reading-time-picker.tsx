import { endOfDay } from 'date-fns/endOfDay';
import { max } from 'date-fns/max';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Surface } from '@/components/surface';
import {
  applyPickedDate,
  getPickerDate,
  type ReadingTimePart,
} from '@/domain/trackers/edit-reading-time';
import type { ReadingTime } from '@/domain/trackers/reading';
import { useServices } from '@/services/use-services';
import { useTheme } from '@/theme/use-theme';

type ReadingTimePickerProps = {
  part: ReadingTimePart;
  readingTime: ReadingTime;
  onChange: (readingTime: ReadingTime) => void;
  onClose: () => void;
};

export function ReadingTimePicker({
  part,
  readingTime,
  onChange,
  onClose,
}: ReadingTimePickerProps): ReactElement {
  const { DateTimePicker } = useServices();
  const { colors, colorScheme } = useTheme();
  const value = getPickerDate(readingTime);
  // After a flight west, a past reading can be dated tomorrow.
  const [maximumDate] = useState(() => endOfDay(max([new Date(), value])));
  const picker = (
    <DateTimePicker
      mode={part}
      value={value}
      maximumDate={maximumDate}
      colorScheme={colorScheme}
      accentColor={colors.accent}
      onChange={(pickedDate) => onChange(applyPickedDate(readingTime, part, pickedDate))}
      onDismiss={onClose}
    />
  );
  return Platform.OS === 'android' ? picker : <Surface style={styles.wheels}>{picker}</Surface>;
}

const styles = StyleSheet.create({
  wheels: { overflow: 'hidden' },
});
