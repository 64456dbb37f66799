import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import type { DateTimePickerProps } from '@/services/services';
import { describeOnPlatform } from '@testing/describe-on-platform';

import { DeviceDateTimePicker } from './device-date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const SELECTED_DATE = new Date('2027-01-05T08:00:00Z');
const CHANGE_EVENT = { nativeEvent: { timestamp: SELECTED_DATE.getTime(), utcOffset: 0 } };

function buildProps(): DateTimePickerProps {
  return {
    mode: 'date',
    value: new Date('2027-01-09T08:00:00Z'),
    maximumDate: new Date('2027-01-09T09:00:00Z'),
    colorScheme: 'light',
    accentColor: '#7F5C17',
    onChange: jest.fn(),
    onDismiss: jest.fn(),
  };
}

describeOnPlatform('ios', () => {
  test('offers no date before 1900', () => {
    render(<DeviceDateTimePicker {...buildProps()} />);

    expect(screen.root.props.minimumDate.getFullYear()).toBe(1900);
  });

  test('reports a selection and stays open', () => {
    const props = buildProps();
    render(<DeviceDateTimePicker {...props} />);

    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', CHANGE_EVENT, SELECTED_DATE);

    expect(props.onChange).toHaveBeenCalledWith(SELECTED_DATE);
    expect(props.onDismiss).not.toHaveBeenCalled();
  });
});

describeOnPlatform('android', () => {
  const openMock = jest.mocked(DateTimePickerAndroid.open);
  const dismissMock = jest.mocked(DateTimePickerAndroid.dismiss);

  beforeEach(() => {
    openMock.mockClear();
    dismissMock.mockClear();
  });

  test('reports a selection and closes', () => {
    const props = buildProps();
    render(<DeviceDateTimePicker {...props} />);

    openMock.mock.lastCall?.[0].onValueChange?.(CHANGE_EVENT, SELECTED_DATE);

    expect(props.onChange).toHaveBeenCalledWith(SELECTED_DATE);
    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });

  test('closes with no selection when the user cancels', () => {
    const props = buildProps();
    render(<DeviceDateTimePicker {...props} />);

    openMock.mock.lastCall?.[0].onDismiss?.();

    expect(props.onChange).not.toHaveBeenCalled();
    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });

  test('does not reopen the dialog when its parent renders again', () => {
    render(<DeviceDateTimePicker {...buildProps()} />);

    screen.rerender(<DeviceDateTimePicker {...buildProps()} />);

    expect(openMock).toHaveBeenCalledTimes(1);
  });

  test('closes the dialog on unmount', () => {
    render(<DeviceDateTimePicker {...buildProps()} />);

    screen.unmount();

    expect(dismissMock).toHaveBeenCalledWith('date');
  });
});
