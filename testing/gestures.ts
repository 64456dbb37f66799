import { act, fireEvent } from '@testing-library/react-native';
import { DeviceEventEmitter, type LayoutRectangle } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import type { ReactTestInstance } from 'react-test-renderer';

import { advanceTime, FRAME_DURATION_MS } from './advance-time';

type DragOptions = {
  translationX?: number;
  translationY?: number;
  /** Touch-down position in the gesture's view. */
  startX?: number;
  startY?: number;
  /** Velocity at release, in points per second. */
  velocityX?: number;
  frameCount?: number;
};

// fireGestureHandler sends a whole gesture within one frame, so a drag emits its own events.
async function emitGestureEvent(event: Record<string, number>): Promise<void> {
  const eventName = 'oldState' in event ? 'onGestureHandlerStateChange' : 'onGestureHandlerEvent';
  await act(async () => DeviceEventEmitter.emit(eventName, event));
  await advanceTime(FRAME_DURATION_MS);
}

/** Drags the pan gesture marked `withTestId(testId)` in equal steps, one a frame, and releases. */
export async function dragPanGesture(testId: string, options: DragOptions): Promise<void> {
  const { translationX = 0, translationY = 0, startX = 0, startY = 0 } = options;
  const { velocityX = 0, frameCount = 10 } = options;
  const { handlerTag, config } = getByGestureTestId(testId);
  if (config.enabled === false) {
    return;
  }

  function buildEvent(state: number, frameIndex: number): Record<string, number> {
    const offsetX = (translationX * frameIndex) / frameCount;
    const offsetY = (translationY * frameIndex) / frameCount;
    return {
      handlerTag,
      state,
      numberOfPointers: 1,
      translationX: offsetX,
      translationY: offsetY,
      x: startX + offsetX,
      y: startY + offsetY,
      absoluteX: startX + offsetX,
      absoluteY: startY + offsetY,
      velocityX: 0,
      velocityY: 0,
    };
  }

  await emitGestureEvent({ ...buildEvent(State.BEGAN, 0), oldState: State.UNDETERMINED });
  await emitGestureEvent({ ...buildEvent(State.ACTIVE, 0), oldState: State.BEGAN });
  for (let frameIndex = 1; frameIndex <= frameCount; frameIndex += 1) {
    await emitGestureEvent(buildEvent(State.ACTIVE, frameIndex));
  }
  await emitGestureEvent({
    ...buildEvent(State.END, frameCount),
    oldState: State.ACTIVE,
    velocityX,
  });
}

/** Completes the tap or long-press gesture marked `withTestId(testId)` at `position`. */
export async function fireGesture(testId: string, position = { x: 0, y: 0 }): Promise<void> {
  const events = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, ...position }));
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTime(FRAME_DURATION_MS);
}

/** Calls the nearest `onLayout` at or above `element`. Jest computes no layout. */
export async function fireLayout(
  element: ReactTestInstance,
  layout: Partial<LayoutRectangle>,
): Promise<void> {
  fireEvent(element, 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width: 0, height: 0, ...layout } },
  });
  await advanceTime(FRAME_DURATION_MS);
}
