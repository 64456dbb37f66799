import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/use-theme';

import { Text } from '../text';

type EmptyPlotProps = { message: string; minHeight: number; children?: ReactNode };

const GRID_LINE_COUNT = 5;

/** A chart's grid with a message instead of a line. */
export function EmptyPlot({ message, minHeight, children }: EmptyPlotProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.plot, { minHeight }]}>
      <View style={styles.grid}>
        {Array.from({ length: GRID_LINE_COUNT }, (_, lineIndex) => (
          <View key={lineIndex} style={[styles.gridLine, { backgroundColor: colors.border }]} />
        ))}
      </View>
      <View style={[styles.message, { backgroundColor: colors.surface }]}>
        <Text variant="control" color="textMuted" style={styles.text}>
          {message}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { alignItems: 'center', justifyContent: 'center' },
  grid: { position: 'absolute', inset: 0, justifyContent: 'space-between', paddingVertical: 8 },
  gridLine: { height: 1, opacity: 0.6 },
  text: { textAlign: 'center' },
  message: { alignItems: 'center', gap: 2, paddingHorizontal: 14, paddingVertical: 6 },
});
