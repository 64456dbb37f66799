import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DateTimePickerProps } from '@/services/services';

import { deviceLocale } from './device-locale';

/** The default minimum of Android's dialog. With none, the iOS wheels go back to the year 1. */
const MINIMUM_DATE = new Date(1900, 0, 1);

function IosDateTimePicker({
  mode,
  value,
  maximumDate,
  colorScheme,
  accentColor,
  onChange,
}: DateTimePickerProps): ReactElement {
  return (
    <DateTimePicker
      display="spinner"
      mode={mode}
      value={value}
      minimumDate={MINIMUM_DATE}
      maximumDate={maximumDate}
      themeVariant={colorScheme}
      accentColor={accentColor}
      onValueChange={(_event, selectedDate) => onChange(selectedDate)}
      style={styles.picker}
    />
  );
}

// The library's component resets the open dialog to `value` whenever a callback prop changes, so
// this one opens the dialog once for each mode.
function AndroidDateTimePicker({
  mode,
  value,
  maximumDate,
  accentColor,
  onChange,
  onDismiss,
}: DateTimePickerProps): null {
  const handleClose = useEffectEvent((selectedDate: Date | null) => {
    if (selectedDate !== null) {
      onChange(selectedDate);
    }
    onDismiss();
  });

  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      is24Hour: deviceLocale.getLocale().is24HourClock,
      positiveButton: { textColor: accentColor },
      negativeButton: { textColor: accentColor },
      onValueChange: (_event, selectedDate) => handleClose(selectedDate),
      onDismiss: () => handleClose(null),
      onError: (error) => {
        console.warn(`DateTimePickerAndroid.open failed for mode ${mode}`, error);
        handleClose(null);
      },
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

export const DeviceDateTimePicker =
  Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker;

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
