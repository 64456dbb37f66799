import { useCallback } from 'react';
import type { ViewStyle } from 'react-native';
import {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '@/theme/metrics';

import { announceMessage } from '../announce-message';

const SHAKE_OFFSETS = [-8, 8, -5, 5, 0];

type Shake = { shakeStyle: AnimatedStyle<ViewStyle>; startShake: () => void };

/** The response to a rejected key. `shakeStyle` goes on an `Animated.View` around the value. */
export function useShake(): Shake {
  const offsetX = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  const startShake = useCallback(() => {
    const duration = ANIMATION_DURATION_MS / SHAKE_OFFSETS.length;
    offsetX.set(withSequence(...SHAKE_OFFSETS.map((offset) => withTiming(offset, { duration }))));
    announceMessage('That key doesn’t fit here');
  }, [offsetX]);

  return { shakeStyle, startShake };
}
