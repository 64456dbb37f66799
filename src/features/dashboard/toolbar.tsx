import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBottomInset } from '@/components/use-window-layout';
import { applyOpacity } from '@/theme/apply-opacity';
import { GRID_GAP, SCREEN_MARGIN } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

/** A row of controls below the grid. Cards fade out as they scroll under it. */
export function Toolbar({ children }: { children: ReactNode }): ReactElement {
  const { background } = useTheme().colors;
  return (
    <View style={[styles.toolbar, { paddingBottom: useBottomInset() }]}>
      <LinearGradient colors={[applyOpacity(background, 0), background]} style={styles.fade} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 6,
  },
  fade: {
    position: 'absolute',
    top: -GRID_GAP,
    left: 0,
    right: 0,
    height: GRID_GAP,
    pointerEvents: 'none',
  },
});
