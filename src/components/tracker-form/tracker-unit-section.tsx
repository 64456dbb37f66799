import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { changeDisplayUnit, changeTrackerCategory } from '@/domain/trackers/edit-tracker';
import type { Tracker } from '@/domain/trackers/tracker';
import { getCategory } from '@/domain/units/category';
import { getCategoryUnits, getUnit } from '@/domain/units/units';
import { CARD_PADDING } from '@/theme/metrics';
import type { ColorName } from '@/theme/themes';

import { DropdownChip } from '../dropdown-chip';
import { ListSection } from '../list/list-section';
import { UnitPicker } from '../pickers/unit-picker';
import { Text } from '../text';
import { PLAIN_NUMBER_NAME, TrackerCategoryPicker } from './tracker-category-picker';

type TrackerUnitSectionProps = {
  tracker: Tracker;
  canChangeCategory: boolean;
  onChange: (tracker: Tracker) => void;
};

type DropdownRowProps = { label: string; value: string; color: ColorName; onPress: () => void };

function DropdownRow(chipProps: DropdownRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text aria-hidden>{chipProps.label}</Text>
      <DropdownChip {...chipProps} />
    </View>
  );
}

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
            label="Category"
            value={categoryId === null ? PLAIN_NUMBER_NAME : getCategory(categoryId).name}
            color={color}
            onPress={() => setOpenPicker('category')}
          />
        )}
        {displayUnitId !== null && (
          <DropdownRow
            label="Display unit"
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

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: 5,
    paddingLeft: CARD_PADDING,
    paddingRight: 8,
  },
});
