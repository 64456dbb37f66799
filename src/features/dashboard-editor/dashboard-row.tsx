import Check from 'lucide-react-native/icons/check';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createMoveActions, getAccessibilityActionProps } from '@/components/accessibility-actions';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import type { Dashboard } from '@/domain/dashboards/dashboard';
import { formatCount } from '@/domain/numbers/format-count';
import { useLocale } from '@/hooks/use-locale';
import { selectCardCount } from '@/store/cards-slice';
import { moveDashboard, selectActiveDashboardId } from '@/store/dashboards-slice';
import { useAppDispatch, useAppSelector } from '@/store/store-hooks';
import { CARD_PADDING, CARD_RADIUS } from '@/theme/metrics';
import { MAX_FIXED_LAYOUT_FONT_SCALE } from '@/theme/text-styles';
import { useTheme } from '@/theme/use-theme';

import { DashboardRowControls } from './dashboard-row-controls';
import { RowEdges } from './row-edges';
import { SymbolBadge } from './symbol-badge';

type DashboardRowProps = {
  dashboard: Dashboard;
  dashboardCount: number;
  isEditing: boolean;
  onSelect: (dashboardId: string) => void;
};

/** Makes the name as large as body text at 200%. Any larger, and single words would wrap. */
const MAX_NAME_FONT_SCALE = 1.7;

export const DashboardRow = memo(function DashboardRow({
  dashboard,
  dashboardCount,
  isEditing,
  onSelect,
}: DashboardRowProps): ReactElement {
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const locale = useLocale();
  const isActive = useAppSelector((state) => selectActiveDashboardId(state) === dashboard.id);
  const cardCount = useAppSelector((state) => selectCardCount(state, dashboard.id));
  const subtitle = cardCount === 0 ? 'No cards' : formatCount(cardCount, 'card', locale);
  const maxFontScale = isEditing ? MAX_FIXED_LAYOUT_FONT_SCALE : MAX_NAME_FONT_SCALE;
  const moveActions = createMoveActions(dashboard.sortIndex, dashboardCount, (toIndex) =>
    dispatch(moveDashboard({ dashboardId: dashboard.id, toIndex })),
  );

  return (
    <View style={[styles.row, { backgroundColor: colors.surface }]}>
      <Touchable
        {...getAccessibilityActionProps(moveActions)}
        aria-label={isEditing ? `Edit ${dashboard.name}` : `${dashboard.name}, ${subtitle}`}
        aria-selected={isActive}
        onPress={() => onSelect(dashboard.id)}
        style={styles.target}
      >
        <SymbolBadge symbol={dashboard.symbol} isSelected={isActive} />
        <View style={styles.texts}>
          <Text variant="heading" numberOfLines={3} maxFontSizeMultiplier={maxFontScale}>
            {dashboard.name}
          </Text>
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={maxFontScale}>
            {subtitle}
          </Text>
        </View>
        {!isEditing && (
          <View style={styles.checkmark}>{isActive && <Icon icon={Check} color="accent" />}</View>
        )}
      </Touchable>
      {isEditing && (
        <DashboardRowControls
          dashboard={dashboard}
          cardCount={cardCount}
          isOnlyDashboard={dashboardCount === 1}
        />
      )}
      <RowEdges hasSeparator={dashboard.sortIndex > 0} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 4, borderRadius: CARD_RADIUS },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingLeft: CARD_PADDING,
    paddingVertical: 14,
  },
  texts: { flex: 1 },
  checkmark: { width: 32 },
});
