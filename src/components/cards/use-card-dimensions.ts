import { useWindowDimensions } from 'react-native';

import type { CardSize } from '@/domain/dashboards/card';
import { CARD_PADDING, GRID_GAP, GRID_ROW_HEIGHT } from '@/theme/metrics';
import { MAX_FONT_SCALE } from '@/theme/text-styles';

import { SURFACE_BORDER_WIDTH } from '../surface';
import { useContentWidth, useIsLargeText } from '../use-window-layout';

type CardDimensions = {
  width: number;
  height: number;
  /** Inside the border. */
  innerWidth: number;
  /** Inside the border and the padding. */
  contentWidth: number;
};

/** The part of a grid row that is text, and so grows with the user's text size. */
const SCALABLE_ROW_HEIGHT = 56;

export function useCardDimensions(size: CardSize): CardDimensions {
  const gridWidth = useContentWidth();
  const { fontScale } = useWindowDimensions();
  const isHalfWidth = !useIsLargeText() && size === 'small';
  // Rounded down, so that two cards never exceed the row by a fraction of a point and wrap.
  const width = Math.floor(isHalfWidth ? (gridWidth - GRID_GAP) / 2 : gridWidth);
  const extraScale = Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE) - 1;
  const rowHeight = Math.round(GRID_ROW_HEIGHT + extraScale * SCALABLE_ROW_HEIGHT);
  const innerWidth = width - 2 * SURFACE_BORDER_WIDTH;
  return {
    width,
    height: size === 'large' ? 2 * rowHeight + GRID_GAP : rowHeight,
    innerWidth,
    contentWidth: innerWidth - 2 * CARD_PADDING,
  };
}
