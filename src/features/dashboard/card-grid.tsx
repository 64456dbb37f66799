import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableFlexDragEndParams } from 'react-native-sortables';

import { SORTABLE_PROPS } from '@/components/sortable-props';
import { useHaptics } from '@/hooks/use-haptics';
import { moveCard } from '@/store/cards-slice';
import { useAppDispatch } from '@/store/store-hooks';
import { CARD_RADIUS, GRID_GAP, SCREEN_MARGIN } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

import { DashboardCard } from './dashboard-card';
import { useGridCells } from './use-grid-cells';
import { useMountedCells } from './use-mounted-cells';
import { useScrollToChangedCell } from './use-scroll-to-changed-cell';

type CardGridProps = {
  dashboardId: string;
  isReordering: boolean;
  onOpenMenu: (cardId: string) => void;
};

const VERTICAL_PADDING = GRID_GAP;
/** A touch that moves sooner than this scrolls the grid. */
const DRAG_ACTIVATION_DELAY_MS = 150;

export const CardGrid = memo(function CardGrid({
  dashboardId,
  isReordering,
  onOpenMenu,
}: CardGridProps): ReactElement {
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const playHaptic = useHaptics();
  const scrollViewRef = useAnimatedRef<ScrollView>();
  const cells = useGridCells(dashboardId);
  const mountedCells = useMountedCells(cells);
  const handleLayout = useScrollToChangedCell(scrollViewRef, cells, VERTICAL_PADDING);

  function handleDragEnd({ fromIndex, toIndex }: SortableFlexDragEndParams): void {
    const cell = cells[fromIndex];
    if (cell !== undefined && toIndex !== fromIndex) {
      dispatch(moveCard({ cardId: cell.id, toIndex }));
    }
  }

  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      testID="card-grid"
      onLayout={handleLayout}
      contentContainerStyle={styles.content}
    >
      <View style={{ minHeight: cells.at(-1)?.bottom }}>
        <Sortable.Flex
          {...SORTABLE_PROPS}
          gap={GRID_GAP}
          customHandle
          sortEnabled={isReordering}
          scrollableRef={scrollViewRef}
          dragActivationDelay={DRAG_ACTIVATION_DELAY_MS}
          showDropIndicator
          dropIndicatorStyle={{
            ...styles.dropIndicator,
            backgroundColor: colors.surfaceSunken,
            borderColor: colors.accentFill,
          }}
          onDragStart={() => playHaptic('drag-start')}
          onOrderChange={() => playHaptic('tick')}
          onDragEnd={handleDragEnd}
        >
          {mountedCells.map(({ id }) => (
            <DashboardCard
              key={id}
              cardId={id}
              cardCount={cells.length}
              isReordering={isReordering}
              onOpenMenu={onOpenMenu}
            />
          ))}
        </Sortable.Flex>
      </View>
    </Animated.ScrollView>
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: VERTICAL_PADDING },
  dropIndicator: { flex: 1, borderWidth: 1.5, borderStyle: 'dashed', borderRadius: CARD_RADIUS },
});
