import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrassSurface } from '@/components/brass-surface';
import { DASHBOARD_SYMBOL_ICONS } from '@/components/dashboard-symbol-icons';
import { Icon } from '@/components/icon';
import { SURFACE_BORDER_WIDTH } from '@/components/surface';
import type { DashboardSymbol } from '@/domain/dashboards/dashboard';
import { MIN_TOUCH_SIZE, PILL_RADIUS } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

type SymbolBadgeProps = { symbol: DashboardSymbol; isSelected: boolean };

const INNER_DIAMETER = MIN_TOUCH_SIZE - 2 * SURFACE_BORDER_WIDTH;

export function SymbolBadge({ symbol, isSelected }: SymbolBadgeProps): ReactElement {
  const { colors } = useTheme();
  const icon = (
    <Icon icon={DASHBOARD_SYMBOL_ICONS[symbol]} color={isSelected ? 'onAccent' : 'text'} />
  );
  if (isSelected) {
    return <BrassSurface contentStyle={styles.brassDisc}>{icon}</BrassSurface>;
  }
  return (
    <View style={[styles.disc, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      {icon}
    </View>
  );
}

const styles = StyleSheet.create({
  brassDisc: { width: INNER_DIAMETER, height: INNER_DIAMETER },
  disc: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: SURFACE_BORDER_WIDTH,
    borderRadius: PILL_RADIUS,
  },
});
