import type { ReactElement } from 'react';

import { IngredientPicker } from '@/components/pickers/ingredient-picker';
import { UnitPicker } from '@/components/pickers/unit-picker';
import { getSideUnitId, type Conversion, type ConversionSide } from '@/domain/converter/conversion';
import {
  changeSideUnit,
  getActiveUnit,
  type ConverterState,
} from '@/domain/converter/converter-state';
import { changeIngredient, getSelectableUnits } from '@/domain/converter/edit-conversion';
import { formatInUnit } from '@/domain/converter/format-conversion';
import { getDisplayText } from '@/domain/units/formatted-quantity';
import { useLocale } from '@/hooks/use-locale';
import { useNumberFormat } from '@/hooks/use-number-format';

export type PickerTarget = ConversionSide | 'ingredient';

type ConverterPickerProps = {
  target: PickerTarget;
  state: ConverterState;
  onChange: (conversion: Conversion) => void;
  onClose: () => void;
};

export function ConverterPicker({
  target,
  state,
  onChange,
  onClose,
}: ConverterPickerProps): ReactElement {
  const { conversion, activeSide } = state;
  const formatOptions = useNumberFormat();
  const { regionCode } = useLocale();

  if (target === 'ingredient') {
    return (
      <IngredientPicker
        selectedIngredientId={conversion.ingredientId}
        regionCode={regionCode}
        color={conversion.categoryId}
        onSelect={(ingredientId) => onChange(changeIngredient(conversion, ingredientId))}
        onClose={onClose}
      />
    );
  }

  const activeQuantity = formatInUnit(conversion, getActiveUnit(state).id, formatOptions);
  return (
    <UnitPicker
      title={
        target === activeSide ? 'Convert from' : `Convert ${getDisplayText(activeQuantity)} to`
      }
      units={getSelectableUnits(conversion)}
      selectedUnitId={getSideUnitId(conversion, target)}
      color={conversion.categoryId}
      formatInUnit={(unitId) => formatInUnit(conversion, unitId, formatOptions)}
      onSelect={(unitId) => onChange(changeSideUnit(state, target, unitId))}
      onClose={onClose}
    />
  );
}
