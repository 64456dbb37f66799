import type { ReactElement } from 'react';

import type { CategoryId } from '@/domain/units/category-id';

import { CategoryGrid } from '../category-grid';
import { ListSection } from '../list/list-section';
import { PickerRow } from '../pickers/picker-row';
import { ScreenScrollView } from '../screen/screen-scroll-view';
import { BottomSheet } from '../sheet/bottom-sheet';

type TrackerCategoryPickerProps = {
  /** Null is a plain number. */
  selectedCategoryId: CategoryId | null;
  onSelect: (categoryId: CategoryId | null) => void;
  onClose: () => void;
};

export const PLAIN_NUMBER_NAME = 'Plain number';

export function TrackerCategoryPicker({
  selectedCategoryId,
  onSelect,
  onClose,
}: TrackerCategoryPickerProps): ReactElement {
  return (
    <BottomSheet title="What do you measure?" onClose={onClose}>
      {(closeSheet) => (
        <ScreenScrollView>
          <ListSection>
            <PickerRow
              title={PLAIN_NUMBER_NAME}
              subtitle="With your own unit label"
              detail="%, bpm"
              isSelected={selectedCategoryId === null}
              selectedColor="accent"
              onPress={() => closeSheet(() => onSelect(null))}
            />
          </ListSection>
          <CategoryGrid
            selectedCategoryId={selectedCategoryId ?? undefined}
            onSelect={(categoryId) => closeSheet(() => onSelect(categoryId))}
          />
        </ScreenScrollView>
      )}
    </BottomSheet>
  );
}
