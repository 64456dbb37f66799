import { Circle, DashPathEffect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { Line } from 'victory-native';

import type { Projection } from '@/domain/trackers/series/projection';

import { createPlotPoint, type PlotFrame } from './plot-frame';
import { DOT_RADIUS, LINE_WIDTH } from './series-lines';

type ProjectionLineProps = {
  projection: Projection;
  frame: PlotFrame;
  lineColor: string;
  surfaceColor: string;
};

const DASH_INTERVALS = [4, 6];
const RING_WIDTH = 1.5;

export function ProjectionLine({
  projection: { start, limitPoint, end },
  frame,
  lineColor,
  surfaceColor,
}: ProjectionLineProps): ReactElement {
  const points = (limitPoint ? [start, limitPoint, end] : [start, end]).map(({ day, value }) =>
    createPlotPoint(day, value, frame),
  );
  const ringCenter = createPlotPoint(end.day, end.value, frame);
  return (
    <>
      <Line points={points} color={lineColor} strokeWidth={LINE_WIDTH} strokeCap="round">
        <DashPathEffect intervals={DASH_INTERVALS} />
      </Line>
      <Circle cx={ringCenter.x} cy={ringCenter.y} r={DOT_RADIUS} color={lineColor} />
      <Circle
        cx={ringCenter.x}
        cy={ringCenter.y}
        r={DOT_RADIUS - RING_WIDTH}
        color={surfaceColor}
      />
    </>
  );
}
