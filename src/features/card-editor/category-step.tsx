import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { CategoryGrid } from '@/components/category-grid';
import { ScreenScrollView } from '@/components/screen/screen-scroll-view';
import { SectionLabel } from '@/components/section-label';
import type { CategoryId } from '@/domain/units/category-id';

type CategoryStepProps = { header: ReactNode; onSelect: (categoryId: CategoryId) => void };

export function CategoryStep({ header, onSelect }: CategoryStepProps): ReactElement {
  return (
    <ScreenScrollView>
      {header}
      <View>
        <SectionLabel>What do you convert?</SectionLabel>
        <CategoryGrid isLarge onSelect={onSelect} />
      </View>
    </ScreenScrollView>
  );
}
