import type { ReactElement } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { SORTABLE_PROPS } from '@/components/sortable-props';
import { Surface } from '@/components/surface';
import { useStableCallback } from '@/components/use-stable-callback';
import type { Dashboard } from '@/domain/dashboards/dashboard';
import { useHaptics } from '@/hooks/use-haptics';
import { moveDashboard } from '@/store/dashboards-slice';
import { useAppDispatch } from '@/store/store-hooks';
import { SCREEN_MARGIN } from '@/theme/metrics';

import { DashboardRow } from './dashboard-row';

type DashboardListProps = {
  dashboards: Dashboard[];
  isEditing: boolean;
  onSelect: (dashboardId: string) => void;
};

export function DashboardList({
  dashboards,
  isEditing,
  onSelect,
}: DashboardListProps): ReactElement {
  const dispatch = useAppDispatch();
  const playHaptic = useHaptics();
  const handleSelect = useStableCallback(onSelect);
  const scrollViewRef = useAnimatedRef<ScrollView>();
  return (
    <Animated.ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
      <Surface>
        <Sortable.Grid
          {...SORTABLE_PROPS}
          customHandle
          dragActivationDelay={0}
          overDrag="vertical"
          scrollableRef={scrollViewRef}
          data={dashboards}
          renderItem={({ item }) => (
            <DashboardRow
              dashboard={item}
              dashboardCount={dashboards.length}
              isEditing={isEditing}
              onSelect={handleSelect}
            />
          )}
          onDragStart={() => playHaptic('drag-start')}
          onOrderChange={() => playHaptic('tick')}
          onDragEnd={({ key, toIndex }) => dispatch(moveDashboard({ dashboardId: key, toIndex }))}
        />
      </Surface>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 12 },
});
