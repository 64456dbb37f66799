import { type ReactElement, useId } from 'react';
import { Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import type { CategoryId } from '@/domain/units/category-id';
import { useTheme } from '@/theme/use-theme';

import type { Drawing } from './drawing';
import { DrawingCanvas } from './drawing-canvas';
import { buildTickColumnPath, buildTickRowPath } from './tick-paths';

const VIEWPORT_WIDTH = 300;
const DEFAULT_VIEWPORT_HEIGHT = 240;
const STROKE_WIDTH = 1.75;
const GRID_SPACING = 20;

type SceneCanvasProps = {
  drawing: Drawing;
  color: CategoryId;
  width: number;
  viewportHeight?: number;
};

function buildGridPath(width: number, height: number): string {
  const scale = { x: 0, y: 0, spacing: GRID_SPACING };
  const columnCount = Math.ceil(width / GRID_SPACING);
  const rowCount = Math.ceil(height / GRID_SPACING);
  return (
    buildTickRowPath({ ...scale, tickCount: columnCount, tickLengths: [height] }) +
    buildTickColumnPath({ ...scale, tickCount: rowCount, tickLengths: [width] })
  );
}

/** A large drawing on a grid that fades toward the edges. */
export function SceneCanvas({
  drawing,
  color,
  width,
  viewportHeight = DEFAULT_VIEWPORT_HEIGHT,
}: SceneCanvasProps): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const viewport = { width: VIEWPORT_WIDTH, height: viewportHeight, strokeWidth: STROKE_WIDTH };

  return (
    <DrawingCanvas drawing={drawing} viewport={viewport} color={color} width={width}>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0.55} stopColor={colors.border} />
          <Stop offset={1} stopColor={colors.border} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Path
        d={buildGridPath(viewport.width, viewport.height)}
        stroke={`url(#${gradientId})`}
        strokeWidth={1}
      />
    </DrawingCanvas>
  );
}
