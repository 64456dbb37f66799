import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CategoryId } from '@/domain/units/category-id';
import { MIN_TOUCH_SIZE, PILL_RADIUS } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

import { Icon } from '../icon';
import { SectionLabel } from '../section-label';
import { Surface } from '../surface';
import { Touchable } from '../touchable';

type ColorChoicesProps = { selectedColor: CategoryId; onSelect: (color: CategoryId) => void };

/** In order of hue. */
const COLOR_CHOICES: readonly { color: CategoryId; name: string }[] = [
  { color: 'weight', name: 'Plum' },
  { color: 'pressure', name: 'Rose' },
  { color: 'temperature', name: 'Red' },
  { color: 'angle', name: 'Brown' },
  { color: 'speed', name: 'Orange' },
  { color: 'energy', name: 'Gold' },
  { color: 'area', name: 'Moss' },
  { color: 'fuel-economy', name: 'Green' },
  { color: 'volume', name: 'Teal' },
  { color: 'data', name: 'Slate' },
  { color: 'length', name: 'Blue' },
  { color: 'time', name: 'Indigo' },
];

export function ColorChoices({ selectedColor, onSelect }: ColorChoicesProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View>
      <SectionLabel>Colour</SectionLabel>
      <Surface role="radiogroup" aria-label="Colour" style={styles.grid}>
        {COLOR_CHOICES.map(({ color, name }) => {
          const isSelected = color === selectedColor;
          return (
            <Touchable
              key={color}
              role="radio"
              aria-label={name}
              aria-checked={isSelected}
              onPress={() => onSelect(color)}
              style={styles.target}
            >
              <View style={[styles.ring, { borderColor: colors[isSelected ? color : 'surface'] }]}>
                <View style={[styles.swatch, { backgroundColor: colors[color] }]}>
                  {isSelected && <Icon icon={Check} size={18} color="surface" />}
                </View>
              </View>
            </Touchable>
          );
        })}
      </Surface>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', padding: 8 },
  target: { width: '16.6%', alignItems: 'center', paddingVertical: 2 },
  ring: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    padding: 3,
    borderWidth: 2,
    borderRadius: PILL_RADIUS,
  },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: PILL_RADIUS },
});
