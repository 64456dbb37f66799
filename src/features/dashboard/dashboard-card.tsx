import type { Href } from 'expo-router';
import { memo, type ReactElement } from 'react';
import Animated, { FadeIn, LayoutAnimationConfig } from 'react-native-reanimated';

import { createMoveActions } from '@/components/accessibility-actions';
import type { CardInteraction } from '@/components/cards/card-frame';
import { useHaptics } from '@/hooks/use-haptics';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { moveCard, selectCardById } from '@/store/cards-slice';
import { useAppDispatch, useAppSelector } from '@/store/store-hooks';
import { ANIMATION_DURATION_MS } from '@/theme/metrics';

import { CardDragHandle } from './card-drag-handle';
import { CardMenuButton } from './card-menu-button';
import { DashboardConverterCard } from './dashboard-converter-card';
import { DashboardTrackerCard } from './dashboard-tracker-card';

type DashboardCardProps = {
  cardId: string;
  /** The number of cards on its dashboard. */
  cardCount: number;
  isReordering: boolean;
  onOpenMenu: (cardId: string) => void;
};

const RESIZE_ANIMATION = FadeIn.duration(ANIMATION_DURATION_MS);

export const DashboardCard = memo(function DashboardCard({
  cardId,
  cardCount,
  isReordering,
  onOpenMenu,
}: DashboardCardProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const playHaptic = useHaptics();
  const { openScreen } = useScreenNavigation();
  const card = useAppSelector((state) => selectCardById(state, cardId));
  // The grid drops a removed card one render later.
  if (card === undefined) {
    return null;
  }

  function openMenu(): void {
    playHaptic('drag-start');
    onOpenMenu(cardId);
  }

  const href: Href =
    card.kind === 'converter'
      ? { pathname: '/converter/[cardId]', params: { cardId } }
      : { pathname: '/tracker/[trackerId]', params: { trackerId: card.trackerId } };
  const moveActions = createMoveActions(card.sortIndex, cardCount, (toIndex) =>
    dispatch(moveCard({ cardId, toIndex })),
  );
  const interaction: CardInteraction = isReordering
    ? { accessibilityActions: moveActions }
    : {
        onPress: () => openScreen(href),
        onLongPress: openMenu,
        accessibilityActions: [{ label: 'Card menu', onSelect: openMenu }, ...moveActions],
      };

  return (
    <LayoutAnimationConfig skipEntering>
      <Animated.View key={card.size} testID="dashboard-card" entering={RESIZE_ANIMATION}>
        {card.kind === 'converter' ? (
          <DashboardConverterCard card={card} isActive={!isReordering} {...interaction} />
        ) : (
          <DashboardTrackerCard card={card} isActive={!isReordering} {...interaction} />
        )}
        {isReordering && <CardDragHandle />}
        {isReordering && <CardMenuButton onPress={openMenu} />}
      </Animated.View>
    </LayoutAnimationConfig>
  );
});
