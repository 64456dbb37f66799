import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { useBackButton } from '@/components/use-back-button';
import { SCREEN_MARGIN } from '@/theme/metrics';

type ExitProps = { onExit: () => void };

const SWIPE_DISTANCE = 30;

/** The root screen of an iOS stack has no back swipe of its own. */
function EdgeSwipeArea({ onExit }: ExitProps): ReactElement {
  const swipeGesture = Gesture.Pan()
    .withTestId('reorder-exit-swipe')
    .activeOffsetX(SWIPE_DISTANCE)
    .onEnd(() => {
      scheduleOnRN(onExit);
    });
  return (
    <GestureDetector gesture={swipeGesture}>
      <View collapsable={false} style={styles.edge} />
    </GestureDetector>
  );
}

/** Calls `onExit` on the platform's gesture for going back. */
export function ReorderExitGestures({ onExit }: ExitProps): ReactElement | null {
  useBackButton(onExit);
  return Platform.OS === 'android' ? null : <EdgeSwipeArea onExit={onExit} />;
}

const styles = StyleSheet.create({
  edge: { position: 'absolute', top: 0, bottom: 0, left: 0, width: SCREEN_MARGIN },
});
