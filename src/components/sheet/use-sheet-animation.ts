import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { ANIMATION_DURATION_MS } from '@/theme/metrics';

/** Slides the sheet out, calls its `onClose`, and then calls `afterClose`. */
export type CloseSheet = (afterClose?: () => void) => void;

type SheetAnimation = {
  offsetY: SharedValue<number>;
  swipeGesture: PanGesture;
  closeSheet: CloseSheet;
};

const OPEN_TIMING = { duration: ANIMATION_DURATION_MS, easing: Easing.out(Easing.cubic) };
const CLOSE_DURATION_MS = 150;
const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

/** `hiddenOffsetY` is the downward offset at which the sheet is off screen. */
export function useSheetAnimation(
  hiddenOffsetY: number,
  onHide: (afterClose?: () => void) => void,
): SheetAnimation {
  const offsetY = useSharedValue(hiddenOffsetY);
  const [closeRequest, setCloseRequest] = useState<{ afterClose?: () => void } | null>(null);

  const handleHide = useEffectEvent(() => onHide(closeRequest?.afterClose));

  useEffect(() => {
    Keyboard.dismiss();
    if (closeRequest === null) {
      offsetY.set(withTiming(0, OPEN_TIMING));
      return undefined;
    }
    offsetY.set(withTiming(hiddenOffsetY, { duration: CLOSE_DURATION_MS }));
    const timeoutId = setTimeout(() => handleHide(), CLOSE_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [closeRequest, hiddenOffsetY, offsetY]);

  // Only the first request counts, so that a double tap runs `afterClose` once.
  function closeSheet(afterClose?: () => void): void {
    setCloseRequest((firstRequest) => firstRequest ?? { afterClose });
  }

  const swipeGesture = Gesture.Pan()
    .withTestId('sheet-swipe')
    .activeOffsetY(8)
    .onUpdate((event) => {
      offsetY.set(Math.max(event.translationY, 0));
    })
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(closeSheet);
      } else {
        offsetY.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
      }
    });

  return { offsetY, swipeGesture, closeSheet };
}
