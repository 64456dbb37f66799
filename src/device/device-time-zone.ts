import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

import type { TimeZoneService } from '@/services/services';

function getTimeZone(): string | null {
  return getCalendars()[0].timeZone;
}

/** Hermes caches the time zone for the life of its runtime, and React Native never resets that. */
export function createDeviceTimeZone(): TimeZoneService {
  const launchTimeZone = getTimeZone();

  return {
    hasChanged: () => getTimeZone() !== launchTimeZone,
    reloadApp: () => reloadAppAsync('The time zone changed'),
  };
}
