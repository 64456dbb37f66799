import { memo, type ReactElement } from 'react';

import type { CategoryId } from '@/domain/units/category-id';

import { type Drawing, transformDrawing } from './drawing';
import { SceneCanvas } from './scene-canvas';
import { buildCirclePath, buildRectPath } from './shape-paths';
import { buildTickColumnPath, buildTickRowPath } from './tick-paths';

const CHART: Drawing = transformDrawing('rotate(-5 186 100)', [
  {
    paint: 'surfaceShape',
    path: buildRectPath({ x: 38, y: 46, width: 204, height: 158, radius: 5 }),
  },
  { paint: 'tintFill', path: 'M66 178v-22l26-10 30-24 28 12 36-34v78z' },
  { paint: 'outline', path: 'M66 68v110h154' },
  {
    paint: 'thinOutline',
    path:
      buildTickColumnPath({
        x: 66,
        y: 76,
        spacing: 6,
        tickCount: 17,
        tickLengths: [-10, -5, -5, -5],
      }) +
      buildTickRowPath({ x: 72, y: 178, spacing: 6, tickCount: 25, tickLengths: [10, 5, 5, 5] }),
  },
  { paint: 'colorLine', strokeDasharray: '2 7', path: 'M66 156l26-10 30-24 28 12 36-34' },
  {
    paint: 'surfaceShape',
    path:
      buildCirclePath(92, 146, 4.5) +
      buildCirclePath(122, 122, 4.5) +
      buildCirclePath(150, 134, 4.5),
  },
  { paint: 'accentShape', path: buildCirclePath(140, 50, 8) },
  { paint: 'thinOutline', path: 'M136 50a4 4 0 0 1 4-4' },
]);

const PENCIL: Drawing = transformDrawing('translate(186 100) rotate(44)', [
  { paint: 'accentShape', path: 'M-8-24v-72H8v72z' },
  {
    paint: 'surfaceShape',
    path: 'M0 0l-8-24q4-5 8 0 4-5 8 0z' + 'M-8-96v-16a5 5 0 0 1 5-5h6a5 5 0 0 1 5 5v16z',
  },
  { paint: 'thinOutline', path: 'M0-24v-72M-8-100H8M-8-104H8' },
  { paint: 'solidShape', path: 'M0 0l-2.6-8h5.2z' },
]);

const DRAWING: Drawing = [...CHART, ...PENCIL];

type EmptyTrackerIllustrationProps = { width: number; color: CategoryId };

export const EmptyTrackerIllustration = memo(function EmptyTrackerIllustration({
  width,
  color,
}: EmptyTrackerIllustrationProps): ReactElement {
  return <SceneCanvas drawing={DRAWING} color={color} width={width} />;
});
