import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { applyOpacity } from '@/theme/apply-opacity';
import { GRID_GAP } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

/** Sits above its parent, a bottom bar, so that content fades out as it scrolls under the bar. */
export function ScrollEdgeFade(): ReactElement {
  const { background } = useTheme().colors;
  return <LinearGradient colors={[applyOpacity(background, 0), background]} style={styles.fade} />;
}

const styles = StyleSheet.create({
  fade: {
    position: 'absolute',
    top: -GRID_GAP,
    left: 0,
    right: 0,
    height: GRID_GAP,
    pointerEvents: 'none',
  },
});
