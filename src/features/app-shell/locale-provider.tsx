import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { shallowEqual } from 'react-redux';

import { LocaleContext } from '@/hooks/use-locale';
import { useServices } from '@/services/use-services';

/** Android does not restart the app when its region changes, so each return reads it again. */
export function LocaleProvider({ children }: { children: ReactNode }): ReactElement {
  const localeService = useServices().locale;
  const [locale, setLocale] = useState(localeService.getLocale);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => {
      const nextLocale = localeService.getLocale();
      setLocale((currentLocale) =>
        shallowEqual(currentLocale, nextLocale) ? currentLocale : nextLocale,
      );
    });
    return () => subscription.remove();
  }, [localeService]);

  return <LocaleContext value={locale}>{children}</LocaleContext>;
}
