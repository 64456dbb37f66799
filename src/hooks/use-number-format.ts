import { useMemo } from 'react';

import type { FormatOptions } from '@/domain/numbers/format-options';
import { selectSettings } from '@/store/settings-slice';
import { useAppSelector } from '@/store/store-hooks';

import { useLocale } from './use-locale';

export function useNumberFormat(): FormatOptions {
  const { decimalSeparator, groupingSeparator } = useLocale();
  const decimalPlaces = useAppSelector((state) => selectSettings(state).decimalPlaces);
  return useMemo(
    () => ({ decimalPlaces, decimalSeparator, groupingSeparator }),
    [decimalPlaces, decimalSeparator, groupingSeparator],
  );
}
