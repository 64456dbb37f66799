import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl, type SegmentOption } from '@/components/segmented-control';
import { Surface, SURFACE_BORDER_WIDTH } from '@/components/surface';
import { useContentWidth, useIsShortWindow } from '@/components/use-window-layout';
import type { ChartRange } from '@/domain/trackers/chart/chart-period';
import type { Projection } from '@/domain/trackers/series/projection';
import type { TrackerDisplay } from '@/domain/trackers/tracker-display';

import { EmptyPeriod } from './empty-period';
import { PeriodNavigator } from './period-navigator';
import { PeriodStatistics } from './period-statistics';
import { SelectableChart } from './selectable-chart';
import { SelectedReading } from './selected-reading';
import { useChartState } from './use-chart-state';

type ChartPanelProps = {
  display: TrackerDisplay;
  projection: Projection | null;
  onOpenReading: (readingId: string) => void;
};

const RANGE_OPTIONS: readonly SegmentOption<ChartRange>[] = [
  { value: '1m', label: '1M', spokenLabel: '1 month' },
  { value: '3m', label: '3M', spokenLabel: '3 months' },
  { value: '1y', label: '1Y', spokenLabel: '1 year' },
  { value: 'all', label: 'All', spokenLabel: 'All time' },
];
const PANEL_PADDING = 14;

export function ChartPanel({ display, projection, onOpenReading }: ChartPanelProps): ReactElement {
  const chart = useChartState(display, projection);
  const { view, period, plot, selectedPoint } = chart;
  const width = useContentWidth() - 2 * (PANEL_PADDING + SURFACE_BORDER_WIDTH);
  const height = useIsShortWindow() ? 164 : 200;
  const selectedReading = selectedPoint && display.readings[selectedPoint.readingIndex];
  return (
    <Surface style={styles.panel}>
      <SegmentedControl
        label="Chart range"
        options={RANGE_OPTIONS}
        selectedValue={view.range}
        onChange={chart.changeRange}
      />
      <View style={styles.caption}>
        {selectedReading ? (
          <SelectedReading
            reading={selectedReading}
            display={display}
            width={width}
            onOpen={onOpenReading}
            onDismiss={chart.clearSelection}
          />
        ) : (
          <PeriodNavigator
            view={view}
            period={period}
            display={display}
            onChange={chart.changeView}
          />
        )}
      </View>
      {plot === null ? (
        <EmptyPeriod
          display={display}
          range={view.range}
          height={height}
          onChange={chart.changeView}
        />
      ) : (
        <SelectableChart
          plot={plot}
          display={display}
          width={width}
          height={height}
          selectedPoint={selectedPoint}
          onSelect={chart.setSelectedPoint}
        />
      )}
      <PeriodStatistics plot={plot} display={display} width={width} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  panel: { padding: PANEL_PADDING, paddingBottom: 10 },
  // The same for both contents, so that selecting a reading does not move the chart.
  caption: { minHeight: 56, justifyContent: 'center' },
});
