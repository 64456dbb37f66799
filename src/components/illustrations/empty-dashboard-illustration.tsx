import { memo, type ReactElement } from 'react';

import { type Drawing, transformDrawing } from './drawing';
import { SceneCanvas } from './scene-canvas';
import { buildCirclePath, buildRectPath } from './shape-paths';
import { buildTickColumnPath, buildTickRowPath } from './tick-paths';

const SET_SQUARE: Drawing = transformDrawing('rotate(-8 60 220)', [
  { paint: 'backgroundFill', path: 'M32 108v132h132z' },
  { paint: 'tintShape', path: 'M32 108v132h132zM60 176v38h38z' },
  {
    paint: 'thinOutline',
    path:
      buildTickColumnPath({
        x: 32,
        y: 134,
        spacing: 6,
        tickCount: 17,
        tickLengths: [10, 5, 5, 5],
      }) +
      buildTickRowPath({
        x: 42,
        y: 240,
        spacing: 6,
        tickCount: 17,
        tickLengths: [-10, -5, -5, -5],
      }),
  },
]);

const ARC: Drawing = [
  { paint: 'accentLine', strokeDasharray: '2 7', path: 'M262 196c6 22-8 40-24 48' },
  { paint: 'accentLine', path: 'M238 244c-26 16-70 24-116 22' },
];

const COMPASS: Drawing = [
  { paint: 'outline', path: 'M147 134h66M129 222l-6 20' },
  { paint: 'accentShape', path: 'M170 62l11 4-48 156-7-2zM189 62l-11 4 42 138 9-3z' },
  {
    paint: 'surfaceShape',
    path:
      'M218 203l13-4 8 27-1 18-12-14z' +
      buildRectPath({ x: 176, y: 123, width: 8, height: 22, radius: 3 }) +
      buildRectPath({ x: 175, y: 20, width: 10, height: 28, radius: 4 }),
  },
  { paint: 'solidShape', path: 'M233 238l5 6 .5-8z' },
  { paint: 'thinOutline', path: 'M175 28h10M175 33h10M175 38h10' },
  { paint: 'accentShape', path: buildCirclePath(180, 60, 16) },
  { paint: 'surfaceShape', path: buildCirclePath(180, 60, 6) + 'M176.5 63.5l7-7' },
];

const DRAWING: Drawing = [...SET_SQUARE, ...ARC, ...COMPASS];

type EmptyDashboardIllustrationProps = { width: number };

export const EmptyDashboardIllustration = memo(function EmptyDashboardIllustration({
  width,
}: EmptyDashboardIllustrationProps): ReactElement {
  return <SceneCanvas drawing={DRAWING} color="length" width={width} viewportHeight={290} />;
});
