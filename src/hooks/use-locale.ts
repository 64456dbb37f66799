import { createContext, use } from 'react';

import type { DeviceLocale } from '@/services/services';

export const LocaleContext = createContext<DeviceLocale | null>(null);

export function useLocale(): DeviceLocale {
  const locale = use(LocaleContext);
  if (locale === null) {
    throw new Error('useLocale requires a LocaleContext provider');
  }
  return locale;
}
