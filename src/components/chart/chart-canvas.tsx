import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CartesianChart } from 'victory-native';

import { getIntervalFraction } from '@/domain/trackers/chart/interval';
import type { SeriesPoint } from '@/domain/trackers/series/series';
import type { ColorName } from '@/theme/themes';
import { useTheme } from '@/theme/use-theme';

import type { PlotFrame } from './plot-frame';
import { SeriesLines } from './series-lines';

type ChartCanvasProps = {
  points: readonly SeriesPoint[];
  frame: PlotFrame;
  color: ColorName;
  isTrendVisible?: boolean;
  gridValues?: readonly number[];
  /** Skia elements, drawn below the series. */
  children?: ReactNode;
};

// CartesianChart rounds a domain outward to decimal ticks, which would move the lines away from
// labels such as "12 st 7". It leaves 0 to 1 as it is, so the data are fractions of `frame`.
const FRACTION_DOMAIN: Record<'x' | 'y', [number, number]> = { x: [0, 1], y: [0, 1] };

export function ChartCanvas({
  points,
  frame,
  color,
  isTrendVisible = false,
  gridValues = [],
  children,
}: ChartCanvasProps): ReactElement {
  const { colors } = useTheme();
  // A chart is slow to mount, so the text around it is shown first.
  const canMountChart = useDeferredValue(true, false);
  const size = { width: frame.width, height: frame.height };
  const data = points.map((point) => ({
    day: getIntervalFraction(point.day, frame.days),
    reading: getIntervalFraction(point.value, frame.values),
    trend: getIntervalFraction(point.trendValue, frame.values),
  }));
  const tickValues = gridValues.map((value) => getIntervalFraction(value, frame.values));

  return (
    <View aria-hidden style={[styles.canvas, size]}>
      {canMountChart && (
        <CartesianChart
          data={data}
          xKey="day"
          yKeys={['reading', 'trend']}
          explicitSize={size}
          padding={frame.padding}
          domain={FRACTION_DOMAIN}
          yAxis={[
            { tickValues, tickCount: tickValues.length, lineColor: colors.border, lineWidth: 1 },
          ]}
          // Unlike children, this is not clipped to the plot, so a dot at its edge stays whole.
          renderOutside={(chart) => (
            <>
              {children}
              <SeriesLines
                readingPoints={chart.points.reading}
                trendPoints={isTrendVisible ? chart.points.trend : null}
                bounds={chart.chartBounds}
                lineColor={colors[color]}
                surfaceColor={colors.surface}
              />
            </>
          )}
        >
          {() => null}
        </CartesianChart>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { pointerEvents: 'none' },
});
