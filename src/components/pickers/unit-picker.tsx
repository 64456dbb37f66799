import type { ReactElement } from 'react';

import type { FormattedQuantity } from '@/domain/units/formatted-quantity';
import { groupUnits } from '@/domain/units/unit-groups';
import type { Unit, UnitId } from '@/domain/units/units';
import type { ColorName } from '@/theme/themes';

import { ListSection } from '../list/list-section';
import { PickerRow } from './picker-row';
import { SearchSheet } from './search-sheet';

type UnitPickerProps = {
  title: string;
  units: readonly Unit[];
  selectedUnitId: UnitId | null;
  color: ColorName;
  /** The current quantity in each unit. Without it, a row shows the unit's symbol. */
  formatInUnit?: (unitId: UnitId) => FormattedQuantity;
  onSelect: (unitId: UnitId) => void;
  onClose: () => void;
};

/** Mount it to open it, and unmount it in `onClose`. */
export function UnitPicker({
  title,
  units,
  selectedUnitId,
  color,
  formatInUnit,
  onSelect,
  onClose,
}: UnitPickerProps): ReactElement {
  return (
    <SearchSheet
      title={title}
      searchLabel="Search units"
      noMatchMessage="No unit in this list has that name or symbol. Try a shorter word."
      onClose={onClose}
      renderSections={(query, closeSheet) =>
        groupUnits(units, query).map((group) => (
          <ListSection key={group.title} title={group.title}>
            {group.units.map((unit) => (
              <PickerRow
                key={unit.id}
                title={unit.name}
                detail={formatInUnit?.(unit.id) ?? unit.symbol}
                isSelected={unit.id === selectedUnitId}
                selectedColor={color}
                onPress={() => {
                  onSelect(unit.id);
                  closeSheet();
                }}
              />
            ))}
          </ListSection>
        ))
      }
    />
  );
}
