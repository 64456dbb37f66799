import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getCategory } from '@/domain/units/category';
import { CATEGORY_IDS, type CategoryId } from '@/domain/units/category-id';
import { CARD_RADIUS } from '@/theme/metrics';
import { MAX_FONT_SCALE } from '@/theme/text-styles';
import { useTheme } from '@/theme/use-theme';

import { CategoryIllustration } from './illustrations/category-illustration';
import { SURFACE_BORDER_WIDTH, useSurfaceStyle } from './surface';
import { Text } from './text';
import { Touchable } from './touchable';
import { useContentWidth, useIsShortWindow } from './use-window-layout';

type CategoryGridProps = {
  selectedCategoryId?: CategoryId;
  onSelect: (categoryId: CategoryId) => void;
};

const TILE_GAP = 10;
const MAX_COLUMN_COUNT = 3;
/** Fits "Temperature" on one line at the default text size. */
const MIN_TILE_WIDTH = 84;

export function CategoryGrid({ selectedCategoryId, onSelect }: CategoryGridProps): ReactElement {
  const { colors } = useTheme();
  const surfaceStyle = useSurfaceStyle();
  const illustrationSize = useIsShortWindow() ? 46 : 56;
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const rowWidth = useContentWidth() + TILE_GAP;
  const fittingColumnCount = Math.floor(rowWidth / (MIN_TILE_WIDTH * fontScale + TILE_GAP));
  const width = Math.floor(rowWidth / Math.min(fittingColumnCount, MAX_COLUMN_COUNT)) - TILE_GAP;

  return (
    <View style={styles.grid}>
      {CATEGORY_IDS.map((categoryId) => (
        <Touchable
          key={categoryId}
          aria-label={getCategory(categoryId).name}
          aria-selected={categoryId === selectedCategoryId}
          onPress={() => onSelect(categoryId)}
          style={[surfaceStyle, styles.tile, { width }]}
        >
          <CategoryIllustration categoryId={categoryId} size={illustrationSize} />
          <Text variant="control" style={styles.name}>
            {getCategory(categoryId).name}
          </Text>
          {categoryId === selectedCategoryId && (
            <View style={[styles.selectionRing, { borderColor: colors[categoryId] }]} />
          )}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: TILE_GAP },
  tile: { alignItems: 'center', gap: 4, paddingTop: 12, paddingBottom: 10 },
  name: { fontSize: 13, textAlign: 'center' },
  selectionRing: {
    position: 'absolute',
    inset: -SURFACE_BORDER_WIDTH,
    borderWidth: 2,
    borderRadius: CARD_RADIUS,
  },
});
