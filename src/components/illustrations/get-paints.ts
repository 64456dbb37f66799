import type { PathProps } from 'react-native-svg';

import type { CategoryId } from '@/domain/units/category-id';
import type { Theme } from '@/theme/themes';

import type { PaintName } from './drawing';

const WASH_OPACITY = 0.2;

/** A paint lists only what differs from the canvas: no fill, and a stroke in the text color. */
export function getPaints({ colors }: Theme, color: CategoryId): Record<PaintName, PathProps> {
  return {
    outline: {},
    detail: { strokeWidth: 1 },
    wash: { fill: colors[color], fillOpacity: WASH_OPACITY, fillRule: 'evenodd' },
    tint: { fill: colors[color], fillOpacity: WASH_OPACITY, stroke: 'none' },
    brass: { fill: colors.accentFill },
    paper: { fill: colors.surface },
    backdrop: { fill: colors.background, stroke: 'none' },
    ink: { fill: colors.text },
    colorLine: { stroke: colors[color], strokeWidth: 2.4 },
    colorFill: { fill: colors[color], stroke: 'none' },
    accentLine: { stroke: colors.accent },
  };
}
