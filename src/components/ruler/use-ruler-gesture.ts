import { useLayoutEffect, useMemo, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  clamp,
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { RulerRange } from '@/domain/ruler/ruler-range';

import { useStableCallback } from '../use-stable-callback';
import { createStepReporter } from './create-step-reporter';
import { TICK_SPACING } from './ruler-metrics';

type RulerGestureOptions = RulerRange & {
  position: number;
  isEnabled: boolean;
  testID: string;
  onStep: (position: number) => void;
  onRelease: () => void;
};

type RulerGesture = { animatedPosition: SharedValue<number>; panGesture: PanGesture };

const ACTIVATION_DISTANCE = 6;
/** A drag that moves this far vertically first belongs to the scroll view. */
const SCROLL_DISTANCE = 10;
/** In points per second. */
const MIN_FLING_VELOCITY = 500;
const FLING_DURATION_MS = 750;
/** A cubic ease-out starts at 3 times its mean speed, so this continues the finger's speed. */
const FLING_SECONDS_AT_RELEASE_SPEED = FLING_DURATION_MS / 1000 / 3;
const SNAP_DURATION_MS = 120;

/** Moves `animatedPosition` on the UI thread, and reports each whole position that it reaches. */
export function useRulerGesture(options: RulerGestureOptions): RulerGesture {
  const { position, minimumPosition, maximumPosition, isEnabled, testID } = options;
  const animatedPosition = useSharedValue(position);
  const dragStartPosition = useSharedValue(position);
  const isMoving = useSharedValue(false);

  const handleStep = useStableCallback(options.onStep);
  const [{ reportStep, flushPendingStep, adoptPosition, discardPendingStep }] = useState(() =>
    createStepReporter(position, handleStep),
  );
  const finishMovement = useStableCallback((finalPosition: number) => {
    reportStep(finalPosition);
    flushPendingStep();
    options.onRelease();
  });

  // A value from elsewhere, such as the keypad, stops the ruler and moves it there.
  useLayoutEffect(() => {
    if (adoptPosition(position)) {
      isMoving.set(false);
      animatedPosition.set(position);
    }
  }, [adoptPosition, animatedPosition, isMoving, position]);
  useLayoutEffect(() => discardPendingStep, [discardPendingStep]);

  useAnimatedReaction(
    () => (isMoving.get() ? Math.round(animatedPosition.get()) : null),
    (wholePosition, previousWholePosition) => {
      if (wholePosition !== null && wholePosition !== previousWholePosition) {
        scheduleOnRN(reportStep, wholePosition);
      }
    },
  );

  const panGesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(testID)
        .enabled(isEnabled)
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
        .onBegin(() => {
          cancelAnimation(animatedPosition);
        })
        .onStart(() => {
          dragStartPosition.set(clamp(animatedPosition.get(), minimumPosition, maximumPosition));
        })
        .onUpdate((event) => {
          const draggedPosition = dragStartPosition.get() - event.translationX / TICK_SPACING;
          animatedPosition.set(clamp(draggedPosition, minimumPosition, maximumPosition));
          isMoving.set(true);
        })
        // Also runs after a touch that only interrupted a fling, which then has to snap.
        .onFinalize((event, isCompleted) => {
          if (!isMoving.get()) {
            return;
          }
          const isFling = isCompleted && Math.abs(event.velocityX) >= MIN_FLING_VELOCITY;
          const flingDistance = isFling ? event.velocityX * FLING_SECONDS_AT_RELEASE_SPEED : 0;
          const restPosition = Math.round(animatedPosition.get() - flingDistance / TICK_SPACING);
          const finalPosition = clamp(restPosition, minimumPosition, maximumPosition);
          const timing = {
            duration: isFling ? FLING_DURATION_MS : SNAP_DURATION_MS,
            easing: Easing.out(Easing.cubic),
          };
          animatedPosition.set(
            withTiming(finalPosition, timing, (isFinished) => {
              if (isFinished) {
                isMoving.set(false);
                scheduleOnRN(finishMovement, finalPosition);
              }
            }),
          );
        }),
    [
      animatedPosition,
      dragStartPosition,
      finishMovement,
      isEnabled,
      isMoving,
      maximumPosition,
      minimumPosition,
      testID,
    ],
  );

  return { animatedPosition, panGesture };
}
