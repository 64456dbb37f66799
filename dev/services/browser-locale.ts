import type { DeviceLocale } from '@/services/services';

export function readBrowserLocale(): DeviceLocale {
  const { language } = navigator;
  const numberParts = new Intl.NumberFormat(language).formatToParts(1234567.8);
  const timeOptions = new Intl.DateTimeFormat(language, { hour: 'numeric' }).resolvedOptions();

  return {
    regionCode: new Intl.Locale(language).maximize().region ?? '',
    decimalSeparator: numberParts.find((part) => part.type === 'decimal')?.value ?? '.',
    groupingSeparator: numberParts.find((part) => part.type === 'group')?.value ?? ',',
    is24HourClock: !timeOptions.hour12,
  };
}
