import { Rect } from '@shopify/react-native-skia';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FormatOptions } from '@/domain/numbers/format-options';
import { formatReadingValue } from '@/domain/trackers/format-tracker-value';
import type { Tracker } from '@/domain/trackers/tracker';
import { getDisplayText } from '@/domain/units/formatted-quantity';
import { useTheme } from '@/theme/use-theme';

import { AxisLabels } from './axis-labels';
import { ChartCanvas } from './chart-canvas';
import type { ChartLayout } from './chart-layout';
import { GoalChip } from './goal-chip';
import { convertValueToY, getPlotWidth } from './plot-frame';
import { ProjectionLine } from './projection-line';

type TrackerChartProps = { layout: ChartLayout; tracker: Tracker; formatOptions: FormatOptions };

const GOAL_LINE_WIDTH = 1.5;

/** The readings with their axes, trend, projection and goal. The caller gives the spoken summary. */
export const TrackerChart = memo(function TrackerChart({
  layout,
  tracker,
  formatOptions,
}: TrackerChartProps): ReactElement {
  const { colors } = useTheme();
  const { frame, plot } = layout;
  const { goal, projection } = plot;
  return (
    <View style={[styles.chart, { width: frame.width, height: frame.height }]}>
      <ChartCanvas
        points={plot.points}
        frame={frame}
        color={tracker.color}
        isTrendVisible={tracker.isTrendEnabled}
        gridValues={layout.valueTicks.map((tick) => tick.value)}
      >
        {goal?.position === 'on-scale' && (
          <Rect
            x={frame.padding.left}
            y={convertValueToY(goal.value, frame) - GOAL_LINE_WIDTH / 2}
            width={getPlotWidth(frame)}
            height={GOAL_LINE_WIDTH}
            color={colors.accentFill}
          />
        )}
        {projection && (
          <ProjectionLine
            projection={projection}
            frame={frame}
            lineColor={colors[tracker.color]}
            surfaceColor={colors.surface}
          />
        )}
      </ChartCanvas>
      <AxisLabels layout={layout} />
      {goal && tracker.goalValueBase !== null && (
        <GoalChip
          goal={goal}
          goalText={getDisplayText(
            formatReadingValue(tracker.goalValueBase, tracker, formatOptions),
          )}
          layout={layout}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  chart: { pointerEvents: 'none' },
});
