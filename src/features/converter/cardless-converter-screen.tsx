import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DashboardRedirect } from '@/components/screen/dashboard-redirect';
import { showToast } from '@/components/toast/show-toast';
import { useAddAsCard } from '@/hooks/use-add-as-card';

import { Converter } from './converter';
import { parseConverterParams } from './parse-converter-params';

export function CardlessConverterScreen(): ReactElement {
  const conversion = parseConverterParams(useLocalSearchParams());
  const addAsCard = useAddAsCard(showToast);
  return conversion === null ? (
    <DashboardRedirect />
  ) : (
    <Converter initialConversion={conversion} onAddCard={addAsCard} />
  );
}
