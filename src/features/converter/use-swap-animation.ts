import { useCallback } from 'react';
import type { ViewStyle } from 'react-native';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '@/theme/metrics';

type SwapAnimation = {
  buttonStyle: AnimatedStyle<ViewStyle>;
  fromSideStyle: AnimatedStyle<ViewStyle>;
  toSideStyle: AnimatedStyle<ViewStyle>;
  startSwapAnimation: () => void;
};

const SLIDE_DISTANCE = 56;

/** The sides have already changed when this starts, so each slides in from where it was. */
export function useSwapAnimation(): SwapAnimation {
  const remainingFraction = useSharedValue(0);
  const buttonStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-180 * remainingFraction.get()}deg` }],
  }));
  const fromSideStyle = useAnimatedStyle(() => ({
    opacity: 1 - remainingFraction.get() / 2,
    transform: [{ translateY: SLIDE_DISTANCE * remainingFraction.get() }],
  }));
  const toSideStyle = useAnimatedStyle(() => ({
    opacity: 1 - remainingFraction.get() / 2,
    transform: [{ translateY: -SLIDE_DISTANCE * remainingFraction.get() }],
  }));

  const startSwapAnimation = useCallback(() => {
    remainingFraction.set(1);
    remainingFraction.set(
      withTiming(0, { duration: ANIMATION_DURATION_MS, easing: Easing.out(Easing.quad) }),
    );
  }, [remainingFraction]);

  return { buttonStyle, fromSideStyle, toSideStyle, startSwapAnimation };
}
