import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { DropdownChip } from '@/components/dropdown-chip';
import { UnitPicker } from '@/components/pickers/unit-picker';
import { changeDisplayUnit } from '@/domain/trackers/edit-tracker';
import { formatReadingValue } from '@/domain/trackers/format-tracker-value';
import type { TrackerDisplay } from '@/domain/trackers/tracker-display';
import { getCategoryUnits, getUnit } from '@/domain/units/units';
import { useAppDispatch } from '@/store/store-hooks';
import { updateTracker } from '@/store/trackers-slice';

/** Beside the latest value, the chip has room for one character in this many points of window. */
const WINDOW_WIDTH_PER_CHARACTER = 35;

export function DisplayUnitChip({ display }: { display: TrackerDisplay }): ReactElement | null {
  const { tracker, readings, formatOptions } = display;
  const dispatch = useAppDispatch();
  const { width, fontScale } = useWindowDimensions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const latestReading = readings.at(-1);
  if (tracker.categoryId === null || latestReading === undefined) {
    return null;
  }
  const unit = getUnit(tracker.displayUnitId);
  const canShowName = unit.name.length * fontScale * WINDOW_WIDTH_PER_CHARACTER <= width;
  return (
    <>
      <DropdownChip
        label="Display unit"
        value={canShowName ? unit.name : unit.symbol}
        color={tracker.color}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <UnitPicker
          title="Display unit"
          units={getCategoryUnits(tracker.categoryId)}
          selectedUnitId={unit.id}
          color={tracker.color}
          formatInUnit={(unitId) =>
            formatReadingValue(
              latestReading.valueBase,
              changeDisplayUnit(tracker, unitId),
              formatOptions,
            )
          }
          onSelect={(unitId) => dispatch(updateTracker(changeDisplayUnit(tracker, unitId)))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
