import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChartPoint } from '@/domain/trackers/series/series';
import { PILL_RADIUS } from '@/theme/metrics';
import type { ColorName } from '@/theme/themes';
import { useTheme } from '@/theme/use-theme';

import { convertDayToX, convertValueToY, type PlotFrame } from './plot-frame';

type SelectionMarkerProps = { point: ChartPoint; frame: PlotFrame; color: ColorName };

const RING_SIZE = 13;

/** An overlay on the canvas, so that moving it does not redraw the chart. */
export function SelectionMarker({ point, frame, color }: SelectionMarkerProps): ReactElement {
  const { colors } = useTheme();
  const left = convertDayToX(point.day, frame) - RING_SIZE / 2;
  const top = convertValueToY(point.value, frame) - RING_SIZE / 2;
  return (
    <View style={[styles.marker, { left, bottom: frame.padding.bottom }]}>
      <View style={[styles.line, { backgroundColor: colors[color] }]} />
      <View
        style={[styles.ring, { top, borderColor: colors[color], backgroundColor: colors.surface }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    top: 0,
    width: RING_SIZE,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  line: { flex: 1, width: 1, marginTop: -6, opacity: 0.6 },
  ring: {
    position: 'absolute',
    width: RING_SIZE,
    height: RING_SIZE,
    borderWidth: 3,
    borderRadius: PILL_RADIUS,
  },
});
