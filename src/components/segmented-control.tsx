import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { CONTROL_RADIUS, MIN_TOUCH_SIZE } from '@/theme/metrics';
import { MAX_FIXED_LAYOUT_FONT_SCALE } from '@/theme/text-styles';
import { useTheme } from '@/theme/use-theme';

import { useSurfaceStyle } from './surface';
import { Text } from './text';
import { Touchable } from './touchable';

export type SegmentOption<Value> = { value: Value; label: string; spokenLabel?: string };

type SegmentedControlProps<Value> = {
  /** The name of the group, for a screen reader. */
  label: string;
  options: readonly SegmentOption<Value>[];
  selectedValue: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
};

const SEGMENT_INSET = 3;

export function SegmentedControl<Value>({
  label,
  options,
  selectedValue,
  onChange,

  style,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  const surfaceStyle = useSurfaceStyle();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceSunken }, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.spokenLabel ?? option.label}
            aria-checked={isSelected}

            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[isSelected && surfaceStyle, styles.segment]}>
              <Text
                variant="control"
                color={isSelected ? 'text' : 'textMuted'}
                maxFontSizeMultiplier={MAX_FIXED_LAYOUT_FONT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: CONTROL_RADIUS },
  target: { flex: 1, minWidth: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: SEGMENT_INSET },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CONTROL_RADIUS - SEGMENT_INSET,
  },
});
