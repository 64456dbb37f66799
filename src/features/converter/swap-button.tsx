import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { memo, type ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import Animated, { type AnimatedStyle } from 'react-native-reanimated';

import { BrassSurface } from '@/components/brass-surface';
import { DimensionLine } from '@/components/dimension-line';
import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';

type SwapButtonProps = {
  diameter: number;
  rotationStyle: AnimatedStyle<ViewStyle>;
  onPress: () => void;
};

export const SwapButton = memo(function SwapButton({
  diameter,
  rotationStyle,
  onPress,
}: SwapButtonProps): ReactElement {
  return (
    <DimensionLine>
      <Touchable
        aria-label="Swap units"
        onPress={onPress}
        style={[styles.target, { marginVertical: (diameter - MIN_TOUCH_SIZE) / 2 }]}
      >
        <BrassSurface contentStyle={{ width: diameter, height: diameter }}>
          <Animated.View style={rotationStyle}>
            <Icon icon={ArrowUpDown} size={diameter / 2} color="onAccent" />
          </Animated.View>
        </BrassSurface>
      </Touchable>
    </DimensionLine>
  );
});

const styles = StyleSheet.create({
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
