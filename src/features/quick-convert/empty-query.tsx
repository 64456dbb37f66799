import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CategoryGrid } from '@/components/category-grid';
import { SectionLabel } from '@/components/section-label';
import { createDefaultConversion } from '@/domain/converter/conversion';
import { useLocale } from '@/hooks/use-locale';

import { SuggestionChips } from './suggestion-chips';
import { listExamples } from './suggestions';
import { useOpenConverter } from './use-open-converter';

export function EmptyQuery({
  onChangeQuery,
}: {
  onChangeQuery: (query: string) => void;
}): ReactElement {
  const { decimalSeparator, regionCode } = useLocale();
  const openConverter = useOpenConverter();
  return (
    <>
      <SuggestionChips
        title="Try"
        suggestions={listExamples(decimalSeparator)}
        onChangeQuery={onChangeQuery}
      />
      <View>
        <SectionLabel>Or open a converter</SectionLabel>
        <CategoryGrid
          onSelect={(categoryId) => openConverter(createDefaultConversion(categoryId, regionCode))}
        />
      </View>
    </>
  );
}
