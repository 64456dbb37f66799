import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { ActionBar } from '@/components/screen/action-bar';
import { Text } from '@/components/text';
import { DASHBOARD_LIMIT_MESSAGE } from '@/domain/dashboards/dashboard';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { selectCanAddDashboard } from '@/store/dashboards-slice';
import { useAppSelector } from '@/store/store-hooks';
import { MAX_FIXED_LAYOUT_FONT_SCALE } from '@/theme/text-styles';

type DashboardsFooterProps = { dashboardCount: number; isEditing: boolean };

/** The height of the button, so that the list does not move when editing starts. */
const MIN_HINT_HEIGHT = 52;

function getEditingHint(dashboardCount: number): string {
  return dashboardCount === 1
    ? 'Tap it to rename it.\nYour only dashboard can’t be deleted.'
    : 'Tap one to rename it.\nDrag its handle to move it.';
}

export function DashboardsFooter({
  dashboardCount,
  isEditing,
}: DashboardsFooterProps): ReactElement {
  const { openScreen } = useScreenNavigation();
  const canAddDashboard = useAppSelector(selectCanAddDashboard);
  return (
    <ActionBar>
      {canAddDashboard && !isEditing ? (
        <Button label="New dashboard" icon={Plus} onPress={() => openScreen('/dashboard-editor')} />
      ) : (
        <View style={styles.hint}>
          <Text
            variant="control"
            color="textMuted"
            maxFontSizeMultiplier={MAX_FIXED_LAYOUT_FONT_SCALE}
            style={styles.hintText}
          >
            {isEditing ? getEditingHint(dashboardCount) : DASHBOARD_LIMIT_MESSAGE}
          </Text>
        </View>
      )}
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  hint: { minHeight: MIN_HINT_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  hintText: { maxWidth: 270, textAlign: 'center' },
});
