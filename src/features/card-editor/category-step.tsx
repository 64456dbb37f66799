import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { CategoryGrid } from '@/components/category-grid';
import { ActionBar } from '@/components/screen/action-bar';
import { ScreenScrollView } from '@/components/screen/screen-scroll-view';
import { SectionLabel } from '@/components/section-label';
import { createDefaultConversion, type Conversion } from '@/domain/converter/conversion';
import type { CategoryId } from '@/domain/units/category-id';
import { useLocale } from '@/hooks/use-locale';

type CategoryStepProps = {
  header: ReactNode;
  conversion: Conversion;
  onChange: (conversion: Conversion) => void;
  onSubmit: () => void;
};

export function CategoryStep({
  header,
  conversion,
  onChange,
  onSubmit,
}: CategoryStepProps): ReactElement {
  const { regionCode } = useLocale();

  function handleSelect(categoryId: CategoryId): void {
    if (categoryId !== conversion.categoryId) {
      onChange(createDefaultConversion(categoryId, regionCode));
    }
  }

  return (
    <>
      <ScreenScrollView hasActionBar>
        {header}
        <View>
          <SectionLabel>What do you measure?</SectionLabel>
          <CategoryGrid selectedCategoryId={conversion.categoryId} onSelect={handleSelect} />
        </View>
      </ScreenScrollView>
      <ActionBar>
        <Button label="Choose units" onPress={onSubmit} />
      </ActionBar>
    </>
  );
}
