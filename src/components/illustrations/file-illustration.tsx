import { memo, type ReactElement } from 'react';

import { type Drawing, transformDrawing } from './drawing';
import { SceneCanvas } from './scene-canvas';
import { buildCirclePath, buildRectPath } from './shape-paths';
import { buildTickColumnPath } from './tick-paths';

const BACK_SHEET_PATH = buildRectPath({ x: 66, y: 34, width: 136, height: 178, radius: 4 });
const PEN_BARREL_PATH = 'M-8-43c-3-30 2-80 5-112a3 3 0 0 1 6 0c3 32 8 82 5 112z';

const BACK_SHEET: Drawing = transformDrawing('rotate(-9 140 190)', [
  { paint: 'backgroundFill', path: BACK_SHEET_PATH },
  { paint: 'tintShape', path: BACK_SHEET_PATH },
]);

const LEDGER: Drawing = transformDrawing('rotate(3 140 120)', [
  {
    paint: 'surfaceShape',
    path: 'M76 34h128a4 4 0 0 1 4 4v152l-26 26H76a4 4 0 0 1-4-4V38a4 4 0 0 1 4-4z',
  },
  { paint: 'tintFill', path: 'M86 66h108v18H86z' },
  {
    paint: 'thinOutline',
    path:
      buildTickColumnPath({ x: 86, y: 66, spacing: 18, tickCount: 7, tickLengths: [108] }) +
      'M86 66v108M128 66v108M162 66v108M194 66v108',
  },
  {
    paint: 'outline',
    path:
      buildTickColumnPath({ x: 94, y: 93, spacing: 18, tickCount: 5, tickLengths: [26, 22, 24] }) +
      buildTickColumnPath({ x: 170, y: 93, spacing: 18, tickCount: 5, tickLengths: [12, 16, 9] }) +
      'M94 75h18M136 75h14M170 75h12M86 192h44M86 200h28',
  },
  {
    paint: 'colorLine',
    path: buildTickColumnPath({
      x: 154,
      y: 93,
      spacing: 18,
      tickCount: 5,
      tickLengths: [-16, -12, -18],
    }),
  },
  { paint: 'tintShape', path: 'M208 190h-22a4 4 0 0 0-4 4v22z' },
  {
    paint: 'accentShape',
    path: 'M114 52v-14a6 6 0 0 1 6-6h9v-6a11 11 0 0 1 22 0v6h9a6 6 0 0 1 6 6v14z',
  },
  { paint: 'surfaceShape', path: buildCirclePath(140, 26, 4.5) },
  { paint: 'thinOutline', path: 'M114 46h52' },
]);

const PEN: Drawing = transformDrawing('translate(226 212) rotate(13)', [
  { paint: 'backgroundFill', path: PEN_BARREL_PATH },
  { paint: 'tintShape', path: PEN_BARREL_PATH },
  { paint: 'accentShape', path: 'M0 0l-8-22 3-12H5l3 12z' + 'M-8-34v-9H8v9z' },
  { paint: 'thinOutline', path: 'M0 0v-19' + buildCirclePath(0, -21, 2) },
]);

const DRAWING: Drawing = [...BACK_SHEET, ...LEDGER, ...PEN];

type FileIllustrationProps = { width: number };

export const FileIllustration = memo(function FileIllustration({
  width,
}: FileIllustrationProps): ReactElement {
  return <SceneCanvas drawing={DRAWING} color="area" width={width} />;
});
