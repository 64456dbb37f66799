import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { changeDisplayUnit, changeTrackerCategory } from '@/domain/trackers/edit-tracker';
import type { Tracker } from '@/domain/trackers/tracker';
import { getCategory } from '@/domain/units/category';
import { getCategoryUnits, getUnit } from '@/domain/units/units';

import { DropdownRow } from '../list/dropdown-row';
import { ListSection } from '../list/list-section';
import { UnitPicker } from '../pickers/unit-picker';
import { PLAIN_NUMBER_NAME, TrackerCategoryPicker } from './tracker-category-picker';

type TrackerUnitSectionProps = {
  tracker: Tracker;
  canChangeCategory: boolean;
  onChange: (tracker: Tracker) => void;
};

export function TrackerUnitSection({
  tracker,
  canChangeCategory,
  onChange,
}: TrackerUnitSectionProps): ReactElement | null {
  const [openPicker, setOpenPicker] = useState<'category' | 'unit' | null>(null);
  const { categoryId, displayUnitId, color } = tracker;
  if (categoryId === null && !canChangeCategory) {
    return null;
  }
  return (
    <View>
      <ListSection>
        {canChangeCategory && (
          <DropdownRow
            title="Category"
            value={categoryId === null ? PLAIN_NUMBER_NAME : getCategory(categoryId).name}
            color={color}
            onPress={() => setOpenPicker('category')}
          />
        )}
        {displayUnitId !== null && (
          <DropdownRow
            title="Display unit"
            value={getUnit(displayUnitId).name}
            color={color}
            onPress={() => setOpenPicker('unit')}
          />
        )}
      </ListSection>
      {openPicker === 'category' && (
        <TrackerCategoryPicker
          selectedCategoryId={categoryId}
          onSelect={(nextCategoryId) => onChange(changeTrackerCategory(tracker, nextCategoryId))}
          onClose={() => setOpenPicker(null)}
        />
      )}
      {openPicker === 'unit' && categoryId !== null && (
        <UnitPicker
          title="Display unit"
          units={getCategoryUnits(categoryId)}
          selectedUnitId={displayUnitId}
          color={color}
          onSelect={(unitId) => onChange(changeDisplayUnit(tracker, unitId))}
          onClose={() => setOpenPicker(null)}
        />
      )}
    </View>
  );
}
