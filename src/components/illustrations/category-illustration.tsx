import { memo, type ReactElement } from 'react';

import type { CategoryId } from '@/domain/units/category-id';

import { AREA_GRID } from './categories/area-grid';
import { BALANCE } from './categories/balance';
import { FUEL_PUMP } from './categories/fuel-pump';
import { LIGHT_BULB } from './categories/light-bulb';
import { MEASURING_JUG } from './categories/measuring-jug';
import { PRESSURE_GAUGE } from './categories/pressure-gauge';
import { PROTRACTOR } from './categories/protractor';
import { PUNCHED_CARD } from './categories/punched-card';
import { SET_SQUARE } from './categories/set-square';
import { SPEEDOMETER } from './categories/speedometer';
import { STOPWATCH } from './categories/stopwatch';
import { WALL_THERMOMETER } from './categories/wall-thermometer';
import type { Drawing } from './drawing';
import { DrawingCanvas, TOOL_VIEWPORT } from './drawing-canvas';

const DRAWINGS: Record<CategoryId, Drawing> = {
  length: SET_SQUARE,
  weight: BALANCE,
  volume: MEASURING_JUG,
  temperature: WALL_THERMOMETER,
  speed: SPEEDOMETER,
  area: AREA_GRID,
  time: STOPWATCH,
  data: PUNCHED_CARD,
  energy: LIGHT_BULB,
  pressure: PRESSURE_GAUGE,
  'fuel-economy': FUEL_PUMP,
  angle: PROTRACTOR,
};

type CategoryIllustrationProps = { categoryId: CategoryId; size: number };

export const CategoryIllustration = memo(function CategoryIllustration({
  categoryId,
  size,
}: CategoryIllustrationProps): ReactElement {
  return (
    <DrawingCanvas
      drawing={DRAWINGS[categoryId]}
      viewport={TOOL_VIEWPORT}
      color={categoryId}
      width={size}
    />
  );
});
