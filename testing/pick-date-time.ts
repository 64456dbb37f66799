import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DATE_TIME_PICKER_TEST_ID } from './fakes/fake-date-time-picker';

/** Chooses `value` in the open picker. Android's dialog then closes; the iOS picker stays open. */
export async function pickDateTime(value: Date): Promise<void> {
  const { onChange, onDismiss } = screen.getByTestId(DATE_TIME_PICKER_TEST_ID).props;
  await act(async () => {
    onChange(value);
    if (Platform.OS === 'android') {
      onDismiss();
    }
  });
}
