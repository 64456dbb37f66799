import { memo, type ReactElement } from 'react';

import { type Drawing, transformDrawing } from './drawing';
import { SceneCanvas } from './scene-canvas';
import { buildCirclePath, buildRectPath } from './shape-paths';
import { buildTickRowPath } from './tick-paths';

const RULER_PATH = buildRectPath({ x: 20, y: 86, width: 260, height: 38, radius: 4 });

const RULER: Drawing = transformDrawing('rotate(-12 138 104)', [
  { paint: 'backgroundFill', path: RULER_PATH },
  { paint: 'tintShape', path: RULER_PATH + buildCirclePath(264, 112, 4) },
  {
    paint: 'thinOutline',
    path: buildTickRowPath({ x: 30, y: 86, spacing: 6, tickCount: 41, tickLengths: [14, 7, 7, 7] }),
  },
]);

const HANDLE: Drawing = transformDrawing('rotate(-43 138 104)', [
  { paint: 'surfaceShape', path: 'M132 166h12v22h-12z' },
  { paint: 'thinOutline', path: 'M132 177h12M132 182h12' },
  { paint: 'accentShape', path: 'M129 188h18l2 62a11 11 0 0 1-22 0z' },
  { paint: 'thinOutline', path: 'M129 195h18M127.5 241h21M127.5 246h21' },
]);

const LENS: Drawing = transformDrawing('rotate(-12 138 104)', [
  { paint: 'accentShape', path: buildCirclePath(138, 104, 68) },
  { paint: 'surfaceShape', path: buildCirclePath(138, 104, 59) },
  { paint: 'tintShape', path: 'M87.2 74h101.6a59 59 0 0 1 0 60H87.2a59 59 0 0 1 0-60z' },
  {
    paint: 'outline',
    path: buildTickRowPath({
      x: 94,
      y: 74,
      spacing: 11,
      tickCount: 9,
      tickLengths: [26, 13, 13, 13],
    }),
  },
  { paint: 'thinOutline', path: 'M112 62a49 49 0 0 1 34-6.5M153 57.5l4 1.4' },
]);

const DRAWING: Drawing = [...RULER, ...HANDLE, ...LENS];

type NoMatchIllustrationProps = { width: number };

export const NoMatchIllustration = memo(function NoMatchIllustration({
  width,
}: NoMatchIllustrationProps): ReactElement {
  return <SceneCanvas drawing={DRAWING} color="length" width={width} />;
});
