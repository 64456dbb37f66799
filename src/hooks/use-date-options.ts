import { useMemo } from 'react';

import type { DateOptions } from '@/domain/trackers/format-date';

import { useLocale } from './use-locale';
import { useToday } from './use-today';

export function useDateOptions(): DateOptions {
  const { regionCode, is24HourClock } = useLocale();
  const today = useToday();
  return useMemo(() => ({ today, regionCode, is24HourClock }), [today, regionCode, is24HourClock]);
}
