import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { useContentWidth, useIsShortWindow } from '@/components/use-window-layout';
import type { Dashboard } from '@/domain/dashboards/dashboard';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from '@/theme/metrics';

import { DashboardTitle } from './dashboard-title';

type DashboardHeaderProps = {
  dashboard: Dashboard;
  canReorder: boolean;
  isReordering: boolean;
  onStartReordering: () => void;
};

const CONTROL_GAP = 4;
const EDIT_BUTTON_WIDTH = 48;

export function DashboardHeader({
  dashboard,
  canReorder,
  isReordering,
  onStartReordering,
}: DashboardHeaderProps): ReactElement {
  const { openScreen } = useScreenNavigation();
  // The same in reorder mode, which hides the buttons, so that the cards below do not move.
  const buttonsWidth =
    MIN_TOUCH_SIZE + CONTROL_GAP + (canReorder ? EDIT_BUTTON_WIDTH + CONTROL_GAP : 0);
  return (
    <View style={[styles.header, useIsShortWindow() && styles.shortHeader]}>
      <DashboardTitle
        dashboard={dashboard}
        maxWidth={useContentWidth() - buttonsWidth}
        onPress={isReordering ? undefined : () => openScreen('/dashboards')}
      />
      {!isReordering && (
        <View style={styles.buttons}>
          {canReorder && <Button variant="text" label="Edit" onPress={onStartReordering} />}
          <IconButton icon={Settings} label="Settings" onPress={() => openScreen('/settings')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: CONTROL_GAP,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 11,
    paddingBottom: 4,
  },
  shortHeader: { paddingTop: 4, paddingBottom: 2 },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: CONTROL_GAP },
});
