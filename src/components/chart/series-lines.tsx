import { Circle, LinearGradient } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { Area, Line, Scatter } from 'victory-native';

import { applyOpacity } from '@/theme/apply-opacity';

import { getPlotWidth, type PlotFrame, type PlotPoint } from './plot-frame';

type SeriesLinesProps = {
  readingPoints: PlotPoint[];
  /** With a trend, the readings are drawn below it at reduced opacity. */
  trendPoints: PlotPoint[] | null;
  frame: PlotFrame;
  lineColor: string;
  surfaceColor: string;
};

export const LINE_WIDTH = 2;
export const DOT_RADIUS = 4;
const AREA_OPACITY = 0.2;
const READING_LINE_OPACITY = 0.3;
const READING_DOT_OPACITY = 0.5;
/** Closer than this, the readings' dots would overlap. */
const MIN_DOT_SPACING = 5;

export function SeriesLines({
  readingPoints,
  trendPoints,
  frame,
  lineColor,
  surfaceColor,
}: SeriesLinesProps): ReactElement {
  const mainPoints = trendPoints ?? readingPoints;
  const lastPoint = readingPoints.at(-1);
  const hasLines = readingPoints.length > 1;
  const canFitDots = readingPoints.length * MIN_DOT_SPACING <= getPlotWidth(frame);
  const bottomY = frame.height - frame.padding.bottom;
  const lineProps = { color: lineColor, strokeJoin: 'round', strokeCap: 'round' } as const;
  return (
    <>
      {hasLines && (
        <Area points={mainPoints} y0={bottomY}>
          <LinearGradient
            start={{ x: 0, y: frame.padding.top }}
            end={{ x: 0, y: bottomY }}
            colors={[applyOpacity(lineColor, AREA_OPACITY), applyOpacity(lineColor, 0)]}
          />
        </Area>
      )}
      {hasLines && trendPoints && (
        <Line
          {...lineProps}
          points={readingPoints}
          strokeWidth={1}
          opacity={READING_LINE_OPACITY}
        />
      )}
      {trendPoints && canFitDots && (
        <Scatter
          points={readingPoints}
          radius={2}
          color={lineColor}
          opacity={READING_DOT_OPACITY}
        />
      )}
      {hasLines && <Line {...lineProps} points={mainPoints} strokeWidth={LINE_WIDTH} />}
      {lastPoint && (
        <>
          <Circle cx={lastPoint.x} cy={lastPoint.y} r={DOT_RADIUS + 2} color={surfaceColor} />
          <Circle cx={lastPoint.x} cy={lastPoint.y} r={DOT_RADIUS} color={lineColor} />
        </>
      )}
    </>
  );
}
