import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/use-theme';

type EmptyPlotProps = { minHeight: number; children: ReactNode };

const GRID_LINE_COUNT = 5;

/** A chart's grid with a message instead of a line. */
export function EmptyPlot({ minHeight, children }: EmptyPlotProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.plot, { minHeight }]}>
      <View style={styles.grid}>
        {Array.from({ length: GRID_LINE_COUNT }, (_, lineIndex) => (
          <View key={lineIndex} style={[styles.gridLine, { backgroundColor: colors.border }]} />
        ))}
      </View>
      <View style={[styles.message, { backgroundColor: colors.surface }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { alignItems: 'center', justifyContent: 'center' },
  grid: { position: 'absolute', inset: 0, justifyContent: 'space-between', paddingVertical: 8 },
  gridLine: { height: 1, opacity: 0.6 },
  message: { alignItems: 'center', gap: 2, paddingHorizontal: 14, paddingVertical: 6 },
});
