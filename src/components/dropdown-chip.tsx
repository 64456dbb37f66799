import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTintColor } from '@/theme/get-tint-color';
import { MIN_TOUCH_SIZE, PILL_RADIUS } from '@/theme/metrics';
import { MAX_FIXED_LAYOUT_FONT_SCALE } from '@/theme/text-styles';
import type { ColorName } from '@/theme/themes';
import { useTheme } from '@/theme/use-theme';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type DropdownChipProps = {
  /** What is being chosen, for a screen reader: "Display unit". */
  label: string;
  value: string;
  color: ColorName;
  onPress: () => void;
};

/** A longer value is set smaller, so that it fits a 320-point screen. */
const LONG_VALUE_LENGTH = 22;

export function DropdownChip({ label, value, color, onPress }: DropdownChipProps): ReactElement {
  const theme = useTheme();
  return (
    <Touchable aria-label={`${label}: ${value}`} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, { backgroundColor: getTintColor(theme, color) }]}>
        <Text
          variant={value.length > LONG_VALUE_LENGTH ? 'control' : 'bodyMedium'}
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_FIXED_LAYOUT_FONT_SCALE}
          style={styles.value}
        >
          {value}
        </Text>
        <Icon icon={ChevronDown} size={16} color={color} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 38,
    paddingLeft: 14,
    paddingRight: 12,
    borderRadius: PILL_RADIUS,
  },
  // iOS fits the font but not lineHeight, so a line a fraction too tall shrinks to 4 points.
  value: { flexShrink: 1, lineHeight: undefined },
});
