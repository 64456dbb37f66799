import { getCalendars, getLocales } from 'expo-localization';

import { deviceLocale } from './device-locale';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));

function setNativeLocale(locale: object, calendar: object) {
  (getLocales as jest.Mock).mockReturnValue([locale]);
  (getCalendars as jest.Mock).mockReturnValue([calendar]);
}

test('reads the region, separators and clock of the device', () => {
  setNativeLocale(
    { regionCode: 'DE', decimalSeparator: ',', digitGroupingSeparator: '.' },
    { uses24hourClock: false },
  );

  expect(deviceLocale.getLocale()).toEqual({
    regionCode: 'DE',
    decimalSeparator: ',',
    groupingSeparator: '.',
    is24HourClock: false,
  });
});

test('uses defaults for the values that the device does not report', () => {
  setNativeLocale(
    { regionCode: null, decimalSeparator: null, digitGroupingSeparator: null },
    { uses24hourClock: null },
  );

  expect(deviceLocale.getLocale()).toEqual({
    regionCode: '',
    decimalSeparator: '.',
    groupingSeparator: '',
    is24HourClock: true,
  });
});
