import { Circle, LinearGradient } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { Area, Line, Scatter, type ChartBounds, type PointsArray } from 'victory-native';

import { applyOpacity } from '@/theme/apply-opacity';

type SeriesLinesProps = {
  readingPoints: PointsArray;
  /** With a trend, the readings are drawn below it at reduced opacity. */
  trendPoints: PointsArray | null;
  bounds: ChartBounds;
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
  bounds,
  lineColor,
  surfaceColor,
}: SeriesLinesProps): ReactElement {
  const mainPoints = trendPoints ?? readingPoints;
  const lastPoint = readingPoints.at(-1);
  const hasLines = readingPoints.length > 1;
  const canFitDots = readingPoints.length * MIN_DOT_SPACING <= bounds.right - bounds.left;
  const lineProps = { color: lineColor, strokeJoin: 'round', strokeCap: 'round' } as const;
  return (
    <>
      {hasLines && (
        <Area points={mainPoints} y0={bounds.bottom}>
          <LinearGradient
            start={{ x: 0, y: bounds.top }}
            end={{ x: 0, y: bounds.bottom }}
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
      {typeof lastPoint?.y === 'number' && (
        <>
          <Circle cx={lastPoint.x} cy={lastPoint.y} r={DOT_RADIUS + 2} color={surfaceColor} />
          <Circle cx={lastPoint.x} cy={lastPoint.y} r={DOT_RADIUS} color={lineColor} />
        </>
      )}
    </>
  );
}
