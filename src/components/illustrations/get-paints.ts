import type { PathProps } from 'react-native-svg';

import type { CategoryId } from '@/domain/units/category-id';
import type { Theme } from '@/theme/themes';

import type { PaintName } from './drawing';

const TINT_OPACITY = 0.2;

/** A paint lists only what differs from the canvas: no fill, and a stroke in the text color. */
export function getPaints({ colors }: Theme, color: CategoryId): Record<PaintName, PathProps> {
  return {
    outline: {},
    thinOutline: { strokeWidth: 1 },
    tintShape: { fill: colors[color], fillOpacity: TINT_OPACITY, fillRule: 'evenodd' },
    tintFill: { fill: colors[color], fillOpacity: TINT_OPACITY, stroke: 'none' },
    accentShape: { fill: colors.accentFill },
    surfaceShape: { fill: colors.surface },
    backgroundFill: { fill: colors.background, stroke: 'none' },
    solidShape: { fill: colors.text },
    colorLine: { stroke: colors[color], strokeWidth: 2.4 },
    colorFill: { fill: colors[color], stroke: 'none' },
    accentLine: { stroke: colors.accent },
  };
}
