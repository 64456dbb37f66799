import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DimensionLine } from '@/components/dimension-line';
import { IconButton } from '@/components/icon-button';
import { DropdownRow } from '@/components/list/dropdown-row';
import { UnitPicker } from '@/components/pickers/unit-picker';
import { SectionLabel } from '@/components/section-label';
import { Surface } from '@/components/surface';
import { getSideUnitId, type Conversion, type ConversionSide } from '@/domain/converter/conversion';
import { getSelectableUnits, swapUnits } from '@/domain/converter/edit-conversion';
import { changeCardUnit } from '@/domain/dashboards/change-card-unit';
import { getUnit } from '@/domain/units/units';
import { CARD_PADDING } from '@/theme/metrics';

type UnitFieldsProps = { conversion: Conversion; onChange: (conversion: Conversion) => void };

const SIDE_LABELS: Record<ConversionSide, string> = { from: 'From', to: 'To' };

export function UnitFields({ conversion, onChange }: UnitFieldsProps): ReactElement {
  const [pickerSide, setPickerSide] = useState<ConversionSide | null>(null);

  function renderSide(side: ConversionSide): ReactElement {
    return (
      <DropdownRow
        title={SIDE_LABELS[side]}
        spokenLabel={`${SIDE_LABELS[side]} unit`}
        value={getUnit(getSideUnitId(conversion, side)).name}
        color={conversion.categoryId}
        onPress={() => setPickerSide(side)}
      />
    );
  }

  return (
    <View>
      <SectionLabel>Units</SectionLabel>
      <Surface>
        {renderSide('from')}
        <View style={styles.swapRow}>
          <DimensionLine>
            <IconButton
              icon={ArrowUpDown}
              label="Swap units"
              color="accent"
              onPress={() => onChange(swapUnits(conversion))}
            />
          </DimensionLine>
        </View>
        {renderSide('to')}
      </Surface>
      {pickerSide !== null && (
        <UnitPicker
          title={`Convert ${pickerSide}`}
          units={getSelectableUnits(conversion)}
          selectedUnitId={getSideUnitId(conversion, pickerSide)}
          color={conversion.categoryId}
          onSelect={(unitId) => onChange(changeCardUnit(conversion, pickerSide, unitId))}
          onClose={() => setPickerSide(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  swapRow: { marginHorizontal: CARD_PADDING, marginVertical: -6 },
});
