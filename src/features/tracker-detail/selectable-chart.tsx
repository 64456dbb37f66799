import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { createChartLayout } from '@/components/chart/chart-layout';
import { convertXToDay } from '@/components/chart/plot-frame';
import { SelectionMarker } from '@/components/chart/selection-marker';
import { TrackerChart } from '@/components/chart/tracker-chart';
import { useStableCallback } from '@/components/use-stable-callback';
import type { ChartPlot } from '@/domain/trackers/chart/chart-model';
import { describeChart } from '@/domain/trackers/chart/describe-chart';
import { findNearestPoint, type SeriesPoint } from '@/domain/trackers/series/series';
import type { TrackerDisplay } from '@/domain/trackers/tracker-display';

type SelectableChartProps = {
  plot: ChartPlot;
  display: TrackerDisplay;
  width: number;
  height: number;
  selectedPoint: SeriesPoint | null;
  onSelect: (point: SeriesPoint) => void;
};

/** A touch that moves sooner belongs to the scroll view. */
const HOLD_DURATION_MS = 180;
const MAX_TAP_DISTANCE = 10;

export function SelectableChart({
  plot,
  display,
  width,
  height,
  selectedPoint,
  onSelect,
}: SelectableChartProps): ReactElement {
  const layout = useMemo(
    () => createChartLayout(plot, display, { width, height }),
    [plot, display, width, height],
  );
  const description = useMemo(() => describeChart(plot, display), [plot, display]);

  const handleTouch = useStableCallback(({ x }: { x: number }) => {
    const point = findNearestPoint(plot.points, convertXToDay(x, layout.frame));
    if (point !== null) {
      onSelect(point);
    }
  });
  // The selection is React state, so these callbacks run on the JavaScript thread.
  const gesture = useMemo(
    () =>
      Gesture.Race(
        Gesture.Pan()
          .withTestId('chart-hold')
          .runOnJS(true)
          .activateAfterLongPress(HOLD_DURATION_MS)
          .onStart(handleTouch)
          .onUpdate(handleTouch),
        Gesture.Tap()
          .withTestId('chart-tap')
          .runOnJS(true)
          .maxDistance(MAX_TAP_DISTANCE)
          .onStart(handleTouch),
      ),
    [handleTouch],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={description} collapsable={false}>
        <TrackerChart
          layout={layout}
          tracker={display.tracker}
          formatOptions={display.formatOptions}
        />
        {selectedPoint && (
          <SelectionMarker
            point={selectedPoint}
            frame={layout.frame}
            color={display.tracker.color}
          />
        )}
      </View>
    </GestureDetector>
  );
}
