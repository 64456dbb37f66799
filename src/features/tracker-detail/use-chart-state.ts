import { useMemo, useState } from 'react';

import { createChartModel, type ChartModel } from '@/domain/trackers/chart/chart-model';
import {
  getDefaultView,
  getViewContainingDay,
  type ChartRange,
  type ChartView,
} from '@/domain/trackers/chart/chart-period';
import type { Projection } from '@/domain/trackers/series/projection';
import type { SeriesPoint } from '@/domain/trackers/series/series';
import type { TrackerDisplay } from '@/domain/trackers/tracker-display';
import { useHaptics } from '@/hooks/use-haptics';

type ChartState = ChartModel & {
  view: ChartView;
  selectedPoint: SeriesPoint | null;
  changeView: (view: ChartView) => void;
  changeRange: (range: ChartRange) => void;
  setSelectedPoint: (point: SeriesPoint) => void;
  clearSelection: () => void;
};

export function useChartState(display: TrackerDisplay, projection: Projection | null): ChartState {
  const { tracker, readings } = display;
  const { today } = display.dateOptions;
  const playHaptic = useHaptics();
  const [chosenView, setChosenView] = useState<ChartView | null>(null);
  const view = chosenView ?? getDefaultView(readings, today);
  // An id stays valid when readings are added or deleted, which an index does not.
  const [selectedReadingId, setSelectedReadingId] = useState<string | null>(null);
  const { period, plot } = useMemo(
    () => createChartModel({ tracker, readings, view, today, projection }),
    [tracker, readings, view, today, projection],
  );
  const selectedPoint =
    plot?.points.find(({ readingIndex }) => readings[readingIndex]?.id === selectedReadingId) ??
    null;

  function clearSelection(): void {
    setSelectedReadingId(null);
  }

  function changeView(nextView: ChartView): void {
    setChosenView(nextView);
    clearSelection();
  }

  /** Stays at the selected reading or, without one, at the end of the period. */
  function changeRange(range: ChartRange): void {
    changeView(getViewContainingDay(range, selectedPoint?.day ?? period.lastDay, today));
  }

  function setSelectedPoint(point: SeriesPoint): void {
    if (point !== selectedPoint) {
      playHaptic('tick');
      setSelectedReadingId(readings[point.readingIndex]?.id ?? null);
    }
  }

  return {
    view,
    period,
    plot,
    selectedPoint,
    changeView,
    changeRange,
    setSelectedPoint,
    clearSelection,
  };
}
