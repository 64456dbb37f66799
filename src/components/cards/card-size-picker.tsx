import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_SIZES, type CardSize } from '@/domain/dashboards/card';
import { computeCellSize } from '@/domain/dashboards/grid-layout';
import { getTintColor } from '@/theme/get-tint-color';
import { MAX_FIXED_LAYOUT_FONT_SCALE } from '@/theme/text-styles';
import type { ColorName } from '@/theme/themes';
import { useTheme } from '@/theme/use-theme';

import { SectionLabel } from '../section-label';
import { SelectableTile } from '../selectable-tile';
import { Text } from '../text';

type CardSizePickerProps = {
  label: string;
  selectedSize: CardSize;
  color: ColorName;
  onSelect: (size: CardSize) => void;
};

const SIZE_NAMES: Record<CardSize, string> = { small: 'Small', wide: 'Wide', large: 'Large' };
const DIAGRAM_METRICS = { columnWidth: 24, rowHeight: 20, gap: 3 };
const DIAGRAM_CELL_INDEXES = [0, 1, 2, 3];

/** Draws the part of a 2 × 2 grid that a card of `size` covers. */
function SizeDiagram({ size, color }: { size: CardSize; color: ColorName }): ReactElement {
  const theme = useTheme();
  const emptyCellStyle = [
    styles.cell,
    computeCellSize('small', DIAGRAM_METRICS),
    { borderColor: theme.colors.border },
  ];
  return (
    <View style={[styles.diagram, computeCellSize('large', DIAGRAM_METRICS)]}>
      {DIAGRAM_CELL_INDEXES.map((cellIndex) => (
        <View key={cellIndex} style={emptyCellStyle} />
      ))}
      <View
        style={[
          styles.cell,
          styles.card,
          computeCellSize(size, DIAGRAM_METRICS),
          { backgroundColor: getTintColor(theme, color), borderColor: theme.colors[color] },
        ]}
      />
    </View>
  );
}

export function CardSizePicker({
  label,
  selectedSize,
  color,
  onSelect,
}: CardSizePickerProps): ReactElement {
  return (
    <View>
      <SectionLabel>{label}</SectionLabel>
      <View style={styles.row}>
        {CARD_SIZES.map((size) => (
          <SelectableTile
            key={size}
            label={SIZE_NAMES[size]}
            isSelected={size === selectedSize}
            selectedColor={color}
            onPress={() => onSelect(size)}
            style={styles.tile}
          >
            <SizeDiagram size={size} color={size === selectedSize ? color : 'textMuted'} />
            <Text variant="control" maxFontSizeMultiplier={MAX_FIXED_LAYOUT_FONT_SCALE}>
              {SIZE_NAMES[size]}
            </Text>
          </SelectableTile>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  tile: { flex: 1, alignItems: 'center', gap: 8, paddingTop: 16, paddingBottom: 10 },
  diagram: { flexDirection: 'row', flexWrap: 'wrap', gap: DIAGRAM_METRICS.gap },
  cell: { borderWidth: 1, borderRadius: 6 },
  card: { position: 'absolute', borderWidth: 1.5 },
});
