import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { CategoryId } from '@/domain/units/category-id';
import { MAX_FONT_SCALE } from '@/theme/text-styles';

import { SelectableTile } from './selectable-tile';
import { Text } from './text';
import { useContentWidth, useIsShortWindow } from './use-window-layout';

type Tile<Id> = { id: Id; name: string; color: CategoryId };

type TileGridProps<Id> = {
  tiles: readonly Tile<Id>[];
  selectedId?: Id;
  /** For a grid that fills its screen. */
  isLarge?: boolean;
  onSelect: (id: Id) => void;
  renderIllustration: (tile: Tile<Id>, size: number) => ReactElement;
};

const TILE_GAP = 10;
const MAX_COLUMN_COUNT = 3;
/** Fits "Temperature" on one line at the default text size. */
const MIN_TILE_WIDTH = 84;

/** Illustrated choices. A tile that is alone in the last row spans it. */
export function TileGrid<Id extends string>({
  tiles,
  selectedId,
  isLarge = false,
  onSelect,
  renderIllustration,
}: TileGridProps<Id>): ReactElement {
  const tallWindowSize = isLarge ? 80 : 56;
  const illustrationSize = useIsShortWindow() ? 46 : tallWindowSize;
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const rowWidth = useContentWidth() + TILE_GAP;
  const fittingColumnCount = Math.floor(rowWidth / (MIN_TILE_WIDTH * fontScale + TILE_GAP));
  const columnCount = Math.min(fittingColumnCount, MAX_COLUMN_COUNT);
  const width = Math.floor(rowWidth / columnCount) - TILE_GAP;
  const spanningTile = tiles.length % columnCount === 1 ? tiles.at(-1) : undefined;

  return (
    <View style={styles.grid}>
      {tiles.map((tile) => (
        <SelectableTile
          key={tile.id}
          label={tile.name}
          isSelected={tile.id === selectedId}
          selectedColor={tile.color}
          onPress={() => onSelect(tile.id)}
          style={tile === spanningTile ? styles.spanningTile : [styles.tile, { width }]}
        >
          {renderIllustration(tile, illustrationSize)}
          <Text variant="control" style={styles.name}>
            {tile.name}
          </Text>
        </SelectableTile>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: TILE_GAP },
  tile: { alignItems: 'center', gap: 4, paddingTop: 12, paddingBottom: 10 },
  spanningTile: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: 6,
  },
  name: { fontSize: 13, textAlign: 'center' },
});
