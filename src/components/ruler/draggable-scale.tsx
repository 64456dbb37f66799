import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import type { TickRank } from '@/domain/ruler/ruler-scale';

import { RulerLabels, type RulerLabelsProps } from './ruler-labels';
import { RulerOverlay } from './ruler-overlay';
import { RulerTicks } from './ruler-ticks';

type DraggableScaleProps = Omit<RulerLabelsProps, 'patternLength'> & {
  panGesture: PanGesture;
  tickPattern: readonly TickRank[];
  hasLabels: boolean;
};

/** Memoized because each render of a `GestureDetector` configures its native gesture again. */
export const DraggableScale = memo(function DraggableScale({
  panGesture,
  tickPattern,
  hasLabels,
  ...labelProps
}: DraggableScaleProps): ReactElement {
  const { animatedPosition, width } = labelProps;
  return (
    <GestureDetector gesture={panGesture}>
      <View collapsable={false} style={styles.scale}>
        <RulerTicks animatedPosition={animatedPosition} tickPattern={tickPattern} width={width} />
        {hasLabels && <RulerLabels {...labelProps} patternLength={tickPattern.length} />}
        <RulerOverlay />
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  scale: { flex: 1 },
});
