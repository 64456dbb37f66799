import { getCalendars } from 'expo-localization';

import { createDeviceTimeZone } from './device-time-zone';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

function setNativeTimeZone(timeZone: string) {
  (getCalendars as jest.Mock).mockReturnValue([{ timeZone }]);
}

test.each([
  ['Europe/London', false],
  ['Asia/Tokyo', true],
])('after a launch in Europe/London, hasChanged in %s is %s', (timeZone, expectedResult) => {
  setNativeTimeZone('Europe/London');
  const service = createDeviceTimeZone();

  setNativeTimeZone(timeZone);

  expect(service.hasChanged()).toBe(expectedResult);
});
