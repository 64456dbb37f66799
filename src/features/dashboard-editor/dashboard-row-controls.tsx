import GripHorizontal from 'lucide-react-native/icons/grip-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import type { Dashboard } from '@/domain/dashboards/dashboard';
import { formatCount } from '@/domain/numbers/format-count';
import { useLocale } from '@/hooks/use-locale';
import { useServices } from '@/services/use-services';
import { deleteDashboard } from '@/store/dashboard-thunks';
import { flushPendingWrites } from '@/store/flush-pending-writes';
import { useAppDispatch } from '@/store/store-hooks';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';

type DashboardRowControlsProps = {
  dashboard: Dashboard;
  cardCount: number;
  isOnlyDashboard: boolean;
};

/** The delete button and the drag handle of a row that is being edited. */
export function DashboardRowControls({
  dashboard,
  cardCount,
  isOnlyDashboard,
}: DashboardRowControlsProps): ReactElement {
  const { dialogs } = useServices();
  const dispatch = useAppDispatch();
  const locale = useLocale();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Delete “${dashboard.name}”?`,
      message:
        cardCount === 0
          ? 'It has no cards.'
          : `This also deletes its ${formatCount(cardCount, 'card', locale)}. Your trackers and their readings are kept.`,
      confirmLabel: 'Delete',
      cancelLabel: 'Cancel',
    });
    if (isConfirmed) {
      dispatch(deleteDashboard(dashboard.id));
      await dispatch(flushPendingWrites());
    }
  }

  return (
    <>
      <IconButton
        icon={Trash}
        label={`Delete ${dashboard.name}`}
        variant="plain"
        color={isOnlyDashboard ? 'textMuted' : 'danger'}
        isDisabled={isOnlyDashboard}
        onPress={confirmDeletion}
      />
      {!isOnlyDashboard && (
        <Sortable.Handle>
          <View testID={`drag-handle-${dashboard.id}`} style={styles.handle}>
            <Icon icon={GripHorizontal} color="textMuted" />
          </View>
        </Sortable.Handle>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
