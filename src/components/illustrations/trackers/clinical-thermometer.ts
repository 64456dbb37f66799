import { type Drawing, transformDrawing } from '../drawing';
import { buildCirclePath, buildRectPath } from '../shape-paths';
import { buildTickColumnPath } from '../tick-paths';

export const CLINICAL_THERMOMETER: Drawing = transformDrawing('rotate(45 32 32)', [
  { paint: 'tintShape', path: 'M23 6a9 9 0 0 1 18 0v24c0 10-5.5 14-6 27h-6c-.5-13-6-17-6-27z' },
  {
    paint: 'surfaceShape',
    path: buildRectPath({ x: 26.5, y: 11, width: 11, height: 24, radius: 2.5 }),
  },
  { paint: 'colorLine', path: 'M30 31.5V19' },
  {
    paint: 'thinOutline',
    path: buildTickColumnPath({
      x: 37.5,
      y: 15,
      spacing: 4,
      tickCount: 5,
      tickLengths: [-4.5, -2.5],
    }),
  },
  { paint: 'accentShape', path: 'M29 57h6v8a3 3 0 0 1-6 0z' + buildCirclePath(32, 4.5, 2.6) },
]);
