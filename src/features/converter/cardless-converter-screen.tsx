import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DashboardRedirect } from '@/components/screen/dashboard-redirect';

import { Converter } from './converter';
import { parseConverterParams } from './parse-converter-params';

export function CardlessConverterScreen(): ReactElement {
  const conversion = parseConverterParams(useLocalSearchParams());
  return conversion === null ? <DashboardRedirect /> : <Converter initialConversion={conversion} />;
}
