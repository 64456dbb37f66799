import { Canvas, Line } from '@shopify/react-native-skia';
import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SeriesPoint } from '@/domain/trackers/series/series';
import type { ColorName } from '@/theme/themes';
import { useTheme } from '@/theme/use-theme';

import { convertValueToY, createPlotPoint, type PlotFrame } from './plot-frame';
import { SeriesLines } from './series-lines';

type ChartCanvasProps = {
  points: readonly SeriesPoint[];
  frame: PlotFrame;
  color: ColorName;
  isTrendVisible?: boolean;
  gridValues?: readonly number[];
  /** Skia elements, drawn below the series. React context does not reach them. */
  children?: ReactNode;
};

const GRID_LINE_WIDTH = 1;

/**
 * Draws victory-native's lines on a plain canvas. Its `CartesianChart` subscribes to every React
 * context above it, so each navigation would render every mounted chart again.
 */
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
  const gridYs = gridValues.map((value) => convertValueToY(value, frame));

  return (
    <View aria-hidden style={[styles.canvas, size]}>
      {canMountChart && (
        <Canvas style={size}>
          {gridYs.map((y) => (
            <Line
              key={y}
              p1={{ x: frame.padding.left, y }}
              p2={{ x: frame.width - frame.padding.right, y }}
              strokeWidth={GRID_LINE_WIDTH}
              color={colors.border}
            />
          ))}
          {children}
          <SeriesLines
            readingPoints={points.map(({ day, value }) => createPlotPoint(day, value, frame))}
            trendPoints={
              isTrendVisible
                ? points.map(({ day, trendValue }) => createPlotPoint(day, trendValue, frame))
                : null
            }
            frame={frame}
            lineColor={colors[color]}
            surfaceColor={colors.surface}
          />
        </Canvas>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { pointerEvents: 'none' },
});
