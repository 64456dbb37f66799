import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale, LocaleService } from '@/services/services';

function getLocale(): DeviceLocale {
  const [locale] = getLocales();
  const [calendar] = getCalendars();

  return {
    regionCode: locale.regionCode ?? '',
    decimalSeparator: locale.decimalSeparator ?? '.',
    // Any other default could equal the decimal separator.
    groupingSeparator: locale.digitGroupingSeparator ?? '',
    is24HourClock: calendar.uses24hourClock ?? true,
  };
}

export const deviceLocale: LocaleService = { getLocale };
