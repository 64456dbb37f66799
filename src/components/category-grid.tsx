import type { ReactElement } from 'react';

import { getCategory } from '@/domain/units/category';
import { CATEGORY_IDS, type CategoryId } from '@/domain/units/category-id';

import { CategoryIllustration } from './illustrations/category-illustration';
import { TileGrid } from './tile-grid';

type CategoryGridProps = {
  selectedCategoryId?: CategoryId;
  isLarge?: boolean;
  onSelect: (categoryId: CategoryId) => void;
};

const TILES = CATEGORY_IDS.map((id) => ({ id, name: getCategory(id).name, color: id }));

export function CategoryGrid({
  selectedCategoryId,
  isLarge,
  onSelect,
}: CategoryGridProps): ReactElement {
  return (
    <TileGrid
      tiles={TILES}
      selectedId={selectedCategoryId}
      isLarge={isLarge}
      onSelect={onSelect}
      renderIllustration={({ id }, size) => <CategoryIllustration categoryId={id} size={size} />}
    />
  );
}
