import { createElement, type ReactElement } from 'react';

import type { DateTimePickerProps } from '@/services/services';

export const DATE_TIME_PICKER_TEST_ID = 'date-time-picker';

/** A host element that exposes its props. It needs no React Native, so Node tests can import it. */
export function FakeDateTimePicker(props: DateTimePickerProps): ReactElement {
  return createElement('DateTimePicker', { ...props, testID: DATE_TIME_PICKER_TEST_ID });
}
