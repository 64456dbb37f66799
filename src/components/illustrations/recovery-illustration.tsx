import { memo, type ReactElement } from 'react';

import { type Drawing, transformDrawing } from './drawing';
import { SceneCanvas } from './scene-canvas';
import { buildCirclePath, buildRectPath } from './shape-paths';
import { buildTickColumnPath, buildTickRowPath } from './tick-paths';

const RULER_PATH = buildRectPath({ x: -13, y: -132, width: 26, height: 132, radius: 3 });
const TOOLBOX_PATH = 'M54 148h192v54a8 8 0 0 1-8 8H62a8 8 0 0 1-8-8z';

const HANDLE: Drawing = [
  {
    paint: 'surfaceShape',
    path: 'M62 140V58a18 18 0 0 1 18-18h140a18 18 0 0 1 18 18v82h-9V58a9 9 0 0 0-9-9H80a9 9 0 0 0-9 9v82z',
  },
  {
    paint: 'accentShape',
    path: buildRectPath({ x: 124, y: 36, width: 52, height: 17, radius: 6 }),
  },
  {
    paint: 'thinOutline',
    path: buildTickRowPath({ x: 135, y: 36, spacing: 6, tickCount: 6, tickLengths: [17] }),
  },
];

const WRENCH: Drawing = transformDrawing('translate(126 174) rotate(-12)', [
  { paint: 'accentShape', path: 'M-7 0v-82a21 21 0 0 1-2-39v19l9 5 9-5v-19a21 21 0 0 1-2 39V0z' },
  { paint: 'thinOutline', path: 'M0-72V0' },
]);

const SCREWDRIVER: Drawing = transformDrawing('translate(148 143) rotate(3)', [
  { paint: 'surfaceShape', path: 'M-3-30v-28l-3-8 2.5-14h7L6-66l-3 8v28z' },
  { paint: 'accentShape', path: 'M-9 0v-24a8 8 0 0 1 8-8h2a8 8 0 0 1 8 8V0z' },
  { paint: 'thinOutline', path: 'M-3-24V0M3-24V0' },
]);

const RULER: Drawing = transformDrawing('translate(171 188) rotate(15)', [
  { paint: 'surfaceShape', path: RULER_PATH },
  {
    paint: 'thinOutline',
    path: buildTickColumnPath({
      x: -13,
      y: -124,
      spacing: 6,
      tickCount: 20,
      tickLengths: [10, 5, 5, 5],
    }),
  },
]);

const TOOLBOX: Drawing = [
  { paint: 'backgroundFill', path: TOOLBOX_PATH },
  { paint: 'tintShape', path: TOOLBOX_PATH },
  {
    paint: 'thinOutline',
    path: buildTickRowPath({
      x: 78,
      y: 210,
      spacing: 6,
      tickCount: 25,
      tickLengths: [-10, -5, -5, -5],
    }),
  },
  {
    paint: 'surfaceShape',
    path: buildRectPath({ x: 48, y: 136, width: 204, height: 12, radius: 3 }),
  },
  {
    paint: 'accentShape',
    path: buildRectPath({ x: 124, y: 162, width: 52, height: 22, radius: 4 }),
  },
  {
    paint: 'thinOutline',
    path:
      'M140 170h20M140 176h20' +
      buildCirclePath(131.5, 173, 1.5) +
      buildCirclePath(168.5, 173, 1.5),
  },
];

const DRAWING: Drawing = [...HANDLE, ...WRENCH, ...SCREWDRIVER, ...RULER, ...TOOLBOX];

type RecoveryIllustrationProps = { width: number };

export const RecoveryIllustration = memo(function RecoveryIllustration({
  width,
}: RecoveryIllustrationProps): ReactElement {
  return <SceneCanvas drawing={DRAWING} color="length" width={width} />;
});
