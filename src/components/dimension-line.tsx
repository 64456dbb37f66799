import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/use-theme';

/** A technical drawing's dimension line, interrupted in the middle by `children`. */
export function DimensionLine({ children }: { children: ReactNode }): ReactElement {
  const colorStyle = { backgroundColor: useTheme().colors.accentFill };
  return (
    <View style={styles.row}>
      <View style={[styles.endTick, colorStyle]} />
      <View style={[styles.line, colorStyle]} />
      <View style={styles.center}>{children}</View>
      <View style={[styles.line, colorStyle]} />
      <View style={[styles.endTick, colorStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', pointerEvents: 'box-none' },
  endTick: { width: 1, height: 9, opacity: 0.8 },
  line: { flex: 1, height: 1, opacity: 0.4 },
  center: { marginHorizontal: 10 },
});
