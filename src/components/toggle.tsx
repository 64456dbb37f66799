import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { applyOpacity } from '@/theme/apply-opacity';
import { ANIMATION_DURATION_MS, MIN_TOUCH_SIZE, PILL_RADIUS } from '@/theme/metrics';
import { LIGHT_THEME, type ColorName } from '@/theme/themes';
import { useTheme } from '@/theme/use-theme';

import { Touchable } from './touchable';

type ToggleProps = {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  color?: ColorName;
  isDisabled?: boolean;
};

const TRACK_WIDTH = 50;
const OFF_TRACK_OPACITY = 0.5;
const TRACK_PADDING = 3;
const THUMB_SIZE = 24;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

export function Toggle({
  label,
  isOn,
  onChange,
  color = 'accentFill',
  isDisabled = false,
}: ToggleProps): ReactElement {
  const { colors, shadows } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: ANIMATION_DURATION_MS }) },
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <View
        style={[
          styles.track,
          {
            backgroundColor: isOn
              ? colors[color]
              : applyOpacity(colors.textMuted, OFF_TRACK_OPACITY),
          },
        ]}
      >
        <Animated.View
          style={[
            styles.thumb,
            { backgroundColor: LIGHT_THEME.colors.surface, boxShadow: shadows.card },
            thumbStyle,
          ]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: { width: TRACK_WIDTH, padding: TRACK_PADDING, borderRadius: PILL_RADIUS },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: PILL_RADIUS },
});
