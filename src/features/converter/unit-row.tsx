import Copy from 'lucide-react-native/icons/copy';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DropdownChip } from '@/components/dropdown-chip';
import { IconButton } from '@/components/icon-button';
import type { ConversionSide } from '@/domain/converter/conversion';
import { lowercaseUnitName } from '@/domain/units/formatted-quantity';
import type { ColorName } from '@/theme/themes';

type UnitRowProps = {
  side: ConversionSide;
  unitName: string;
  color: ColorName;
  canCopy: boolean;
  onChooseUnit: (side: ConversionSide) => void;
  onCopy: () => void;
};

export const UnitRow = memo(function UnitRow({
  side,
  unitName,
  color,
  canCopy,
  onChooseUnit,
  onCopy,
}: UnitRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <DropdownChip
        label={side === 'from' ? 'From unit' : 'To unit'}
        value={unitName}
        color={color}
        onPress={() => onChooseUnit(side)}
      />
      <IconButton
        icon={Copy}
        label={`Copy ${lowercaseUnitName(unitName)}`}
        variant="plain"
        color="textMuted"
        isDisabled={!canCopy}
        onPress={onCopy}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', marginRight: -11 },
});
