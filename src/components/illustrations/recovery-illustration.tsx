import { memo, type ReactElement } from 'react';

import { type Drawing, transformDrawing } from './drawing';
import { SceneCanvas } from './scene-canvas';
import { buildCirclePath, buildRectPath } from './shape-paths';
import { buildTickColumnPath, buildTickRowPath } from './tick-paths';

const RULER_PATH = buildRectPath({ x: -13, y: -132, width: 26, height: 132, radius: 3 });
const TOOLBOX_PATH = 'M54 148h192v54a8 8 0 0 1-8 8H62a8 8 0 0 1-8-8z';

const HANDLE: Drawing = [
  { paint: 'paper', path: 'M62 140V70a8 8 0 0 1 8-8h160a8 8 0 0 1 8 8v70h-9V71H71v69z' },
  { paint: 'brass', path: buildRectPath({ x: 124, y: 58, width: 52, height: 17, radius: 6 }) },
  {
    paint: 'detail',
    path: buildTickRowPath({ x: 135, y: 58, spacing: 6, tickCount: 6, tickLengths: [17] }),
  },
];

const WRENCH: Drawing = transformDrawing('translate(116 160) rotate(-14)', [
  { paint: 'brass', path: 'M-7 0v-82a21 21 0 0 1-2-39v19l9 5 9-5v-19a21 21 0 0 1-2 39V0z' },
  { paint: 'detail', path: 'M0-72V0' },
]);

const SCREWDRIVER: Drawing = transformDrawing('translate(148 160) rotate(3)', [
  { paint: 'paper', path: 'M-2.5 0v-24h5V0z' + 'M-7-24l2-8-4-6v-30a9 9 0 0 1 18 0v30l-4 6 2 8z' },
  { paint: 'detail', path: 'M-3-66v24M3-66v24' },
]);

const RULER: Drawing = transformDrawing('translate(180 164) rotate(15)', [
  { paint: 'paper', path: RULER_PATH },
  {
    paint: 'detail',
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
  { paint: 'backdrop', path: TOOLBOX_PATH },
  { paint: 'wash', path: TOOLBOX_PATH },
  {
    paint: 'detail',
    path: buildTickRowPath({
      x: 78,
      y: 210,
      spacing: 6,
      tickCount: 25,
      tickLengths: [-10, -5, -5, -5],
    }),
  },
  { paint: 'paper', path: buildRectPath({ x: 48, y: 136, width: 204, height: 12, radius: 3 }) },
  { paint: 'brass', path: buildRectPath({ x: 124, y: 162, width: 52, height: 22, radius: 4 }) },
  {
    paint: 'detail',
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
