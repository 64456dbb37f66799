import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { CardSizePicker } from '@/components/cards/card-size-picker';
import { ActionRow } from '@/components/list/action-row';
import { ListSection } from '@/components/list/list-section';
import { ScreenScrollView } from '@/components/screen/screen-scroll-view';
import { BottomSheet } from '@/components/sheet/bottom-sheet';
import { getConversionName } from '@/domain/converter/format-conversion';
import type { Card } from '@/domain/dashboards/card';
import { useLocale } from '@/hooks/use-locale';
import { resizeCard } from '@/store/cards-slice';
import { selectDashboards } from '@/store/dashboards-slice';
import { useAppDispatch, useAppSelector } from '@/store/store-hooks';
import { selectTrackers } from '@/store/trackers-slice';
import type { ColorName } from '@/theme/themes';

import { DestinationList } from './destination-list';
import { useCardCommands } from './use-card-commands';

type CardMenuProps = { card: Card; onClose: () => void };

function useCardHeading(card: Card): { name: string; color: ColorName } | undefined {
  const { regionCode } = useLocale();
  const trackers = useAppSelector(selectTrackers);
  return card.kind === 'converter'
    ? { name: card.title || getConversionName(card, regionCode), color: card.categoryId }
    : trackers.find(({ id }) => id === card.trackerId);
}

export function CardMenu({ card, onClose }: CardMenuProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const heading = useCardHeading(card);
  const otherDashboards = useAppSelector(selectDashboards).filter(
    ({ id }) => id !== card.dashboardId,
  );
  const [isMoving, setIsMoving] = useState(false);
  const { openEditor, addDuplicate, moveToDashboard, removeCardWithUndo } = useCardCommands(card);
  if (heading === undefined) {
    return null;
  }

  return (
    <BottomSheet
      title={heading.name}
      onBack={isMoving ? () => setIsMoving(false) : undefined}
      onClose={onClose}
    >
      {(closeSheet) =>
        isMoving ? (
          <DestinationList
            dashboards={otherDashboards}
            onSelect={(dashboard) => closeSheet(() => moveToDashboard(dashboard))}
          />
        ) : (
          <ScreenScrollView>
            <CardSizePicker
              label="Resize"
              selectedSize={card.size}
              color={heading.color}
              onSelect={(size) => closeSheet(() => dispatch(resizeCard({ cardId: card.id, size })))}
            />
            <ListSection>
              <ActionRow icon={Pencil} title="Edit" onPress={() => closeSheet(openEditor)} />
              <ActionRow icon={Copy} title="Duplicate" onPress={() => closeSheet(addDuplicate)} />
              {otherDashboards.length > 0 && (
                <ActionRow
                  icon={ArrowRight}
                  title="Move to dashboard"
                  variant="link"
                  onPress={() => setIsMoving(true)}
                />
              )}
              <ActionRow
                icon={Trash}
                title="Remove"
                variant="danger"
                onPress={() => closeSheet(removeCardWithUndo)}
              />
            </ListSection>
          </ScreenScrollView>
        )
      }
    </BottomSheet>
  );
}
