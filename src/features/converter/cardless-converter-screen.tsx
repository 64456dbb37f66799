import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DashboardRedirect } from '@/components/screen/dashboard-redirect';
import { useLocale } from '@/hooks/use-locale';

import { Converter } from './converter';
import { parseConverterParams } from './parse-converter-params';

export function CardlessConverterScreen(): ReactElement {
  const conversion = parseConverterParams(useLocalSearchParams(), useLocale().regionCode);
  return conversion === null ? <DashboardRedirect /> : <Converter initialConversion={conversion} />;
}
